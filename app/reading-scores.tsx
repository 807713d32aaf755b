import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { EvidenceTag } from '@/components/evidence/EvidenceTag';
import {
  BandExample,
  ChangeExample,
  SampleExample,
  ScoreExample,
} from '@/components/evidence/ScoreGuideExamples';
import { AppText } from '@/components/kit/AppText';
import { Screen, ScreenBody } from '@/components/kit/Screen';
import { TitledCard } from '@/components/kit/TitledCard';
import { TopBar } from '@/components/kit/TopBar';
import type { EvidenceLevel } from '@/core/schemas/content';

const LEVELS: EvidenceLevel[] = ['validated', 'research-based', 'reflection'];

export default function ScoreGuideScreen(): ReactElement {
  const { t } = useTranslation('evidence');
  return (
    <Screen>
      <TopBar title={t('guide.title')} />
      <ScreenBody>
        <TitledCard title={t('guide.score.title')} icon="options" accent="action">
          <ScoreExample />
          <AppText>{t('guide.score.text')}</AppText>
        </TitledCard>
        <TitledCard title={t('guide.band.title')} icon="chatbubble" accent="mental">
          <BandExample />
          <AppText>{t('guide.band.text')}</AppText>
        </TitledCard>
        <TitledCard title={t('guide.sample.title')} icon="people" accent="personality">
          <SampleExample />
          <AppText>{t('guide.sample.text')}</AppText>
        </TitledCard>
        <TitledCard title={t('guide.error.title')} icon="pulse" accent="personality">
          <AppText>{t('guide.error.text')}</AppText>
        </TitledCard>
        <TitledCard title={t('guide.change.title')} icon="git-compare" accent="positive">
          <ChangeExample />
          <AppText>{t('guide.change.text')}</AppText>
        </TitledCard>
        <TitledCard title={t('guide.levels')} icon="layers" accent="action">
          {LEVELS.map((level) => (
            <View key={level} className="items-start gap-1">
              <EvidenceTag level={level} />
              <AppText>{t(`generalMeanings.${level}`)}</AppText>
            </View>
          ))}
        </TitledCard>
      </ScreenBody>
    </Screen>
  );
}
