import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { AccountFormProps } from '@/components/account/accountSteps';
import { NewPasswordField } from '@/components/account/CredentialFields';
import { FormFooter, FormHeading } from '@/components/account/FormParts';
import { useAccountRequest } from '@/components/account/useAccountRequest';
import { ScreenBody } from '@/components/kit/Screen';
import { TextField } from '@/components/kit/TextField';
import { RESET_CODE_LENGTH } from '@/core/limits';
import { passwordResetSchema } from '@/core/schemas/account';
import { resetPassword } from '@/store/account';

export function ResetForm({ email, onStepChange }: AccountFormProps): ReactElement {
  const { t } = useTranslation('account');
  const request = useAccountRequest();
  const { control, handleSubmit, setFocus } = useForm({
    resolver: zodResolver(passwordResetSchema),
    defaultValues: { email, code: '', password: '' },
  });
  const submitForm = handleSubmit((reset) => request.send(() => resetPassword(reset)));

  return (
    <>
      <ScreenBody>
        <FormHeading
          title={t('reset.title')}
          subtitle={t('reset.subtitle', { email: email.trim() })}
          alternative={{
            prompt: t('reset.resendPrompt'),
            label: t('reset.resend'),
            onPress: () => onStepChange('reset-request'),
          }}
        />
        <TextField
          control={control}
          name="code"
          label={t('fields.code')}
          invalidMessage={t('fields.codeInvalid', { length: RESET_CODE_LENGTH })}
          inputMode="numeric"
          autoComplete="one-time-code"
          enterKeyHint="next"
          submitBehavior="submit"
          onSubmitEditing={() => setFocus('password')}
        />
        <NewPasswordField
          control={control}
          name="password"
          label={t('fields.newPassword')}
          onSubmitEditing={() => submitForm()}
        />
      </ScreenBody>
      <FormFooter
        submitLabel={t('reset.submit')}
        isPending={request.isPending}
        errorMessage={request.errorMessage}
        onSubmit={submitForm}
      />
    </>
  );
}
