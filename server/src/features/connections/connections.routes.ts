import {
  connectionKindSchema,
  connectionListSchema,
  connectionSchema,
  consentSchema,
  linkRequestSchema,
  linkStartedSchema,
} from '@ama/contract';
import { z } from 'zod';
import { MEMBER, PUBLIC, type Api } from '../../platform/http';
import type { Platform } from '../../platform/platform';
import {
  beginLink,
  CALLBACK_PATH,
  consentDestination,
  finishConsent,
  listConnections,
} from './linking.service';
import { disconnect } from './unlinking.service';

const params = z.object({ kind: connectionKindSchema });

export function connectionRoutes(app: Api, deps: Platform): void {
  app.get(
    '/connections',
    { config: MEMBER, schema: { response: { 200: connectionListSchema } } },
    ({ session }) => listConnections(deps, session.userId),
  );

  app.post(
    '/connections/:kind',
    {
      config: MEMBER,
      schema: { params, body: linkRequestSchema.nullish(), response: { 200: linkStartedSchema } },
    },
    ({ session, params: { kind }, body, protocol, host }) => {
      // A browser and a phone reach the sandbox's server by different addresses.
      const origin =
        deps.config.APP_MODE === 'live' ? deps.config.PUBLIC_URL : `${protocol}://${host}`;
      return beginLink(deps, session.userId, { ...body, kind, origin });
    },
  );

  app.get(
    CALLBACK_PATH,
    { config: PUBLIC, schema: { querystring: consentSchema } },
    async ({ query }, reply) => reply.redirect(await consentDestination(deps, query)),
  );

  app.post(
    '/connections/consent',
    { config: MEMBER, schema: { body: consentSchema, response: { 200: connectionSchema } } },
    ({ session, body }) => finishConsent(deps, session.userId, body),
  );

  app.delete(
    '/connections/:kind',
    { config: MEMBER, schema: { params, response: { 200: connectionSchema } } },
    ({ session, params: { kind } }) => disconnect(deps, session.userId, kind),
  );
}
