import type { KeyMethod } from '@ama/contract';
import { p256 } from '@noble/curves/nist.js';
import { concatBytes, hexToBytes } from '@noble/curves/utils.js';
import { base64urlnopad } from '@scure/base';
import { getRandomBytesAsync } from 'expo-crypto';
import * as SecureStore from 'expo-secure-store';
import type { Attempt } from './types';

/** The DER that precedes an uncompressed P-256 point in an SPKI. */
const SPKI_PREFIX = hexToBytes('3059301306072a8648ce3d020106082a8648ce3d030107034200');
const SEED_BYTES = 48;

export interface Keychain {
  holds(keyId: string): Promise<boolean>;
  create(keyId: string, prompt: string): Promise<{ publicKey: string }>;
  sign(keyId: string, message: Uint8Array, prompt: string): Promise<Attempt>;
  forget(keyId: string): Promise<void>;
}

/** P-256 secrets in SecureStore items that never leave this phone, not even in a backup. */
export function openKeychain(method: Extract<KeyMethod, 'biometric' | 'passcode'>): Keychain {
  const secretOptions = (authenticationPrompt?: string): SecureStore.SecureStoreOptions => ({
    keychainService: `approval.${method}`,
    keychainAccessible: SecureStore.WHEN_PASSCODE_SET_THIS_DEVICE_ONLY,
    requireAuthentication: method === 'biometric',
    authenticationPrompt,
  });
  // Reading a biometric secret prompts, so a plain item says whether there is one.
  const marker = (keyId: string): string => `${method}.${keyId}`;
  const markerOptions = { keychainAccessible: SecureStore.WHEN_PASSCODE_SET_THIS_DEVICE_ONLY };

  async function forget(keyId: string): Promise<void> {
    await SecureStore.deleteItemAsync(keyId, secretOptions());
    await SecureStore.deleteItemAsync(marker(keyId), markerOptions);
  }

  return {
    forget,

    holds: async (keyId) => (await SecureStore.getItemAsync(marker(keyId), markerOptions)) !== null,

    async create(keyId, prompt) {
      const secret = p256.utils.randomSecretKey(await getRandomBytesAsync(SEED_BYTES));
      await SecureStore.setItemAsync(keyId, base64urlnopad.encode(secret), secretOptions(prompt));
      await SecureStore.setItemAsync(marker(keyId), 'held', markerOptions);
      const spki = concatBytes(SPKI_PREFIX, p256.getPublicKey(secret, false));
      return { publicKey: base64urlnopad.encode(spki) };
    },

    async sign(keyId, message, prompt) {
      const secret = await SecureStore.getItemAsync(keyId, secretOptions(prompt));
      if (secret === null) {
        // The system voids the item when a face or finger is enrolled or removed.
        await forget(keyId);
        return { outcome: 'unavailable' };
      }
      const der = p256.sign(message, base64urlnopad.decode(secret), { format: 'der' });
      return { outcome: 'signed', proof: { keyId, signature: base64urlnopad.encode(der) } };
    },
  };
}
