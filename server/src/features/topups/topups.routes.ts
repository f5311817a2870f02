import {
  DEPOSIT_NOTICE,
  idParamsSchema,
  Refusal,
  topupClaimSchema,
  topupSchema,
} from '@ama/contract';
import type { FastifyRequest } from 'fastify';
import { z } from 'zod';
import type { Deps } from '../../cards';
import { MEMBER, type Api } from '../../platform/http';
import { isSameSecret } from '../../platform/secrets';
import { onPartnerNotice } from '../../providers/partner/partner.webhook';
import { pixNoticeSchema } from '../../providers/pix/pix.schemas';
import { partnerCollector } from './partner.collector';
import { pixCollector, pixWebhookToken } from './pix.collector';
import { followNotice } from './reconciling.service';
import { cancelTopup, claimTopup, getTopup, listOpenTopups } from './topups.service';

const tokenParamsSchema = z.object({ token: z.string() });

export async function guardPixWebhook(deps: Deps, request: FastifyRequest): Promise<void> {
  const { token } = tokenParamsSchema.parse(request.params);
  if (!isSameSecret(token, pixWebhookToken(deps))) throw new Refusal('unauthenticated');
}

export async function topupRoutes(app: Api, deps: Deps): Promise<void> {
  const schema = { params: idParamsSchema, response: { 200: topupSchema } };

  app.get(
    '/topups',
    { config: MEMBER, schema: { response: { 200: z.array(topupSchema) } } },
    ({ session }) => listOpenTopups(deps, session.userId),
  );

  app.get('/topups/:id', { config: MEMBER, schema }, ({ session, params }) =>
    getTopup(deps, session.userId, params.id),
  );

  app.post('/topups/:id/cancel', { config: MEMBER, schema }, ({ session, params }) =>
    cancelTopup(deps, session.userId, params.id),
  );

  app.post(
    '/topups/:id/claim',
    { config: MEMBER, schema: { ...schema, body: topupClaimSchema } },
    ({ session, params, body }) => claimTopup(deps, session.userId, params.id, body),
  );

  app.post(
    '/webhooks/pix/:token/pix',
    {
      config: { access: 'pixProvider' },
      schema: { params: tokenParamsSchema, body: pixNoticeSchema },
    },
    ({ body }) =>
      followNotice(
        deps,
        pixCollector,
        body.pix.map(({ endToEndId }) => endToEndId),
      ),
  );

  await onPartnerNotice(app, deps, DEPOSIT_NOTICE, ({ ids }) =>
    followNotice(deps, partnerCollector, ids),
  );
}
