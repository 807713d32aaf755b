import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { AccountFormProps } from '@/components/account/accountSteps';
import { EmailField } from '@/components/account/CredentialFields';
import { FormFooter, FormHeading } from '@/components/account/FormParts';
import { useAccountRequest } from '@/components/account/useAccountRequest';
import { ScreenBody } from '@/components/kit/Screen';
import { passwordResetRequestSchema } from '@/core/schemas/account';
import { requestResetCode } from '@/store/account';

export function ResetRequestForm({ email, onEmailChange, onStepChange }: AccountFormProps): ReactElement {
  const { t } = useTranslation('account');
  const request = useAccountRequest();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(passwordResetRequestSchema),
    defaultValues: { email },
  });
  const submitForm = handleSubmit((values) =>
    request.send(async () => {
      await requestResetCode(values.email);
      onStepChange('reset');
    }),
  );

  return (
    <>
      <ScreenBody>
        <FormHeading title={t('resetRequest.title')} subtitle={t('resetRequest.subtitle')} />
        <EmailField
          control={control}
          name="email"
          enterKeyHint="send"
          onEmailChange={onEmailChange}
          onSubmitEditing={() => submitForm()}
        />
      </ScreenBody>
      <FormFooter
        submitLabel={t('resetRequest.submit')}
        isPending={request.isPending}
        errorMessage={request.errorMessage}
        onSubmit={submitForm}
      />
    </>
  );
}
