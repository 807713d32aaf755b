import { router } from 'expo-router';
import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { EvidenceTag } from '@/components/evidence/EvidenceTag';
import { AppText } from '@/components/kit/AppText';
import { Card } from '@/components/kit/Card';
import { DetailRow } from '@/components/kit/DetailRow';
import { Icon } from '@/components/kit/Icon';
import { TextLink } from '@/components/kit/TextLink';
import { getEvidenceKind, summariseNorms, type NormsSummary } from '@/core/evidence';
import type { TestPack } from '@/core/schemas/content';
import { formatAlphaRange } from '@/lib/scoreText';

interface Claim {
  title: string;
  detail: string;
}

function getReliabilityClaim(t: TFunction<'evidence'>, norms: NormsSummary | undefined): Claim {
  const alphas = norms?.broadAlphas ?? norms?.narrowAlphas;
  if (!norms || !alphas) return { title: t('card.unmeasured'), detail: t('card.unmeasuredDetail') };
  return {
    title: t(norms.unnormedCount > 0 ? 'card.partlyReliable' : 'card.reliable'),
    detail: t(norms.broadAlphas ? 'card.broadReliability' : 'card.narrowReliability', {
      range: formatAlphaRange(alphas),
    }),
  };
}

function getSampleClaim(t: TFunction<'evidence'>, norms: NormsSummary | undefined): Claim {
  if (!norms) return { title: t('card.notCompared'), detail: t('card.notComparedDetail') };
  const { sampleName, sampleSize, normedCount, unnormedCount } = norms;
  return {
    title: t('card.compared'),
    detail: t(unnormedCount > 0 ? 'card.partialSample' : 'card.sample', {
      sampleName,
      sampleSize,
      normedCount,
    }),
  };
}

/** What a test rests on, in three lines, for its Intro. */
export function EvidenceCard({ pack }: { pack: TestPack }): ReactElement {
  const { t } = useTranslation('evidence');
  const { test } = pack;
  const norms = summariseNorms(pack);
  const rows = [
    {
      icon: 'document-text-outline',
      title: t(test.hasOfficialWording ? 'card.officialOrigin' : `card.origins.${getEvidenceKind(pack)}`),
      detail: test.evidence.model,
    },
    { icon: 'speedometer-outline', ...getReliabilityClaim(t, norms) },
    { icon: 'people-outline', ...getSampleClaim(t, norms) },
  ] as const;

  return (
    <Card className="gap-3">
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        <AppText role="heading" aria-level={2} variant="section">
          {t('card.title')}
        </AppText>
        <EvidenceTag level={test.evidenceLevel} />
      </View>
      {rows.map(({ icon, title, detail }) => (
        <DetailRow
          key={icon}
          title={title}
          detail={detail}
          leading={<Icon name={icon} tone={test.areaId} size={22} />}
        />
      ))}
      <View className="-my-2.5">
        <TextLink label={t('sourcesTitle')} onPress={() => router.navigate(`/test/${test.id}/evidence`)} />
      </View>
    </Card>
  );
}
