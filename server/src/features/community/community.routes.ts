import { communityPostSchema, pageQuerySchema, pageSchema, sharingSchema } from '@ama/contract';
import { MEMBER, type Api } from '../../platform/http';
import type { Platform } from '../../platform/platform';
import { getSharing, listPosts, setSharing } from './community.service';

export function communityRoutes(app: Api, platform: Platform): void {
  app.get(
    '/community',
    {
      config: MEMBER,
      schema: { querystring: pageQuerySchema, response: { 200: pageSchema(communityPostSchema) } },
    },
    ({ query }) => listPosts(platform, query),
  );

  app.get(
    '/community/sharing',
    { config: MEMBER, schema: { response: { 200: sharingSchema } } },
    ({ session }) => getSharing(platform, session.userId),
  );

  app.put(
    '/community/sharing',
    { config: MEMBER, schema: { body: sharingSchema, response: { 200: sharingSchema } } },
    ({ session, body }) => setSharing(platform, session.userId, body),
  );
}
