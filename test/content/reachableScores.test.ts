import { loadContent } from '@/content/build/loadContent';
import { listReachableScores } from '@/content/tool/rules/reachability';
import { ANSWER_VALUES } from '@/core/answerScales';
import { createScorer } from '@/core/scoring';
import { createContentDirectory } from '@/test/content/contentDirectories';
import { createScale, createTest } from '@/test/content/sourceFixtures';

const ITEMS = [
  { scale: 'calm', text: 'One.' },
  { scale: 'calm', text: 'Two.', reverse: true },
  { scale: 'bold', text: 'Three.' },
  { scale: 'warm', text: 'Four.' },
];

function listAnswerSets(itemCount: number): number[][] {
  if (itemCount === 0) return [[]];
  return listAnswerSets(itemCount - 1).flatMap((values) =>
    ANSWER_VALUES.likert5.map((value) => [...values, value]),
  );
}

/** Rounds away floating-point error. Adding 0 turns −0 into 0. */
function toRoundedSet(scores: Iterable<number>) {
  return new Set([...scores].map((score) => Math.round(score * 1e6) + 0));
}

test.each([
  { scoring: 'sum', centred: false, minScores: [3, 2, 1, 1] },
  { scoring: 'mean', centred: false, minScores: [1, 1, 1, 1] },
  { scoring: 'mean', centred: true, minScores: [-4, -4, -4, -4] },
] as const)(
  'lists exactly the scores of every answer set, for $scoring with centred $centred',
  ({ scoring, centred, minScores }) => {
    const [total, ...parts] = ['total', 'calm', 'bold', 'warm'].map((key, index) =>
      createScale(key, [minScores[index]]),
    );
    const scales = [{ ...total, parts: ['calm'], reversedParts: ['bold'] }, ...parts];
    const [pack] = loadContent(
      createContentDirectory([createTest({ scoring, centred, scales, items: ITEMS })]),
    ).packs;
    const scorings = listAnswerSets(ITEMS.length).map(createScorer(pack));

    const expectedScores = pack.categories.map((_, index) =>
      toRoundedSet(scorings.map(({ scores }) => scores[index].raw)),
    );
    expect(pack.categories.map((category) => toRoundedSet(listReachableScores(pack, category)))).toEqual(
      expectedScores,
    );
  },
);
