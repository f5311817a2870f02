import * as z from 'zod';
import { pricedTermsSchema } from '../cards/terms';
import { idSchema } from '../common';
import { amountSchema, currencySchema, moneySchema } from '../money';
import { arrivalSchema, payoutRailSchema } from './rails';

export const sendRequestSchema = z.object({
  kind: z.literal('send'),
  recipientId: idSchema,
  amount: amountSchema.optional(),
  currency: currencySchema.default('USD'),
  /** The amount was written with a bare `$`, so the card offers to read it as pesos. */
  mayBePesos: z.boolean().optional(),
});
export type SendRequest = z.infer<typeof sendRequestSchema>;

/** What a send and a QR payment both commit to: how the money travels, and when it arrives. */
export const transferTermsSchema = pricedTermsSchema.extend({
  route: z.union([z.object({ memberId: idSchema }), z.object({ rail: payoutRailSchema })]),
  arrival: arrivalSchema,
  /** The amount as asked for, when that was in neither dollars nor the payee's currency. */
  askedAs: moneySchema.optional(),
});
export type TransferTerms = z.infer<typeof transferTermsSchema>;

export const sendTermsSchema = transferTermsSchema.extend({ kind: z.literal('send') });
export type SendTerms = z.infer<typeof sendTermsSchema>;
