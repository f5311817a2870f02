import {
  idParamsSchema as params,
  newRecipientSchema,
  recipientEditSchema,
  recipientSchema,
} from '@ama/contract';
import type { Deps } from '../../cards';
import { MEMBER, type Api } from '../../platform/http';
import {
  addRecipient,
  getRecipient,
  listRecipients,
  nameRecipient,
  removeRecipient,
} from './recipients.service';

const response = { 200: recipientSchema };

export function recipientRoutes(app: Api, deps: Deps): void {
  app.get(
    '/recipients',
    { config: MEMBER, schema: { response: { 200: recipientSchema.array() } } },
    ({ session }) => listRecipients(deps, session.userId),
  );

  app.post(
    '/recipients',
    { config: MEMBER, schema: { body: newRecipientSchema, response } },
    ({ session, body }) => addRecipient(deps, session.userId, body),
  );

  app.get('/recipients/:id', { config: MEMBER, schema: { params, response } }, (request) =>
    getRecipient(deps, request.session.userId, request.params.id),
  );

  app.patch(
    '/recipients/:id',
    { config: MEMBER, schema: { params, body: recipientEditSchema, response } },
    (request) => nameRecipient(deps, request.session.userId, request.params.id, request.body.name),
  );

  app.delete('/recipients/:id', { config: MEMBER, schema: { params } }, async (request, reply) => {
    await removeRecipient(deps, request.session.userId, request.params.id);
    return reply.status(204).send();
  });
}
