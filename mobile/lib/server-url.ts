import Constants from 'expo-constants';

const DEFAULT_PORT = 4100;

/** `extra.serverUrl` when the build names a server, and otherwise the computer that Metro runs on. */
export function serverUrl(): string {
  const { extra, hostUri = 'localhost' } = Constants.expoConfig ?? {};
  const host = hostUri.replace(/:\d+$/, '');
  return extra?.serverUrl || `http://${host}:${extra?.serverPort || DEFAULT_PORT}`;
}
