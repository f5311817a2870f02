import type { Feature } from '../../feature';
import { stockBuyKind } from './stock-buy.kind';
import { stockSellKind } from './stock-sell.kind';
import { stockRoutes } from './stocks.routes';
import { announceRejection, auditHoldings } from './stocks.service';

export const stocksFeature: Feature = {
  routes: stockRoutes,
  kinds: [stockBuyKind, stockSellKind],
  on: { 'card.ended': announceRejection },
  audits: [{ name: 'Holdings match the issuer’s', run: auditHoldings }],
};
