import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ProviderButton } from '@/components/account/ProviderButton';
import type { AccountRequest } from '@/components/account/useAccountRequest';
import { AppText } from '@/components/kit/AppText';
import { MIN_ACCOUNT_AGE } from '@/core/limits';
import type { SignInProvider } from '@/lib/platformSignIn/platformSignIn';
import { getServices } from '@/lib/services';
import { signInWithProvider } from '@/store/account';
import { requestConfirmation } from '@/store/useDialogStore';

interface PlatformSignInProps {
  request: AccountRequest;
  /** The form already has the person's age and consent. Otherwise a dialog asks, since any button can create an account. */
  hasConsent: boolean;
}

export function PlatformSignIn({ request, hasConsent }: PlatformSignInProps): ReactElement | null {
  const { t } = useTranslation('account');
  const { signInProviders } = getServices();
  if (signInProviders.length === 0) return null;

  const requestConsent = (): Promise<boolean> =>
    requestConfirmation({
      title: t('consent.dialogTitle'),
      message: t('consent.dialogMessage'),
      confirmLabel: t('consent.dialogConfirm', { age: MIN_ACCOUNT_AGE }),
    });

  const startSignIn = async (provider: SignInProvider): Promise<void> => {
    if (request.isPending) return;
    if (hasConsent || (await requestConsent())) {
      request.send(() => signInWithProvider(provider), { invalid_credentials: 'platformRefused' });
    }
  };

  return (
    <View className="gap-2">
      {signInProviders.map((provider) => (
        <ProviderButton
          key={provider.name}
          providerName={provider.name}
          onPress={() => startSignIn(provider)}
        />
      ))}
      <View className="-mb-2 mt-1 flex-row items-center gap-3">
        <View className="h-px flex-1 bg-line" />
        <AppText variant="detail" tone="quiet">
          {t('platform.divider')}
        </AppText>
        <View className="h-px flex-1 bg-line" />
      </View>
    </View>
  );
}
