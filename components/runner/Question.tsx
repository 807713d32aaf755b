import { useEffect, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View, type Text } from 'react-native';

import { AppText } from '@/components/kit/AppText';
import { Tag } from '@/components/kit/Tag';
import type { Item, Test } from '@/core/schemas/content';
import { moveAccessibilityFocus } from '@/lib/accessibilityFocus';

/** Beyond these, the large type would push the answers off the screen. */
const MAX_LARGE_TEXT_LENGTH = 110;
const MIN_LARGE_TEXT_WINDOW_HEIGHT = 760;

export function Question({ test, item }: { test: Test; item: Item }): ReactElement {
  const { t } = useTranslation('runner');
  const headingRef = useRef<Text>(null);
  const { height } = useWindowDimensions();
  const fitsLargeText = item.text.length <= MAX_LARGE_TEXT_LENGTH && height >= MIN_LARGE_TEXT_WINDOW_HEIGHT;

  useEffect(() => moveAccessibilityFocus(headingRef.current), [item.id]);

  return (
    <View className="grow items-center justify-center gap-2 px-2 py-3">
      {item.order === test.itemCount && <Tag label={t('lastItemNote')} icon="flag" accent={test.areaId} />}
      <AppText variant="detail" tone="quiet" className="text-center">
        {item.prompt ?? test.prompt}
      </AppText>
      {/* A new element for each item, because a screen reader does not re-announce one that keeps focus. */}
      <AppText
        key={item.id}
        ref={headingRef}
        role="heading"
        variant={fitsLargeText ? 'title' : 'heading'}
        className="text-center"
      >
        {item.text}
      </AppText>
    </View>
  );
}
