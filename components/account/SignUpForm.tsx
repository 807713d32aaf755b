import { zodResolver } from '@hookform/resolvers/zod';
import { router } from 'expo-router';
import { useRef, type ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { ScrollView } from 'react-native';
import * as z from 'zod';

import type { AccountFormProps } from '@/components/account/accountSteps';
import { CheckboxField } from '@/components/account/CheckboxField';
import { EmailField, NewPasswordField } from '@/components/account/CredentialFields';
import { FormFooter, FormHeading } from '@/components/account/FormParts';
import { GuestRecordsNotice } from '@/components/account/GuestRecordsNotice';
import { PlatformSignIn } from '@/components/account/PlatformSignIn';
import { useAccountRequest } from '@/components/account/useAccountRequest';
import { Card } from '@/components/kit/Card';
import { ScreenBody } from '@/components/kit/Screen';
import { TextLink } from '@/components/kit/TextLink';
import { MIN_ACCOUNT_AGE } from '@/core/limits';
import type { AccountReason } from '@/core/returnPath';
import { registerSchema } from '@/core/schemas/account';
import { signUp } from '@/store/account';

const checkedSchema = z.boolean().refine((isChecked) => isChecked);
const signUpSchema = registerSchema.extend({ isOldEnough: checkedSchema, acceptsStorage: checkedSchema });

export function SignUpForm({
  email,
  reason,
  onEmailChange,
  onStepChange,
}: AccountFormProps & { reason: AccountReason }): ReactElement {
  const { t } = useTranslation('account');
  const request = useAccountRequest();
  const { control, handleSubmit, setFocus } = useForm({
    resolver: zodResolver(signUpSchema),
    defaultValues: { email, password: '', isOldEnough: false, acceptsStorage: false },
  });
  const hasConsent = useWatch({ control, name: ['isOldEnough', 'acceptsStorage'] }).every(Boolean);
  const scrollRef = useRef<ScrollView>(null);

  const submitForm = (): Promise<unknown> =>
    handleSubmit(
      (registration) => request.send(() => signUp(registration)),
      (errors) => {
        // react-hook-form focuses an invalid text field, but the checkboxes have to be scrolled into view.
        if (!errors.email && !errors.password) scrollRef.current?.scrollToEnd({ animated: false });
      },
    )();

  return (
    <>
      <ScreenBody ref={scrollRef}>
        <FormHeading
          title={t('signUp.title')}
          subtitle={t(`reasons.${reason}`)}
          alternative={{
            prompt: t('signUp.switchPrompt'),
            label: t('signUp.switchLink'),
            onPress: () => onStepChange('sign-in'),
          }}
        />
        <GuestRecordsNotice />
        <PlatformSignIn request={request} hasConsent={hasConsent} />
        <EmailField
          control={control}
          name="email"
          onEmailChange={onEmailChange}
          onSubmitEditing={() => setFocus('password')}
        />
        <NewPasswordField control={control} name="password" onSubmitEditing={() => submitForm()} />
        <Card isPadded={false} className="px-4 py-1">
          <CheckboxField
            control={control}
            name="isOldEnough"
            label={t('consent.age', { age: MIN_ACCOUNT_AGE })}
            invalidMessage={t('consent.ageInvalid', { age: MIN_ACCOUNT_AGE })}
          />
          <CheckboxField
            control={control}
            name="acceptsStorage"
            label={t('consent.storage')}
            invalidMessage={t('consent.storageInvalid')}
          />
          <TextLink label={t('consent.details')} onPress={() => router.navigate('/settings/privacy')} />
        </Card>
      </ScreenBody>
      <FormFooter
        submitLabel={t('signUp.submit')}
        isPending={request.isPending}
        errorMessage={request.errorMessage}
        onSubmit={submitForm}
      />
    </>
  );
}
