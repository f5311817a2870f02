import * as z from 'zod';
import { instantSchema } from '../common';
import { currencySchema, decimalSchema } from '../money';
import { bankAccountSchema } from '../payments/rails';
import { partnerCall } from './call';

export const holderSchema = z.object({ name: z.string(), institution: z.string() });
export type Holder = z.infer<typeof holderSchema>;

export const DIRECTORY_CALL = partnerCall({
  path: '/directory/lookup',
  request: bankAccountSchema,
  response: z.object({ holder: holderSchema.nullable() }),
});

export const pixChargeSchema = z.object({
  status: z.enum(['open', 'paid', 'expired']),
  key: z.string(),
  holder: holderSchema,
  txid: z.string(),
  amount: decimalSchema,
  canChangeAmount: z.boolean(),
});
export type PixCharge = z.infer<typeof pixChargeSchema>;

/** The partner fetches a dynamic Pix code's location and checks its signature, so we never do. */
export const RESOLVE_CHARGE_CALL = partnerCall({
  path: '/charges/resolve',
  request: z.object({ location: z.string() }),
  response: z.object({ charge: pixChargeSchema.nullable() }),
});

export const PAYOUT_REFUSALS = [
  'account_not_found',
  'account_closed',
  'account_blocked',
  'holder_changed',
  'over_payee_limit',
  'over_rail_limit',
  'charge_paid',
  'charge_expired',
  'rejected',
] as const;
export const payoutRefusalSchema = z.enum(PAYOUT_REFUSALS);
export type PayoutRefusal = z.infer<typeof payoutRefusalSchema>;

export const payoutOrderSchema = bankAccountSchema.extend({
  /** Ours. Ordering again under the same key pays nothing more and answers how it stands. */
  key: z.string().max(100),
  /** The name that the payer saw. Keys and phones change hands, so any other holder is refused. */
  holderName: z.string().nullable(),
  amount: decimalSchema,
  currency: currencySchema,
  /** Reaches the payee: a Pix txid, a SPEI concept. */
  reference: z.string().nullable(),
  /** The location of the dynamic Pix charge that this pays. */
  charge: z.string().nullable(),
});
export type PayoutOrder = z.infer<typeof payoutOrderSchema>;

export const payoutStateSchema = z.discriminatedUnion('status', [
  z.object({ status: z.literal('pending') }),
  z.object({ status: z.literal('completed'), railRef: z.string() }),
  z.object({ status: z.literal('refused'), reason: payoutRefusalSchema.catch('rejected') }),
]);
export type PayoutState = z.infer<typeof payoutStateSchema>;

export const PAYOUT_CALL = partnerCall({
  path: '/payouts',
  request: payoutOrderSchema,
  response: payoutStateSchema,
});

/** One movement of the payout account: money paid out, or sent back afterwards. */
export const statementLineSchema = z.object({
  /** Rises by the order in which lines become visible. */
  seq: z.number().int(),
  type: z.enum(['payout', 'return']),
  key: z.string(),
  amount: decimalSchema,
  currency: currencySchema,
  /** The rail's reference for this movement; a return has one of its own. */
  railRef: z.string(),
  at: instantSchema,
});
export type StatementLine = z.infer<typeof statementLineSchema>;

export const PAYOUT_STATEMENT_CALL = partnerCall({
  path: '/payouts/statement',
  request: z.object({ after: z.number().int(), type: statementLineSchema.shape.type.optional() }),
  /** Oldest first, at most 200; an empty page is the end. */
  response: z.object({ lines: z.array(statementLineSchema) }),
});

/** A notice only says where to look. What happened is always asked of the partner. */
export const payoutNoticeSchema = z.object({
  type: z.enum(['payout.settled', 'payout.returned']),
  key: z.string(),
});
export type PayoutNotice = z.infer<typeof payoutNoticeSchema>;
