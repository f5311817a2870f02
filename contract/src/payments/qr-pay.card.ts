import { z } from 'zod';
import { pricedTermsSchema } from '../cards/terms';

export const qrPayRequestSchema = z.object({ kind: z.literal('qrPay') });
export type QrPayRequest = z.infer<typeof qrPayRequestSchema>;

export const qrPayTermsSchema = pricedTermsSchema.extend({ kind: z.literal('qrPay') });
export type QrPayTerms = z.infer<typeof qrPayTermsSchema>;
