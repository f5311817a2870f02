import * as z from 'zod';
import { idSchema, instantSchema } from '../common';
import { decimalSchema } from '../money';
import { shopOrderTermsSchema } from './shop-order.card';

/** `draft` is an approved order whose payment has not reached the shop yet. */
export const ORDER_STATUSES = [
  'draft',
  'paid',
  'shipped',
  'delivered',
  'cancelled',
  'refunded',
] as const;
export type OrderStatus = (typeof ORDER_STATUSES)[number];

export const ORDER_EVENTS = [
  'approved',
  'paid',
  'confirmed',
  'unconfirmed',
  'shipped',
  'delivered',
  'cancelled',
  'refundAsked',
  'refundDeclined',
  'refunded',
] as const;
export type OrderEventType = (typeof ORDER_EVENTS)[number];

const orderRefundSchema = z.object({
  amount: decimalSchema,
  fxRate: decimalSchema,
  creditedUsd: decimalSchema,
});

export const orderEventSchema = z.object({
  /** Unique within an order, so that news heard twice is recorded once. */
  key: z.string(),
  type: z.enum(ORDER_EVENTS),
  at: instantSchema,
  refund: orderRefundSchema.optional(),
});
export type OrderEvent = z.infer<typeof orderEventSchema>;

export const trackingSchema = z.object({
  number: z.string(),
  carrier: z.string().nullable(),
  url: z.string().nullable(),
});
export type Tracking = z.infer<typeof trackingSchema>;

export const orderSchema = z.object({
  /** Also the id of its card. */
  id: idSchema,
  userId: idSchema,
  status: z.enum(ORDER_STATUSES),
  productTitle: z.string(),
  seller: z.string(),
  priceUsd: decimalSchema,
  shippingUsd: decimalSchema,
  address: z.string(),
  /** The shop's own number for the order, once it has confirmed. */
  label: z.string().nullable(),
  terms: shopOrderTermsSchema,
  timeline: z.array(orderEventSchema),
  tracking: trackingSchema.nullable(),
  canCancel: z.boolean(),
  canAskRefund: z.boolean(),
  createdAt: instantSchema,
});
export type Order = z.infer<typeof orderSchema>;

export const refundRequestSchema = z.object({
  reason: z.string().trim().min(1, 'refund_reason_needed').max(300, 'refund_reason_needed'),
});
export type RefundRequest = z.infer<typeof refundRequestSchema>;
