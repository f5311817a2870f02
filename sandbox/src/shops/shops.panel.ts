import { COUNTRIES, formatMoney, fromMinor } from '@ama/contract';
import { button, html, input, table, type Html } from '../shell/html';
import type { Sandbox } from '../shell/part';
import { asListed, productIdOf, PRODUCTS, type Product } from './catalogue/products';
import { totalOf } from './checkout.view';
import { stageOf } from './order.view';
import { keptMinor, orderIdOf, pendingRefundOf } from './orders';
import { behaviourOf, BEHAVIOURS, recordsOf, type Order } from './records';
import { getShop, SHOPS, type Shop } from './shops';

const RECENT_ORDERS = 15;
const RECENT_CHECKOUTS = 40;

export const priceTag = ({ country }: Shop, minor: number): string =>
  formatMoney(fromMinor(BigInt(minor)), COUNTRIES[country].currency, { country, language: 'en' });

function orderRow(sandbox: Sandbox, order: Order): Parameters<typeof table>[1][number] {
  const { checkout, id: orderId } = order;
  const shop = getShop(checkout.shopId);
  const stage = stageOf(order);
  const kept = keptMinor(sandbox, order);
  const isAsked = pendingRefundOf(order) !== undefined;
  const act = (label: string, action: string, inputs?: Html): Html =>
    button(label, `/shops/${action}`, { orderId }, inputs);
  return [
    `${orderId} · ${shop.name}`,
    `${checkout.quantity} × ${checkout.title}`,
    priceTag(shop, totalOf(checkout)),
    [stage, isAsked && ', refund requested', kept === 0n && ', refunded'],
    [
      stage === 'paid' && [act('Ship', 'ship'), act('Cancel', 'cancel')],
      ['paid', 'shipped'].includes(stage) && act('Deliver', 'deliver'),
      kept > 0n && act('Refund', 'refund', input('Amount', 'amount', fromMinor(kept))),
      isAsked && act('Decline refund', 'decline-refund'),
    ],
  ];
}

export function productTable(sandbox: Sandbox, products: Product[], whenEmpty: string): Html {
  const rows = products.map(({ id: productId, shop, title, minor }) => [
    html`<a href="/shops/${shop.id}/products/${productId}">${title}</a>`,
    shop.name,
    button(
      'Reprice',
      '/shops/reprice',
      { productId },
      input('Price', 'price', fromMinor(BigInt(minor))),
    ),
    recordsOf(sandbox).edits[productId]?.stock === 0
      ? button('Restock', '/shops/stock', { productId, stock: 50 })
      : button('Sell out', '/shops/stock', { productId, stock: 0 }),
  ]);
  return table(['Product', 'Shop', 'Price', 'Stock'], rows, whenEmpty);
}

function behaviourPicker(sandbox: Sandbox, shop: Shop): Html {
  const options = Object.entries(BEHAVIOURS).map(
    ([value, label]) =>
      html`<option value="${value}" ${value === behaviourOf(sandbox, shop) && 'selected'}>
        ${label}
      </option>`,
  );
  const select = html`<select name="behaviour" aria-label="How ${shop.name} behaves">
    ${options}
  </select>`;
  return button('Set', '/shops/behave', { shopId: shop.id }, select);
}

export function shopsPanel(sandbox: Sandbox): Html {
  const { orders, orderCount, checkouts, checkoutIds } = recordsOf(sandbox);
  const recent = Array.from(
    { length: RECENT_ORDERS },
    (_, back) => orders[orderIdOf(orderCount - back)] ?? [],
  ).flat();
  const browsedIds = checkoutIds
    .slice(-RECENT_CHECKOUTS)
    .reverse()
    .map((id) => productIdOf(checkouts[id]?.variantId ?? ''));
  const browsed = [...new Set(browsedIds)]
    .flatMap((id) => PRODUCTS.get(id) ?? [])
    .map((product) => asListed(sandbox, product));
  const shops = SHOPS.map((shop) => [
    html`<a href="/shops/${shop.id}">${shop.name}</a>`,
    shop.country,
    shop.takesTransfer ? 'In the wallet' : 'On its own site',
    behaviourPicker(sandbox, shop),
  ]);
  return html`<p class="quiet">
      An order ships after two minutes and arrives after four. A refund request is granted after
      one.
    </p>
    <h3>Orders</h3>
    ${table(
      ['Order', 'Item', 'Total', 'Status', 'Actions'],
      recent.map((order) => orderRow(sandbox, order)),
      'No orders yet. Ask the assistant for running shoes, as a member in Brazil or Mexico.',
    )}
    <h3>Products on recent order cards</h3>
    ${productTable(sandbox, browsed, 'None yet. Each shop’s page lists all that it sells.')}
    <h3>Shops</h3>
    ${table(['Shop', 'Country', 'Checkout', 'Behaviour'], shops, '')}`;
}
