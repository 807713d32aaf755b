import { ANSWER_VALUES, ITEM_SCORE_RANGES, type Range } from '@/core/answerScales';
import { getCategoryKey } from '@/core/ids';
import { getPercentile } from '@/core/norms';
import type { Band, Category, Item, Test, TestPack } from '@/core/schemas/content';
import type { Score } from '@/core/schemas/records';
import { getMean, getSum } from '@/core/statistics';
import { getAnswerFlags, getBandFlags, type SupportFlag } from '@/core/support';
import { toTypeCode, type TypeCode } from '@/core/typeCodes';

export interface Scoring {
  scores: Score[];
  typeCode?: TypeCode;
  balanced?: string[];
  supportFlags: SupportFlag[];
}

/** An item as one category counts it. A reversed part inverts the item's own `reverse`. */
export interface KeyedItem {
  item: Item;
  isReversed: boolean;
}

type CategoryStructure = Pick<Category, 'id' | 'parts' | 'poles'>;
export type ScoringRule = Pick<Test, 'scoringMethod' | 'isCentred'>;

export interface PackStructure {
  categories: CategoryStructure[];
  items: Item[];
}

export function getKeyedItems(pack: PackStructure, categoryId: string): KeyedItem[] {
  const parts = pack.categories.find(({ id }) => id === categoryId)?.parts ?? [];
  if (parts.length === 0) {
    return pack.items
      .filter((item) => item.categoryId === categoryId)
      .map((item) => ({ item, isReversed: item.reverse }));
  }
  return parts.flatMap((part) =>
    getKeyedItems(pack, part.categoryId).map(({ item, isReversed }) => ({
      item,
      isReversed: isReversed !== part.reverse,
    })),
  );
}

/** `values` holds every answer of the test, in item order. */
export function scoreItem({ item, isReversed }: KeyedItem, values: number[]): number {
  const value = values[item.order - 1];
  const points = item.pair ? Number(item.pair[value - 1].pole === 'high') : value;
  const { min, max } = ITEM_SCORE_RANGES[item.scale];
  return isReversed ? max + min - points : points;
}

function splitByPole(category: CategoryStructure, keyedItems: KeyedItem[]): KeyedItem[][] {
  return (category.poles ?? []).map(({ letter }) => keyedItems.filter(({ item }) => item.pole === letter));
}

function sumItemScores(keyedItems: KeyedItem[], values: number[]): number {
  return keyedItems.reduce((sum, keyedItem) => sum + scoreItem(keyedItem, values), 0);
}

function sumItemRanges(keyedItems: KeyedItem[]): Range {
  const ranges = keyedItems.map(({ item }) => ITEM_SCORE_RANGES[item.scale]);
  return { min: getSum(ranges.map(({ min }) => min)), max: getSum(ranges.map(({ max }) => max)) };
}

export function getScoreRange(
  rule: ScoringRule,
  category: CategoryStructure,
  keyedItems: KeyedItem[],
): Range {
  if (rule.scoringMethod === 'type4') {
    const [first, second] = splitByPole(category, keyedItems).map(sumItemRanges);
    return { min: first.min - second.max, max: first.max - second.min };
  }
  const { min, max } = sumItemRanges(keyedItems);
  if (rule.scoringMethod === 'sum') return { min, max };
  const itemCount = keyedItems.length;
  if (rule.isCentred) return { min: (min - max) / itemCount, max: (max - min) / itemCount };
  return { min: min / itemCount, max: max / itemCount };
}

/** The score before any centring. */
export function getRawScore(
  rule: ScoringRule,
  category: CategoryStructure,
  keyedItems: KeyedItem[],
  values: number[],
): number {
  if (rule.scoringMethod === 'type4') {
    const [first, second] = splitByPole(category, keyedItems);
    return sumItemScores(first, values) - sumItemScores(second, values);
  }
  const sum = sumItemScores(keyedItems, values);
  return rule.scoringMethod === 'sum' ? sum : sum / keyedItems.length;
}

// Absorbs binary floating-point error, so that 3.3 − 2.8 reaches a band that starts at 0.5.
const BAND_EDGE_TOLERANCE = 1e-9;

export function findBand<T extends Pick<Band, 'from'>>(bands: T[], raw: number): T {
  const band = bands.findLast(({ from }) => raw + BAND_EDGE_TOLERANCE >= from);
  if (!band) throw new Error(`raw score is below the first band, which starts at ${bands[0].from}`);
  return band;
}

function createScore(category: Category, raw: number): Score {
  const { id: categoryId, name, minScore, maxScore, norms } = category;
  const band = findBand(category.bands, raw);
  const pct = ((raw - minScore) * 100) / (maxScore - minScore);
  const score: Score = { categoryId, name, raw, minScore, maxScore, pct, band: band.label, bandId: band.id };
  if (norms) score.percentile = getPercentile(norms, raw);
  return score;
}

function getTypeOutcome(axes: Category[], scores: Score[]): Pick<Scoring, 'typeCode' | 'balanced'> {
  const letters = axes.map((axis, index) => axis.poles?.[scores[index].raw >= 0 ? 0 : 1].letter ?? '');
  const tiedScores = scores.filter(({ raw }) => raw === 0);
  return {
    typeCode: toTypeCode(letters),
    balanced: tiedScores.map(({ categoryId }) => getCategoryKey(categoryId)),
  };
}

// Messages omit the answer values, because errors can reach crash reports.
function assertValidValues(items: Item[], values: number[]): void {
  if (values.length !== items.length) {
    throw new Error(`values has ${values.length} entries, expected ${items.length}`);
  }
  const invalidItem = items.find((item, index) => !ANSWER_VALUES[item.scale].includes(values[index]));
  if (invalidItem) {
    throw new Error(`value of item ${invalidItem.order} is not on the ${invalidItem.scale} scale`);
  }
}

/** Resolves the pack's scoring keys once, for scoring many respondents. */
export function createScorer(pack: TestPack): (values: number[]) => Scoring {
  const { test, categories, items } = pack;
  const keyedItemsByCategory = categories.map(({ id }) => getKeyedItems(pack, id));

  return (values) => {
    assertValidValues(items, values);
    const centre = test.isCentred
      ? getMean(items.map((item) => scoreItem({ item, isReversed: item.reverse }, values)))
      : 0;
    const scores = categories.map((category, index) =>
      createScore(category, getRawScore(test, category, keyedItemsByCategory[index], values) - centre),
    );
    const supportFlags = [...getAnswerFlags(items, values), ...getBandFlags(pack, scores)];
    const typeOutcome = test.scoringMethod === 'type4' ? getTypeOutcome(categories, scores) : {};
    return { scores, supportFlags, ...typeOutcome };
  };
}

/** `values` holds one answer for every item, in item order and as tapped. */
export function scoreAnswers(pack: TestPack, values: number[]): Scoring {
  return createScorer(pack)(values);
}
