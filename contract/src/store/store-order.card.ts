import { z } from 'zod';
import { pricedTermsSchema } from '../cards/terms';

export const storeOrderRequestSchema = z.object({
  kind: z.literal('order'),
  channel: z.literal('store'),
});
export type StoreOrderRequest = z.infer<typeof storeOrderRequestSchema>;

export const storeOrderTermsSchema = pricedTermsSchema.extend({
  kind: z.literal('order'),
  channel: z.literal('store'),
});
export type StoreOrderTerms = z.infer<typeof storeOrderTermsSchema>;
