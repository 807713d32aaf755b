import { clsx } from 'clsx';
import type { BottomTabBarProps } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, View } from 'react-native';

import { AppText } from '@/components/kit/AppText';
import { Icon } from '@/components/kit/Icon';
import { Touchable } from '@/components/kit/Touchable';

const TABS = [
  { routeName: 'index', icon: 'home' },
  { routeName: 'tests', icon: 'albums' },
  { routeName: 'plan', icon: 'flag' },
  { routeName: 'read', icon: 'book' },
] as const;

/** React Native maps the tab role to no VoiceOver trait, so a tab would be read as plain text. */
const TAB_ROLE = Platform.OS === 'ios' ? 'button' : 'tab';

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View
      role="tablist"
      className="flex-row border-t border-line bg-card px-2"
      style={{ paddingBottom: insets.bottom }}
    >
      {TABS.map(({ routeName, icon }) => {
        const isActive = state.routes[state.index].name === routeName;
        const tone = isActive ? 'action' : 'quiet';
        return (
          <Touchable
            key={routeName}
            role={TAB_ROLE}
            aria-selected={isActive}
            aria-label={t(`tabs.${routeName}`)}
            layoutStyle={{ flex: 1 }}
            className="items-center gap-0.5 py-2"
            onPress={() => navigation.navigate(routeName)}
          >
            <View
              className={clsx(
                'h-8 w-14 items-center justify-center overflow-hidden rounded-full',
                isActive ? 'bg-action-wash' : 'bg-card',
              )}
            >
              <Icon name={isActive ? icon : `${icon}-outline`} size={22} tone={tone} />
            </View>
            <AppText variant="caption" weight="bold" tone={tone} maxFontSizeMultiplier={1.4}>
              {t(`tabs.${routeName}`)}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}
