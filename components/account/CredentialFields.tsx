import { useState, type ReactElement } from 'react';
import type { Control, FieldPath, FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { TextInputProps } from 'react-native';

import { Icon } from '@/components/kit/Icon';
import { TextField } from '@/components/kit/TextField';
import { Touchable } from '@/components/kit/Touchable';
import { MAX_PASSWORD_LENGTH, MIN_PASSWORD_LENGTH } from '@/core/limits';

interface FieldProps<Values extends FieldValues, Output> extends TextInputProps {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
  label?: string;
  hint?: string;
  invalidMessage?: string;
}

export function EmailField<Values extends FieldValues, Output>({
  onEmailChange,
  ...props
}: FieldProps<Values, Output> & { onEmailChange: (email: string) => void }): ReactElement {
  const { t } = useTranslation('account');
  return (
    <TextField
      label={t('fields.email')}
      invalidMessage={t('fields.emailInvalid')}
      inputMode="email"
      autoCapitalize="none"
      autoCorrect={false}
      // Password managers pair a password with the `username` field, also when that holds an address.
      autoComplete="username"
      enterKeyHint="next"
      submitBehavior="submit"
      onChange={({ nativeEvent }) => onEmailChange(nativeEvent.text)}
      {...props}
    />
  );
}

export function PasswordField<Values extends FieldValues, Output>(
  props: FieldProps<Values, Output>,
): ReactElement {
  const { t } = useTranslation('account');
  const [isVisible, setIsVisible] = useState(false);
  return (
    <TextField
      label={t('fields.password')}
      invalidMessage={t('fields.passwordInvalid')}
      secureTextEntry={!isVisible}
      autoCapitalize="none"
      autoCorrect={false}
      autoComplete="current-password"
      enterKeyHint="done"
      trailing={
        <Touchable
          aria-label={t(isVisible ? 'fields.hidePassword' : 'fields.showPassword')}
          className="h-12 w-12 items-center justify-center"
          onPress={() => setIsVisible(!isVisible)}
        >
          <Icon name={isVisible ? 'eye-off-outline' : 'eye-outline'} tone="quiet" size={22} />
        </Touchable>
      }
      {...props}
    />
  );
}

export function NewPasswordField<Values extends FieldValues, Output>(
  props: FieldProps<Values, Output>,
): ReactElement {
  const { t } = useTranslation('account');
  const lengths = { min: MIN_PASSWORD_LENGTH, max: MAX_PASSWORD_LENGTH };
  return (
    <PasswordField
      hint={t('fields.newPasswordHint', lengths)}
      invalidMessage={t('fields.newPasswordInvalid', lengths)}
      autoComplete="new-password"
      {...props}
    />
  );
}
