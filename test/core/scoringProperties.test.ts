import { assert, constantFrom, property, tuple } from 'fast-check';

import { ANSWER_VALUES } from '@/core/answerScales';
import type { TestPack } from '@/core/schemas/content';
import { scoreAnswers } from '@/core/scoring';
import { getSum } from '@/core/statistics';
import { getContent, getPack } from '@/test/support/packs';

const RUN_OPTIONS = { seed: 20270108, numRuns: 200 };

const generateValues = (pack: TestPack) =>
  tuple(...pack.items.map(({ scale }) => constantFrom(...ANSWER_VALUES[scale])));

const responses = constantFrom(...getContent().packs.map(({ test }) => test.id)).chain((testId) =>
  generateValues(getPack(testId)).map((values) => ({ testId, values })),
);

test('every score lies within its scale', () => {
  assert(
    property(responses, ({ testId, values }) => {
      const { scores } = scoreAnswers(getPack(testId), values);
      expect(scores.filter(({ pct }) => !(pct >= 0 && pct <= 100))).toEqual([]);
    }),
    RUN_OPTIONS,
  );
});

test('opposite answers give the opposite position', () => {
  assert(
    property(responses, ({ testId, values }) => {
      const pack = getPack(testId);
      const options = ANSWER_VALUES[pack.test.answerScale];
      const oppositeValues = values.map((value) => options[options.length - 1 - options.indexOf(value)]);
      const oppositeScores = scoreAnswers(pack, oppositeValues).scores;
      scoreAnswers(pack, values).scores.forEach(({ pct }, index) =>
        expect(pct + oppositeScores[index].pct).toBeCloseTo(100),
      );
    }),
    RUN_OPTIONS,
  );
});

test('the type code follows the pole sums', () => {
  const pack = getPack('type');
  assert(
    property(generateValues(pack), (values) => {
      const sumPole = (pole: string) => getSum(values.filter((_, index) => pack.items[index].pole === pole));
      const expectedLetters = ['EI', 'SN', 'TF', 'JP'].map(([first, second]) =>
        sumPole(first) >= sumPole(second) ? first : second,
      );
      expect(scoreAnswers(pack, values).typeCode).toBe(expectedLetters.join(''));
    }),
    RUN_OPTIONS,
  );
});
