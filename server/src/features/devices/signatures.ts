import { canonicalForm, type StoredProof } from '@ama/contract';
import { LRUCache } from 'lru-cache';
import { createPublicKey, verify, type KeyObject } from 'node:crypto';
import { z } from 'zod';
import type { DeviceKey } from '../../platform/members.tables';
import { sha256 } from '../../platform/secrets';

type VerifyingKey = Pick<DeviceKey, 'method' | 'publicKey' | 'origin'>;

// WebAuthn Level 2, section 6.1: a hash of the host name, then the flags.
const HOST_HASH_BYTES = 32;
const USER_PRESENT_AND_VERIFIED = 0b101;

const clientDataSchema = z.object({
  type: z.literal('webauthn.get'),
  challenge: z.string(),
  origin: z.string(),
  crossOrigin: z.literal(false).optional(),
});

const decode = (base64url: string): Buffer => Buffer.from(base64url, 'base64url');

const importKey = (publicKey: string): KeyObject =>
  createPublicKey({ key: decode(publicKey), format: 'der', type: 'spki' });

/** Importing costs more than verifying. Whether a key is revoked is never cached. */
const importedKeys = new LRUCache<string, KeyObject>({ max: 10_000, memoMethod: importKey });

export function isP256Key(publicKey: string): boolean {
  try {
    return importKey(publicKey).asymmetricKeyDetails?.namedCurve === 'prime256v1';
  } catch {
    return false;
  }
}

function readClientData(json: Buffer): z.infer<typeof clientDataSchema> | null {
  try {
    return clientDataSchema.parse(JSON.parse(json.toString()));
  } catch {
    return null;
  }
}

/** The bytes that an authenticator signed, if they say that it verified its owner for `text`. */
function assertedBytes({ origin }: VerifyingKey, text: string, proof: StoredProof): Buffer | null {
  if (!proof.webauthn || !origin) return null;
  const authenticatorData = decode(proof.webauthn.authenticatorData);
  const clientDataJson = decode(proof.webauthn.clientDataJSON);
  const clientData = readClientData(clientDataJson);
  const flags = authenticatorData[HOST_HASH_BYTES] ?? 0;
  const isSound =
    clientData?.origin === origin &&
    clientData.challenge === sha256(text).toString('base64url') &&
    authenticatorData.subarray(0, HOST_HASH_BYTES).equals(sha256(new URL(origin).hostname)) &&
    (flags & USER_PRESENT_AND_VERIFIED) === USER_PRESENT_AND_VERIFIED;
  return isSound ? Buffer.concat([authenticatorData, sha256(clientDataJson)]) : null;
}

/** Whether this key signed this payload. It needs nothing else, so the audit can ask years later. */
export function signatureMatches(key: VerifyingKey, payload: object, proof: StoredProof): boolean {
  const text = canonicalForm(payload);
  const signed = key.method === 'webauthn' ? assertedBytes(key, text, proof) : Buffer.from(text);
  if (!signed) return false;
  return verify('sha256', signed, importedKeys.memo(key.publicKey), decode(proof.signature));
}
