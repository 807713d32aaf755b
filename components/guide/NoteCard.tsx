import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { GuideCard } from '@/components/guide/GuideCard';
import { AppText } from '@/components/kit/AppText';
import { Tag } from '@/components/kit/Tag';
import { TextLink } from '@/components/kit/TextLink';
import type { AiNote } from '@/core/schemas/records';
import { formatDate } from '@/lib/formatting';

export function NoteCard({ note, onDelete }: { note: AiNote; onDelete: () => void }): ReactElement {
  const { t } = useTranslation('guide');
  const { areaId, text, isAiGenerated, saved, createdAt } = note;

  return (
    <GuideCard areaId={areaId}>
      <View className="flex-row flex-wrap items-center gap-2">
        {isAiGenerated ? (
          <Tag label={t('note.aiGenerated')} icon="sparkles" accent={areaId} />
        ) : (
          <Tag label={t('note.composed')} icon="create" accent={areaId} />
        )}
        {saved && <Tag label={t('note.saved')} icon="bookmark" accent="done" />}
        <AppText variant="detail" tone="quiet">
          {formatDate(createdAt)}
        </AppText>
      </View>
      <View role="article" className="gap-3">
        {text.split('\n\n').map((paragraph, index) => (
          <AppText key={index} selectable variant="reading">
            {paragraph}
          </AppText>
        ))}
      </View>
      <View className="-mb-2 border-t border-line pt-3">
        <AppText variant="detail" tone="quiet">
          {t(isAiGenerated ? 'note.aiDisclaimer' : 'note.disclaimer')}
        </AppText>
        <TextLink label={t('deletion.label')} icon="trash-outline" tone="danger" onPress={() => onDelete()} />
      </View>
    </GuideCard>
  );
}
