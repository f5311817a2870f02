import {
  idParamsSchema,
  pageQuerySchema,
  pageSchema,
  storeOrderSchema,
  storePhotoPath,
  storeProductSchema,
} from '@ama/contract';
import { MEMBER, PUBLIC, type Api } from '../../platform/http';
import type { Platform } from '../../platform/platform';
import { getCatalogueProduct, getPhoto, listCatalogue } from './catalogue.service';
import { listPurchases } from './orders.service';

/** Buy, as members see it. They check out with `POST /cards`. */
export function catalogueRoutes(app: Api, platform: Platform): void {
  app.get(
    '/store/products',
    {
      config: MEMBER,
      schema: { querystring: pageQuerySchema, response: { 200: pageSchema(storeProductSchema) } },
    },
    ({ session, query }) => listCatalogue(platform, session.userId, query),
  );

  app.get(
    '/store/products/:id',
    { config: MEMBER, schema: { params: idParamsSchema, response: { 200: storeProductSchema } } },
    ({ session, params }) => getCatalogueProduct(platform, session.userId, params.id),
  );

  app.get(
    storePhotoPath(':id'),
    { config: PUBLIC, schema: { params: idParamsSchema } },
    async ({ params }, reply) => {
      const jpeg = await getPhoto(platform, params.id);
      return reply
        .type('image/jpeg')
        .header('cache-control', 'max-age=31536000, immutable')
        .send(jpeg);
    },
  );

  app.get(
    '/store/orders',
    {
      config: MEMBER,
      schema: { querystring: pageQuerySchema, response: { 200: pageSchema(storeOrderSchema) } },
    },
    ({ session, query }) => listPurchases(platform, session.userId, query),
  );
}
