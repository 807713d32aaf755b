import {
  assertNoProblems,
  type Located,
  mapCollectingProblems,
  reportUnless,
} from '@/content/build/problems';
import type { ItemSource } from '@/content/build/sourceSchemas';
import { normalizeText } from '@/content/build/words';
import type { Column, ItemRow, ItemSheet } from '@/content/tool/import/readItemSheet';
import type { TestDraft } from '@/content/tool/import/testDraft';
import { getItemWording } from '@/content/tool/itemWording';
import { createRowError } from '@/content/tool/readCsv';

export interface MergedItem {
  item: ItemSource;
  /** The index of the existing item that this one continues, if any. */
  previousIndex?: number;
}

const OPTIONAL_FIELD_COLUMNS: [keyof ItemSource, Column][] = [
  ['reverse', 'reverse'],
  ['prompt', 'prompt'],
  ['pole', 'pole'],
  ['pair', 'first'],
];

function assertNoFieldIsLost({ file, header }: ItemSheet, previousItems: ItemSource[]): void {
  for (const [field, column] of OPTIONAL_FIELD_COLUMNS) {
    if (previousItems.some((item) => item[field]) && !header.cells.includes(column)) {
      throw createRowError(
        file,
        header,
        `this test's items need a "${column}" column, and there is none. Add it.`,
      );
    }
  }
}

function resolveScale(file: string, { row, item }: ItemRow, scales: TestDraft['scales']): ItemSource {
  if (!item.scale && scales.length === 1) return { ...item, scale: scales[0].key };
  const typedScale = normalizeText(item.scale);
  const scale =
    scales.find(({ key }) => normalizeText(key) === typedScale) ??
    scales.find(({ name }) => normalizeText(name) === typedScale);
  if (item.scale && scale) return { ...item, scale: scale.key };
  const cause = item.scale ? `the test has no scale called "${item.scale}"` : 'the item has no scale';
  throw createRowError(
    file,
    row,
    `${cause}. In the "scale" column, enter one of ${scales.map(({ key }) => key).join(', ')}.`,
  );
}

/** Matches by wording, so that items can move, and then by position, so that they can be reworded. */
function matchItems(items: ItemSource[], previousItems: ItemSource[]): MergedItem[] {
  const previousIndexes = new Map(previousItems.map((item, index) => [getItemWording(item), index]));
  const wordings = new Set(items.map(getItemWording));

  function isRewording(index: number): boolean {
    if (items.length !== previousItems.length) return false;
    return (
      items[index].scale === previousItems[index].scale && !wordings.has(getItemWording(previousItems[index]))
    );
  }

  return items.map((item, index) => {
    const previousIndex =
      previousIndexes.get(getItemWording(item)) ?? (isRewording(index) ? index : undefined);
    const support = previousIndex === undefined ? undefined : previousItems[previousIndex].support;
    return { item: support ? { ...item, support } : item, previousIndex };
  });
}

function assertNoSupportFlagIsLost(draft: Located<TestDraft>, mergedItems: MergedItem[]): void {
  const keptIndexes = new Set(mergedItems.map(({ previousIndex }) => previousIndex));
  const message =
    'No row of the sheet matches this item, so its support flag would be lost. ' +
    'Give it the same wording here and in the sheet, or delete it here, then import again.';
  assertNoProblems(
    draft.value.items.flatMap(({ support }, index) =>
      reportUnless(!support || keptIndexes.has(index), draft, ['items', index], message),
    ),
  );
}

/** The sheet's items, with the support flags of the items that they replace. */
export function mergeItems(sheet: ItemSheet, draft: Located<TestDraft>): MergedItem[] {
  assertNoFieldIsLost(sheet, draft.value.items);
  const { values: items, problems } = mapCollectingProblems(sheet.rows, (row) =>
    resolveScale(sheet.file, row, draft.value.scales),
  );
  assertNoProblems(problems);
  const mergedItems = matchItems(items, draft.value.items);
  assertNoSupportFlagIsLost(draft, mergedItems);
  return mergedItems;
}
