import { joinScores } from '@/core/ranking';
import {
  formatPercentileRank,
  formatScore,
  formatSignedNumber,
  getScaleNote,
  getShortBandLabels,
} from '@/lib/scoreText';
import { scoreScales } from '@/test/core/scoreScales';
import { getPack } from '@/test/support/packs';

test.each([
  [1.24, '+1.2'],
  [-0.4, '−0.4'],
  [-0.04, '0'],
])('the signed number %d reads %s', (value, expectedText) => {
  expect(formatSignedNumber(value)).toBe(expectedText);
});

test('a centred score has a sign and no maximum', () => {
  const [score] = scoreScales('personal-values', 5, { 'independent-thought': 3 }).scores;
  expect(formatScore(score)).toBe('−1.9');
});

test.each([
  [0.1, 'Among the lowest 1%'],
  [78.6, 'Higher than about 79%'],
  [99.9, 'Among the highest 1%'],
])('the percentile %d reads "%s"', (percentile, expectedText) => {
  expect(formatPercentileRank(percentile)).toBe(expectedText);
});

test('a scale without norms notes its direction, not a percentage', () => {
  const [scale] = joinScores(getPack('anxiety'), scoreScales('anxiety', 1).scores);
  expect(getScaleNote(scale)).toBe('Lower is easier');
});

test('band labels drop the scale name that they all repeat', () => {
  const [total] = getPack('depression').categories;
  expect(getShortBandLabels(total)).toEqual(['Few', 'Some', 'Many', 'Very many', 'Most days']);
});
