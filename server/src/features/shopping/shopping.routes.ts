import {
  idParamsSchema,
  orderSchema,
  pageQuerySchema,
  pageSchema,
  refundRequestSchema,
  UCP_VERSION,
} from '@ama/contract';
import { z } from 'zod';
import type { Deps } from '../../cards';
import { MEMBER, PUBLIC, type Api } from '../../platform/http';
import { profileUrlOf } from '../../providers/ucp/ucp.discovery';
import { ORDER_WEBHOOK_PATH, platformProfile } from '../../providers/ucp/ucp.profile';
import type { Delivery } from '../../providers/ucp/ucp.webhook';
import { takeOrderWebhook } from './following.service';
import { askForRefund, cancelOrder, getOrder, listOrders } from './orders.service';
import { getPicture, PICTURE_PATH } from './pictures.service';

function orderRoutes(app: Api, deps: Deps): void {
  const schema = { params: idParamsSchema, response: { 200: orderSchema } };

  app.get(
    '/orders',
    {
      config: MEMBER,
      schema: { querystring: pageQuerySchema, response: { 200: pageSchema(orderSchema) } },
    },
    ({ session, query }) => listOrders(deps, session.userId, query),
  );

  app.get('/orders/:id', { config: MEMBER, schema }, ({ session, params }) =>
    getOrder(deps, session.userId, params.id),
  );

  app.post('/orders/:id/cancel', { config: MEMBER, schema }, ({ session, params }) =>
    cancelOrder(deps, session.userId, params.id),
  );

  app.post(
    '/orders/:id/refund',
    { config: MEMBER, schema: { ...schema, body: refundRequestSchema } },
    ({ session, params, body }) => askForRefund(deps, session.userId, params.id, body.reason),
  );
}

export async function shoppingRoutes(app: Api, deps: Deps): Promise<void> {
  orderRoutes(app, deps);

  const querystring = z.object({ source: z.string(), stamp: z.string() });
  app.get(PICTURE_PATH, { config: PUBLIC, schema: { querystring } }, async ({ query }, reply) => {
    const picture = await getPicture(deps, query.source, query.stamp);
    return reply.type('image/webp').header('cache-control', 'public, max-age=86400').send(picture);
  });

  app.get(profileUrlOf(''), { config: PUBLIC }, (_request, reply) =>
    reply
      .header('cache-control', 'public, max-age=300')
      .send(platformProfile(deps.config.PUBLIC_URL)),
  );

  await app.register(async (scope) => {
    scope.removeAllContentTypeParsers();
    scope.addContentTypeParser(
      '*',
      { parseAs: 'buffer' },
      async (_: unknown, body: Buffer) => body,
    );
    scope.post(ORDER_WEBHOOK_PATH, { config: PUBLIC }, async ({ headers, body }) => {
      await takeOrderWebhook(deps, { headers, body } as Delivery);
      return { ucp: { version: UCP_VERSION } };
    });
  });
}
