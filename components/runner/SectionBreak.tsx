import { useEffect, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type Text } from 'react-native';

import { AppText } from '@/components/kit/AppText';
import { PillButton } from '@/components/kit/PillButton';
import { ScreenBody, ScreenFooter } from '@/components/kit/Screen';
import { Tag } from '@/components/kit/Tag';
import { useTheme } from '@/components/kit/theme';
import { SceneDrawing } from '@/components/scene/SceneDrawing';
import { WELCOME_SCENES } from '@/core/scene/welcomeScenes';
import type { Test } from '@/core/schemas/content';
import { moveAccessibilityFocus } from '@/lib/accessibilityFocus';

interface SectionBreakProps {
  test: Test;
  nextItemOrder: number;
  onContinue: () => void;
}

export function SectionBreak({ test, nextItemOrder, onContinue }: SectionBreakProps): ReactElement {
  const { t } = useTranslation('runner');
  const { scheme } = useTheme();
  const headingRef = useRef<Text>(null);
  const sectionIndex = test.sections.findIndex(({ firstItem }) => firstItem === nextItemOrder);
  const { title, message } = test.sections[sectionIndex];

  useEffect(() => moveAccessibilityFocus(headingRef.current), []);

  return (
    <>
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
          <AppText ref={headingRef} role="heading" variant="title" className="text-center">
            {title}
          </AppText>
          <AppText tone="quiet" className="text-center">
            {message}
          </AppText>
        </View>
      </ScreenBody>
      <ScreenFooter>
        <PillButton label={t('sectionBreak.continue')} onPress={onContinue} />
      </ScreenFooter>
    </>
  );
}
