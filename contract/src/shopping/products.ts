import * as z from 'zod';
import { currencySchema, decimalSchema } from '../money';

export const MAX_QUANTITY = 99;
export const shopRefSchema = z.string().min(1).max(200);
export const quantitySchema = z.number().int().min(1).max(MAX_QUANTITY, 'quantity_too_large');

export const variantOptionSchema = z.object({ name: z.string(), label: z.string() });
export type VariantOption = z.infer<typeof variantOptionSchema>;

export const offerVariantSchema = z.object({
  id: shopRefSchema,
  options: z.array(variantOptionSchema),
  /** A path on our own server. */
  picture: z.string().nullable(),
  price: decimalSchema,
  /** At the rate of the search. The order card has the figure that counts. */
  priceUsd: decimalSchema,
});
export type OfferVariant = z.infer<typeof offerVariantSchema>;

/** A shop's product, cut down to the variants that are in stock and fit the request. */
export const offerSchema = z.object({
  shopId: shopRefSchema,
  seller: z.string(),
  productId: shopRefSchema,
  title: z.string(),
  currency: currencySchema,
  /** Cheapest first. */
  variants: z.tuple([offerVariantSchema], offerVariantSchema),
  deliveryDays: z.object({ min: z.number(), max: z.number() }).nullable(),
  /** Set when the shop cannot be paid from here, so the member buys on its own site. */
  link: z.string().nullable(),
});
export type Offer = z.infer<typeof offerSchema>;

export const productsAttachmentSchema = z.object({
  type: z.literal('products'),
  offers: z.array(offerSchema),
  quantity: quantitySchema,
});

export interface OptionChoice {
  name: string;
  labels: string[];
}

/** Each option of these variants, with the values that it takes among them. */
export function optionChoices(variants: readonly { options: VariantOption[] }[]): OptionChoice[] {
  const options = variants.flatMap((variant) => variant.options);
  return [...new Set(options.map(({ name }) => name))].map((name) => ({
    name,
    labels: [...new Set(options.filter((each) => each.name === name).map(({ label }) => label))],
  }));
}
