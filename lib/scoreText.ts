import type { Range } from '@/core/answerScales';
import { getPercentileRank } from '@/core/evidence';
import { getErrorRange, getPercentile } from '@/core/norms';
import type { ScoredScale } from '@/core/ranking';
import type { Category, Norms } from '@/core/schemas/content';
import type { Score } from '@/core/schemas/records';
import type { TypeAxis } from '@/core/typeAxes';
import { i18n } from '@/lib/i18n';

const t = i18n.getFixedT(null, 'result');

/** At most one decimal: "4", "3.8". */
export function formatNumber(value: number): string {
  return String(Number(value.toFixed(1)));
}

/** "+1.2", "−0.4", or "0" for a value that rounds to zero. */
export function formatSignedNumber(value: number): string {
  const magnitude = formatNumber(Math.abs(value));
  if (magnitude === '0') return magnitude;
  return (value > 0 ? '+' : '−') + magnitude;
}

/** ".83" */
export function formatAlpha(alpha: number): string {
  return alpha.toFixed(2).replace(/^0/, '');
}

/** ".83 to .91" */
export function formatAlphaRange({ min, max }: Range): string {
  const [first, last] = [min, max].map(formatAlpha);
  return first === last ? first : i18n.t('evidence:range', { min: first, max: last });
}

/** True for centred scales and type axes, which run either side of zero. */
export function isSignedScale({ minScore }: Score): boolean {
  return minScore < 0;
}

/** Formats `value` as a point on the scale of `score`. */
export function formatScaleValue(score: Score, value = score.raw): string {
  return isSignedScale(score) ? formatSignedNumber(value) : formatNumber(value);
}

/** "98 of 120", or "+1.2" on a signed scale. */
export function formatScore(score: Score): string {
  const value = formatScaleValue(score);
  return isSignedScale(score) ? value : t('score.outOf', { value, max: formatNumber(score.maxScore) });
}

/** The spoken equivalent of a score's chart. */
export function describeScore(score: Score, norms?: Norms): string {
  const description = t('charts.bar', {
    name: score.name,
    value: formatScaleValue(score),
    min: formatScaleValue(score, score.minScore),
    max: formatScaleValue(score, score.maxScore),
    band: score.band,
  });
  return norms ? `${description} ${t('charts.average', { value: formatNumber(norms.mean) })}` : description;
}

/** Drops the scale's name where every label repeats it: "Few signs of anxiety" becomes "Few". */
export function getShortBandLabels({ name, bands }: Category): string[] {
  const labels = bands.map(({ label }) => label);
  if (!labels.every((label) => label.toLowerCase().includes(name.toLowerCase()))) return labels;
  return labels
    .map((label) => label.toLowerCase().replace(name.toLowerCase(), '').trim())
    .map((remainder) => remainder.charAt(0).toUpperCase() + remainder.slice(1));
}

/** "Higher than about 79%". The caller adds the sample. */
export function formatPercentileRank(percentile: number): string {
  const rank = getPercentileRank(percentile);
  return rank.kind === 'above'
    ? t('percentile.above', { percent: rank.percent })
    : t(`percentile.${rank.kind}`);
}

/** The rank in the sample, or else which way is better, if either is. */
export function getScaleNote({ score, category: { norms, direction } }: ScoredScale): string | undefined {
  if (norms) return formatPercentileRank(getPercentile(norms, score.raw));
  return direction === 'neutral' ? undefined : t(`score.directions.${direction}`);
}

export function describeErrorRange(score: Score, norms: Norms): string {
  const { min, max } = getErrorRange(norms, score);
  return t('score.errorRange', { min: Math.round(min), max: Math.round(max) });
}

/** "Introverted by 12" */
export function formatAxisLead({ score, codePole }: TypeAxis): string {
  return score.raw === 0
    ? t('type.tie')
    : t('type.lead', { pole: codePole.name, points: Math.abs(score.raw) });
}
