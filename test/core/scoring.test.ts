import { scoreAnswers } from '@/core/scoring';
import { createPack } from '@/test/core/createPack';
import { getPack } from '@/test/support/packs';

describe('raw scores', () => {
  test('acceptance 4: one reversed likert5 item answered 5 scores 1', () => {
    expect(scoreAnswers(createPack({ items: [{ reverse: true }] }), [5]).scores[0].raw).toBe(1);
  });

  test.each([
    ['likert7', 2, 6],
    ['frequency4', 1, 2],
    ['binary', 1, 0],
  ] as const)('a reversed %s item answered %d scores %d', (scale, value, expectedRaw) => {
    expect(scoreAnswers(createPack({ items: [{ scale, reverse: true }] }), [value]).scores[0].raw).toBe(
      expectedRaw,
    );
  });

  test('a sum has its position on the scale', () => {
    const [score] = scoreAnswers(createPack({ items: [{}, {}, { reverse: true }] }), [4, 5, 3]).scores;
    expect(score).toMatchObject({ raw: 12, minScore: 3, maxScore: 15, pct: 75 });
  });

  test('a mean has its position on the scale', () => {
    const pack = createPack({ test: { scoringMethod: 'mean' }, items: [{}, {}] });
    expect(scoreAnswers(pack, [2, 5]).scores[0]).toMatchObject({ raw: 3.5, pct: 62.5 });
  });

  test('a pair item counts when its high statement is chosen, in either position', () => {
    const high = { text: 'High', pole: 'high' } as const;
    const low = { text: 'Low', pole: 'low' } as const;
    const pack = createPack({
      items: [
        { scale: 'pair', pair: [high, low] },
        { scale: 'pair', pair: [low, high] },
      ],
    });
    expect(
      [
        [1, 2],
        [1, 1],
        [2, 1],
      ].map((values) => scoreAnswers(pack, values).scores[0].raw),
    ).toEqual([2, 1, 0]);
  });

  test('a built category counts a reversed part the opposite way', () => {
    const parts = [
      { categoryId: 't.a', reverse: false },
      { categoryId: 't.b', reverse: true },
    ];
    const pack = createPack({
      categories: [{ id: 't.total', parts }, { id: 't.a' }, { id: 't.b' }],
      items: [{}, { categoryId: 't.b' }, { categoryId: 't.b', reverse: true }],
    });
    expect(scoreAnswers(pack, [4, 5, 2]).scores.map(({ raw }) => raw)).toEqual([4 + 1 + 2, 4, 5 + 4]);
  });

  test('a centred score is relative to the mean answer', () => {
    const pack = createPack({
      test: { scoringMethod: 'mean', isCentred: true },
      categories: [{ id: 't.a' }, { id: 't.b' }],
      items: [{}, { categoryId: 't.b' }],
    });
    expect(scoreAnswers(pack, [5, 3]).scores.map(({ raw }) => raw)).toEqual([1, -1]);
  });
});

describe('bands', () => {
  const createMeanPack = (edge: number) =>
    createPack({
      test: { scoringMethod: 'mean' },
      categories: [{ id: 't.a', bandEdges: [edge] }],
      items: [{}, {}, {}],
    });

  test('the lower edge is inclusive', () => {
    expect(scoreAnswers(createMeanPack(3), [3, 3, 3]).scores[0].bandId).toBe('band-1');
  });

  test('a score is matched before rounding', () => {
    expect(scoreAnswers(createMeanPack(3.7), [4, 4, 3]).scores[0].bandId).toBe('band-0');
  });
});

describe('the type code', () => {
  const pack = getPack('type');

  test('takes the pole with the higher sum on each axis', () => {
    const values = pack.items.map(({ pole = '' }) => ('INFJ'.includes(pole) ? 4 : 3));
    expect(scoreAnswers(pack, values)).toMatchObject({ typeCode: 'INFJ', balanced: [] });
  });

  test('gives a tie to the first pole and reports the axis as balanced', () => {
    const values = pack.items.map(({ pole = '' }) => ('NP'.includes(pole) ? 4 : 3));
    expect(scoreAnswers(pack, values)).toMatchObject({ typeCode: 'ENTP', balanced: ['EI', 'TF'] });
  });
});

describe('support flags', () => {
  const getTopics = (testId: string, values: number[]) =>
    scoreAnswers(getPack(testId), values).supportFlags.map(({ topic }) => topic);

  test('an anxiety total of 9 does not flag', () => {
    expect(getTopics('anxiety', [3, 3, 3, 0, 0, 0, 0])).toEqual([]);
  });

  test('an anxiety total of 10 flags', () => {
    expect(getTopics('anxiety', [3, 3, 3, 1, 0, 0, 0])).toEqual(['distress']);
  });

  test('the self-harm answer flags by itself', () => {
    expect(getTopics('depression', [0, 0, 0, 0, 0, 0, 0, 0, 1])).toEqual(['self-harm']);
  });
});

describe('invalid answers', () => {
  test('a missing answer is refused', () => {
    expect(() => scoreAnswers(createPack({ items: [{}, {}] }), [3])).toThrow('1 entries, expected 2');
  });

  test('a value off the scale is refused', () => {
    expect(() => scoreAnswers(createPack({ items: [{}] }), [6])).toThrow(
      'item 1 is not on the likert5 scale',
    );
  });
});
