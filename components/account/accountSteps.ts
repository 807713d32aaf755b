export type AccountStep = 'sign-up' | 'sign-in' | 'reset-request' | 'reset';

export interface AccountFormProps {
  /** The address typed so far, which carries over from one step to the next. */
  email: string;
  onEmailChange: (email: string) => void;
  onStepChange: (step: AccountStep) => void;
}
