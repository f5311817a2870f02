import { z } from 'zod';
import { pricedTermsSchema } from '../cards/terms';

export const topupRequestSchema = z.object({ kind: z.literal('topup') });
export type TopupRequest = z.infer<typeof topupRequestSchema>;

export const topupTermsSchema = pricedTermsSchema.extend({ kind: z.literal('topup') });
export type TopupTerms = z.infer<typeof topupTermsSchema>;
