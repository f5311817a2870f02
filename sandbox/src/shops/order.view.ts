import { COUNTRIES } from '@ama/contract';
import type { Sandbox } from '../shell/part';
import { LINE_ID, viewLine, viewTotals } from './checkout.view';
import { envelope } from './protocol';
import type { Order } from './records';
import { getShop, urlOf } from './shops';

export const isCancelled = ({ adjustments }: Order): boolean =>
  adjustments.some(({ type }) => type === 'cancellation');

export function stageOf(order: Order): 'cancelled' | 'delivered' | 'shipped' | 'paid' {
  if (isCancelled(order)) return 'cancelled';
  if (order.deliveredAtMs) return 'delivered';
  return order.shippedAtMs ? 'shipped' : 'paid';
}

const LINE_STATUSES = {
  cancelled: 'removed',
  delivered: 'fulfilled',
  shipped: 'fulfilled',
  paid: 'processing',
};

export function viewOrder(sandbox: Sandbox, order: Order): object {
  const { id, checkout } = order;
  const { quantity } = checkout;
  const shop = getShop(checkout.shopId);
  const page = `${urlOf(sandbox, shop)}/orders/${id}`;
  const lines = [{ id: LINE_ID, quantity }];
  const parcel = {
    carrier: shop.carrier,
    tracking_number: `SB${id.slice(2).padStart(9, '0')}${shop.country}`,
    tracking_url: page,
  };
  const events = Object.entries({
    shipped: order.shippedAtMs,
    delivered: order.deliveredAtMs,
  }).flatMap(([type, atMs]) =>
    atMs
      ? { id: type, type, occurred_at: new Date(atMs).toISOString(), line_items: lines, ...parcel }
      : [],
  );
  return {
    ...{ ucp: envelope(), id, label: id, checkout_id: checkout.id, permalink_url: page },
    currency: COUNTRIES[shop.country].currency,
    line_items: [
      {
        ...viewLine(sandbox, checkout),
        quantity: {
          original: quantity,
          total: isCancelled(order) ? 0 : quantity,
          fulfilled: order.shippedAtMs ? quantity : 0,
        },
        status: LINE_STATUSES[stageOf(order)],
      },
    ],
    fulfillment: {
      expectations: [
        {
          id: 'parcel-1',
          line_items: lines,
          method_type: 'shipping',
          destination: checkout.destination,
        },
      ],
      events,
    },
    adjustments: order.adjustments.map(({ atMs, minor, ...adjustment }) => ({
      ...adjustment,
      occurred_at: new Date(atMs).toISOString(),
      ...(minor && { totals: [{ type: 'total', amount: -minor }] }),
    })),
    totals: viewTotals(checkout),
  };
}
