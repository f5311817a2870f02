import { cardEditSchema, cardRequestSchema, cardSchema, idParamsSchema } from '@ama/contract';
import { MEMBER, type Api } from '../platform/http';
import { getMember } from '../platform/members';
import { requestIdOf } from '../platform/requests';
import { viewCard } from './cards.view';
import { getCard } from './closing.service';
import type { Deps } from './kind';
import { editCard, prepareCard } from './preparing.service';

const response = { 200: cardSchema };
const params = idParamsSchema;

export function cardRoutes(app: Api, deps: Deps): void {
  app.post(
    '/cards',
    { config: MEMBER, schema: { body: cardRequestSchema, response } },
    async (request) => {
      const member = await getMember(deps.db, request.session.userId);
      return prepareCard(deps, member, request.body, { requestId: requestIdOf(request) });
    },
  );

  app.get('/cards/:id', { config: MEMBER, schema: { params, response } }, async (request) =>
    viewCard(await getCard(deps, request.session.userId, request.params.id)),
  );

  app.patch(
    '/cards/:id',
    { config: MEMBER, schema: { params, body: cardEditSchema, response } },
    (request) => editCard(deps, request.session.userId, request.params.id, request.body),
  );

  app.post('/cards/:id/refresh', { config: MEMBER, schema: { params, response } }, (request) =>
    editCard(deps, request.session.userId, request.params.id),
  );
}
