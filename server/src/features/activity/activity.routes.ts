import {
  activityFilterSchema,
  pageQuerySchema,
  pageSchema,
  transactionSchema,
} from '@ama/contract';
import { Readable } from 'node:stream';
import { MEMBER, type Api } from '../../platform/http';
import type { Platform } from '../../platform/platform';
import { exportActivity, listActivity } from './activity.service';

export function activityRoutes(app: Api, platform: Platform): void {
  app.get(
    '/activity',
    {
      config: MEMBER,
      schema: {
        querystring: activityFilterSchema.extend(pageQuerySchema.shape),
        response: { 200: pageSchema(transactionSchema) },
      },
    },
    ({ session, query }) => listActivity(platform, session.userId, query),
  );

  app.get(
    '/activity.csv',
    { config: MEMBER, schema: { querystring: activityFilterSchema } },
    ({ session, query }, reply) =>
      reply
        .type('text/csv; charset=utf-8')
        .header('content-disposition', 'attachment; filename="activity.csv"')
        .send(Readable.from(exportActivity(platform, session.userId, query))),
  );
}
