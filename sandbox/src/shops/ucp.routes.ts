import { SECOND_MS, ucpOrderRequestSchema } from '@ama/contract';
import type { FastifyRequest } from 'fastify';
import { setTimeout as sleep } from 'node:timers/promises';
import { z } from 'zod';
import { secretOf, type App, type Sandbox } from '../shell/part';
import { searchCatalogue, searchRequestSchema } from './catalogue/search';
import { viewCheckout } from './checkout.view';
import {
  cancelCheckout,
  checkoutRequestSchema,
  completeCheckout,
  completionSchema,
  createCheckout,
  updateCheckout,
} from './checkouts';
import { viewOrder } from './order.view';
import { answerRequest } from './orders';
import { businessProfile, refusal } from './protocol';
import { behaviourOf, recordsOf, type Checkout, type Order } from './records';
import { getShop, type Shop } from './shops';

const SLOWNESS_MS = 20 * SECOND_MS;
const REMEMBERED_KEYS = 1000;

const paramsSchema = z.object({ shopId: z.string(), id: z.string().default('') });
type Answer = object | Promise<object>;
type Handler = (shop: Shop, id: string, body: unknown) => Answer;

export const apiKeyOf = (sandbox: Sandbox, shop: Shop): string =>
  secretOf(sandbox, `shop:${shop.id}`);

const protocolError = (statusCode: number, message: string): Error =>
  Object.assign(new Error(message), { statusCode });

async function reachShop(sandbox: Sandbox, request: FastifyRequest): Promise<Shop> {
  const shop = getShop(paramsSchema.parse(request.params).shopId);
  const behaviour = behaviourOf(sandbox, shop);
  if (behaviour === 'broken') throw protocolError(503, 'The shop is down');
  if (behaviour === 'slow') await sleep(SLOWNESS_MS, null, { ref: false });
  return shop;
}

export function ucpRoutes(app: App, sandbox: Sandbox): void {
  const answers = new Map<string, Answer>();

  function once(key: unknown, work: () => Answer): Answer {
    if (typeof key !== 'string') return work();
    const answer = answers.get(key) ?? work();
    answers.set(key, answer);
    if (answers.size > REMEMBERED_KEYS) answers.delete(answers.keys().next().value ?? '');
    return answer;
  }

  function serve(
    method: 'GET' | 'POST' | 'PUT',
    path: string,
    handle: Handler,
    status = 200,
  ): void {
    app.route({
      method,
      url: `/shops/:shopId/ucp${path}`,
      async handler(request, reply) {
        const { headers, params, body } = request;
        const shop = await reachShop(sandbox, request);
        if (headers['x-api-key'] !== apiKeyOf(sandbox, shop))
          throw protocolError(401, 'Unknown key');
        const answer = await once(headers['idempotency-key'], () =>
          handle(shop, paramsSchema.parse(params).id, body),
        );
        return reply.status('id' in answer ? status : 200).send(answer);
      },
    });
  }

  const onCheckout =
    (act: (checkout: Checkout, body: unknown) => Answer): Handler =>
    (shop, id, body) => {
      const checkout = recordsOf(sandbox).checkouts[id];
      return checkout?.shopId === shop.id
        ? act(checkout, body)
        : refusal('not_found', 'There is no such checkout.');
    };
  const onOrder =
    (act: (order: Order, body: unknown) => Answer): Handler =>
    (shop, id, body) => {
      const order = recordsOf(sandbox).orders[id];
      return order?.checkout?.shopId === shop.id
        ? act(order, body)
        : refusal('not_found', 'There is no such order.');
    };

  app.get('/shops/:shopId/.well-known/ucp', async (request) =>
    businessProfile(sandbox, await reachShop(sandbox, request)),
  );
  serve('POST', '/catalog/search', (shop, _, body) =>
    searchCatalogue(sandbox, shop, searchRequestSchema.parse(body)),
  );
  serve(
    'POST',
    '/checkout-sessions',
    (shop, _, body) => createCheckout(sandbox, shop, checkoutRequestSchema.parse(body)),
    201,
  );
  serve(
    'GET',
    '/checkout-sessions/:id',
    onCheckout((checkout) => viewCheckout(sandbox, checkout)),
  );
  serve(
    'PUT',
    '/checkout-sessions/:id',
    onCheckout((checkout, body) =>
      updateCheckout(sandbox, checkout, checkoutRequestSchema.parse(body)),
    ),
  );
  serve(
    'POST',
    '/checkout-sessions/:id/complete',
    onCheckout((checkout, body) =>
      completeCheckout(sandbox, checkout, completionSchema.parse(body)),
    ),
  );
  serve(
    'POST',
    '/checkout-sessions/:id/cancel',
    onCheckout((checkout) => cancelCheckout(sandbox, checkout)),
  );
  serve(
    'GET',
    '/orders/:id',
    onOrder((order) => viewOrder(sandbox, order)),
  );
  serve(
    'POST',
    '/orders/:id/requests',
    onOrder((order, body) => answerRequest(sandbox, order, ucpOrderRequestSchema.parse(body))),
  );
}
