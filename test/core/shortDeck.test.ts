import { buildShortDeck, getChapterIndex, getOpeningIndex, type ShortAccess } from '@/core/shortDeck';
import { selectShorts } from '@/core/shorts';
import { getPack } from '@/test/support/packs';
import { simulateResult } from '@/test/support/simulateResult';

const PREMIUM_ACCESS: ShortAccess = { tier: 'premium', currentFlags: [] };

function buildPremiumDeck(testId: string) {
  return buildShortDeck(getPack(testId), simulateResult(testId), PREMIUM_ACCESS);
}

describe.each(['guest', 'free'] as const)('the deck of the %s tier', (tier) => {
  const pack = getPack('type');
  const result = simulateResult('type');
  const deck = buildShortDeck(pack, result, { tier, currentFlags: [] });

  test('holds the first three Shorts and counts the rest', () => {
    expect(deck).toMatchObject({ shorts: selectShorts(pack, result, []).slice(0, 3), lockedCount: 5 });
  });

  test('does not open at a locked Short', () => {
    expect(getOpeningIndex(deck, new Set(), selectShorts(pack, result, [])[3].id)).toBe(0);
  });
});

test('a premium deck locks nothing', () => {
  expect(buildPremiumDeck('type')).toMatchObject({ lockedCount: 0, lockedScaleNames: [] });
});

test('a result whose bands have left the pack has an empty deck', () => {
  const result = simulateResult('anxiety');
  const scores = result.scores.map((score) => ({ ...score, bandId: 'removed' }));
  expect(buildShortDeck(getPack('anxiety'), { ...result, scores }, PREMIUM_ACCESS).shorts).toEqual([]);
});

describe('chapters', () => {
  test.each([
    ['type', [8]],
    ['five-pillars', [16]],
    ['decision-style', [8, 8, 6]],
    ['inventory', [...Array(14).fill(10), 8]],
  ])('of %s have the lengths %j', (testId, expectedLengths) => {
    expect(buildPremiumDeck(testId).chapters.map(({ shorts }) => shorts.length)).toEqual(expectedLengths);
  });

  test('keep the order of the deck', () => {
    const deck = buildPremiumDeck('inventory');
    expect(deck.chapters.flatMap(({ shorts }) => shorts)).toEqual(deck.shorts);
  });

  test.each([
    [9, 0],
    [10, 1],
    [148, 14],
  ])('put card index %i in chapter index %i', (cardIndex, expectedIndex) => {
    expect(getChapterIndex(buildPremiumDeck('inventory'), cardIndex)).toBe(expectedIndex);
  });
});

describe('a deck opens at', () => {
  const deck = buildPremiumDeck('type');
  const ids = deck.shorts.map(({ id }) => id);

  test('the first unread Short', () => {
    expect(getOpeningIndex(deck, new Set([ids[0], ids[2]]))).toBe(1);
  });

  test('the requested Short, even if it is completed', () => {
    expect(getOpeningIndex(deck, new Set([ids[5]]), ids[5])).toBe(5);
  });

  test('the first Short when all are completed', () => {
    expect(getOpeningIndex(deck, new Set(ids))).toBe(0);
  });
});
