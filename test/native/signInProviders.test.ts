import { GoogleSignin } from '@react-native-google-signin/google-signin';
import { signInAsync } from 'expo-apple-authentication';
import { Platform } from 'react-native';

import type { SignInSettings } from '@/lib/platformSignIn/platformSignIn';
import { createSignInProviders } from '@/lib/platformSignIn/signInProviders';

jest.mock('@react-native-google-signin/google-signin', () => ({
  GoogleSignin: { configure: jest.fn(), hasPlayServices: jest.fn(), signIn: jest.fn(), signOut: jest.fn() },
}));
jest.mock('expo-apple-authentication', () => ({
  AppleAuthenticationScope: { FULL_NAME: 0, EMAIL: 1 },
  signInAsync: jest.fn(),
}));

const isIos = Platform.OS === 'ios';
const googleSignIn = GoogleSignin.signIn as jest.Mock;
const appleSignIn = signInAsync as jest.Mock;

function listProviderNames(settings: SignInSettings) {
  return createSignInProviders(settings).map(({ name }) => name);
}

beforeEach(() => jest.clearAllMocks());

test('no provider is offered without settings', () => {
  expect(listProviderNames({ isAppleEnabled: false })).toEqual([]);
});

test('Apple is offered on iOS only', () => {
  expect(listProviderNames({ isAppleEnabled: true })).toEqual(isIos ? ['apple'] : []);
});

test('Google needs the iOS client id on iOS only', () => {
  expect(listProviderNames({ isAppleEnabled: false, googleWebClientId: 'web' })).toEqual(
    isIos ? [] : ['google'],
  );
});

describe('Google', () => {
  const [google] = createSignInProviders({
    isAppleEnabled: false,
    googleWebClientId: 'web',
    googleIosClientId: 'ios',
  });
  const success = { type: 'success', data: { idToken: 'token', user: { givenName: 'Robin' } } };

  test('returns the ID token and the name', async () => {
    googleSignIn.mockResolvedValue(success);
    expect(await google.requestCredential()).toEqual({ idToken: 'token', displayName: 'Robin' });
  });

  test('leaves no Google session on the device', async () => {
    googleSignIn.mockResolvedValue(success);
    await google.requestCredential();
    expect(GoogleSignin.signOut).toHaveBeenCalledTimes(1);
  });

  test('a cancellation is not an error', async () => {
    googleSignIn.mockResolvedValue({ type: 'cancelled', data: null });
    expect(await google.requestCredential()).toBeUndefined();
  });
});

if (isIos) {
  describe('Apple', () => {
    const [apple] = createSignInProviders({ isAppleEnabled: true });

    test('returns the authorization code that account deletion needs', async () => {
      appleSignIn.mockResolvedValue({ identityToken: 'token', authorizationCode: 'code', fullName: null });
      expect(await apple.requestCredential()).toEqual({ idToken: 'token', authorizationCode: 'code' });
    });

    test('a cancellation is not an error', async () => {
      appleSignIn.mockRejectedValue(Object.assign(new Error('cancelled'), { code: 'ERR_REQUEST_CANCELED' }));
      expect(await apple.requestCredential()).toBeUndefined();
    });

    test('any other failure rejects', async () => {
      appleSignIn.mockRejectedValue(Object.assign(new Error('failed'), { code: 'ERR_REQUEST_FAILED' }));
      await expect(apple.requestCredential()).rejects.toThrow('failed');
    });
  });
}
