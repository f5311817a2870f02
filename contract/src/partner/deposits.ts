import * as z from 'zod';
import { idSchema, instantSchema } from '../common';
import { topupRailSchema } from '../countries';
import { amountSchema, currencySchema } from '../money';
import { topupInstructionsSchema } from '../topups/instructions';
import { partnerCall } from './call';

export const partnerRailSchema = topupRailSchema.exclude(['pix']);
const depositIdSchema = z.string().min(1).max(100);

export const depositSchema = z.object({
  id: depositIdSchema,
  rail: partnerRailSchema,
  amount: amountSchema,
  currency: currencySchema,
  /** The `matchKey` of the collection that it answers, or whatever the payer wrote in its place. */
  matchKey: z.string().nullable(),
  payer: z.string().nullable(),
  /** By the rail's clock. */
  paidAt: instantSchema,
  isReturned: z.boolean(),
});
export type PartnerDeposit = z.infer<typeof depositSchema>;

/** Issues payment instructions. Asking again with the same `id` gives the same answer. */
export const COLLECTION_CALL = partnerCall({
  path: '/collections',
  request: z.object({
    id: idSchema,
    rail: partnerRailSchema,
    customerId: idSchema,
    customerPhone: z.string(),
    amount: amountSchema,
    currency: currencySchema,
    expiresAt: instantSchema,
  }),
  response: z.discriminatedUnion('status', [
    z.object({
      status: z.literal('issued'),
      /** What deposits will carry: a CLABE, key, QR id, reference or payer's phone. */
      matchKey: z.string().min(1).max(200),
      instructions: topupInstructionsSchema,
    }),
    z.object({ status: z.literal('refused') }),
  ]),
});

export const DEPOSIT_CALL = partnerCall({
  path: '/deposits/get',
  request: z.object({ id: depositIdSchema }),
  response: z.object({ deposit: depositSchema.nullable() }),
});

/** The statement: deposits that the partner booked in a period, oldest first, from page 0. */
export const DEPOSIT_STATEMENT_CALL = partnerCall({
  path: '/deposits/list',
  request: z.object({ from: instantSchema, to: instantSchema, page: z.number().int().min(0) }),
  response: z.object({ deposits: z.array(depositSchema), hasMore: z.boolean() }),
});

/** Asks the bank for a Pago Móvil whose reference ends in these digits. All three must agree. */
export const DEPOSIT_CONFIRM_CALL = partnerCall({
  path: '/deposits/confirm',
  request: z.object({ reference: z.string(), amount: amountSchema, payerPhone: z.string() }),
  response: z.object({ deposit: depositSchema.nullable() }),
});

/** Sends a deposit back whole. Asking again with the same `key` reports on the same attempt. */
export const DEPOSIT_RETURN_CALL = partnerCall({
  path: '/deposits/return',
  request: z.object({ id: depositIdSchema, key: z.string().max(35) }),
  response: z.object({ status: z.enum(['pending', 'returned', 'refused']) }),
});

/** A notice only says where to look. What was paid is always asked of the partner. */
export const DEPOSIT_NOTICE = {
  path: '/deposits',
  body: z.object({ ids: z.array(depositIdSchema).max(1000) }),
};
