import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Platform, View, type ViewProps } from 'react-native';
import { Dropdown } from 'react-native-element-dropdown';

import { AppText, getTextStyle } from '@/components/kit/AppText';
import { Icon } from '@/components/kit/Icon';
import { FieldFrame } from '@/components/kit/TextField';
import { useTheme } from '@/components/kit/theme';
import { RADII } from '@/constants/metrics';

const SCRIM_COLOR = 'rgba(0, 0, 0, 0.5)';

interface DropdownOption<T> {
  value: T;
  title: string;
  leading?: ReactNode;
}

interface DropdownFieldProps<T> {
  label: string;
  hint?: string;
  options: DropdownOption<T>[];
  value: T;
  onChange: (value: T) => void;
}

function renderOption({ title, leading }: DropdownOption<string>, isSelected = false): ReactElement {
  return (
    <View
      role="radio"
      aria-checked={isSelected}
      className="min-h-[52px] flex-row items-center gap-3 px-5 py-2"
    >
      {leading}
      <AppText weight={isSelected ? 'bold' : 'regular'} className="flex-1">
        {title}
      </AppText>
      {isSelected && <Icon name="checkmark-circle" tone="action" size={24} />}
    </View>
  );
}

/**
 * On a phone, the library wraps its open list in one accessible view, which hides the options from VoiceOver.
 * These props make the field an adjustable control instead, which a swipe steps through the options.
 */
function getAdjustableProps<T>({ label, options, value, onChange }: DropdownFieldProps<T>): ViewProps {
  if (Platform.OS === 'web') return {};
  const selectedIndex = options.findIndex((option) => option.value === value);
  return {
    accessible: true,
    accessibilityRole: 'adjustable',
    accessibilityLabel: label,
    accessibilityValue: { text: options[selectedIndex].title },
    accessibilityActions: [{ name: 'increment' }, { name: 'decrement' }],
    onAccessibilityAction: ({ nativeEvent }) => {
      const step = nativeEvent.actionName === 'decrement' ? -1 : 1;
      onChange(options[(selectedIndex + step + options.length) % options.length].value);
    },
  };
}

/** `value` must be one of `options`. */
export function DropdownField<T extends string>({
  label,
  hint,
  options,
  value,
  onChange,
}: DropdownFieldProps<T>): ReactElement {
  const { t } = useTranslation('plan');
  const theme = useTheme();
  const { card, line, accents } = theme.palette;
  const selectedOption = options.find((option) => option.value === value);
  const surfaceStyle = { backgroundColor: card, borderColor: line, borderWidth: 1.5 };

  return (
    <FieldFrame label={label} hint={hint}>
      <View {...getAdjustableProps({ label, options, value, onChange })}>
        <Dropdown
          // Centred, because a list anchored to a field near the bottom of the screen has room for one option.
          mode="modal"
          inverted={false}
          autoScroll={false}
          data={options}
          labelField="title"
          valueField="value"
          value={value}
          placeholder=""
          accessibilityLabel={t('editor.pickerLabel', { label, value: selectedOption?.title ?? '' })}
          onFocus={() => Keyboard.dismiss()}
          onChange={(option: DropdownOption<T>) => onChange(option.value)}
          renderItem={renderOption}
          renderLeftIcon={() => <View className="pl-3.5">{selectedOption?.leading}</View>}
          renderRightIcon={() => (
            <View className="px-3.5">
              <Icon name="chevron-down" tone="quiet" />
            </View>
          )}
          flatListProps={{
            role: 'radiogroup',
            accessibilityLabel: label,
            contentContainerStyle: { paddingBottom: 12 },
            ListHeaderComponent: (
              <AppText variant="section" className="px-5 pb-2 pt-5">
                {label}
              </AppText>
            ),
          }}
          selectedTextProps={{ maxFontSizeMultiplier: 2 }}
          selectedTextStyle={[
            getTextStyle(theme),
            { paddingVertical: 13, paddingLeft: selectedOption?.leading ? 10 : 0 },
          ]}
          style={[surfaceStyle, { borderRadius: RADII.note, minHeight: 50 }]}
          containerStyle={[surfaceStyle, { borderRadius: RADII.sheet, overflow: 'hidden', maxHeight: '75%' }]}
          activeColor={accents.action.wash}
          backgroundColor={SCRIM_COLOR}
        />
      </View>
    </FieldFrame>
  );
}
