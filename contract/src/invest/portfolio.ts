import * as z from 'zod';
import { idSchema, instantSchema } from '../common';
import { decimalSchema } from '../money';
import { symbolSchema } from './units';

export const TRADE_SIDES = ['buy', 'sell'] as const;
export type TradeSide = (typeof TRADE_SIDES)[number];

export const stockQuoteSchema = z.object({
  symbol: symbolSchema,
  priceUsd: decimalSchema,
  /** Over 24 hours. */
  changeBps: z.number().int(),
});
export type StockQuote = z.infer<typeof stockQuoteSchema>;

/** `GET /stocks` */
export const marketSchema = z.object({
  /** Null while the market is open. */
  opensAt: instantSchema.nullable(),
  quotes: z.array(stockQuoteSchema),
});
export type Market = z.infer<typeof marketSchema>;

export const holdingSchema = z.object({
  userId: idSchema,
  symbol: symbolSchema,
  units: decimalSchema,
  /** The part of `units` set aside for sales that have not filled. */
  reservedUnits: decimalSchema,
  costUsd: decimalSchema,
  /** Null while the issuer gives no price. */
  valueUsd: decimalSchema.nullable(),
  /** Negative for a loss. */
  gainUsd: z.string().nullable(),
});
export type Holding = z.infer<typeof holdingSchema>;

export const pendingOrderSchema = z.object({
  cardId: idSchema,
  symbol: symbolSchema,
  side: z.enum(TRADE_SIDES),
  amountUsd: decimalSchema,
  /** Waiting for the market to open, and so still free to cancel. */
  isQueued: z.boolean(),
});
export type PendingOrder = z.infer<typeof pendingOrderSchema>;

/** `GET /holdings` */
export const portfolioSchema = z.object({
  holdings: z.array(holdingSchema),
  pending: z.array(pendingOrderSchema),
});
export type Portfolio = z.infer<typeof portfolioSchema>;
