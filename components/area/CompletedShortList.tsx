import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Chevron, DetailRow } from '@/components/kit/DetailRow';
import { IconDisc } from '@/components/kit/Icon';
import { TextLink } from '@/components/kit/TextLink';
import { Touchable } from '@/components/kit/Touchable';
import { formatShortLabel, SHORT_ICONS } from '@/components/shorts/shortLabels';
import type { CompletedShort } from '@/core/shortReview';
import { formatDate } from '@/lib/formatting';

const INITIAL_ROW_COUNT = 3;
const PAGE_SIZE = 20;

function ShortRow({
  short,
  result,
  isFromLatestResult,
}: CompletedShort & { isFromLatestResult: boolean }): ReactElement {
  const { t } = useTranslation('area');
  const label = formatShortLabel(short);
  return (
    <Touchable
      className="border-t border-line px-4 py-3"
      onPress={() => router.navigate(`/result/${result.id}/shorts?shortId=${encodeURIComponent(short.id)}`)}
    >
      <DetailRow
        title={short.title}
        detail={
          isFromLatestResult
            ? label
            : t('shorts.earlierResult', { label, date: formatDate(result.createdAt) })
        }
        leading={<IconDisc name={SHORT_ICONS[short.kind]} accent={result.areaId} size={36} />}
        trailing={<Chevron />}
      />
    </Touchable>
  );
}

interface CompletedShortListProps {
  completedShorts: CompletedShort[];
  latestResultId: string;
}

/** Renders a page at a time, because the inventory has 148 Shorts. */
export function CompletedShortList({
  completedShorts,
  latestResultId,
}: CompletedShortListProps): ReactElement {
  const { t } = useTranslation('area');
  const [rowCount, setRowCount] = useState(INITIAL_ROW_COUNT);
  const nextPageSize = Math.min(PAGE_SIZE, completedShorts.length - rowCount);

  return (
    <>
      {completedShorts.slice(0, rowCount).map(({ short, result }) => (
        <ShortRow
          key={short.id}
          short={short}
          result={result}
          isFromLatestResult={result.id === latestResultId}
        />
      ))}
      {nextPageSize > 0 && (
        <View className="border-t border-line px-4">
          <TextLink
            label={t('shorts.showMore', { count: nextPageSize })}
            icon="chevron-down"
            align="center"
            onPress={() => setRowCount(rowCount + PAGE_SIZE)}
          />
        </View>
      )}
    </>
  );
}
