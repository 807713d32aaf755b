import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { AccountFormProps } from '@/components/account/accountSteps';
import { EmailField, PasswordField } from '@/components/account/CredentialFields';
import { FormFooter, FormHeading } from '@/components/account/FormParts';
import { GuestRecordsNotice } from '@/components/account/GuestRecordsNotice';
import { PlatformSignIn } from '@/components/account/PlatformSignIn';
import { useAccountRequest } from '@/components/account/useAccountRequest';
import { ScreenBody } from '@/components/kit/Screen';
import { TextLink } from '@/components/kit/TextLink';
import { loginSchema } from '@/core/schemas/account';
import { signIn } from '@/store/account';
import { selectIsSessionExpired, useSessionStore } from '@/store/useSessionStore';

export function SignInForm({ email, onEmailChange, onStepChange }: AccountFormProps): ReactElement {
  const { t } = useTranslation('account');
  const request = useAccountRequest();
  const isSessionExpired = useSessionStore(selectIsSessionExpired);
  const { control, handleSubmit, setFocus } = useForm({
    resolver: zodResolver(loginSchema),
    defaultValues: { email, password: '' },
  });
  const submitForm = handleSubmit((login) => request.send(() => signIn(login)));

  return (
    <>
      <ScreenBody>
        <FormHeading
          title={t('signIn.title')}
          subtitle={t(isSessionExpired ? 'signIn.expiredSubtitle' : 'signIn.subtitle')}
          alternative={{
            prompt: t('signIn.switchPrompt'),
            label: t('signIn.switchLink'),
            onPress: () => onStepChange('sign-up'),
          }}
        />
        <GuestRecordsNotice />
        <PlatformSignIn request={request} hasConsent={false} />
        <EmailField
          control={control}
          name="email"
          onEmailChange={onEmailChange}
          onSubmitEditing={() => setFocus('password')}
        />
        <View>
          <PasswordField control={control} name="password" onSubmitEditing={() => submitForm()} />
          <TextLink label={t('signIn.forgotPassword')} onPress={() => onStepChange('reset-request')} />
        </View>
      </ScreenBody>
      <FormFooter
        submitLabel={t('signIn.submit')}
        isPending={request.isPending}
        errorMessage={request.errorMessage}
        onSubmit={submitForm}
      />
    </>
  );
}
