import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/kit/AppText';
import { ScreenBody } from '@/components/kit/Screen';
import { Tag } from '@/components/kit/Tag';
import { FocusedHeading } from '@/components/runner/FocusedHeading';
import { useTheme } from '@/components/kit/theme';
import { SceneDrawing } from '@/components/scene/SceneDrawing';
import { WELCOME_SCENES } from '@/core/scene/welcomeScenes';
import type { Test } from '@/core/schemas/content';

interface SectionBreakProps {
  test: Test;
  nextItemOrder: number;
}

export function SectionBreak({ test, nextItemOrder }: SectionBreakProps): ReactElement {
  const { t } = useTranslation('runner');
  const { scheme } = useTheme();
  const sectionIndex = test.sections.findIndex(({ firstItem }) => firstItem === nextItemOrder);
  const { title, message } = test.sections[sectionIndex];

  return (
    <ScreenBody>
      <View className="grow items-center justify-center gap-3">
        <View className="mb-2 h-52 w-52 overflow-hidden rounded-full">
          <SceneDrawing scene={WELCOME_SCENES[scheme]} />
        </View>
        <Tag
          label={t('sectionBreak.part', { part: sectionIndex + 1, partCount: test.sections.length + 1 })}
          icon="checkmark"
          accent="done"
        />
        <FocusedHeading text={title} />
        <AppText tone="quiet" className="text-center">
          {message}
        </AppText>
      </View>
    </ScreenBody>
  );
}
