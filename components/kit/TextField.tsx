import { useState, type ReactElement, type ReactNode } from 'react';
import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';
import { TextInput, View, type TextInputProps } from 'react-native';

import { AlertText } from '@/components/kit/AlertText';
import { AppText, getInputStyle } from '@/components/kit/AppText';
import { useTheme } from '@/components/kit/theme';

interface FieldFrameProps {
  label: string;
  hint?: string;
  errorMessage?: string;
  children: ReactNode;
}

/** A form control with its label above, and its error or hint below. */
export function FieldFrame({ label, hint, errorMessage, children }: FieldFrameProps): ReactElement {
  return (
    <View className="gap-1.5">
      <AppText variant="detail" weight="bold">
        {label}
      </AppText>
      {children}
      {errorMessage !== undefined && <AlertText text={errorMessage} tone="danger" />}
      {errorMessage === undefined && hint !== undefined && (
        <AppText variant="detail" tone="quiet">
          {hint}
        </AppText>
      )}
    </View>
  );
}

interface TextFieldProps<Values extends FieldValues, Output> extends TextInputProps {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
  label: string;
  /** Shown while the field fails its schema, whose own messages are for API clients. */
  invalidMessage: string;
  hint?: string;
  trailing?: ReactNode;
}

/** A text input bound to a react-hook-form field. */
export function TextField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  invalidMessage,
  hint,
  trailing,
  ...inputProps
}: TextFieldProps<Values, Output>): ReactElement {
  const theme = useTheme();
  const { accents, line, quiet } = theme.palette;
  const [isFocused, setIsFocused] = useState(false);
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  const validBorderColor = isFocused ? accents.action.color : line;

  return (
    <FieldFrame label={label} hint={hint} errorMessage={fieldState.invalid ? invalidMessage : undefined}>
      <View
        className="flex-row items-center rounded-note border-[1.5px] bg-card"
        style={{ borderColor: fieldState.invalid ? accents.danger.color : validBorderColor }}
      >
        <TextInput
          ref={ref}
          aria-label={label}
          value={value}
          onChangeText={onChange}
          onFocus={() => setIsFocused(true)}
          onBlur={() => {
            setIsFocused(false);
            onBlur();
          }}
          placeholderTextColor={quiet}
          keyboardAppearance={theme.scheme}
          className="min-h-12 min-w-0 flex-1 px-3.5 web:outline-none"
          style={getInputStyle(theme)}
          {...inputProps}
        />
        {trailing}
      </View>
    </FieldFrame>
  );
}
