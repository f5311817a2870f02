import * as SecureStore from 'expo-secure-store';

const KEY = 'session';

export interface Session {
  /** Absent in a browser, where an HttpOnly cookie stands in. */
  token?: string;
}

export async function loadSession(): Promise<Session | null> {
  const token = await SecureStore.getItemAsync(KEY);
  return token ? { token } : null;
}

export async function saveSession(token: string): Promise<Session> {
  await SecureStore.setItemAsync(KEY, token, {
    keychainAccessible: SecureStore.WHEN_UNLOCKED_THIS_DEVICE_ONLY,
  });
  return { token };
}

export const forgetSession = (): Promise<void> => SecureStore.deleteItemAsync(KEY);
