import * as z from 'zod';
import { idSchema } from '../common';
import { symbolSchema } from '../invest/units';
import { decimalSchema } from '../money';
import { partnerCall } from './call';

const priceSchema = decimalSchema.regex(/[1-9]/);

export const STOCK_PRICES_CALL = partnerCall({
  path: '/stocks/prices',
  request: z.object({}),
  response: z.object({
    /** `regular` follows the exchange's calendar; the others overrule it, as a halt does. */
    session: z.enum(['regular', 'open', 'closed']),
    prices: z.array(
      z.object({ symbol: symbolSchema, priceUsd: priceSchema, dayAgoUsd: priceSchema }),
    ),
  }),
});

const orderSchema = z.object({ id: idSchema, symbol: symbolSchema, worstPriceUsd: decimalSchema });

/** Places an order. Asking again with the same `id` reports on the same order. */
export const STOCK_ORDER_CALL = partnerCall({
  path: '/stocks/orders',
  request: z.discriminatedUnion('side', [
    orderSchema.extend({ side: z.literal('buy'), amountUsd: decimalSchema }),
    orderSchema.extend({ side: z.literal('sell'), units: decimalSchema }),
  ]),
  response: z.discriminatedUnion('status', [
    z.object({ status: z.literal('pending') }),
    /** Final, whether it filled whole or in part. */
    z.object({
      status: z.literal('filled'),
      reference: z.string(),
      units: priceSchema,
      amountUsd: decimalSchema,
    }),
    z.object({ status: z.literal('rejected'), reason: z.enum(['price', 'other']) }),
  ]),
});

/** The units that the issuer holds for us, by symbol. */
export const STOCK_POSITIONS_CALL = partnerCall({
  path: '/stocks/positions',
  request: z.object({}),
  response: z.object({ positions: z.record(z.string(), decimalSchema) }),
});

/** Says that the session has changed, so that queued orders need not wait for the calendar. */
export const MARKET_NOTICE = { path: '/market', body: z.object({}) };
