import { idSchema, payoutNoticeSchema, quoteRequestSchema, sendQuoteSchema } from '@ama/contract';
import { retryCard, type Deps } from '../../cards';
import { MEMBER, type Api } from '../../platform/http';
import { onPartnerNotice } from '../../providers/partner/partner.webhook';
import { quoteSend } from './pricing.service';
import { collectReturns } from './returns.service';

export async function sendRoutes(app: Api, deps: Deps): Promise<void> {
  app.get(
    '/quotes/send',
    {
      config: MEMBER,
      schema: { querystring: quoteRequestSchema, response: { 200: sendQuoteSchema } },
    },
    ({ session, query }) => quoteSend(deps, session.userId, query),
  );

  const notices = { path: '/payouts', body: payoutNoticeSchema.extend({ key: idSchema }) };
  await onPartnerNotice(app, deps, notices, async ({ type, key }) => {
    if (type === 'payout.settled') await retryCard(deps, deps.db, key);
    else deps.tasks.soon(() => collectReturns(deps));
  });
}
