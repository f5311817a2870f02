import * as z from 'zod';
import { idSchema, instantSchema } from './common';
import { countrySchema } from './countries';
import { languageSchema } from './language';
import { decimalSchema } from './money';

export const KYC_STATUSES = ['pending', 'verified', 'rejected'] as const;

export const userSchema = z.object({
  id: idSchema,
  phone: z.string(),
  handle: z.string().nullable(),
  name: z.string().nullable(),
  country: countrySchema,
  city: z.string(),
  language: languageSchema,
  kycStatus: z.enum(KYC_STATUSES),
  isFrozen: z.boolean(),
  createdAt: instantSchema,
});
export type User = z.infer<typeof userSchema>;

export const walletSchema = z.object({
  userId: idSchema,
  balanceUsd: decimalSchema,
  apyBps: z.number().int(),
  /** An estimate of what today has earned so far. It cannot be spent. */
  accruedTodayUsd: decimalSchema,
});
export type Wallet = z.infer<typeof walletSchema>;

/** The rolling 24-hour sending limit. */
export const allowanceSchema = z.object({
  limitUsd: decimalSchema,
  leftUsd: decimalSchema,
  /** When the oldest counted payment leaves the window. */
  moreAt: instantSchema.nullable(),
});
export type Allowance = z.infer<typeof allowanceSchema>;
