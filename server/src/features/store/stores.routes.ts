import {
  CONSOLE_API,
  idParamsSchema,
  orderStepSchema,
  pageQuerySchema,
  pageSchema,
  salesQuerySchema,
  storeSaleSchema,
  storeSchema,
  storeSettingsSchema,
  storeVerdictSchema,
} from '@ama/contract';
import type { Api } from '../../platform/http';
import type { Platform } from '../../platform/platform';
import { COMPLIANCE, STOREKEEPER } from '../operators/operators.guards';
import { listSales, stepOrder } from './orders.service';
import { getStore, judgeStore, listStores, ownStoreId, setShipping } from './stores.service';

export function storeRoutes(app: Api, platform: Platform): void {
  app.get(
    `${CONSOLE_API}/stores`,
    {
      config: COMPLIANCE,
      schema: { querystring: pageQuerySchema, response: { 200: pageSchema(storeSchema) } },
    },
    ({ query }) => listStores(platform, query),
  );

  app.post(
    `${CONSOLE_API}/stores/:id/verdict`,
    { config: COMPLIANCE, schema: { params: idParamsSchema, body: storeVerdictSchema } },
    async ({ operator, params, body }, reply) => {
      await judgeStore(platform, operator, params.id, body);
      return reply.status(204).send();
    },
  );

  app.get(
    `${CONSOLE_API}/store`,
    { config: STOREKEEPER, schema: { response: { 200: storeSchema } } },
    ({ operator }) => getStore(platform, ownStoreId(operator)),
  );

  app.patch(
    `${CONSOLE_API}/store`,
    { config: STOREKEEPER, schema: { body: storeSettingsSchema } },
    async ({ operator, body }, reply) => {
      await setShipping(platform, operator, body.shippingUsd);
      return reply.status(204).send();
    },
  );

  app.get(
    `${CONSOLE_API}/orders`,
    {
      config: STOREKEEPER,
      schema: { querystring: salesQuerySchema, response: { 200: pageSchema(storeSaleSchema) } },
    },
    ({ operator, query }) => listSales(platform, operator, query),
  );

  app.post(
    `${CONSOLE_API}/orders/:id/steps`,
    {
      config: STOREKEEPER,
      schema: { params: idParamsSchema, body: orderStepSchema, response: { 200: storeSaleSchema } },
    },
    ({ operator, params, body }) => stepOrder(platform, operator, params.id, body),
  );
}
