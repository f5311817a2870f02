import { z } from 'zod';
import { baseTermsSchema } from '../cards/terms';

export const outboundRequestSchema = z.object({ kind: z.literal('outboundMessage') });
export type OutboundRequest = z.infer<typeof outboundRequestSchema>;

export const outboundTermsSchema = baseTermsSchema.extend({ kind: z.literal('outboundMessage') });
export type OutboundTerms = z.infer<typeof outboundTermsSchema>;
