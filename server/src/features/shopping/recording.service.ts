import type { OrderEvent, OrderEventType, UcpOrder } from '@ama/contract';
import { isDeepStrictEqual } from 'node:util';
import { transact, type Db } from '../../platform/db';
import type { Platform } from '../../platform/platform';
import { orderNews, VIEW_ORDER } from './orders.phrases';
import { lockOrder, updateOrder } from './orders.repository';
import type { OrderRow } from './orders.tables';
import { viewOrder } from './orders.view';
import { eventOf, eventsIn, nextLookAt, statusOf, stuckReason, trackingIn } from './timeline';

/** The card itself shows these. */
const UNANNOUNCED: OrderEventType[] = ['approved', 'paid'];

type Facts = Partial<Pick<OrderRow, 'railRef' | 'shopOrderId' | 'label' | 'tracking'>>;

async function announce(
  { events }: Platform,
  tx: Db,
  order: OrderRow,
  event: OrderEvent,
): Promise<void> {
  if (UNANNOUNCED.includes(event.type) || !eventOf(order, 'paid')) return;
  await events.emit(tx, 'announce', {
    userId: order.userId,
    phrase: orderNews(viewOrder(order), event),
    link: { label: VIEW_ORDER, href: `/orders/${order.id}` },
  });
}

/** The only way that an order's history grows. What it already holds is ignored. */
export function recordEvents(
  platform: Platform,
  db: Db,
  orderId: string,
  heard: OrderEvent[],
  facts: Facts = {},
): Promise<OrderRow> {
  return transact(db, async (tx) => {
    const before = await lockOrder(tx, orderId);
    const known = new Set(before.timeline.map(({ key }) => key));
    const fresh = heard.filter(({ key }) => !known.has(key) && known.add(key));
    const isRetracked = facts.tracking && !isDeepStrictEqual(facts.tracking, before.tracking);
    if (fresh.length === 0 && !isRetracked) return before;

    const now = platform.clock.now();
    const history = { terms: before.terms, timeline: [...before.timeline, ...fresh] };
    const order = await updateOrder(tx, orderId, {
      ...facts,
      timeline: history.timeline,
      status: statusOf(history),
      dueAt: nextLookAt(history, now),
    });
    platform.realtime.changed(tx, order.userId, 'orders');
    // Once the money is back, late news from the shop would only confuse.
    const isSettled = before.status === 'refunded';
    for (const event of isSettled ? [] : fresh) await announce(platform, tx, order, event);
    if (stuckReason(before, now) && !stuckReason(order, now)) {
      await platform.events.emit(tx, 'case.withdrawn', { kind: 'order', refId: orderId });
    }
    return order;
  });
}

/** Takes in the shop's whole view of an order, from a webhook, a poll or a request of ours. */
export const recordSnapshot = (
  platform: Platform,
  orderId: string,
  snapshot: UcpOrder,
): Promise<OrderRow> =>
  recordEvents(platform, platform.db, orderId, eventsIn(snapshot, platform.clock.now()), {
    shopOrderId: snapshot.id,
    label: snapshot.label,
    tracking: trackingIn(snapshot),
  });
