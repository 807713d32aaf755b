import { getHeadline } from '@/core/headline';
import { scoreAnswers } from '@/core/scoring';
import { scoreScales } from '@/test/core/scoreScales';
import { getPack } from '@/test/support/packs';

function getHeadlineFor(...[testId, ...points]: Parameters<typeof scoreScales>) {
  return getHeadline(getPack(testId), scoreScales(testId, ...points));
}

test('a flagged band is its own headline', () => {
  expect(getHeadlineFor('anxiety', 3)).toBe('Very many signs of anxiety');
});

test('a self-harm answer withholds a reassuring total', () => {
  const pack = getPack('depression');
  expect(getHeadline(pack, scoreAnswers(pack, [0, 0, 0, 0, 0, 0, 0, 0, 1]))).toBe('Depression indicators');
});

test('fear of a partner withholds a warm total', () => {
  expect(getHeadlineFor('relationship-check-up', 5, { safety: 4 })).toBe('Relationship check-up');
});

test('harm to a child withholds a warm parenting style', () => {
  const pointsByKey = { connection: 5, reasoning: 5, voice: 5, physical: 2 };
  expect(getHeadlineFor('parenting-style', 1, pointsByKey)).toBe('Parenting style');
});

test('two scales tied for first are both named', () => {
  expect(getHeadlineFor('drama-triangle', 1, { blaming: 0 })).toBe(
    'Often the rescuer · Often feels powerless',
  );
});

test('equal scores name no winner, although their band edges differ', () => {
  expect(getHeadlineFor('conflict-style', 3)).toBe('Conflict style');
});

test('many tied scales fall back to the total where there is one', () => {
  expect(getHeadlineFor('thinking-traps', 0)).toBe('Seldom caught in traps');
});

test('a built scale does not tie with its own parts', () => {
  const scoring = scoreScales('career-interests', 1, { mechanics: 5, outdoors: 5, construction: 5 });
  const builtScore = scoring.scores.find(({ categoryId }) => categoryId === 'career-interests.realistic');
  expect(getHeadline(getPack('career-interests'), scoring)).toBe(builtScore?.band);
});
