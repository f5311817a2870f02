import {
  cardSchema,
  idParamsSchema,
  MARKET_NOTICE,
  marketSchema,
  portfolioSchema,
} from '@ama/contract';
import type { Deps } from '../../cards';
import { MEMBER, type Api } from '../../platform/http';
import { onPartnerNotice } from '../../providers/partner/partner.webhook';
import { cancelOrder, followMarketChange, getMarket, getPortfolio } from './stocks.service';

export async function stockRoutes(app: Api, deps: Deps): Promise<void> {
  app.get(
    '/stocks',
    { config: MEMBER, schema: { response: { 200: marketSchema } } },
    ({ session }) => getMarket(deps, session.userId),
  );

  app.get(
    '/holdings',
    { config: MEMBER, schema: { response: { 200: portfolioSchema } } },
    ({ session }) => getPortfolio(deps, session.userId),
  );

  app.post(
    '/stocks/orders/:id/cancel',
    { config: MEMBER, schema: { params: idParamsSchema, response: { 200: cardSchema } } },
    ({ session, params }) => cancelOrder(deps, session.userId, params.id),
  );

  await onPartnerNotice(app, deps, MARKET_NOTICE, () => followMarketChange(deps));
}
