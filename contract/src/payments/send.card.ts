import { z } from 'zod';
import { pricedTermsSchema } from '../cards/terms';
import { idSchema } from '../common';
import { amountSchema, currencySchema } from '../money';
import { arrivalSchema, payoutRailSchema } from './rails';

export const sendRequestSchema = z.object({
  kind: z.literal('send'),
  recipientId: idSchema,
  amount: amountSchema.optional(),
  currency: currencySchema.default('USD'),
});
export type SendRequest = z.infer<typeof sendRequestSchema>;

/** What a send and a QR payment both commit to: how the money travels, and when it arrives. */
export const transferTermsSchema = pricedTermsSchema.extend({
  route: z.union([z.object({ memberId: idSchema }), z.object({ rail: payoutRailSchema })]),
  arrival: arrivalSchema,
});
export type TransferTerms = z.infer<typeof transferTermsSchema>;

export const sendTermsSchema = transferTermsSchema.extend({ kind: z.literal('send') });
export type SendTerms = z.infer<typeof sendTermsSchema>;
