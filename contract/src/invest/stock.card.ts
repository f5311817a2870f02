import { z } from 'zod';
import { pricedTermsSchema } from '../cards/terms';

export const stockBuyRequestSchema = z.object({ kind: z.literal('stockBuy') });
export type StockBuyRequest = z.infer<typeof stockBuyRequestSchema>;

export const stockBuyTermsSchema = pricedTermsSchema.extend({ kind: z.literal('stockBuy') });
export type StockBuyTerms = z.infer<typeof stockBuyTermsSchema>;

export const stockSellRequestSchema = z.object({ kind: z.literal('stockSell') });
export type StockSellRequest = z.infer<typeof stockSellRequestSchema>;

export const stockSellTermsSchema = pricedTermsSchema.extend({ kind: z.literal('stockSell') });
export type StockSellTerms = z.infer<typeof stockSellTermsSchema>;
