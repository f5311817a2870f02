import canonicalize from 'canonicalize';
import * as z from 'zod';
import { idSchema } from './common';

export const KEY_METHODS = ['biometric', 'passcode', 'webauthn', 'browserPasscode'] as const;
export type KeyMethod = (typeof KEY_METHODS)[number];

export const base64urlSchema = z.base64url().max(4096);

export const proofSchema = z.object({
  keyId: idSchema,
  /** ECDSA P-256 over SHA-256 of `canonicalForm(payload)`, in DER. */
  signature: base64urlSchema,
  /** For `webauthn` keys, whose challenge is the SHA-256 of the canonical form. */
  webauthn: z
    .object({ authenticatorData: base64urlSchema, clientDataJSON: base64urlSchema })
    .optional(),
  /** For `browserPasscode` keys. It is checked and never stored. */
  passcode: z.string().max(128).optional(),
});
export type Proof = z.infer<typeof proofSchema>;
export type StoredProof = Omit<Proof, 'passcode'>;

/** The RFC 8785 text of a payload: the exact characters that a device signs. */
export const canonicalForm = (payload: object): string => canonicalize(payload) as string;
