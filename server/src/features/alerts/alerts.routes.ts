import {
  alertPageSchema,
  cardSchema,
  idParamsSchema,
  INBOX_ACTIONS,
  idSchema,
  INBOX_NOTICE,
  inboxDetailSchema,
  inboxBriefSchema,
  MAX_SOURCES,
  pageQuerySchema,
} from '@ama/contract';
import { z } from 'zod';
import type { Deps } from '../../cards';
import { MEMBER, type Api } from '../../platform/http';
import { onPartnerNotice } from '../../providers/partner/partner.webhook';
import { actOnItem, showItem } from './acting.service';
import { listAlerts, listItems, markRead } from './alerts.service';
import { collectSoon } from './collecting.service';

const idsSchema = z.object({
  ids: z
    .string()
    .transform((ids) => ids.split(','))
    .pipe(z.array(idSchema).max(MAX_SOURCES)),
});

export async function alertRoutes(app: Api, deps: Deps): Promise<void> {
  app.get(
    '/alerts',
    {
      config: MEMBER,
      schema: { querystring: pageQuerySchema, response: { 200: alertPageSchema } },
    },
    ({ session, query }) => listAlerts(deps, session.userId, query),
  );

  app.post(
    '/alerts/read',
    { config: MEMBER, schema: { body: z.object({ refId: idSchema.optional() }) } },
    async ({ session, body }) => {
      await markRead(deps, session.userId, body.refId);
      return {};
    },
  );

  app.get(
    '/inbox',
    {
      config: MEMBER,
      schema: { querystring: idsSchema, response: { 200: z.array(inboxBriefSchema) } },
    },
    ({ session, query }) => listItems(deps, session.userId, query.ids),
  );

  app.get(
    '/inbox/:id',
    { config: MEMBER, schema: { params: idParamsSchema, response: { 200: inboxDetailSchema } } },
    ({ session, params }) => showItem(deps, session.userId, params.id),
  );

  app.post(
    '/inbox/:id/:action',
    {
      config: MEMBER,
      schema: {
        params: idParamsSchema.extend({ action: z.enum(INBOX_ACTIONS) }),
        response: { 200: cardSchema },
      },
    },
    ({ session, params }) => actOnItem(deps, session.userId, params.id, params.action),
  );

  if (deps.config.APP_MODE === 'sandbox') {
    await onPartnerNotice(app, deps, INBOX_NOTICE, async () => collectSoon(deps));
  }
}
