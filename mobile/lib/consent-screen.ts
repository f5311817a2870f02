import { createURL } from 'expo-linking';
import { openAuthSessionAsync } from 'expo-web-browser';

export const consentReturnAddress = (): string | undefined => createURL('connections');

/** Shows a provider's consent screen, and resolves to the address that it came back to, if it did. */
export async function openConsentScreen(url: string): Promise<string | null> {
  const result = await openAuthSessionAsync(url, consentReturnAddress());
  return result.type === 'success' ? result.url : null;
}
