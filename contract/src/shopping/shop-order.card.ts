import * as z from 'zod';
import { pricedTermsSchema } from '../cards/terms';
import { idSchema, instantSchema } from '../common';
import { decimalSchema } from '../money';
import { addressSchema } from './address';
import { quantitySchema, shopRefSchema } from './products';

export const shopOrderRequestSchema = z.object({
  kind: z.literal('order'),
  channel: z.literal('shop'),
  shopId: shopRefSchema,
  variantId: shopRefSchema,
  quantity: quantitySchema.default(1),
  /** The member's first address, unless given. */
  addressId: idSchema.optional(),
  /** The shop's cheapest option, unless given. */
  shippingId: shopRefSchema.optional(),
  /** An order of the same item, whose price the card is compared with. */
  earlierOrderId: idSchema.optional(),
});
export type ShopOrderRequest = z.infer<typeof shopOrderRequestSchema>;

export const shippingOptionSchema = z.object({
  id: shopRefSchema,
  title: z.string(),
  price: decimalSchema,
  earliestAt: instantSchema.nullable(),
  latestAt: instantSchema.nullable(),
});
export type ShippingOption = z.infer<typeof shippingOptionSchema>;

/** What is bought. Its amounts are in the shop's currency, and add up to `receiveAmount`. */
const purchaseSchema = z.object({
  shopId: shopRefSchema,
  checkoutId: shopRefSchema,
  /** Travels with the transfer, so that the shop can match it to the checkout. */
  paymentReference: z.string(),
  item: z.object({
    variantId: shopRefSchema,
    /** With its variant, as the shop's checkout words it. */
    title: z.string(),
    picture: z.string().nullable(),
    quantity: quantitySchema,
    unitPrice: decimalSchema,
  }),
  subtotal: decimalSchema,
  discount: decimalSchema,
  tax: decimalSchema,
  /** Whatever else the shop adds. */
  charges: decimalSchema,
  shipping: shippingOptionSchema,
  address: addressSchema,
});

export const shopOrderTermsSchema = pricedTermsSchema.extend({
  kind: z.literal('order'),
  channel: z.literal('shop'),
  ...purchaseSchema.shape,
  shippingOptions: z.array(shippingOptionSchema),
  /** What the member last saw, when the shop has since changed its price or its stock. */
  before: z
    .object({ quantity: z.number().int(), unitPrice: decimalSchema, total: decimalSchema })
    .nullable(),
});
export type ShopOrderTerms = z.infer<typeof shopOrderTermsSchema>;
