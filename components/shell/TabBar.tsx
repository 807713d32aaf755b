import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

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

interface TabButtonProps {
  tab: (typeof TABS)[number];
  isActive: boolean;
  onSelect: (routeName: string) => void;
  /** Gets undefined when the touch ends. */
  onTouchChange: (routeName: string | undefined) => void;
}

function TabButton({
  tab: { routeName, icon },
  isActive,
  onSelect,
  onTouchChange,
}: TabButtonProps): ReactElement {
  const { t } = useTranslation();
  const label = t(`tabs.${routeName}`);
  const tone = isActive ? 'action' : 'quiet';
  return (
    <View
      className="flex-1"
      onTouchStart={() => onTouchChange(routeName)}
      onTouchEnd={() => onTouchChange(undefined)}
      onTouchCancel={() => onTouchChange(undefined)}
    >
      <Touchable
        role={TAB_ROLE}
        aria-selected={isActive}
        aria-label={label}
        className="items-center gap-0.5 py-2"
        onPress={() => onSelect(routeName)}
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
          {label}
        </AppText>
      </Touchable>
    </View>
  );
}

interface TabBarProps extends Pick<TabButtonProps, 'onSelect' | 'onTouchChange'> {
  activeRouteName: string;
}

export function TabBar({ activeRouteName, ...handlers }: TabBarProps): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <View
      role="tablist"
      className="flex-row border-t border-line bg-card px-2"
      style={{ paddingBottom: insets.bottom }}
    >
      {TABS.map((tab) => (
        <TabButton key={tab.routeName} tab={tab} isActive={tab.routeName === activeRouteName} {...handlers} />
      ))}
    </View>
  );
}
