import {
  COUNTRIES,
  Refusal,
  ucpCheckoutSchema,
  ucpErrorSchema,
  ucpOrderSchema,
  ucpSearchSchema,
  type UcpCheckout,
  type UcpError,
  type UcpOrder,
  type UcpOrderRequest,
  type UcpProduct,
} from '@ama/contract';
import { randomUUID } from 'node:crypto';
import { z } from 'zod';
import type { Platform } from '../../platform/platform';
import { discover, profileUrlOf, type Storefront } from './ucp.discovery';
import type { Shop } from './ucp.settings';
import { download } from './ucp.transport';

const SEARCH_LIMIT = 50;

export type CheckoutAnswer = UcpCheckout | UcpError;
export type OrderAnswer = UcpOrder | UcpError;

const checkoutAnswerSchema = z.union([ucpErrorSchema, ucpCheckoutSchema]);
const orderAnswerSchema = z.union([ucpErrorSchema, ucpOrderSchema]);

export const isRefused = (answer: CheckoutAnswer | OrderAnswer): answer is UcpError =>
  !('id' in answer);

/** A shop's own refusal is an answer. Whatever leaves the result unknown throws `shop_unreachable`. */
export interface UcpClient {
  storefront(): Promise<Storefront>;
  search(query: string, maxMinor?: bigint): Promise<UcpProduct[]>;
  createCheckout(checkout: object): Promise<CheckoutAnswer>;
  updateCheckout(id: string, checkout: object): Promise<CheckoutAnswer>;
  getCheckout(id: string): Promise<CheckoutAnswer>;
  completeCheckout(id: string, instrument: object): Promise<CheckoutAnswer>;
  cancelCheckout(id: string): Promise<CheckoutAnswer>;
  getOrder(id: string): Promise<OrderAnswer>;
  requestOnOrder(id: string, request: UcpOrderRequest): Promise<OrderAnswer>;
}

function headersFor({ config }: Platform, shop: Shop, method: string): Record<string, string> {
  return {
    accept: 'application/json',
    'ucp-agent': `profile="${profileUrlOf(config.PUBLIC_URL)}"`,
    'request-id': randomUUID(),
    ...(shop.apiKey && { 'x-api-key': shop.apiKey }),
    // A shop replays the answer to a key, refusals included, so each try has a key of its own.
    ...(method !== 'GET' && {
      'content-type': 'application/json',
      'idempotency-key': randomUUID(),
    }),
  };
}

/** `signal`, when given, is one deadline for all of this client's calls. */
export function ucpClient(platform: Platform, shop: Shop, signal?: AbortSignal): UcpClient {
  function giveUp(err: unknown): never {
    platform.log.warn({ err, shopId: shop.id }, 'shop call failed');
    throw new Refusal('shop_unreachable');
  }
  const storefront = (): Promise<Storefront> => discover(platform, shop, signal).catch(giveUp);

  async function call<Answer>(
    schema: z.ZodType<Answer>,
    method: string,
    path: string,
    body?: object,
  ): Promise<Answer> {
    const { endpoint } = await storefront();
    const request = {
      method,
      signal,
      headers: headersFor(platform, shop, method),
      body: JSON.stringify(body),
    };
    return download(platform, endpoint + path, request)
      .then((bytes) => schema.parse(JSON.parse(String(bytes))))
      .catch(giveUp);
  }

  const session = (id: string): string => `/checkout-sessions/${encodeURIComponent(id)}`;
  const order = (id: string): string => `/orders/${encodeURIComponent(id)}`;
  return {
    storefront,
    async search(query, maxMinor) {
      const { currency, language } = COUNTRIES[shop.country];
      const { products } = await call(ucpSearchSchema, 'POST', '/catalog/search', {
        query,
        context: { address_country: shop.country, currency, language },
        ...(maxMinor !== undefined && { filters: { price: { max: Number(maxMinor) } } }),
        pagination: { limit: SEARCH_LIMIT },
      });
      return products.slice(0, SEARCH_LIMIT).filter((product) => product !== null);
    },
    createCheckout: (checkout) =>
      call(checkoutAnswerSchema, 'POST', '/checkout-sessions', checkout),
    updateCheckout: (id, checkout) => call(checkoutAnswerSchema, 'PUT', session(id), checkout),
    getCheckout: (id) => call(checkoutAnswerSchema, 'GET', session(id)),
    completeCheckout: (id, instrument) =>
      call(checkoutAnswerSchema, 'POST', `${session(id)}/complete`, {
        payment: { instruments: [instrument] },
      }),
    cancelCheckout: (id) => call(checkoutAnswerSchema, 'POST', `${session(id)}/cancel`, {}),
    getOrder: (id) => call(orderAnswerSchema, 'GET', order(id)),
    requestOnOrder: (id, request) =>
      call(orderAnswerSchema, 'POST', `${order(id)}/requests`, request),
  };
}
