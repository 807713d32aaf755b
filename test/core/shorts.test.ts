import { rankScales } from '@/core/ranking';
import { getCurrentFlags } from '@/core/results';
import type { Result } from '@/core/schemas/records';
import { selectShorts } from '@/core/shorts';
import { scoreScales } from '@/test/core/scoreScales';
import { getPack } from '@/test/support/packs';
import { simulateResult } from '@/test/support/simulateResult';

test('each scale gives the insight and then the action of its band, in order of prominence', () => {
  const pack = getPack('big-five');
  const result = simulateResult('big-five');
  const expectedIds = rankScales(pack, result.scores).flatMap(({ score }) =>
    ['insight', 'action'].map((kind) => `${score.categoryId}.${score.bandId}.${kind}`),
  );
  expect(selectShorts(pack, result, []).map(({ id }) => id)).toEqual(expectedIds);
});

describe('a result with fear of a partner', () => {
  const pack = getPack('relationship-check-up');
  const { scores } = simulateResult('relationship-check-up', { wellbeing: 0.3 });
  const [leastProminentScale] = rankScales(pack, scores).slice(-1);
  const categoryId = leastProminentScale.category.id;
  const shorts = selectShorts(pack, { scores, supportFlags: [{ topic: 'partner-fear', categoryId }] }, []);

  test('begins with the flagged scale', () => {
    expect(shorts[0].categoryId).toBe(categoryId);
  });

  test('withholds the Shorts that advise confronting the partner', () => {
    expect(selectShorts(pack, { scores, supportFlags: [] }, []).some(({ confronts }) => confronts)).toBe(
      true,
    );
    expect(shorts.some(({ confronts }) => confronts)).toBe(false);
  });
});

describe('advice to confront a partner in another test', () => {
  const copingResult = simulateResult('couple-coping');
  const fearResult = {
    ...simulateResult('relationship-check-up'),
    ...scoreScales('relationship-check-up', 5, { safety: 4 }),
  };

  function isAdviceOffered(otherResults: Result[]) {
    const currentFlags = getCurrentFlags([copingResult, ...otherResults]);
    return selectShorts(getPack('couple-coping'), copingResult, currentFlags).some(
      ({ confronts }) => confronts,
    );
  }

  test('is withheld while the latest check-up reports fear', () => {
    expect(isAdviceOffered([fearResult])).toBe(false);
  });

  test('is offered after a retake that reports none', () => {
    expect(isAdviceOffered([fearResult, simulateResult('relationship-check-up', { startMs: 1 })])).toBe(true);
  });
});
