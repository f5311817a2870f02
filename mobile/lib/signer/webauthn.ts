import { base64urlnopad } from '@scure/base';
import {
  platformAuthenticatorIsAvailable,
  startAuthentication,
  startRegistration,
} from '@simplewebauthn/browser';
import { t } from 'i18next';
import { del, get, set } from 'idb-keyval';
import type { Keeper } from './types';

const ES256 = -7;
const slot = (keyId: string): string => `webauthn.${keyId}`;

export const webauthn: Keeper = {
  method: 'webauthn',
  isSupported: platformAuthenticatorIsAvailable,
  holds: async (keyId) => (await get(slot(keyId))) !== undefined,
  forget: (keyId) => del(slot(keyId)),

  async create(keyId) {
    const handle = base64urlnopad.encode(new TextEncoder().encode(keyId));
    const name = t('signer.credentialName');
    const credential = await startRegistration({
      optionsJSON: {
        // No attestation is asked for, so nothing checks this challenge.
        challenge: handle,
        rp: { id: location.hostname, name },
        user: { id: handle, name, displayName: name },
        pubKeyCredParams: [{ type: 'public-key', alg: ES256 }],
        authenticatorSelection: {
          authenticatorAttachment: 'platform',
          residentKey: 'discouraged',
          userVerification: 'required',
        },
      },
    }).catch(() => null);
    const publicKey = credential?.response.publicKey;
    if (!publicKey) return null;
    await set(slot(keyId), credential.id);
    return { publicKey };
  },

  async sign(keyId, message) {
    const id = await get<string>(slot(keyId));
    if (!id || !(await platformAuthenticatorIsAvailable())) return { outcome: 'unavailable' };
    const hash = new Uint8Array(await crypto.subtle.digest('SHA-256', message));
    const assertion = await startAuthentication({
      optionsJSON: {
        challenge: base64urlnopad.encode(hash),
        allowCredentials: [{ id, type: 'public-key', transports: ['internal'] }],
        userVerification: 'required',
      },
    }).catch(() => null);
    // By design, WebAuthn does not say whether a prompt was cancelled or failed.
    if (!assertion) return { outcome: 'failed' };
    const { signature, authenticatorData, clientDataJSON } = assertion.response;
    const proof = { keyId, signature, webauthn: { authenticatorData, clientDataJSON } };
    return { outcome: 'signed', proof };
  },
};
