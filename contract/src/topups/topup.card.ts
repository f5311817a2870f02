import * as z from 'zod';
import { pricedTermsSchema } from '../cards/terms';
import { idSchema } from '../common';
import { topupRailSchema } from '../countries';
import { amountSchema, currencySchema, decimalSchema } from '../money';

export const topupRequestSchema = z.object({
  kind: z.literal('topup'),
  /** Left out, it is the first rail of the member's country. */
  rail: topupRailSchema.optional(),
  amount: amountSchema.optional(),
  currency: currencySchema.default('USD'),
  /** The payment that was short of money, to go back to once this is credited. */
  returnCardId: idSchema.optional(),
});
export type TopupRequest = z.infer<typeof topupRequestSchema>;

/** `amountUsd` is what is credited. `payAmount`, in `receiveCurrency`, buys `totalUsd`. */
export const topupTermsSchema = pricedTermsSchema.extend({
  kind: z.literal('topup'),
  rail: topupRailSchema,
  payAmount: decimalSchema,
});
export type TopupTerms = z.infer<typeof topupTermsSchema>;
