import { GoogleSignin, type ConfigureParams } from '@react-native-google-signin/google-signin';
import { AppleAuthenticationScope, signInAsync } from 'expo-apple-authentication';
import { Platform } from 'react-native';

import type { PlatformCredential, SignInProvider, SignInSettings } from '@/lib/platformSignIn/platformSignIn';

function isAppleCancellation(error: unknown): boolean {
  return error instanceof Error && 'code' in error && error.code === 'ERR_REQUEST_CANCELED';
}

async function requestAppleCredential(): Promise<PlatformCredential | undefined> {
  try {
    const { identityToken, authorizationCode, fullName } = await signInAsync({
      requestedScopes: [AppleAuthenticationScope.FULL_NAME, AppleAuthenticationScope.EMAIL],
    });
    if (!identityToken) throw new Error('the Apple credential has no identityToken');
    return {
      idToken: identityToken,
      authorizationCode: authorizationCode ?? undefined,
      displayName: fullName?.givenName ?? undefined,
    };
  } catch (error) {
    if (isAppleCancellation(error)) return undefined;
    throw error;
  }
}

async function requestGoogleCredential(options: ConfigureParams): Promise<PlatformCredential | undefined> {
  GoogleSignin.configure(options);
  await GoogleSignin.hasPlayServices();
  const { type, data } = await GoogleSignin.signIn();
  if (type === 'cancelled') return undefined;
  // Otherwise the SDK would sign the device's next user in to this account without asking.
  await GoogleSignin.signOut();
  if (!data.idToken) throw new Error('the Google response has no idToken; check googleWebClientId');
  return { idToken: data.idToken, displayName: data.user.givenName ?? undefined };
}

/** The providers that `settings` configures for this platform. */
export function createSignInProviders(settings: SignInSettings): SignInProvider[] {
  const { isAppleEnabled, googleWebClientId: webClientId, googleIosClientId: iosClientId } = settings;
  const isIos = Platform.OS === 'ios';
  const providers: SignInProvider[] = [];
  if (isIos && isAppleEnabled) providers.push({ name: 'apple', requestCredential: requestAppleCredential });
  if (webClientId && (iosClientId || !isIos)) {
    providers.push({
      name: 'google',
      requestCredential: () => requestGoogleCredential({ webClientId, iosClientId }),
    });
  }
  return providers;
}
