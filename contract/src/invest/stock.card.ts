import * as z from 'zod';
import { pricedTermsSchema } from '../cards/terms';
import { instantSchema } from '../common';
import { amountSchema, decimalSchema } from '../money';
import { symbolSchema } from './units';

const orderRequestSchema = z.object({
  symbol: symbolSchema,
  /** In dollars. */
  amount: amountSchema.optional(),
});

const orderTermsSchema = pricedTermsSchema.extend({
  symbol: symbolSchema,
  priceUsd: decimalSchema,
  /** The most that a buy pays for a unit, or the least that a sale takes. */
  worstPriceUsd: decimalSchema,
  /** Exact on a sale, whose dollars are the estimate; an estimate on a buy. */
  units: decimalSchema,
  /** Set while the market is closed: the order will wait until then. */
  opensAt: instantSchema.nullable(),
});

export const stockBuyRequestSchema = orderRequestSchema.extend({ kind: z.literal('stockBuy') });
export type StockBuyRequest = z.infer<typeof stockBuyRequestSchema>;

export const stockBuyTermsSchema = orderTermsSchema.extend({ kind: z.literal('stockBuy') });
export type StockBuyTerms = z.infer<typeof stockBuyTermsSchema>;

export const stockSellRequestSchema = orderRequestSchema.extend({
  kind: z.literal('stockSell'),
  /** Sells every unit that is free to sell. An `amount` takes its place. */
  isAll: z.boolean().optional(),
});
export type StockSellRequest = z.infer<typeof stockSellRequestSchema>;

export const stockSellTermsSchema = orderTermsSchema.extend({ kind: z.literal('stockSell') });
export type StockSellTerms = z.infer<typeof stockSellTermsSchema>;
