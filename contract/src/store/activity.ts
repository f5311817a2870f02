import { z } from 'zod';
import { TRANSACTION_KINDS, TRANSACTION_STATUSES } from '../transactions';

/** `from` and `to` are whole days, both included, in the time zone of the member's country. */
export const activityFilterSchema = z.object({
  kind: z.enum(TRANSACTION_KINDS).optional(),
  status: z.enum(TRANSACTION_STATUSES).optional(),
  from: z.iso.date().optional(),
  to: z.iso.date().optional(),
});
export type ActivityFilter = z.infer<typeof activityFilterSchema>;
