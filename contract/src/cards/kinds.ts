import * as z from 'zod';
import { outboundRequestSchema, outboundTermsSchema } from '../connections/outbound.card';
import {
  stockBuyRequestSchema,
  stockBuyTermsSchema,
  stockSellRequestSchema,
  stockSellTermsSchema,
} from '../invest/stock.card';
import { qrPayRequestSchema, qrPayTermsSchema } from '../payments/qr-pay.card';
import { sendRequestSchema, sendTermsSchema } from '../payments/send.card';
import { shopOrderRequestSchema, shopOrderTermsSchema } from '../shopping/shop-order.card';
import { storeOrderRequestSchema, storeOrderTermsSchema } from '../store/store-order.card';
import { topupRequestSchema, topupTermsSchema } from '../topups/topup.card';

export const CARD_KINDS = [
  'send',
  'topup',
  'qrPay',
  'stockBuy',
  'stockSell',
  'order',
  'outboundMessage',
] as const;

/** What a member asked for, by form or by chat. A card keeps it as its `payload`. */
export const cardRequestSchema = z.discriminatedUnion('kind', [
  sendRequestSchema,
  topupRequestSchema,
  qrPayRequestSchema,
  stockBuyRequestSchema,
  stockSellRequestSchema,
  z.discriminatedUnion('channel', [shopOrderRequestSchema, storeOrderRequestSchema]),
  outboundRequestSchema,
]);
export type CardRequest = z.infer<typeof cardRequestSchema>;

export const termsSchema = z.discriminatedUnion('kind', [
  sendTermsSchema,
  topupTermsSchema,
  qrPayTermsSchema,
  stockBuyTermsSchema,
  stockSellTermsSchema,
  z.discriminatedUnion('channel', [shopOrderTermsSchema, storeOrderTermsSchema]),
  outboundTermsSchema,
]);
export type Terms = z.infer<typeof termsSchema>;
export type PricedTerms = Extract<Terms, { quoteId: string }>;

export const isPriced = (terms: Terms): terms is PricedTerms => 'quoteId' in terms;
