import { z } from 'zod';
import { pricedTermsSchema } from '../cards/terms';

export const shopOrderRequestSchema = z.object({
  kind: z.literal('order'),
  channel: z.literal('shop'),
});
export type ShopOrderRequest = z.infer<typeof shopOrderRequestSchema>;

export const shopOrderTermsSchema = pricedTermsSchema.extend({
  kind: z.literal('order'),
  channel: z.literal('shop'),
});
export type ShopOrderTerms = z.infer<typeof shopOrderTermsSchema>;
