import { getSafetyTopic } from '@/core/headline';
import { getResultScene } from '@/core/paintings';
import type { Result } from '@/core/schemas/records';
import { i18n } from '@/lib/i18n';

const TYPE_LETTERS = ['E', 'I', 'S', 'N', 'T', 'F', 'J', 'P'] as const;

/** Puts the landscape rules of composeScene into words. */
export function describeLandscape({ areaId, typeCode, sceneCues }: Result): string {
  if (typeCode) {
    const letters = TYPE_LETTERS.filter((letter) => typeCode.includes(letter));
    return letters.map((letter) => i18n.t(`painting:why.letters.${letter}`)).join(' ');
  }
  const areaSentence = i18n.t('painting:why.area', { area: i18n.t(`areas.${areaId}`) });
  const isSheltered = sceneCues.some(({ isDifficult }) => isDifficult);
  return isSheltered ? `${i18n.t('painting:why.sheltered')} ${areaSentence}` : areaSentence;
}

/** One answer of fear or harm can fall in a reassuring band, so such a result quotes no band label. */
export function describeTrait({ supportFlags }: Result, trait: string): string {
  return getSafetyTopic(supportFlags) ? i18n.t('painting:why.safetyTrait') : trait;
}

/** The text of "Why this scene?" as one spoken label. */
export function describeScene(result: Result): string {
  const motifSentences = getResultScene(result).motifs.map(({ motif, trait }) =>
    i18n.t('painting:why.motif', {
      name: i18n.t(`painting:motifs.${motif}.name`),
      meaning: i18n.t(`painting:motifs.${motif}.meaning`),
      trait: describeTrait(result, trait),
    }),
  );
  return [i18n.t('painting:why.introduction'), ...motifSentences, describeLandscape(result)].join(' ');
}
