import { transact, type Db } from '../../platform/db';
import type { Platform } from '../../platform/platform';
import {
  isRefused,
  ucpClient,
  type CheckoutAnswer,
  type UcpClient,
} from '../../providers/ucp/ucp.client';
import { readOrderWebhook, type Delivery } from '../../providers/ucp/ucp.webhook';
import { handlerOf } from './checkout.reading';
import { findDueOrders, findOrderByCheckout, lockOrder, takeTurn } from './orders.repository';
import type { OrderRow } from './orders.tables';
import { recordEvents, recordSnapshot } from './recording.service';
import { getShop } from './shops';
import { eventOf, nextLookAt, onceOnly, stuckReason } from './timeline';

const SWEEP_BATCH = 25;

/** Reads first: a completion whose answer was lost has already made the order. */
async function complete(client: UcpClient, order: OrderRow): Promise<CheckoutAnswer> {
  const checkout = await client.getCheckout(order.checkoutId);
  if (isRefused(checkout) || checkout.status !== 'ready_for_complete') return checkout;
  return client.completeCheckout(order.checkoutId, {
    id: order.id,
    handler_id: handlerOf(checkout)?.id,
    type: 'bank_transfer',
    selected: true,
    credential: { type: 'transfer_receipt', rail_reference: order.railRef },
  });
}

async function confirm(platform: Platform, client: UcpClient, order: OrderRow): Promise<void> {
  const checkout = await complete(client, order);
  if (isRefused(checkout)) return;
  const now = platform.clock.now();
  if (checkout.status === 'completed' && checkout.order) {
    const facts = { shopOrderId: checkout.order.id, label: checkout.order.label };
    await recordEvents(platform, platform.db, order.id, [onceOnly('confirmed', now)], facts);
  } else if (checkout.status === 'canceled') {
    await recordEvents(platform, platform.db, order.id, [onceOnly('cancelled', now)]);
  }
}

async function askShop(platform: Platform, order: OrderRow): Promise<void> {
  const client = ucpClient(platform, getShop(platform, order.shopId));
  if (!order.shopOrderId) return confirm(platform, client, order);
  const snapshot = await client.getOrder(order.shopOrderId);
  if (!isRefused(snapshot)) await recordSnapshot(platform, order.id, snapshot);
}

async function escalateIfStuck(platform: Platform, tx: Db, orderId: string): Promise<void> {
  const now = platform.clock.now();
  const order = await lockOrder(tx, orderId);
  const reason = stuckReason(order, now);
  if (!reason) return;
  if (order.status === 'paid' && !eventOf(order, 'confirmed')) {
    await recordEvents(platform, tx, orderId, [onceOnly('unconfirmed', now)]);
  }
  await platform.events.emit(tx, 'case.opened', {
    kind: 'order',
    refId: orderId,
    userId: order.userId,
    reason,
  });
}

/** Asks the shop how a paid order stands. It never pays, so it is safe to run at any time. */
export async function followOrder(platform: Platform, order: OrderRow): Promise<void> {
  await askShop(platform, order).catch((err: unknown) =>
    platform.log.warn({ err, orderId: order.id }, 'no news of an order'),
  );
  if (!stuckReason(order, platform.clock.now())) return;
  await transact(platform.db, (tx) => escalateIfStuck(platform, tx, order.id));
}

export async function sweepOrders(platform: Platform): Promise<void> {
  const now = platform.clock.now();
  let due: OrderRow[];
  do {
    due = await findDueOrders(platform.db, now, SWEEP_BATCH);
    await Promise.all(
      due.map(async (order) => {
        if (await takeTurn(platform.db, order.id, now, nextLookAt(order, now)))
          await followOrder(platform, order);
      }),
    );
  } while (due.length === SWEEP_BATCH);
}

/** A shop can speak only of its own checkouts, and only of those that we have paid. */
export async function takeOrderWebhook(platform: Platform, delivery: Delivery): Promise<void> {
  const { shop, order: snapshot } = await readOrderWebhook(platform, delivery);
  const order = await findOrderByCheckout(platform.db, shop.id, snapshot.checkout_id);
  if (order && eventOf(order, 'paid')) await recordSnapshot(platform, order.id, snapshot);
}
