import { GoogleSigninButton } from '@react-native-google-signin/google-signin';
import {
  AppleAuthenticationButton,
  AppleAuthenticationButtonStyle,
  AppleAuthenticationButtonType,
} from 'expo-apple-authentication';
import type { ReactElement } from 'react';

import { useTheme } from '@/components/kit/theme';
import type { ProviderName } from '@/lib/platformSignIn/platformSignIn';

const BUTTON_STYLE = { width: '100%', height: 54 } as const;

export interface ProviderButtonProps {
  providerName: ProviderName;
  onPress: () => void;
}

/** The provider's own button, which meets its branding rules. */
export function ProviderButton({ providerName, onPress }: ProviderButtonProps): ReactElement {
  const { scheme } = useTheme();
  if (providerName === 'google') {
    return (
      <GoogleSigninButton
        size={GoogleSigninButton.Size.Wide}
        color={scheme}
        style={BUTTON_STYLE}
        onPress={onPress}
      />
    );
  }
  return (
    <AppleAuthenticationButton
      buttonType={AppleAuthenticationButtonType.CONTINUE}
      buttonStyle={
        scheme === 'dark' ? AppleAuthenticationButtonStyle.WHITE : AppleAuthenticationButtonStyle.BLACK
      }
      cornerRadius={BUTTON_STYLE.height / 2}
      style={BUTTON_STYLE}
      onPress={onPress}
    />
  );
}
