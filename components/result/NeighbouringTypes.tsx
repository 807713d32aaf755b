import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/kit/AppText';
import { DetailRow } from '@/components/kit/DetailRow';
import { TitledCard } from '@/components/kit/TitledCard';
import { DisclosureButton, useDisclosure } from '@/components/result/disclosure';
import type { TestPack } from '@/core/schemas/content';
import { findPortrait, type NeighbouringType } from '@/core/typeAxes';

function NeighbourRow({
  neighbour,
  pack,
}: {
  neighbour: NeighbouringType;
  pack: TestPack;
}): ReactElement | null {
  const { t } = useTranslation('result');
  const { axis, typeCode } = neighbour;
  const disclosure = useDisclosure(`type/${typeCode}`);
  const portrait = findPortrait(pack, typeCode);
  if (!portrait) return null;

  const reason = t(`type.neighbours.${axis.strength === 'balanced' ? 'balanced' : 'close'}`, {
    letter: axis.codePole.letter,
    otherLetter: axis.otherPole.letter,
  });
  return (
    <View className="gap-2">
      <DisclosureButton {...disclosure}>
        <DetailRow title={`${typeCode} · ${portrait.name}`} detail={reason} />
      </DisclosureButton>
      {disclosure.isExpanded && <AppText>{portrait.portrait}</AppText>}
    </View>
  );
}

export function NeighbouringTypes({
  neighbours,
  pack,
}: {
  neighbours: NeighbouringType[];
  pack: TestPack;
}): ReactElement {
  const { t } = useTranslation('result');
  return (
    <TitledCard title={t('type.neighbours.title')} icon="swap-horizontal" accent="caution">
      {neighbours.map((neighbour) => (
        <NeighbourRow key={neighbour.typeCode} neighbour={neighbour} pack={pack} />
      ))}
    </TitledCard>
  );
}
