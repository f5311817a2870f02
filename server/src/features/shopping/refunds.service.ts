import { fromMicros, fromMinor, Refusal, toMicros, toMinor } from '@ama/contract';
import { lockWallet } from '../../ledger/balances';
import { credit } from '../../ledger/credits';
import { refundedMicros } from '../../ledger/transactions';
import { afterCommit, type Db } from '../../platform/db';
import type { EventMap } from '../../platform/events';
import type { Platform } from '../../platform/platform';
import { ucpClient } from '../../providers/ucp/ucp.client';
import { followOrder } from './following.service';
import { findOrder, lockOrder } from './orders.repository';
import type { OrderRow } from './orders.tables';
import { recordEvents } from './recording.service';
import { getShop } from './shops';
import { refundedMinor, stuckReason } from './timeline';

/** Puts money that came back on the rail, and has been credited, on its order's timeline. */
export async function recordReturn(
  platform: Platform,
  tx: Db,
  returned: EventMap['payout.returned'],
): Promise<void> {
  const { card, railRef, amount, fxRate, creditedUsd } = returned;
  const order = card.kind === 'order' ? await findOrder(tx, card.id) : undefined;
  if (!order || order.status === 'refunded') return;
  const at = platform.clock.now().toISOString();
  const refund = { amount, fxRate, creditedUsd };
  await recordEvents(platform, tx, order.id, [{ key: railRef, type: 'refunded', at, refund }]);
}

async function getOrderRow(db: Db, orderId: string): Promise<OrderRow> {
  const order = await findOrder(db, orderId);
  if (!order) throw new Refusal('not_found');
  return order;
}

/** An operator has the shop asked again now. */
export async function retryStuckOrder(platform: Platform, tx: Db, orderId: string): Promise<void> {
  const order = await getOrderRow(tx, orderId);
  afterCommit(tx, () => platform.tasks.soon(() => followOrder(platform, order)));
}

/**
 * An operator gives up on the shop and refunds the member out of our own money, at the signed
 * rate. If the shop sends the money back later, it is not credited a second time.
 */
export async function refundStuckOrder(platform: Platform, tx: Db, orderId: string): Promise<void> {
  const { userId } = await getOrderRow(tx, orderId);
  await lockWallet(tx, userId);
  const order = await lockOrder(tx, orderId);
  const now = platform.clock.now();
  if (!stuckReason(order, now)) throw new Refusal('order_not_stuck');

  const { counterparty, amountUsd, receiveAmount, fxRate } = order.terms;
  const amountMicros = toMicros(amountUsd) - (await refundedMicros(tx, orderId));
  const key = `order-refund:${orderId}`;
  await credit(platform, tx, {
    ...{ key, from: { type: 'settlement' }, kind: 'refund' },
    ...{ userId, cardId: orderId, counterparty, amountMicros },
  });
  const amount = fromMinor(toMinor(receiveAmount) - refundedMinor(order));
  const refund = { amount, fxRate, creditedUsd: fromMicros(amountMicros) };
  await recordEvents(platform, tx, orderId, [
    { key, type: 'refunded', at: now.toISOString(), refund },
  ]);
  if (order.shopOrderId) return;
  afterCommit(tx, () =>
    platform.tasks.soon(() =>
      ucpClient(platform, getShop(platform, order.shopId)).cancelCheckout(order.checkoutId),
    ),
  );
}
