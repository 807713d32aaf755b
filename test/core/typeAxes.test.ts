import { scoreAnswers } from '@/core/scoring';
import { getNeighbouringTypes, getTypeAxis } from '@/core/typeAxes';
import { scoreScales } from '@/test/core/scoreScales';
import { getPack } from '@/test/support/packs';

const pack = getPack('type');

/** The axes of someone whose named poles lead by the given points. Other axes tie. */
function getAxes(leadsByLetter: Record<string, number>) {
  const remainingPoints = { ...leadsByLetter };
  const values = pack.items.map(({ pole = '' }) => {
    const extraPoints = Math.min(4, remainingPoints[pole] ?? 0);
    remainingPoints[pole] = (remainingPoints[pole] ?? 0) - extraPoints;
    return 1 + extraPoints;
  });
  return scoreAnswers(pack, values).scores.map((score) => getTypeAxis(score, pack));
}

function getNeighbourCodes(leadsByLetter: Record<string, number>) {
  return getNeighbouringTypes(getAxes(leadsByLetter)).map(({ typeCode }) => typeCode);
}

test.each([
  [0, 'balanced'],
  [1, 'close'],
  [3, 'close'],
  [4, 'moderate'],
  [10, 'moderate'],
  [11, 'clear'],
])('a lead of %i on either pole is %s', (lead, expectedStrength) => {
  expect(getAxes({ E: lead })[0].strength).toBe(expectedStrength);
  expect(getAxes({ I: lead })[0].strength).toBe(expectedStrength);
});

test('a tie takes the first pole', () => {
  expect(getAxes({}).map(({ codePole }) => codePole.letter)).toEqual(['E', 'S', 'T', 'J']);
});

test('position runs from the first pole to the second', () => {
  expect(getAxes({ E: 28, N: 28, F: 14 }).map(({ position }) => position)).toEqual([0, 1, 0.75, 0.5]);
});

test('a type without a close call has no neighbour', () => {
  expect(getNeighbourCodes({ I: 4, N: 4, F: 4, J: 4 })).toEqual([]);
});

test('each close call or tie names one neighbour, closest first', () => {
  expect(getNeighbourCodes({ I: 2, N: 12, F: 12 })).toEqual(['INFP', 'ENFJ']);
});

test('without a pack, poles are named by their letters', () => {
  const [score] = scoreScales('type', 3, { I: 5 }).scores;
  expect(getTypeAxis(score, undefined).codePole).toEqual({ letter: 'I', name: 'I' });
});
