import type { Result } from '@/core/schemas/records';
import type { ShortAccess } from '@/core/shortDeck';
import { buildShortReview } from '@/core/shortReview';
import { selectShorts, type ResultShortProgress } from '@/core/shorts';
import { getPack } from '@/test/support/packs';
import { simulateResult } from '@/test/support/simulateResult';

const FREE_ACCESS: ShortAccess = { tier: 'free', currentFlags: [] };
const PREMIUM_ACCESS: ShortAccess = { tier: 'premium', currentFlags: [] };

const pack = getPack('type');
const result = simulateResult('type');
const retake = simulateResult('type', { startMs: 1 });

function createProgress(readResult: Result, completedCount: number): Record<string, ResultShortProgress> {
  const shorts = selectShorts(pack, readResult, []).slice(0, completedCount);
  return {
    [readResult.id]: {
      id: readResult.id,
      completed: Object.fromEntries(shorts.map(({ id }) => [id, [true, 1]])),
    },
  };
}

test('a free user who has completed three Shorts has a full count', () => {
  expect(buildShortReview(pack, [result], createProgress(result, 3), FREE_ACCESS)).toMatchObject({
    completedCount: 3,
    readableCount: 3,
    lockedCount: 5,
  });
});

test('only completed Shorts are listed, in deck order', () => {
  const { completedShorts } = buildShortReview(pack, [result], createProgress(result, 2), PREMIUM_ACCESS);
  expect(completedShorts.map(({ short }) => short)).toEqual(selectShorts(pack, result, []).slice(0, 2));
});

test('Shorts that are locked again after premium ends are not listed', () => {
  expect(
    buildShortReview(pack, [result], createProgress(result, 8), FREE_ACCESS).completedShorts,
  ).toHaveLength(3);
});

describe('after a retake', () => {
  test('the count starts again', () => {
    expect(
      buildShortReview(pack, [retake, result], createProgress(result, 8), PREMIUM_ACCESS).completedCount,
    ).toBe(0);
  });

  test('each completed Short is listed once, under the newest result in which it was completed', () => {
    const progress = { ...createProgress(result, 3), ...createProgress(retake, 1) };
    const { completedShorts } = buildShortReview(pack, [retake, result], progress, PREMIUM_ACCESS);
    expect(completedShorts.map((entry) => entry.result.id)).toEqual([retake.id, result.id, result.id]);
  });
});
