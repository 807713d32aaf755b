import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/components/kit/Card';
import { DetailRow } from '@/components/kit/DetailRow';
import { IconDisc } from '@/components/kit/Icon';
import { Tag } from '@/components/kit/Tag';
import { DiscardLink } from '@/components/sync/DiscardLink';
import type { IconName } from '@/constants/icons';
import { i18n } from '@/lib/i18n';
import type { PendingEntry, RecordKind, RecordTypes } from '@/lib/records/recordTypes';
import { getTests } from '@/store/content';
import { useRecordStore, type RecordTables } from '@/store/useRecordStore';

const KIND_ICONS: Record<RecordKind, IconName> = {
  attempts: 'list',
  results: 'color-palette',
  shortProgress: 'albums',
  goals: 'flag',
  checkIns: 'checkmark-done',
  notes: 'sparkles',
};

const TITLE_GETTERS: {
  [K in RecordKind]: (record: RecordTypes[K], tables: RecordTables) => string | undefined;
} = {
  attempts: ({ testId }) => getTests().find(({ id }) => id === testId)?.title,
  results: ({ testTitle }) => testTitle,
  shortProgress: ({ id }, { results }) => results[id]?.testTitle,
  goals: ({ id }, tables) => getGoalTitle(id, tables),
  checkIns: ({ goalId }, tables) => getGoalTitle(goalId, tables),
  notes: ({ areaId }) => i18n.t(`areas.${areaId}`),
};

function getGoalTitle(goalId: string, { goals }: RecordTables): string | undefined {
  return goals[goalId]?.deleted ? i18n.t('sync:unsent.deletedGoal') : goals[goalId]?.title;
}

function getEntryTitle<K extends RecordKind>(
  { kind, record }: PendingEntry<K>,
  tables: RecordTables,
): string | undefined {
  return TITLE_GETTERS[kind](record, tables);
}

export function UnsentEntryCard({ entry }: { entry: PendingEntry }): ReactElement {
  const { t } = useTranslation('sync', { keyPrefix: 'unsent' });
  const title = useRecordStore((tables) => getEntryTitle(entry, tables));
  const kindLabel = t(`kinds.${entry.kind}`);
  const name = title === undefined ? kindLabel : t('name', { kind: kindLabel, title });
  const isRejected = entry.pending.rejectionCode !== undefined;

  return (
    <Card isPadded={false} className="p-4">
      <DetailRow
        title={title ?? kindLabel}
        detail={title === undefined ? undefined : kindLabel}
        leading={<IconDisc name={KIND_ICONS[entry.kind]} accent="action" />}
      >
        <View className="mt-1.5 flex-row flex-wrap items-center justify-between gap-x-3">
          <Tag label={t(isRejected ? 'rejected' : 'waiting')} accent={isRejected ? 'caution' : 'neutral'} />
          {isRejected && <DiscardLink entry={entry} name={name} />}
        </View>
      </DetailRow>
    </Card>
  );
}
