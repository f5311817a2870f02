import * as z from 'zod';
import { idSchema, instantSchema } from '../common';
import { decimalSchema } from '../money';
import { storeItemSchema } from './store-order.card';

export const STORE_ORDER_STATUSES = ['paid', 'shipped', 'delivered', 'refunded'] as const;
export type StoreOrderStatus = (typeof STORE_ORDER_STATUSES)[number];

export const storeOrderSchema = z.object({
  id: idSchema,
  cardId: idSchema,
  seller: z.string(),
  items: z.array(storeItemSchema),
  priceUsd: decimalSchema,
  shippingUsd: decimalSchema,
  totalUsd: decimalSchema,
  address: z.string(),
  status: z.enum(STORE_ORDER_STATUSES),
  /** The store's words to the buyer, when it cancelled. */
  cancelReason: z.string().nullable(),
  createdAt: instantSchema,
});
export type StoreOrder = z.infer<typeof storeOrderSchema>;
