import * as z from 'zod';
import { idSchema, instantSchema, lineSchema } from '../common';
import { base64urlSchema, KEY_METHODS, proofSchema, type KeyMethod } from '../signing';

export const PASSCODE_TRIES = 5;
export const passcodeSchema = z.string().min(6, 'passcode_too_short').max(128);

/** A face key is gated by a sensor; the other two are only as strong as a typed secret. */
export const isFaceMethod = (method: KeyMethod): boolean =>
  method === 'biometric' || method === 'webauthn';

export const newKeySchema = z
  .object({
    /** A device names its own key, so that a lost answer cannot orphan it. */
    id: idSchema.optional(),
    /** P-256, as SPKI. */
    publicKey: base64urlSchema,
    method: z.enum(KEY_METHODS),
    passcode: passcodeSchema.optional(),
  })
  .refine(({ method, passcode }) => (method === 'browserPasscode') === (passcode !== undefined), {
    message: 'A passcode goes with a browserPasscode key, and with no other',
    path: ['passcode'],
  });
export type NewKey = z.infer<typeof newKeySchema>;

export const DEVICE_PLATFORMS = ['ios', 'android', 'web', 'other'] as const;

export const deviceLabelSchema = z.object({
  name: lineSchema(60),
  platform: z.enum(DEVICE_PLATFORMS),
});
export type DeviceLabel = z.infer<typeof deviceLabelSchema>;

/** What a signature other than a card's agrees to. */
export const intentSchema = z.discriminatedUnion('purpose', [
  z.object({ purpose: z.literal('signIn') }),
  z.object({ purpose: z.literal('unfreeze') }),
  z.object({ purpose: z.literal('deleteAccount') }),
  z.object({
    purpose: z.literal('addKey'),
    publicKey: base64urlSchema,
    method: z.enum(KEY_METHODS),
  }),
  z.object({
    purpose: z.literal('addDevice'),
    changeId: idSchema,
    publicKeys: z.array(base64urlSchema).max(2),
  }),
  z.object({ purpose: z.literal('revokeDevice'), deviceId: idSchema }),
  z.object({ purpose: z.literal('cancelChange'), changeId: idSchema }),
]);
export type Intent = z.infer<typeof intentSchema>;

/** `POST /auth/challenges`. A device signs `{ ...intent, ...challenge }`, and it serves once. */
export const challengeSchema = z.object({
  userId: idSchema,
  nonce: idSchema,
  expiresAt: instantSchema,
});
export type Challenge = z.infer<typeof challengeSchema>;

export const signedSchema = z.object({ nonce: idSchema, proof: proofSchema });
export type Signed = z.infer<typeof signedSchema>;

export const enrolKeySchema = newKeySchema.safeExtend({
  device: deviceLabelSchema.default({ name: 'API', platform: 'other' }),
  /** An enrolled key's `addKey` signature, needed for all but a member's first keys. */
  signed: signedSchema.optional(),
});
export type EnrolKey = z.infer<typeof enrolKeySchema>;

/** When a signed change takes effect; null if it already has. */
export const outcomeSchema = z.object({ effectiveAt: instantSchema.nullable() });
export type Outcome = z.infer<typeof outcomeSchema>;

export const enrolledKeySchema = outcomeSchema.extend({ keyId: idSchema });
export type EnrolledKey = z.infer<typeof enrolledKeySchema>;
