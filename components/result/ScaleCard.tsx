import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/kit/AppText';
import { RowCard } from '@/components/kit/RowCard';
import { Tag } from '@/components/kit/Tag';
import { TextLink } from '@/components/kit/TextLink';
import { DisclosureButton, useDisclosure } from '@/components/result/disclosure';
import { ScaleBody, ScaleRow, type ScaleNodeProps } from '@/components/result/ScaleRow';
import { formatNumber, formatScaleValue, getScaleNote, isSignedScale } from '@/lib/scoreText';

const PREVIEW_PART_COUNT = 3;

function CardHeading({ node, accent, isExpanded }: ScaleNodeProps & { isExpanded: boolean }): ReactElement {
  const { t } = useTranslation('result');
  const { score } = node;
  const note = getScaleNote(node);
  return (
    <>
      <AppText variant="section">{score.name}</AppText>
      <View className="flex-row flex-wrap items-center gap-x-3">
        <View className="flex-row items-baseline gap-1">
          <AppText variant={isExpanded ? 'hero' : 'heading'} weight="heavy">
            {formatScaleValue(score)}
          </AppText>
          {!isSignedScale(score) && (
            <AppText tone="quiet">{t('score.maximum', { max: formatNumber(score.maxScore) })}</AppText>
          )}
        </View>
        <Tag label={score.band} accent={accent} />
      </View>
      {!isExpanded && note !== undefined && (
        <AppText variant="caption" tone="quiet">
          {note}
        </AppText>
      )}
    </>
  );
}

/** A scale with a card of its own. Its parts fold under it. */
export function ScaleCard({
  node,
  accent,
  isInitiallyExpanded,
}: ScaleNodeProps & { isInitiallyExpanded: boolean }): ReactElement {
  const { t } = useTranslation('result');
  const { category, parts } = node;
  const disclosure = useDisclosure(category.id, isInitiallyExpanded);
  const allParts = useDisclosure(`${category.id}/parts`);
  const { isExpanded } = disclosure;
  const shownParts = allParts.isExpanded ? parts : parts.slice(0, PREVIEW_PART_COUNT);
  const partKind = category.norms ? 'facets' : 'parts';

  return (
    <RowCard>
      <View className="gap-1">
        <DisclosureButton {...disclosure}>
          <CardHeading node={node} accent={accent} isExpanded={isExpanded} />
        </DisclosureButton>
        <ScaleBody node={node} accent={accent} isExpanded={isExpanded} />
        {!isExpanded && parts.length > 0 && (
          <AppText variant="caption" tone="quiet" className="mt-1">
            {parts.map(({ score }) => score.name).join(', ')}
          </AppText>
        )}
      </View>
      {isExpanded &&
        shownParts.map((part) => <ScaleRow key={part.category.id} node={part} accent={accent} />)}
      {isExpanded && parts.length > PREVIEW_PART_COUNT && (
        <View className="-my-3">
          <TextLink
            aria-expanded={allParts.isExpanded}
            label={
              allParts.isExpanded
                ? t('outline.showFewer')
                : t(`outline.showAll.${partKind}`, { count: parts.length })
            }
            onPress={allParts.onToggle}
          />
        </View>
      )}
    </RowCard>
  );
}
