import * as z from 'zod';
import { idSchema, instantSchema } from '../common';
import { topupRailSchema } from '../countries';
import { amountSchema, currencySchema, decimalSchema } from '../money';
import { topupInstructionsSchema } from './instructions';

export const TOPUP_STATUSES = ['awaiting', 'credited', 'expired'] as const;

/** How a payment compared with its quote, which decides the rate that it got. */
export const PAYMENT_FITS = ['exact', 'short', 'rest', 'over', 'again', 'late'] as const;
export type PaymentFit = (typeof PAYMENT_FITS)[number];

export const topupPaymentSchema = z.object({
  railRef: z.string(),
  localAmount: decimalSchema,
  creditedUsd: decimalSchema,
  fit: z.enum(PAYMENT_FITS),
  /** The rate given to whatever the quote did not cover. */
  currentRate: decimalSchema.nullable(),
  paidAt: instantSchema,
});
export type TopupPayment = z.infer<typeof topupPaymentSchema>;

export const topupSchema = z.object({
  /** The same as its card's. */
  id: idSchema,
  userId: idSchema,
  rail: topupRailSchema,
  localAmount: decimalSchema,
  currency: currencySchema,
  /** What paying `localAmount` in time credits. */
  amountUsd: decimalSchema,
  fxRate: decimalSchema,
  /** Null for the moment between approval and the provider's answer. */
  instructions: topupInstructionsSchema.nullable(),
  status: z.enum(TOPUP_STATUSES),
  /** The latest first. */
  payments: z.array(topupPaymentSchema),
  creditedUsd: decimalSchema,
  returnCardId: idSchema.nullable(),
  /** Rises with every change, so that a late event never undoes a newer one. */
  revision: z.number().int(),
  createdAt: instantSchema,
  expiresAt: instantSchema,
});
export type Topup = z.infer<typeof topupSchema>;

/** "I paid", on Pago Móvil. Banks print references with spaces, dashes and leading zeros. */
export const topupClaimSchema = z.object({
  reference: z
    .string()
    .max(40, 'invalid_bank_reference')
    .transform((typed) => typed.replace(/[\s.#-]/g, ''))
    .pipe(z.string().regex(/^\d{4,20}$/, 'invalid_bank_reference')),
  /** What was really paid, where that is not the quoted amount. */
  amount: amountSchema.optional(),
});
export type TopupClaim = z.infer<typeof topupClaimSchema>;

/** `received` and `returning` are on their way to the status after them. */
export const DEPOSIT_STATUSES = ['received', 'credited', 'held', 'returning', 'returned'] as const;

/** Money that arrived and belongs to no member that we can name: a case for an operator. */
export const unmatchedDepositSchema = z.object({
  id: idSchema,
  rail: topupRailSchema,
  railRef: z.string(),
  localAmount: decimalSchema,
  currency: currencySchema,
  /** What it was addressed to, as the provider reported it. */
  matchKey: z.string().nullable(),
  payer: z.string().nullable(),
  status: z.enum(DEPOSIT_STATUSES),
  /** The provider refused the last attempt to send it back. */
  hasFailedReturn: z.boolean(),
  paidAt: instantSchema,
});
export type UnmatchedDeposit = z.infer<typeof unmatchedDepositSchema>;
