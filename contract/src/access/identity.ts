import * as z from 'zod';
import { instantSchema } from '../common';
import { KYC_STATUSES } from '../member';

const ADULT_YEARS = 18;

export const IDENTITY_PHOTOS = ['idPhoto', 'selfie'] as const;
export type IdentityPhoto = (typeof IDENTITY_PHOTOS)[number];

export const legalNameSchema = z
  .string('invalid_legal_name')
  .max(120, 'invalid_legal_name')
  .transform((typed) => typed.normalize('NFC').trim().replace(/\s+/g, ' '))
  .pipe(z.string().regex(/^\p{L}[\p{L}\p{M}'’.,\- ]*[\p{L}\p{M}.]$/u, 'invalid_legal_name'));

export const birthDateSchema = z.iso
  .date('invalid_birth_date')
  .refine((date) => date >= '1900-01-01', 'invalid_birth_date');

/** The text fields of `POST /identity`, a multipart form whose files are `IDENTITY_PHOTOS`. */
export const identityDetailsSchema = z.object({
  legalName: legalNameSchema,
  birthDate: birthDateSchema,
  /** In sandbox mode, the status to answer with. Live mode ignores it. */
  sandboxStatus: z.enum(KYC_STATUSES).optional(),
});
export type IdentityDetails = z.infer<typeof identityDetailsSchema>;

export function isAdult(birthDate: string, now: Date): boolean {
  const comesOfAge = `${Number(birthDate.slice(0, 4)) + ADULT_YEARS}${birthDate.slice(4)}`;
  return comesOfAge <= now.toISOString().slice(0, 10);
}

export const identityCheckSchema = z.object({
  status: z.enum(KYC_STATUSES),
  legalName: z.string(),
  birthDate: z.string(),
  /** Why it was rejected, in the reviewer's words. */
  reason: z.string().nullable(),
  createdAt: instantSchema,
});
export type IdentityCheck = z.infer<typeof identityCheckSchema>;

/** `GET /identity`: the member's latest check, if there is one. */
export const identityStateSchema = z.object({ check: identityCheckSchema.nullable() });
export type IdentityState = z.infer<typeof identityStateSchema>;
