import * as z from 'zod';
import { LIMITS } from '../limits';
import { amountSchema, currencySchema } from '../money';
import { transferTermsSchema } from './send.card';

export const qrPayRequestSchema = z.object({
  kind: z.literal('qrPay'),
  code: z.string().max(LIMITS.messageChars, 'message_too_long'),
  /** Only for a code that leaves the amount to the payer. */
  amount: amountSchema.optional(),
  /** The code's own currency unless given. */
  currency: currencySchema.optional(),
});
export type QrPayRequest = z.infer<typeof qrPayRequestSchema>;

export const qrPayTermsSchema = transferTermsSchema.extend({
  kind: z.literal('qrPay'),
  isAmountLocked: z.boolean(),
  /** What the payee matches the payment by. */
  reference: z.string().nullable(),
  /** The location of a dynamic code's charge, which can be paid only once. */
  charge: z.string().nullable(),
});
export type QrPayTerms = z.infer<typeof qrPayTermsSchema>;

/** `POST /qr/pictures`: the payable code found in a photo or screenshot. */
export const qrPictureSchema = z.object({ payload: z.string() });
export type QrPicture = z.infer<typeof qrPictureSchema>;
