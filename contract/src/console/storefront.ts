import * as z from 'zod';
import { idSchema, lineSchema, pageQuerySchema } from '../common';
import { amountSchema, decimalSchema } from '../money';
import {
  STORE_ORDER_STATUSES,
  storeOrderSchema,
  type StoreOrderStatus,
} from '../store/store-order';
import { reasonSchema } from './operator';

export const storeSchema = z.object({
  id: idSchema,
  name: z.string(),
  city: z.string(),
  isVerified: z.boolean(),
  shippingUsd: decimalSchema,
  /** Delivered orders. */
  owedUsd: decimalSchema,
  /** Orders that are paid for and not yet delivered. */
  heldUsd: decimalSchema,
});
export type Store = z.infer<typeof storeSchema>;

export const storeSettingsSchema = z.object({
  shippingUsd: z.string().regex(/^\d{1,3}(\.\d{1,2})?$/, 'invalid_amount'),
});

const stockSchema = z.number().int().min(0).max(1_000_000);

export const productDraftSchema = z.object({
  title: lineSchema(120),
  description: z
    .string()
    .trim()
    .max(1000)
    .regex(/^[^\0]*$/),
  priceUsd: amountSchema.regex(/^\d{1,6}(\.|$)/, 'invalid_amount'),
  stock: stockSchema,
  isListed: z.boolean(),
});
export type ProductDraft = z.infer<typeof productDraftSchema>;

/** `stockSeen` is the count that the form opened with, so a sale made meanwhile is not undone. */
export const productEditSchema = productDraftSchema.extend({ stockSeen: stockSchema });
export type ProductEdit = z.infer<typeof productEditSchema>;

export const orderStepSchema = z.discriminatedUnion('step', [
  z.object({ step: z.enum(['ship', 'deliver']) }),
  z.object({ step: z.literal('cancel'), reason: reasonSchema }),
]);
export type OrderStep = z.infer<typeof orderStepSchema>;

const STEP_STARTS: Record<OrderStep['step'], StoreOrderStatus[]> = {
  ship: ['paid'],
  deliver: ['paid', 'shipped'],
  cancel: ['paid', 'shipped'],
};

export const canStepOrder = (status: StoreOrderStatus, step: OrderStep['step']): boolean =>
  STEP_STARTS[step].includes(status);

/** An order as its store sees it, with whom to hand it to. */
export const storeSaleSchema = storeOrderSchema.extend({ buyer: z.string() });
export type StoreSale = z.infer<typeof storeSaleSchema>;

export const salesQuerySchema = pageQuerySchema.extend({ status: z.enum(STORE_ORDER_STATUSES) });
