import { addressFormSchema, addressListSchema, addressSchema, idParamsSchema } from '@ama/contract';
import type { Deps } from '../../cards';
import { MEMBER, type Api } from '../../platform/http';
import { listAddresses, preferAddress, removeAddress, saveAddress } from './addresses.service';

export function addressRoutes(app: Api, deps: Deps): void {
  const response = { 200: addressSchema };

  app.get(
    '/addresses',
    { config: MEMBER, schema: { response: { 200: addressListSchema } } },
    async ({ session }) => ({
      items: await listAddresses(deps, session.userId),
    }),
  );

  app.post(
    '/addresses',
    { config: MEMBER, schema: { body: addressFormSchema, response } },
    ({ session, body }) => saveAddress(deps, deps.db, session.userId, body),
  );

  app.post(
    '/addresses/:id/prefer',
    { config: MEMBER, schema: { params: idParamsSchema, response } },
    ({ session, params }) => preferAddress(deps, session.userId, params.id),
  );

  app.delete(
    '/addresses/:id',
    { config: MEMBER, schema: { params: idParamsSchema } },
    async ({ session, params }, reply) => {
      await removeAddress(deps, session.userId, params.id);
      return reply.status(204).send();
    },
  );
}
