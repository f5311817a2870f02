import * as z from 'zod';
import { idSchema, instantSchema } from '../common';
import { countrySchema } from '../countries';
import { figuresSchema } from '../pricing';

export const counterpartySchema = z.object({
  type: z.enum(['member', 'bank', 'phone', 'rail', 'shop', 'store', 'issuer', 'contact']),
  name: z.string(),
  /** What the money or message is addressed to: a handle, CLABE, Pix key, e-mail address. */
  account: z.string(),
  institution: z.string().optional(),
  country: countrySchema.optional(),
});
export type Counterparty = z.infer<typeof counterpartySchema>;

/** What every kind's terms hold. The app shows these and signs them, and nothing else. */
export const baseTermsSchema = z.object({
  cardId: idSchema,
  version: z.number().int(),
  counterparty: counterpartySchema,
});

export const pricedTermsSchema = baseTermsSchema.extend({
  ...figuresSchema.shape,
  quoteId: idSchema,
  quoteExpiresAt: instantSchema,
});

/** Says that a payee or amount came from someone else's words, not the member's. */
export const originSchema = z.object({
  source: z.enum(['forwarded', 'messaging', 'email', 'calendar']),
  from: z.string().max(200).optional(),
});
export type Origin = z.infer<typeof originSchema>;
