import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { AppText } from '@/components/kit/AppText';
import { Tag } from '@/components/kit/Tag';
import { FocusedHeading } from '@/components/runner/FocusedHeading';
import type { TextVariant } from '@/constants/typography';
import type { Item, Test } from '@/core/schemas/content';

const MAX_TITLE_TEXT_LENGTH = 110;
const MIN_TITLE_WINDOW_HEIGHT = 760;
const MIN_HEADING_WINDOW_HEIGHT = 640;

/** The largest type that leaves room for the answers. */
function getQuestionVariant(text: string, windowHeight: number): TextVariant {
  if (windowHeight < MIN_HEADING_WINDOW_HEIGHT) return 'section';
  return windowHeight >= MIN_TITLE_WINDOW_HEIGHT && text.length <= MAX_TITLE_TEXT_LENGTH
    ? 'title'
    : 'heading';
}

export function Question({ test, item }: { test: Test; item: Item }): ReactElement {
  const { t } = useTranslation('runner');
  const { height } = useWindowDimensions();

  return (
    <View className="grow items-center justify-center gap-2 px-2 py-3">
      {item.order === test.itemCount && <Tag label={t('lastItemNote')} icon="flag" accent={test.areaId} />}
      <AppText variant="detail" tone="quiet" className="text-center">
        {item.prompt ?? test.prompt}
      </AppText>
      {/* A new element for each item, because a screen reader does not re-announce one that keeps focus. */}
      <FocusedHeading key={item.id} text={item.text} variant={getQuestionVariant(item.text, height)} />
    </View>
  );
}
