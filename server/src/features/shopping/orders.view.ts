import { addressLines, fromMinor, localToCents, toMinor, type Order } from '@ama/contract';
import type { OrderRow } from './orders.tables';
import { eventOf } from './timeline';

export function viewOrder(order: OrderRow): Order {
  const { id, userId, status, label, terms, timeline, tracking } = order;
  const shippingCents = localToCents(toMinor(terms.shipping.price), terms.fxRate);
  const isWithShop = status === 'paid' && order.shopOrderId !== null;
  return {
    ...{ id, userId, status, label, terms, timeline, tracking },
    productTitle: terms.item.title,
    seller: terms.counterparty.name,
    priceUsd: fromMinor(toMinor(terms.amountUsd) - shippingCents),
    shippingUsd: fromMinor(shippingCents),
    address: addressLines(terms.address).join(', '),
    canCancel: isWithShop || (status === 'draft' && order.decision === null),
    canAskRefund: ['shipped', 'delivered'].includes(status) && !eventOf(order, 'refundAsked'),
    createdAt: order.createdAt.toISOString(),
  };
}
