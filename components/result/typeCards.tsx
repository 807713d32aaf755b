import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/kit/AppText';
import { BulletList } from '@/components/kit/BulletList';
import { RowCard } from '@/components/kit/RowCard';
import { SectionTitle } from '@/components/kit/SectionTitle';
import { TitledCard } from '@/components/kit/TitledCard';
import { BigFiveRelations } from '@/components/result/BigFiveRelations';
import { NeighbouringTypes } from '@/components/result/NeighbouringTypes';
import { ScoreHeading } from '@/components/result/ScoreHeading';
import type { AccentName } from '@/constants/palette';
import { joinScores } from '@/core/ranking';
import { getMatchingPack } from '@/core/resultOutline';
import type { TestPack, TypePortrait } from '@/core/schemas/content';
import type { Result } from '@/core/schemas/records';
import { findPortrait, getNeighbouringTypes, getTypeAxis } from '@/core/typeAxes';
import { i18n } from '@/lib/i18n';
import { formatAxisLead } from '@/lib/scoreText';

const t = i18n.getFixedT(null, 'result');

function renderPortraitCards(portrait: TypePortrait, accent: AccentName): ReactElement[] {
  return [
    <TitledCard key="portrait" title={t('type.portrait')} icon="person" accent={accent}>
      <AppText>{portrait.portrait}</AppText>
    </TitledCard>,
    <TitledCard key="strengths" title={t('type.strengthsTitle')} icon="sunny" accent="positive">
      <BulletList texts={portrait.strengths} accent="positive" />
    </TitledCard>,
    <TitledCard key="blindSpots" title={t('type.blindSpots')} icon="eye" accent="social">
      <BulletList texts={portrait.blindSpots} accent="social" />
    </TitledCard>,
    <TitledCard key="work" title={t('type.work')} icon="briefcase" accent="career">
      <AppText>{portrait.work}</AppText>
    </TitledCard>,
    <TitledCard key="relationships" title={t('type.relationships')} icon="heart" accent="family_love">
      <AppText>{portrait.relationships}</AppText>
    </TitledCard>,
  ];
}

function renderLetterCards(result: Result, pack: TestPack): ReactElement[] {
  return [
    <SectionTitle key="lettersTitle" title={t('type.letters')} />,
    <RowCard key="letters">
      {joinScores(pack, result.scores).map(({ score, category, band }) => (
        <View key={category.id} className="gap-1.5">
          <ScoreHeading
            score={score}
            scoreText={formatAxisLead(getTypeAxis(score, pack))}
            accent={result.areaId}
          />
          <AppText>{band.meaning}</AppText>
          <AppText variant="detail" tone="quiet">
            {category.description}
          </AppText>
        </View>
      ))}
      <AppText variant="caption" tone="quiet">
        {t('type.leadNote', { max: result.scores[0].maxScore })}
      </AppText>
    </RowCard>,
  ];
}

/** The keyed cards below a type's summary. Portraits hold no scoring, so `pack` may be of any version. */
export function renderTypeCards(result: Result, pack: TestPack): ReactElement[] {
  const axes = result.scores.map((score) => getTypeAxis(score, pack));
  const neighbours = getNeighbouringTypes(axes);
  const portrait = findPortrait(pack, result.typeCode);
  return [
    ...(neighbours.length > 0
      ? [<NeighbouringTypes key="neighbours" neighbours={neighbours} pack={pack} />]
      : []),
    ...(portrait ? renderPortraitCards(portrait, result.areaId) : []),
    ...(getMatchingPack(pack, result) ? renderLetterCards(result, pack) : []),
    <BigFiveRelations key="bigFive" axes={axes} accent={result.areaId} />,
  ];
}
