import AsyncStorage from '@react-native-async-storage/async-storage';

// Browsers have no keychain. The server's Content-Security-Policy keeps other scripts from this value.
const TOKEN_KEY = 'tarn/session-token';

export function readToken(): Promise<string | null> {
  return AsyncStorage.getItem(TOKEN_KEY);
}

export function writeToken(token: string): Promise<void> {
  return AsyncStorage.setItem(TOKEN_KEY, token);
}

export function removeToken(): Promise<void> {
  return AsyncStorage.removeItem(TOKEN_KEY);
}
