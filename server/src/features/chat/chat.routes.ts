import { pageQuerySchema, syncSchema, threadPageSchema } from '@ama/contract';
import { z } from 'zod';
import type { Deps } from '../../cards';
import { MEMBER, type Api } from '../../platform/http';
import { pageThread, syncThread } from './thread.service';

const syncQuerySchema = z.object({
  after: z
    .string()
    .regex(/^(\d{1,9}(-\d{1,14})?)?$/)
    .optional(),
});

export function chatRoutes(app: Api, deps: Deps): void {
  app.get(
    '/messages',
    {
      config: MEMBER,
      schema: { querystring: pageQuerySchema, response: { 200: threadPageSchema } },
    },
    ({ session, query }) => pageThread(deps, session.userId, query),
  );

  app.get(
    '/sync',
    { config: MEMBER, schema: { querystring: syncQuerySchema, response: { 200: syncSchema } } },
    ({ session, query }) => syncThread(deps, session.userId, query.after),
  );
}
