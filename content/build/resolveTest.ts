import { checkStructure } from '@/content/build/checkStructure';
import { assertNoProblems, type Located, locateEntries, reportUnless } from '@/content/build/problems';
import { getPublishedItems, getPublishedScaleKeys } from '@/content/build/publishedForms';
import type { ItemSource, ScaleSource, TestSource } from '@/content/build/sourceSchemas';
import { getCategoryId, getItemId } from '@/core/ids';
import type { Category, Item } from '@/core/schemas/content';
import type { ScoringRule } from '@/core/scoring';

export interface ResolvedCategory extends Pick<Category, 'id' | 'parts' | 'poles'> {
  source: Located<ScaleSource>;
  isPublished: boolean;
}

/** A test with its published items and shared scales written out. It gives raw scores without norms. */
export interface ResolvedTest {
  source: Located<TestSource>;
  rule: ScoringRule;
  categories: ResolvedCategory[];
  items: Item[];
}

function findPublishedScales(
  test: Located<TestSource>,
  sharedScales: Located<ScaleSource>[],
): Located<ScaleSource>[] {
  const keys = test.value.published ? getPublishedScaleKeys(test.value.published) : [];
  const scalesByKey = new Map(sharedScales.map((scale) => [scale.value.key, scale]));
  const missingKeys = keys.filter((key) => !scalesByKey.has(key));
  const message = `No valid file in scales/ describes ${missingKeys.join(', ')}. Add them there, or mend that file.`;
  assertNoProblems(reportUnless(missingKeys.length === 0, test, ['published'], message));
  return keys.flatMap((key) => scalesByKey.get(key) ?? []);
}

function resolveCategory(
  testId: string,
  source: Located<ScaleSource>,
  isPublished: boolean,
): ResolvedCategory {
  const { key, parts, reversedParts, poles } = source.value;
  return {
    id: getCategoryId(testId, key),
    parts: [...parts, ...reversedParts].map((partKey) => ({
      categoryId: getCategoryId(testId, partKey),
      reverse: reversedParts.includes(partKey),
    })),
    poles,
    source,
    isPublished,
  };
}

function resolveItem(test: TestSource, item: ItemSource, order: number): Item {
  const { text, reverse, prompt, pole, pair, support } = item;
  return {
    id: getItemId(test.id, order),
    testId: test.id,
    categoryId: getCategoryId(test.id, item.scale),
    text,
    order,
    reverse,
    scale: test.answers.scale,
    prompt,
    pole,
    pair,
    support,
  };
}

/** Throws a ContentError if the test could not be scored. */
export function resolveTest(source: Located<TestSource>, sharedScales: Located<ScaleSource>[]): ResolvedTest {
  const test = source.value;
  const publishedScales = findPublishedScales(source, sharedScales);
  const ownScales = locateEntries(source, 'scales', test.scales);
  const items = [...(test.published ? getPublishedItems(test.published) : []), ...test.items];
  assertNoProblems(checkStructure(source, [...publishedScales, ...ownScales], items));

  return {
    source,
    rule: { scoringMethod: test.scoring, isCentred: test.centred },
    categories: [
      ...publishedScales.map((scale) => resolveCategory(test.id, scale, true)),
      ...ownScales.map((scale) => resolveCategory(test.id, scale, false)),
    ],
    items: items.map((item, index) => resolveItem(test, item, index + 1)),
  };
}
