import * as z from 'zod';
import { cardSchema } from '../cards/card';
import { instantSchema } from '../common';
import { currencySchema, decimalSchema } from '../money';
import { transactionSchema } from '../transactions';

/** Money that the payee or their bank sent back after a payment completed. */
export const payoutReturnSchema = z.object({
  amount: decimalSchema,
  currency: currencySchema,
  fxRate: decimalSchema,
  creditedUsd: decimalSchema,
  createdAt: instantSchema,
});
export type PayoutReturn = z.infer<typeof payoutReturnSchema>;

export const receiptSchema = z.object({
  transaction: transactionSchema,
  card: cardSchema.nullable(),
  returns: z.array(payoutReturnSchema),
  /** For a payment: a page where the payee, with no account, sees where it stands. */
  link: z.string().nullable(),
});
export type Receipt = z.infer<typeof receiptSchema>;
