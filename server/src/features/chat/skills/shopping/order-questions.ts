import { fitTitle, readShopping } from '@ama/assistant';
import { COUNTRIES, type Order } from '@ama/contract';
import type { Phrase } from '../../../../platform/phrase';
import { orderNews, VIEW_ORDER } from '../../../shopping/orders.phrases';
import { listOrders } from '../../../shopping/orders.service';
import { startBrowsing, type Errand, type Reply } from './conversation';
import { offerCard } from './ordering';
import { CHIPS, SAY, sentences } from './phrases';

const RECENT_ORDERS = 30;
const ORDERS_TOLD = 3;

const noOrders = ({ turn: { text, language } }: Errand): Reply =>
  readShopping(text, language).wish.kind
    ? { phrase: SAY.noOrders, chips: [CHIPS.orders] }
    : { phrase: SAY.noOrdersYet };

/** Newest first. If the message names a product, only the orders of it. */
async function ordersMeant({ deps, turn }: Errand): Promise<Order[]> {
  const { member, text, language } = turn;
  const { wish } = readShopping(text, language);
  const { items } = await listOrders(deps, member.id, { limit: RECENT_ORDERS });
  const listedIn = COUNTRIES[member.country].language;
  return items.filter(({ productTitle }) => !wish.kind || fitTitle(wish, productTitle, listedIn));
}

/** An order that is over is described by how it ended, whatever the shop has said since. */
function latestNews(order: Order): Phrase | null {
  const isOver = ['cancelled', 'refunded'].includes(order.status);
  const event = order.timeline.findLast(({ type }) => !isOver || type === order.status);
  return event ? orderNews(order, event) : null;
}

const chipsFor = ({ id }: Order): Reply['chips'] => [
  { label: VIEW_ORDER, href: `/orders/${id}` },
  CHIPS.orders,
];

export async function tellOrderStatus(errand: Errand): Promise<Reply> {
  const orders = await ordersMeant(errand);
  const coming = orders.filter(({ status }) => ['draft', 'paid', 'shipped'].includes(status));
  const told = coming.length > 0 ? coming.slice(0, ORDERS_TOLD) : orders.slice(0, 1);
  return told[0]
    ? { phrase: sentences(...told.map(latestNews)), chips: chipsFor(told[0]) }
    : noOrders(errand);
}

/** Words only prepare, so this leads to the order's own button. */
export async function tellHowToUndo(errand: Errand): Promise<Reply> {
  const orders = await ordersMeant(errand);
  const wantsToCancel = errand.turn.reading.intent === 'orderCancel';
  const order =
    orders.find(({ canCancel, canAskRefund }) => (wantsToCancel ? canCancel : canAskRefund)) ??
    orders[0];
  if (!order) return noOrders(errand);
  return {
    phrase: sentences(
      latestNews(order),
      order.canCancel && SAY.howToCancel,
      order.canAskRefund && SAY.howToRefund,
    ),
    chips: chipsFor(order),
  };
}

export async function orderAgain(errand: Errand): Promise<Reply> {
  const [order] = await ordersMeant(errand);
  if (!order) return noOrders(errand);
  const { turn } = errand;
  const { shopId, item, shipping } = order.terms;
  const { wish } = readShopping(turn.text, turn.language);
  const { kind } = readShopping(item.title, COUNTRIES[turn.member.country].language).wish;
  return offerCard(errand, startBrowsing({ ...wish, kind, keywords: [] }), {
    ...{ kind: 'order', channel: 'shop', shopId, variantId: item.variantId },
    ...{
      quantity: wish.quantity ?? item.quantity,
      shippingId: shipping.id,
      earlierOrderId: order.id,
    },
  });
}
