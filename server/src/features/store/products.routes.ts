import {
  CONSOLE_API,
  idParamsSchema,
  pageQuerySchema,
  pageSchema,
  productDraftSchema,
  productEditSchema,
  storeProductSchema,
} from '@ama/contract';
import type { Api } from '../../platform/http';
import type { Platform } from '../../platform/platform';
import { readPictureForm } from '../../platform/uploads';
import { STOREKEEPER as config } from '../operators/operators.guards';
import {
  addProduct,
  editProduct,
  getOwnPhoto,
  listOwnProducts,
  setProductPhoto,
} from './products.service';

const PRODUCTS = `${CONSOLE_API}/products`;
const response = { 200: storeProductSchema };

export function productRoutes(app: Api, platform: Platform): void {
  app.get(
    PRODUCTS,
    {
      config,
      schema: { querystring: pageQuerySchema, response: { 200: pageSchema(storeProductSchema) } },
    },
    ({ operator, query }) => listOwnProducts(platform, operator, query),
  );

  app.post(
    PRODUCTS,
    { config, schema: { body: productDraftSchema, response } },
    ({ operator, body }) => addProduct(platform, operator, body),
  );

  app.put(
    `${PRODUCTS}/:id`,
    { config, schema: { params: idParamsSchema, body: productEditSchema, response } },
    ({ operator, params, body }) => editProduct(platform, operator, params.id, body),
  );

  const byId = { config, schema: { params: idParamsSchema } };

  app.get(`${PRODUCTS}/:id/photo`, byId, async ({ operator, params }, reply) => {
    const jpeg = await getOwnPhoto(platform, operator, params.id);
    return reply.type('image/jpeg').send(jpeg);
  });

  app.put(`${PRODUCTS}/:id/photo`, byId, async (request, reply) => {
    const photo = await readPictureForm(request);
    await setProductPhoto(platform, request.operator, request.params.id, photo);
    return reply.status(204).send();
  });
}
