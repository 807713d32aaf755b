import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, View } from 'react-native';

import { EvidenceOverview } from '@/components/evidence/EvidenceOverview';
import { ScaleEvidenceCard } from '@/components/evidence/ScaleEvidenceCard';
import { Notice } from '@/components/kit/Notice';
import { Screen } from '@/components/kit/Screen';
import { SectionTitle } from '@/components/kit/SectionTitle';
import { TopBar } from '@/components/kit/TopBar';
import type { TestPack } from '@/core/schemas/content';

interface EvidenceScreenProps {
  pack: TestPack;
  title: string;
  notice?: string;
}

export function EvidenceScreen({ pack, title, notice }: EvidenceScreenProps): ReactElement {
  const { t } = useTranslation('evidence');
  // Without norms every scale has the same evidence, which the overview states once.
  const listedCategories = pack.categories.some(({ norms }) => norms) ? pack.categories : [];
  return (
    <Screen>
      <TopBar title={title} />
      <FlatList
        data={listedCategories}
        renderItem={({ item }) => <ScaleEvidenceCard pack={pack} category={item} />}
        initialNumToRender={2}
        contentContainerClassName="gap-2 px-4 pb-6 pt-1"
        ListHeaderComponent={
          <View className="mb-1.5 gap-3.5">
            {notice !== undefined && <Notice icon="time" text={notice} />}
            <EvidenceOverview pack={pack} />
            {listedCategories.length > 0 && <SectionTitle title={t('scales.title')} />}
          </View>
        }
      />
    </Screen>
  );
}
