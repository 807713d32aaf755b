import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/kit/AppText';
import { DisclosureButton, useDisclosure } from '@/components/result/disclosure';
import { SampleComparison, ScaleBands, ScaleBar } from '@/components/result/scaleCharts';
import { ScaleHeading } from '@/components/result/ScoreHeading';
import type { AccentName } from '@/constants/palette';
import type { ScaleNode } from '@/core/resultOutline';

export interface ScaleNodeProps {
  node: ScaleNode;
  accent: AccentName;
}

function ScaleDescription({ node: { category, reversedIn } }: { node: ScaleNode }): ReactElement {
  const { t } = useTranslation('result');
  const sentences = [
    category.description,
    t(`score.directionSentences.${category.direction}`),
    reversedIn && t('score.reversed', { name: reversedIn }),
  ];
  return (
    <View className="rounded-note bg-page p-3">
      <AppText variant="detail" tone="quiet">
        {sentences.filter(Boolean).join(' ')}
      </AppText>
    </View>
  );
}

/** A bar and the band's meaning. Expanded, the bar becomes the sample's distribution or the scale's bands. */
export function ScaleBody({
  node,
  accent,
  isExpanded,
}: ScaleNodeProps & { isExpanded: boolean }): ReactElement {
  const { score, category, band } = node;
  if (!isExpanded) {
    return (
      <View className="gap-0.5">
        <ScaleBar score={score} norms={category.norms} accent={accent} />
        <AppText variant="detail">{band.meaning}</AppText>
      </View>
    );
  }
  return (
    <View className="gap-2.5">
      {category.norms ? (
        <SampleComparison score={score} norms={category.norms} accent={accent} />
      ) : (
        <ScaleBands scale={node} accent={accent} />
      )}
      <AppText>{band.meaning}</AppText>
      <ScaleDescription node={node} />
    </View>
  );
}

export function ScaleRow({ node, accent }: ScaleNodeProps): ReactElement {
  const disclosure = useDisclosure(node.category.id);
  return (
    <View>
      <DisclosureButton {...disclosure}>
        <ScaleHeading scale={node} accent={accent} />
      </DisclosureButton>
      <ScaleBody node={node} accent={accent} isExpanded={disclosure.isExpanded} />
      {disclosure.isExpanded &&
        node.parts.map((part) => (
          <View key={part.category.id} className="mt-3 border-l-2 border-line pl-3">
            <ScaleRow node={part} accent={accent} />
          </View>
        ))}
    </View>
  );
}
