import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { AppText } from '@/components/kit/AppText';
import { Tag } from '@/components/kit/Tag';
import { FocusedHeading } from '@/components/runner/FocusedHeading';
import type { Item, Test } from '@/core/schemas/content';

/** Beyond these, the large type would push the answers off the screen. */
const MAX_LARGE_TEXT_LENGTH = 110;
const MIN_LARGE_TEXT_WINDOW_HEIGHT = 760;

export function Question({ test, item }: { test: Test; item: Item }): ReactElement {
  const { t } = useTranslation('runner');
  const { height } = useWindowDimensions();
  const fitsLargeText = item.text.length <= MAX_LARGE_TEXT_LENGTH && height >= MIN_LARGE_TEXT_WINDOW_HEIGHT;

  return (
    <View className="grow items-center justify-center gap-2 px-2 py-3">
      {item.order === test.itemCount && <Tag label={t('lastItemNote')} icon="flag" accent={test.areaId} />}
      <AppText variant="detail" tone="quiet" className="text-center">
        {item.prompt ?? test.prompt}
      </AppText>
      {/* A new element for each item, because a screen reader does not re-announce one that keeps focus. */}
      <FocusedHeading key={item.id} text={item.text} variant={fitsLargeText ? 'title' : 'heading'} />
    </View>
  );
}
