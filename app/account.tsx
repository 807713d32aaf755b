import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';

import { AccountHeader } from '@/components/account/AccountHeader';
import type { AccountFormProps, AccountStep } from '@/components/account/accountSteps';
import { ResetForm } from '@/components/account/ResetForm';
import { ResetRequestForm } from '@/components/account/ResetRequestForm';
import { SignInForm } from '@/components/account/SignInForm';
import { SignUpForm } from '@/components/account/SignUpForm';
import { useReturnAfterSignIn } from '@/components/account/useReturnAfterSignIn';
import { Screen } from '@/components/kit/Screen';
import { getAccountReason, toReturnPath } from '@/core/returnPath';
import { useHardwareBack } from '@/lib/useHardwareBack';
import { useSessionStore } from '@/store/useSessionStore';

const PREVIOUS_STEPS: Partial<Record<AccountStep, AccountStep>> = {
  'reset-request': 'sign-in',
  reset: 'reset-request',
};

export default function AccountScreen(): ReactElement {
  const { mode, next } = useLocalSearchParams();
  const [step, setStep] = useState<AccountStep>(mode === 'sign-in' ? 'sign-in' : 'sign-up');
  const [email, setEmail] = useState(() => useSessionStore.getState().user?.email ?? '');
  const returnPath = toReturnPath(next);
  useReturnAfterSignIn(returnPath);

  const previousStep = PREVIOUS_STEPS[step];
  const showPreviousStep = previousStep ? (): void => setStep(previousStep) : undefined;
  useHardwareBack(showPreviousStep);

  const formProps: AccountFormProps = { email, onEmailChange: setEmail, onStepChange: setStep };
  return (
    <Screen edges={['bottom']}>
      <AccountHeader onBack={showPreviousStep} />
      {step === 'sign-up' && <SignUpForm {...formProps} reason={getAccountReason(returnPath)} />}
      {step === 'sign-in' && <SignInForm {...formProps} />}
      {step === 'reset-request' && <ResetRequestForm {...formProps} />}
      {step === 'reset' && <ResetForm {...formProps} />}
    </Screen>
  );
}
