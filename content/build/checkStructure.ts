import { checkTypeStructure } from '@/content/build/checkTypeStructure';
import { findDuplicates } from '@/content/build/findDuplicates';
import {
  createProblem,
  type Located,
  locateEntries,
  type Problem,
  reportUnless,
} from '@/content/build/problems';
import { getSourceId } from '@/content/build/sourceFiles';
import type { BandSource, ItemSource, ScaleSource, TestSource } from '@/content/build/sourceSchemas';
import { ANSWER_VALUES } from '@/core/answerScales';
import { MAX_BATCH_SIZE } from '@/core/limits';

function checkSettings(source: Located<TestSource>, itemCount: number): Problem[] {
  const { id, answers, scoring, centred, lead, published, scales } = source.value;
  const fileId = getSourceId(source.file);
  const labelCount = answers.scale === 'pair' ? 0 : ANSWER_VALUES[answers.scale].length;
  return [
    reportUnless(id === fileId, source, ['id'], `The id must match the file name. Change it to ${fileId}.`),
    reportUnless(
      answers.labels.length === labelCount,
      source,
      ['answers', 'labels'],
      `A ${answers.scale} test takes ${labelCount} labels, and this has ${answers.labels.length}. Change the labels or the scale.`,
    ),
    reportUnless(
      !centred || scoring === 'mean',
      source,
      ['centred'],
      'Only means can be centred. Set "scoring: mean" or remove this line.',
    ),
    reportUnless(
      lead !== 'total' || scales.some(({ key }) => key === 'total'),
      source,
      ['lead'],
      'No scale has the key total. Add one, or lead with top or standout.',
    ),
    reportUnless(
      !published || (answers.scale === 'likert5' && scoring === 'sum'),
      source,
      ['published'],
      'A published form keeps its own scoring. Set "scoring: sum" and, under "answers", "scale: likert5".',
    ),
    reportUnless(
      itemCount >= 1 && itemCount <= MAX_BATCH_SIZE,
      source,
      ['items'],
      `The test has ${itemCount} items. Give it from 1 to ${MAX_BATCH_SIZE}.`,
    ),
  ].flat();
}

function checkItem(test: TestSource, item: Located<ItemSource>): Problem[] {
  const { scale, pair, support } = item.value;
  const scaleKeys = test.scales.map(({ key }) => key);
  const answerValues = ANSWER_VALUES[test.answers.scale];
  const isPairTest = test.answers.scale === 'pair';
  return [
    reportUnless(
      scaleKeys.includes(scale),
      item,
      ['scale'],
      `"${scale}" is not one of this test's own scales. Add it under "scales", or use one of: ${scaleKeys.join(', ')}.`,
    ),
    reportUnless(
      isPairTest === (pair !== undefined),
      item,
      ['pair'],
      isPairTest
        ? 'Every item of a pair test needs two statements. Add "pair".'
        : 'Only a pair test has "pair". Remove it.',
    ),
    reportUnless(
      !support || support.answers.every((answer) => answerValues.includes(answer)),
      item,
      ['support', 'answers'],
      `This flag names an answer that nobody can give. Choose from: ${answerValues.join(', ')}.`,
    ),
  ].flat();
}

function getPartKeys(scale: ScaleSource): string[] {
  return [...scale.parts, ...scale.reversedParts];
}

/** Finds a key that is reached twice from `root`, through a cycle or through overlapping parts. */
function findRepeatedPartKey(root: ScaleSource, scalesByKey: Map<string, ScaleSource>): string | undefined {
  const visitedKeys = new Set([root.key]);
  const queue = getPartKeys(root);
  for (const key of queue) {
    if (visitedKeys.has(key)) return key;
    visitedKeys.add(key);
    const part = scalesByKey.get(key);
    if (part) queue.push(...getPartKeys(part));
  }
  return undefined;
}

function checkScale(
  scale: Located<ScaleSource>,
  scalesByKey: Map<string, ScaleSource>,
  items: ItemSource[],
): Problem[] {
  const { key } = scale.value;
  const partKeys = getPartKeys(scale.value);
  const hasItems = items.some((item) => item.scale === key);
  const unknownKeys = partKeys.filter((partKey) => !scalesByKey.has(partKey));
  const repeatedKey = findRepeatedPartKey(scale.value, scalesByKey);
  const bands = locateEntries<BandSource>(scale, 'bands', scale.value.bands);
  return [
    reportUnless(
      hasItems || partKeys.length > 0,
      scale,
      ['key'],
      `No item counts towards "${key}". Give it items or "parts", or remove it.`,
    ),
    reportUnless(
      !hasItems || partKeys.length === 0,
      scale,
      ['parts'],
      `"${key}" has both items and parts. Move its items to one of its parts.`,
    ),
    reportUnless(
      unknownKeys.length === 0,
      scale,
      ['parts'],
      `This test has no scale called ${unknownKeys.join(' or ')}. Check the spelling.`,
    ),
    reportUnless(
      repeatedKey === undefined,
      scale,
      ['parts'],
      `"${key}" would count "${repeatedKey}" more than once. Remove the repeat from its parts.`,
    ),
    findDuplicates(bands, ({ value }) => value.id).map(({ duplicate }) =>
      createProblem(
        duplicate,
        ['id'],
        `Another band of this scale has the id "${duplicate.value.id}". Change one.`,
      ),
    ),
  ].flat();
}

export function checkUniqueScaleKeys(scales: Located<ScaleSource>[]): Problem[] {
  return findDuplicates(scales, ({ value }) => value.key).map(({ duplicate }) =>
    createProblem(
      duplicate,
      ['key'],
      `Another scale has the key "${duplicate.value.key}". Change or remove one.`,
    ),
  );
}

/** The rules without which a test cannot be taken or scored. `scales` and `items` include published ones. */
export function checkStructure(
  source: Located<TestSource>,
  scales: Located<ScaleSource>[],
  items: ItemSource[],
): Problem[] {
  const scalesByKey = new Map(scales.map(({ value }) => [value.key, value]));
  return [
    ...checkSettings(source, items.length),
    ...checkUniqueScaleKeys(scales),
    ...scales.flatMap((scale) => checkScale(scale, scalesByKey, items)),
    ...locateEntries(source, 'items', source.value.items).flatMap((item) => checkItem(source.value, item)),
    ...checkTypeStructure(source, scales),
  ];
}
