import AsyncStorage from '@react-native-async-storage/async-storage';
import { getLocales } from 'expo-localization';

import { MAX_DISPLAY_NAME_LENGTH } from '@/core/limits';
import {
  registerSchema,
  sessionSchema,
  type Login,
  type PasswordReset,
  type PlatformLogin,
  type Profile,
  type Registration,
} from '@/core/schemas/account';
import type { SignInProvider } from '@/lib/platformSignIn/platformSignIn';
import { removeByPrefix } from '@/lib/storage/deviceStorage';
import { OWNERS_PREFIX } from '@/lib/storage/storageKeys';
import { getApi, reportUnexpectedError } from '@/store/api';
import { beginSession, endSession, refreshUser } from '@/store/session';
import { useSessionStore } from '@/store/useSessionStore';

/** Undefined for a language tag that the server would refuse. */
function getDeviceLocale(): string | undefined {
  return registerSchema.shape.locale.safeParse(getLocales()[0].languageTag).data;
}

async function requestSession(
  url: string,
  body: Registration | Login | PlatformLogin | PasswordReset,
): Promise<void> {
  const { data } = await getApi()({ method: 'POST', url, data: body });
  await beginSession(sessionSchema.parse(data));
}

export function signUp({ email, password }: Registration): Promise<void> {
  return requestSession('/auth/register', { email, password, locale: getDeviceLocale() });
}

export function signIn(login: Login): Promise<void> {
  return requestSession('/auth/login', login);
}

/** Does nothing if the person cancels the provider's prompt. */
export async function signInWithProvider(provider: SignInProvider): Promise<void> {
  const credential = await provider.requestCredential();
  if (!credential) return;
  await requestSession('/auth/platform', {
    ...credential,
    provider: provider.name,
    displayName: credential.displayName?.slice(0, MAX_DISPLAY_NAME_LENGTH),
    locale: getDeviceLocale(),
  });
}

export async function requestResetCode(email: string): Promise<void> {
  await getApi()({ method: 'POST', url: '/auth/password-reset', data: { email } });
}

/** Also signs in. */
export function resetPassword(reset: PasswordReset): Promise<void> {
  return requestSession('/auth/password-reset/confirm', reset);
}

export function saveProfile(profile: Profile): Promise<void> {
  return refreshUser({ method: 'PATCH', url: '/account', data: profile });
}

export async function signOut(): Promise<void> {
  if (useSessionStore.getState().token) {
    // Not awaited, so that sign-out works offline. The device discards the token either way.
    getApi()({ method: 'POST', url: '/auth/logout' }).catch(reportUnexpectedError);
  }
  await endSession('keep');
}

/** store/lifecycle.ts then wipes this device, as it does each other device of the account. */
export async function deleteAccount(): Promise<void> {
  await getApi()({ method: 'DELETE', url: '/account' });
  useSessionStore.setState({ isAccountDeleted: true });
}

/** For a guest. Also removes the unsent records that signed-out accounts left on the device. */
export async function eraseDeviceRecords(): Promise<void> {
  await removeByPrefix(AsyncStorage, OWNERS_PREFIX);
  await endSession('discard');
}
