import { offers, Refusal, type ShopOrderRequest, type ShopOrderTerms } from '@ama/contract';
import type { CardKindModule } from '../../cards';
import { recheckTerms } from './checkout.service';
import { payForOrder } from './order-card.paying';
import { offerOrder } from './order-card.pricing';
import { orderFailed } from './orders.phrases';
import { insertOrder } from './orders.repository';
import { recordEvents } from './recording.service';
import { onceOnly } from './timeline';

export const shopOrderKind: CardKindModule<ShopOrderRequest, ShopOrderTerms> = {
  kind: 'order',
  channel: 'shop',
  funding: 'payment',
  refusalFor: ({ country }) => (offers(country, 'shopping') ? null : 'shopping_unavailable'),
  prepare: (deps, member, request, { previous }) => offerOrder(deps, member, request, previous),
  stillHolds: async (deps, { terms }) => (await recheckTerms(deps, terms)) === null,

  async onApproved(deps, tx, { id, userId, terms }) {
    const createdAt = deps.clock.now();
    const isNew = await insertOrder(tx, {
      ...{ id, userId, terms, createdAt, shopId: terms.shopId, checkoutId: terms.checkoutId },
      ...{ status: 'draft', timeline: [onceOnly('approved', createdAt)] },
    });
    if (!isNew) throw new Refusal('shop_mismatch');
    deps.realtime.changed(tx, userId, 'orders');
  },

  execute: payForOrder,

  async onFailed(deps, tx, { id, userId, terms, failureCode }) {
    await recordEvents(deps, tx, id, [onceOnly('cancelled', deps.clock.now())]);
    if (!failureCode || failureCode === 'cancelled_by_member') return;
    await deps.events.emit(tx, 'announce', { userId, phrase: orderFailed(terms, failureCode) });
  },
};
