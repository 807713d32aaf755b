import { findActionGoal, getActionGoalId, suggestActions, toAction } from '@/core/actions';
import type { Category, Short, Test } from '@/core/schemas/content';
import { recordIdSchema } from '@/core/schemas/records';
import { scoreAnswers } from '@/core/scoring';
import { createPack } from '@/test/core/createPack';
import { buildGoal } from '@/test/support/goals';
import { getContent, getPack } from '@/test/support/packs';
import { simulateResult } from '@/test/support/simulateResult';

type ScaleOutline = [direction: Category['direction'], answer: number];

/** Each scale has one five-point item, and one band and action for each answer. */
function suggestForScales(scales: Record<string, ScaleOutline>, lead: Test['lead'] = 'standout') {
  const outlines = Object.entries(scales);
  const pack = createPack({
    test: { lead },
    categories: outlines.map(([key, [direction]]) => ({
      id: `t.${key}`,
      direction,
      bandEdges: [1.5, 2.5, 3.5, 4.5],
    })),
    items: outlines.map(([key]) => ({ categoryId: `t.${key}` })),
  });
  pack.shorts = pack.categories.flatMap(({ id: categoryId, bands }) =>
    bands.map(
      ({ id: bandId }) =>
        ({ id: `${categoryId}.${bandId}`, categoryId, bandId, goal: buildGoal() }) as unknown as Short,
    ),
  );
  return suggestActions(
    pack,
    scoreAnswers(
      pack,
      outlines.map(([, [, answer]]) => answer),
    ),
    [],
  );
}

function rankScaleKeys(...parameters: Parameters<typeof suggestForScales>) {
  return suggestForScales(...parameters).map(({ shortId }) => shortId.split('.')[1]);
}

describe('suggestActions', () => {
  test.each<[...ScaleOutline, string]>([
    ['higher-better', 1, 'growth'],
    ['higher-better', 5, 'strength'],
    ['higher-worse', 1, 'strength'],
    ['higher-worse', 2, 'growth'],
    ['higher-worse', 5, 'growth'],
    ['neutral', 1, 'trait'],
    ['neutral', 5, 'trait'],
  ])('a %s scale at %i has the reason "%s"', (direction, answer, reason) => {
    expect(suggestForScales({ scale: [direction, answer] })[0].reason).toBe(reason);
  });

  test('at equal extremes, room to grow precedes a trait and then a strength', () => {
    const keys = rankScaleKeys({
      strength: ['higher-better', 5],
      trait: ['neutral', 5],
      growth: ['higher-worse', 5],
    });
    expect(keys).toEqual(['growth', 'trait', 'strength']);
  });

  test('the less favourable score comes first, whichever way its scale runs', () => {
    expect(rankScaleKeys({ worry: ['higher-worse', 4], sleep: ['higher-better', 1] })).toEqual([
      'sleep',
      'worry',
    ]);
  });

  test('the trait further from the middle comes first', () => {
    expect(rankScaleKeys({ high: ['neutral', 4], lowest: ['neutral', 1] })).toEqual(['lowest', 'high']);
  });

  test('a test that ranks styles puts the highest first', () => {
    expect(rankScaleKeys({ lowest: ['neutral', 1], high: ['neutral', 4] }, 'top')).toEqual([
      'high',
      'lowest',
    ]);
  });

  test('a flagged scale comes first, even when every other is less favourable', () => {
    const { scores } = simulateResult('relationship-check-up', { wellbeing: 0.1 });
    const supportFlags = [{ topic: 'partner-fear' as const, categoryId: 'relationship-check-up.safety' }];
    const [firstAction] = suggestActions(getPack('relationship-check-up'), { scores, supportFlags }, []);
    expect(firstAction).toMatchObject({ reason: 'safety', shortId: expect.stringContaining('.safety.') });
  });

  test('fear of a partner withholds advice to confront them', () => {
    const pack = getPack('relationship-check-up');
    const confrontingPack = { ...pack, shorts: pack.shorts.map((short) => ({ ...short, confronts: true })) };
    const { scores } = simulateResult('relationship-check-up');
    const supportFlags = [{ topic: 'partner-fear' as const, categoryId: 'relationship-check-up.safety' }];
    expect(suggestActions(confrontingPack, { scores, supportFlags }, [])).toEqual([]);
  });

  test('the longest test gives four suggestions', () => {
    expect(suggestActions(getPack('inventory'), simulateResult('inventory'), [])).toHaveLength(4);
  });

  test('suggestions contain the text of no Short', () => {
    const pack = getPack('type');
    const serialised = JSON.stringify(suggestActions(pack, simulateResult('type'), []));
    expect(pack.shorts.filter(({ body }) => serialised.includes(body))).toEqual([]);
  });
});

test('every published action has a valid goal id', () => {
  const actions = getContent().packs.flatMap(({ shorts }) =>
    shorts.flatMap((short) => toAction(short) ?? []),
  );
  expect(actions.map(getActionGoalId).filter((id) => !recordIdSchema.safeParse(id).success)).toEqual([]);
});

describe('findActionGoal', () => {
  const action = { shortId: 'inventory.N.low.action', template: buildGoal({ title: 'Pause' }) };

  test('finds a goal that was renamed', () => {
    const goal = buildGoal({ title: 'Renamed', sourceShortId: action.shortId });
    expect(findActionGoal([goal], action)).toBe(goal);
  });

  test('finds the same action from another test', () => {
    const goal = buildGoal({ title: 'Pause', sourceShortId: 'big-five.N.low.action' });
    expect(findActionGoal([goal], action)).toBe(goal);
  });

  test('ignores an unrelated goal', () => {
    expect(findActionGoal([buildGoal()], action)).toBeUndefined();
  });
});
