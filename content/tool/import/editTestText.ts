import { isDeepStrictEqual } from 'node:util';

import { type Document, isMap, isNode, isScalar, isSeq, parseDocument, visit, YAMLMap } from 'yaml';

import type { ItemSource } from '@/content/build/sourceSchemas';
import type { MergedItem } from '@/content/tool/import/mergeItems';

const IMPORTED_FIELDS = ['scale', 'pole', 'prompt', 'text', 'reverse', 'pair'] as const;

/**
 * Re-serializes one top-level field and leaves every other byte of `text` alone.
 * Serializing the whole document would keep its comments but not its spacing.
 */
function editField(text: string, field: string, edit: (fragment: Document) => void): string {
  const { contents } = parseDocument(text);
  const pair = isMap(contents)
    ? contents.items.find(({ key }) => isScalar(key) && key.value === field)
    : undefined;
  if (!pair || !isNode(pair.value)) throw new Error(`text has no top-level field "${field}"`);
  const [start, end] = [pair.key.range[0], pair.value.range[2]];
  const fragment = parseDocument(text.slice(start, end));
  edit(fragment);
  const lineEnding = text.includes('\r\n') ? '\r\n' : '\n';
  return (
    text.slice(0, start) + fragment.toString({ lineWidth: 0 }).replace(/\r?\n/g, lineEnding) + text.slice(end)
  );
}

function updateItemNode(fragment: Document, node: YAMLMap, item: ItemSource): YAMLMap {
  const previousItem: Partial<ItemSource> = node.toJSON();
  for (const field of IMPORTED_FIELDS) {
    if (!item[field]) node.delete(field);
    else if (!isDeepStrictEqual(item[field], previousItem[field]))
      node.add(fragment.createPair(field, item[field]), true);
  }
  return node;
}

function createItemNode(item: ItemSource): YAMLMap {
  const node = new YAMLMap();
  node.flow = !item.pair;
  return node;
}

function quoteSentences(fragment: Document): void {
  visit(fragment, {
    Pair(_, { key, value }) {
      const isSentence = isScalar(key) && (key.value === 'text' || key.value === 'prompt');
      if (isSentence && isScalar(value)) value.type = 'QUOTE_DOUBLE';
    },
  });
}

/** An item that continues an existing one reuses its node, and so keeps its comments and support flag. */
export function replaceItems(text: string, mergedItems: MergedItem[]): string {
  return editField(text, 'items', (fragment) => {
    const list = fragment.get('items');
    if (!isSeq(list)) throw new Error('"items" is not a sequence');
    const previousNodes = list.items.filter(isMap);
    list.flow = false;
    list.items = mergedItems.map(({ item, previousIndex }) =>
      updateItemNode(
        fragment,
        previousIndex === undefined ? createItemNode(item) : previousNodes[previousIndex],
        item,
      ),
    );
    quoteSentences(fragment);
  });
}

/** Adds one to the top-level `version` and `revision`. */
export function incrementVersions(text: string): string {
  return text.replace(/(?<=^(?:version|revision): +)\d+/gm, (value) => String(Number(value) + 1));
}
