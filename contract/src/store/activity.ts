import * as z from 'zod';
import { instantSchema } from '../common';
import { fromMicros, toMicros } from '../money';
import { TRANSACTION_KINDS, TRANSACTION_STATUSES, type Transaction } from '../transactions';

// PostgreSQL has no year zero.
const boundSchema = instantSchema.regex(/^(?!0000)/);

/** From `from`, up to but not including `to`. Instants, because the app knows where a day begins. */
export const activityFilterSchema = z.object({
  kind: z.enum(TRANSACTION_KINDS).optional(),
  status: z.enum(TRANSACTION_STATUSES).optional(),
  from: boundSchema.optional(),
  to: boundSchema.optional(),
});
export type ActivityFilter = z.infer<typeof activityFilterSchema>;

/** What a movement does to the balance: a payment's total, negative, or what was credited. */
export const movedUsd = ({ direction, amountUsd, feeUsd }: Transaction): string =>
  direction === 'in' ? amountUsd : fromMicros(-toMicros(amountUsd) - toMicros(feeUsd));
