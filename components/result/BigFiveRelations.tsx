import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/kit/AppText';
import { DetailRow } from '@/components/kit/DetailRow';
import { TitledCard } from '@/components/kit/TitledCard';
import { TestRow } from '@/components/library/TestRow';
import { useTestStatuses } from '@/components/library/useTestStatuses';
import type { AccentName } from '@/constants/palette';
import { isNearTie, type TypeAxis } from '@/core/typeAxes';
import { useTests } from '@/store/content';

const BIG_FIVE_TEST_ID = 'big-five';

/** How each letter relates to a Big Five trait, followed by that test. */
export function BigFiveRelations({ axes, accent }: { axes: TypeAxis[]; accent: AccentName }): ReactElement {
  const { t } = useTranslation('result');
  const bigFiveTest = useTests().find(({ id }) => id === BIG_FIVE_TEST_ID);
  const getStatus = useTestStatuses();
  const relationsByLetter: Record<string, string> = t('type.bigFive.relations', { returnObjects: true });

  return (
    <View className="gap-3.5">
      <TitledCard title={t('type.bigFive.title')} icon="git-compare" accent={accent}>
        <AppText>{t('type.bigFive.introduction')}</AppText>
        {axes.map((axis) => {
          const { letter, name } = axis.codePole;
          const relation = relationsByLetter[letter];
          return (
            <DetailRow
              key={letter}
              title={name}
              detail={isNearTie(axis) ? t('type.bigFive.nearTie', { relation }) : relation}
              leading={
                <AppText variant="heading" weight="heavy" tone={accent} className="min-w-9 text-center">
                  {letter}
                </AppText>
              }
            />
          );
        })}
        <AppText>{t('type.bigFive.fifthTrait')}</AppText>
      </TitledCard>
      {bigFiveTest && <TestRow test={bigFiveTest} {...getStatus(bigFiveTest)} />}
    </View>
  );
}
