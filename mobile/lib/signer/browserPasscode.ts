import { base64urlnopad } from '@scure/base';
import { del, get, set } from 'idb-keyval';
import { askPasscode } from '@/store/passcode.store';
import type { Keeper } from './types';

const ECDSA = { name: 'ECDSA', namedCurve: 'P-256', hash: 'SHA-256' };
const slot = (keyId: string): string => `browserPasscode.${keyId}`;

export const browserPasscode: Keeper = {
  method: 'browserPasscode',
  isSupported: async () => isSecureContext,
  holds: async (keyId) => (await get(slot(keyId))) !== undefined,
  forget: (keyId) => del(slot(keyId)),

  async create(keyId) {
    const passcode = await askPasscode({ mode: 'choose' });
    if (passcode === null) return null;
    const pair = await crypto.subtle.generateKey(ECDSA, false, ['sign']);
    await set(slot(keyId), pair.privateKey);
    const spki = new Uint8Array(await crypto.subtle.exportKey('spki', pair.publicKey));
    return { publicKey: base64urlnopad.encode(spki), passcode };
  },

  async sign(keyId, message, reason) {
    const key = await get<CryptoKey>(slot(keyId));
    if (!key) return { outcome: 'unavailable' };
    const passcode = await askPasscode({ mode: 'enter', reason });
    if (passcode === null) return { outcome: 'cancelled' };
    const compact = new Uint8Array(await crypto.subtle.sign(ECDSA, key, message));
    // Loaded late: it is needed only to re-encode, and would weigh on the first screen.
    const { p256 } = await import('@noble/curves/nist.js');
    const signature = base64urlnopad.encode(p256.Signature.fromBytes(compact).toBytes('der'));
    return { outcome: 'signed', proof: { keyId, signature, passcode } };
  },
};
