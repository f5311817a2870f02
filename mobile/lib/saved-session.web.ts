import AsyncStorage from '@react-native-async-storage/async-storage';
import type { Session } from './saved-session';

// No script can see the HttpOnly cookie, so a session is assumed until the server or the member
// ends it.
const KEY = 'isSignedOut';

export const loadSession = async (): Promise<Session | null> =>
  (await AsyncStorage.getItem(KEY)) ? null : {};

export async function saveSession(): Promise<Session> {
  await AsyncStorage.removeItem(KEY);
  return {};
}

export const forgetSession = (): Promise<void> => AsyncStorage.setItem(KEY, 'true');
