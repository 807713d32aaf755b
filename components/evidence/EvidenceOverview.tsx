import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { LEVEL_APPEARANCES } from '@/components/evidence/EvidenceTag';
import { ReliabilityFigures } from '@/components/evidence/ReliabilityFigures';
import { ScoreGuideRow } from '@/components/evidence/ScoreGuideRow';
import { AppText } from '@/components/kit/AppText';
import { BulletList } from '@/components/kit/BulletList';
import { Card } from '@/components/kit/Card';
import { DetailRow } from '@/components/kit/DetailRow';
import { Icon } from '@/components/kit/Icon';
import { Notice } from '@/components/kit/Notice';
import { RowCard } from '@/components/kit/RowCard';
import { TitledCard } from '@/components/kit/TitledCard';
import { Touchable } from '@/components/kit/Touchable';
import { getEvidenceKind, summariseNorms } from '@/core/evidence';
import type { TestPack } from '@/core/schemas/content';
import { openExternalUrl } from '@/store/links';

function VerdictCard({ pack }: { pack: TestPack }): ReactElement {
  const { t } = useTranslation('evidence');
  const { title, evidenceLevel, hasOfficialWording } = pack.test;
  const { icon, accent } = LEVEL_APPEARANCES[evidenceLevel];
  const kind = getEvidenceKind(pack);
  const meaningKey = `${hasOfficialWording ? 'generalMeanings' : 'meanings'}.${kind}` as const;
  const { normedCount = 0, unnormedCount = 0 } = summariseNorms(pack) ?? {};
  return (
    <Card wash={accent} className="items-center gap-1">
      <Icon name={icon} tone={accent} size={40} />
      <AppText variant="detail" weight="bold" tone={accent} className="text-center">
        {title} · {t(`levels.${evidenceLevel}`)}
      </AppText>
      <AppText role="heading" aria-level={2} variant="heading" className="text-center">
        {t(`verdicts.${kind}`)}
      </AppText>
      <AppText className="text-center">{t(meaningKey, { normedCount, unnormedCount })}</AppText>
    </Card>
  );
}

function SourceLink({ citation, url }: { citation: string; url: string }): ReactElement {
  return (
    <Touchable
      role="link"
      className="min-h-touch flex-row items-center gap-3"
      onPress={() => openExternalUrl(url)}
    >
      <AppText variant="detail" className="flex-1">
        {citation}
      </AppText>
      <Icon name="open-outline" tone="action" size={18} />
    </Touchable>
  );
}

/** A test's evidence as a whole: the verdict in plain words first, and the sources last. */
export function EvidenceOverview({ pack }: { pack: TestPack }): ReactElement {
  const { t } = useTranslation('evidence');
  const { evidence, areaId: accent } = pack.test;
  const norms = summariseNorms(pack);

  return (
    <View className="gap-3.5">
      <VerdictCard pack={pack} />
      <TitledCard title={t('page.measures')} icon="locate" accent={accent}>
        <AppText>{evidence.measures}</AppText>
      </TitledCard>
      <TitledCard title={t('page.limits')} icon="hand-left" accent={accent}>
        <BulletList texts={evidence.limits} accent={accent} />
      </TitledCard>
      <TitledCard title={t('page.origin')} icon="document-text" accent={accent}>
        <AppText>{evidence.origin}</AppText>
        <AppText variant="detail" tone="quiet">
          {evidence.model}
        </AppText>
      </TitledCard>
      <TitledCard title={t('page.reliability')} icon="speedometer" accent={accent}>
        <AppText>{evidence.reliability}</AppText>
        {norms && <ReliabilityFigures norms={norms} accent={accent} />}
      </TitledCard>
      <TitledCard title={t('page.sample')} icon="people" accent={accent}>
        <AppText>{evidence.sample}</AppText>
      </TitledCard>
      {evidence.original !== undefined && (
        <TitledCard title={t('page.original')} icon="book" accent={accent}>
          <AppText>{evidence.original}</AppText>
          <Notice text={t('page.originalNote')} />
        </TitledCard>
      )}
      <TitledCard title={t('page.sources')} icon="library" accent={accent}>
        {evidence.sources.map((source) => (
          <SourceLink key={source.citation} {...source} />
        ))}
        <DetailRow title={t('page.licence')} detail={evidence.licence} />
      </TitledCard>
      <RowCard>
        <ScoreGuideRow />
      </RowCard>
    </View>
  );
}
