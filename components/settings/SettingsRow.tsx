import type { ReactElement, ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';

import { DetailRow } from '@/components/kit/DetailRow';
import { Icon, IconDisc } from '@/components/kit/Icon';
import { useAccent } from '@/components/kit/theme';
import { Touchable } from '@/components/kit/Touchable';
import { SwitchIndicator } from '@/components/settings/SwitchIndicator';
import type { IconName } from '@/constants/icons';
import type { AccentName } from '@/constants/palette';
import { playHaptic } from '@/store/haptics';

interface RowProps {
  icon: IconName;
  accent?: AccentName;
  title: string;
  detail?: string;
}

interface RowContentProps extends RowProps {
  trailing?: ReactNode;
}

function RowFrame({ children }: { children: ReactNode }): ReactElement {
  return <View className="border-t border-line">{children}</View>;
}

function RowContent({ icon, accent = 'action', title, detail, trailing }: RowContentProps): ReactElement {
  return (
    <View className="py-3">
      <DetailRow
        title={title}
        titleTone={accent === 'danger' ? 'danger' : 'ink'}
        detail={detail}
        leading={<IconDisc name={icon} accent={accent} size={36} />}
        trailing={trailing}
      />
    </View>
  );
}

/** A row that cannot be pressed. `children` take the full width under its text. */
export function SettingsRow({
  children,
  ...contentProps
}: RowContentProps & { children?: ReactNode }): ReactElement {
  return (
    <RowFrame>
      <RowContent {...contentProps} />
      {children ? <View className="pb-4">{children}</View> : null}
    </RowFrame>
  );
}

interface LinkRowProps extends RowProps {
  /** Use `open-outline` for a link that leaves the app. */
  trailingIcon?: IconName;
  isLoading?: boolean;
  onPress: () => void;
}

export function LinkRow({
  trailingIcon = 'chevron-forward',
  isLoading = false,
  onPress,
  ...rowProps
}: LinkRowProps): ReactElement {
  const { color } = useAccent('action');
  const trailing = isLoading ? (
    <ActivityIndicator aria-hidden color={color} />
  ) : (
    <Icon name={trailingIcon} tone="quiet" />
  );
  return (
    <RowFrame>
      <Touchable aria-busy={isLoading} disabled={isLoading} onPress={() => onPress()}>
        <RowContent {...rowProps} trailing={trailing} />
      </Touchable>
    </RowFrame>
  );
}

interface SwitchRowProps extends RowProps {
  value: boolean;
  onValueChange: (value: boolean) => void;
}

export function SwitchRow({ value, onValueChange, ...rowProps }: SwitchRowProps): ReactElement {
  const toggleValue = (): void => {
    onValueChange(!value);
    playHaptic('choice');
  };
  return (
    <RowFrame>
      <Touchable role="switch" aria-checked={value} onPress={toggleValue}>
        <RowContent {...rowProps} trailing={<SwitchIndicator value={value} />} />
      </Touchable>
    </RowFrame>
  );
}
