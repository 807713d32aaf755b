import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';
import { Dropdown } from 'react-native-element-dropdown';

import { AppText, getTextStyle } from '@/components/kit/AppText';
import type { Choice } from '@/components/kit/ChoiceList';
import { Icon } from '@/components/kit/Icon';
import { ScreenReaderPicker } from '@/components/kit/ScreenReaderPicker';
import { FieldFrame } from '@/components/kit/TextField';
import { useTheme } from '@/components/kit/theme';
import { RADII } from '@/constants/metrics';
import { labelEnclosingDialog } from '@/lib/dialogLabel';

const SCRIM_COLOR = 'rgba(0, 0, 0, 0.5)';

interface DropdownFieldProps<T> {
  label: string;
  hint?: string;
  options: Choice<T>[];
  value: T;
  onChange: (value: T) => void;
}

function renderOption({ title, leading }: Choice<string>, isSelected = false): ReactElement {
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

/** `value` must be one of `options`. */
export function DropdownField<T extends string>({
  label,
  hint,
  options,
  value,
  onChange,
}: DropdownFieldProps<T>): ReactElement {
  const { t } = useTranslation();
  const theme = useTheme();
  const { card, line, accents } = theme.palette;
  const selectedOption = options.find((option) => option.value === value);
  const spokenLabel = t('pickerLabel', { label, value: selectedOption?.title ?? '' });
  const surfaceStyle = { backgroundColor: card, borderColor: line, borderWidth: 1.5 };

  return (
    <FieldFrame label={label} hint={hint}>
      <ScreenReaderPicker
        title={label}
        spokenLabel={spokenLabel}
        choices={options}
        selectedValue={value}
        onSelect={onChange}
      >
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
          accessibilityLabel={spokenLabel}
          onFocus={() => Keyboard.dismiss()}
          onChange={(option: Choice<T>) => onChange(option.value)}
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
              <AppText
                ref={(element) => labelEnclosingDialog(element, label)}
                variant="section"
                className="px-5 pb-2 pt-5"
              >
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
      </ScreenReaderPicker>
    </FieldFrame>
  );
}
