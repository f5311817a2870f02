import * as z from 'zod';
import { lineSchema } from '../common';
import { countrySchema } from '../countries';
import { languageSchema } from '../language';
import { decimalSchema } from '../money';

export const citySchema = lineSchema(80);

/** `PATCH /me`. The country can change only until an identity check is submitted. */
export const profileEditSchema = z
  .object({ city: citySchema, language: languageSchema, country: countrySchema })
  .partial();
export type ProfileEdit = z.infer<typeof profileEditSchema>;

export const DELETION_BLOCKERS = [
  'frozen',
  'holdings',
  'inFlight',
  'orders',
  'storeOrders',
  'balance',
] as const;
export type DeletionBlocker = (typeof DELETION_BLOCKERS)[number];

/** `GET /me/deletion`: what must be cleared before the account can be deleted. */
export const deletionCheckSchema = z.object({
  blockers: z.array(z.enum(DELETION_BLOCKERS)),
  balanceUsd: decimalSchema,
});
export type DeletionCheck = z.infer<typeof deletionCheckSchema>;
