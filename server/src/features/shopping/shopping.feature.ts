import { SECOND_MS } from '@ama/contract';
import type { Feature } from '../../feature';
import { sweepOrders } from './following.service';
import { shopOrderKind } from './order-card.kind';
import { recordReturn } from './refunds.service';
import { shoppingRoutes } from './shopping.routes';

export const shoppingFeature: Feature = {
  routes: shoppingRoutes,
  kinds: [shopOrderKind],
  sweeps: [{ name: 'orders', everyMs: 10 * SECOND_MS, run: sweepOrders }],
  on: { 'payout.returned': recordReturn },
};
