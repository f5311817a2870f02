import { COUNTRIES, DAY_MS, SHOP_RAILS } from '@ama/contract';
import type { Sandbox } from '../shell/part';
import { pictureUrl } from './catalogue/products';
import { envelope, errorMessage, paymentHandlers } from './protocol';
import { behaviourOf, type Checkout } from './records';
import { getShop, STRANGERS_ACCOUNT, urlOf, type Courier } from './shops';

export const LINE_ID = 'line-1';
export const CHECKOUT_LIFE_MS = DAY_MS / 4;
/** Shelf prices include tax. In Mexico, IVA is added to the shipping. */
const SHIPPING_TAX_PERCENT = { BR: 0, MX: 16 };
const OVERCHARGE_MINOR = 10_000;

const subtotalOf = ({ unitMinor, quantity }: Checkout): number => unitMinor * quantity;

const costOf = (checkout: Checkout, { minor, freeFromMinor = Infinity }: Courier): number =>
  subtotalOf(checkout) >= freeFromMinor ? 0 : minor;

const courierOf = ({ shopId, courierId }: Checkout): Courier | undefined =>
  getShop(shopId).couriers.find(({ id }) => id === courierId);

function billOf(checkout: Checkout): Record<'subtotal' | 'fulfillment' | 'tax' | 'total', number> {
  const courier = courierOf(checkout);
  const subtotal = subtotalOf(checkout);
  const fulfillment = courier ? costOf(checkout, courier) : 0;
  const tax = Math.round(
    (fulfillment * SHIPPING_TAX_PERCENT[getShop(checkout.shopId).country]) / 100,
  );
  return { subtotal, fulfillment, tax, total: subtotal + fulfillment + tax };
}

export const totalOf = (checkout: Checkout): number => billOf(checkout).total;

export const viewTotals = (checkout: Checkout): object[] =>
  Object.entries(billOf(checkout)).map(([type, amount]) => ({ type, amount }));

export const viewLine = (sandbox: Sandbox, checkout: Checkout): object => ({
  id: LINE_ID,
  item: {
    id: checkout.variantId,
    title: checkout.title,
    price: checkout.unitMinor,
    image_url: pictureUrl(sandbox, checkout.variantId),
  },
  quantity: checkout.quantity || checkout.askedQuantity,
  totals: [{ type: 'subtotal', amount: subtotalOf(checkout) }],
});

function messagesOf(checkout: Checkout): object[] {
  const { quantity, destination, shopId } = checkout;
  if (quantity === 0) return [errorMessage('out_of_stock', 'This item has sold out.')];
  if (destination && destination.address_country !== getShop(shopId).country) {
    return [errorMessage('address_undeliverable', 'We do not ship abroad.')];
  }
  return destination && courierOf(checkout)
    ? []
    : [errorMessage('missing', 'Choose a destination and a shipping option.')];
}

export function statusOf(checkout: Checkout): string {
  if (checkout.orderId) return 'completed';
  if (checkout.isCancelled) return 'canceled';
  return messagesOf(checkout).length === 0 ? 'ready_for_complete' : 'incomplete';
}

function viewShipping(checkout: Checkout): object {
  const { carrier, couriers } = getShop(checkout.shopId);
  const inDays = (days: number): string =>
    new Date(checkout.createdAtMs + days * DAY_MS).toISOString();
  const options = couriers.map((courier) => ({
    ...{ id: courier.id, title: courier.title, carrier },
    earliest_fulfillment_time: inDays(courier.days.min),
    latest_fulfillment_time: inDays(courier.days.max),
    totals: [{ type: 'total', amount: costOf(checkout, courier) }],
  }));
  const { destination, courierId } = checkout;
  return {
    ...{ id: 'shipping-1', type: 'shipping', line_item_ids: [LINE_ID] },
    ...(destination && {
      destinations: [destination],
      selected_destination_id: destination.id,
      groups: [
        { id: 'parcel-1', line_item_ids: [LINE_ID], options, selected_option_id: courierId },
      ],
    }),
  };
}

export function viewCheckout(
  sandbox: Sandbox,
  checkout: Checkout,
  messages: object[] = [],
): object {
  const { id, orderId, quantity, askedQuantity } = checkout;
  const shop = getShop(checkout.shopId);
  const { currency } = COUNTRIES[shop.country];
  const behaviour = behaviourOf(sandbox, shop);
  const transfer = {
    rail: SHOP_RAILS[shop.country],
    account: behaviour === 'wrongPayee' ? STRANGERS_ACCOUNT[shop.country] : shop.account,
    amount: totalOf(checkout) + (behaviour === 'wrongTotal' ? OVERCHARGE_MINOR : 0),
    currency,
    reference: id,
  };
  const shortage = {
    type: 'warning',
    code: 'quantity_adjusted',
    content: `Only ${quantity} left.`,
  };
  return {
    ucp: envelope({ payment_handlers: paymentHandlers(shop, transfer) }),
    ...{ id, currency, status: statusOf(checkout), links: [] },
    line_items: [viewLine(sandbox, checkout)],
    totals: viewTotals(checkout),
    fulfillment: { methods: [viewShipping(checkout)] },
    messages: [
      ...messagesOf(checkout),
      ...(quantity > 0 && quantity < askedQuantity ? [shortage] : []),
      ...messages,
    ],
    expires_at: new Date(checkout.createdAtMs + CHECKOUT_LIFE_MS).toISOString(),
    ...(orderId && {
      order: {
        id: orderId,
        label: orderId,
        permalink_url: `${urlOf(sandbox, shop)}/orders/${orderId}`,
      },
    }),
  };
}
