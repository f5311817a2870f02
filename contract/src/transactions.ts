import * as z from 'zod';
import { counterpartySchema } from './cards/terms';
import { idSchema, instantSchema } from './common';
import { decimalSchema } from './money';

export const TRANSACTION_KINDS = [
  'send',
  'qrPay',
  'order',
  'stockBuy',
  'stockSell',
  'topup',
  'receive',
  'refund',
  'interest',
] as const;
export type TransactionKind = (typeof TRANSACTION_KINDS)[number];

export const TRANSACTION_STATUSES = ['pending', 'completed', 'failed', 'reversed'] as const;

export const transactionSchema = z.object({
  id: idSchema,
  cardId: idSchema.nullable(),
  kind: z.enum(TRANSACTION_KINDS),
  direction: z.enum(['in', 'out']),
  counterparty: counterpartySchema.nullable(),
  amountUsd: decimalSchema,
  feeUsd: decimalSchema,
  status: z.enum(TRANSACTION_STATUSES),
  railRef: z.string().nullable(),
  createdAt: instantSchema,
  completedAt: instantSchema.nullable(),
});
export type Transaction = z.infer<typeof transactionSchema>;
