import * as z from 'zod';
import { pricedTermsSchema } from '../cards/terms';
import { idSchema, lineSchema } from '../common';
import { decimalSchema } from '../money';

export const CART_LIMITS = { lines: 20, quantity: 99 } as const;

export const cartLineSchema = z.object({
  productId: idSchema,
  quantity: z.number().int().min(1).max(CART_LIMITS.quantity),
});
export type CartLine = z.infer<typeof cartLineSchema>;

const deliveryLineSchema = lineSchema(200);

/** One order is from one store. */
export const storeOrderRequestSchema = z.object({
  kind: z.literal('order'),
  channel: z.literal('store'),
  items: z.array(cartLineSchema).min(1).max(CART_LIMITS.lines),
  address: deliveryLineSchema,
});
export type StoreOrderRequest = z.infer<typeof storeOrderRequestSchema>;

export const storeItemSchema = cartLineSchema.extend({
  title: z.string(),
  unitPriceUsd: decimalSchema,
});
export type StoreItem = z.infer<typeof storeItemSchema>;

export const storeOrderTermsSchema = pricedTermsSchema.extend({
  kind: z.literal('order'),
  channel: z.literal('store'),
  storeId: idSchema,
  items: z.array(storeItemSchema),
  priceUsd: decimalSchema,
  shippingUsd: decimalSchema,
  address: z.string(),
});
export type StoreOrderTerms = z.infer<typeof storeOrderTermsSchema>;
