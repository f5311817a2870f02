import { idParamsSchema, receiptSchema } from '@ama/contract';
import { z } from 'zod';
import type { Deps } from '../../cards';
import { MEMBER, PUBLIC, type Api } from '../../platform/http';
import { receiptPage } from './receipt-page';
import { findPublicReceipt, getReceipt } from './receipts.service';

export function receiptRoutes(app: Api, deps: Deps): void {
  app.get(
    '/receipts/:id',
    { config: MEMBER, schema: { params: idParamsSchema, response: { 200: receiptSchema } } },
    ({ session, params }) => getReceipt(deps, session.userId, params.id),
  );

  const schema = { params: z.object({ token: z.string() }), produces: ['text/html'] };
  app.get('/r/:token', { config: PUBLIC, schema }, async ({ params, headers }, reply) => {
    const receipt = await findPublicReceipt(deps, params.token);
    const isSandbox = deps.config.APP_MODE === 'sandbox';
    return reply
      .status(receipt ? 200 : 404)
      .headers({ 'cache-control': 'no-store', 'x-robots-tag': 'noindex' })
      .type('text/html; charset=utf-8')
      .send(receiptPage(receipt, { acceptLanguage: headers['accept-language'], isSandbox }));
  });
}
