import { z } from 'zod';
import { pricedTermsSchema } from '../cards/terms';
import { idSchema } from '../common';
import { amountSchema, currencySchema } from '../money';

export const sendRequestSchema = z.object({
  kind: z.literal('send'),
  recipientId: idSchema,
  amount: amountSchema.optional(),
  currency: currencySchema.default('USD'),
});
export type SendRequest = z.infer<typeof sendRequestSchema>;

export const sendTermsSchema = pricedTermsSchema.extend({ kind: z.literal('send') });
export type SendTerms = z.infer<typeof sendTermsSchema>;
