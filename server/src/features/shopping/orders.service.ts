import {
  CARD_TTL_MS,
  isOpen,
  Refusal,
  type ShopOrderRequest,
  type ShopOrderTerms,
  type Order,
  type Page,
  type PageQuery,
  type UcpOrder,
  type UcpOrderRequest,
} from '@ama/contract';
import { endCard, findCardsChangedSince, type CardRow, type Deps } from '../../cards';
import { addMs } from '../../platform/clock';
import { toPage } from '../../platform/paging';
import { isRefused, ucpClient } from '../../providers/ucp/ucp.client';
import { decide, findOrder, findOrders } from './orders.repository';
import type { OrderRow } from './orders.tables';
import { viewOrder } from './orders.view';
import { recordEvents, recordSnapshot } from './recording.service';
import { getShop } from './shops';
import { eventOf, onceOnly } from './timeline';

const RECENT_CARDS = 50;

async function getOwnOrder({ db }: Deps, userId: string, id: string): Promise<OrderRow> {
  const order = await findOrder(db, id);
  if (order?.userId !== userId) throw new Refusal('not_found');
  return order;
}

export const getOrder = async (deps: Deps, userId: string, id: string): Promise<Order> =>
  viewOrder(await getOwnOrder(deps, userId, id));

export const listOrders = async (
  { db }: Deps,
  userId: string,
  page: PageQuery,
): Promise<Page<Order>> => toPage(await findOrders(db, userId, page), page.limit, viewOrder);

/** Null when the shop says no. */
async function requestOfShop(
  deps: Deps,
  order: OrderRow,
  request: UcpOrderRequest,
): Promise<UcpOrder | null> {
  const client = ucpClient(deps, getShop(deps, order.shopId));
  if (!(await client.storefront()).takesOrderRequests) throw new Refusal('shop_takes_no_requests');
  const answer = await client.requestOnOrder(order.shopOrderId ?? '', request);
  return isRefused(answer) ? null : answer;
}

/** Before the rail is asked it undoes the approval. Afterwards it is up to the shop. */
export async function cancelOrder(deps: Deps, userId: string, id: string): Promise<Order> {
  const order = await getOwnOrder(deps, userId, id);
  if (eventOf(order, 'cancelled')) return viewOrder(order);
  if (order.status === 'draft' && (await decide(deps.db, id, 'cancelled_by_member')) !== 'pay') {
    await endCard(deps, deps.db, id, { status: 'failed', code: 'cancelled_by_member' });
  } else if (order.status === 'paid' && order.shopOrderId) {
    const snapshot = await requestOfShop(deps, order, { type: 'cancellation' });
    if (snapshot) await recordSnapshot(deps, id, snapshot);
  } else if (order.status === 'draft' || order.status === 'paid') {
    throw new Refusal('order_being_placed');
  }
  const after = await getOwnOrder(deps, userId, id);
  if (!eventOf(after, 'cancelled')) throw new Refusal('order_not_cancellable');
  return viewOrder(after);
}

export async function askForRefund(
  deps: Deps,
  userId: string,
  id: string,
  reason: string,
): Promise<Order> {
  const order = await getOwnOrder(deps, userId, id);
  const snapshot =
    viewOrder(order).canAskRefund && (await requestOfShop(deps, order, { type: 'refund', reason }));
  if (!snapshot) throw new Refusal('order_not_refundable');
  await recordEvents(deps, deps.db, id, [onceOnly('refundAsked', deps.clock.now())]);
  return viewOrder(await recordSnapshot(deps, id, snapshot));
}

export type OpenOrderCard = Pick<CardRow, 'id'> & {
  payload: ShopOrderRequest;
  terms: ShopOrderTerms;
};

/** The order card that the member made last, by chat or by tap, if it is still open. */
export async function findOpenOrderCard(
  { db, clock }: Deps,
  userId: string,
): Promise<OpenOrderCard | null> {
  const now = clock.now();
  const recent = await findCardsChangedSince(db, userId, addMs(now, -CARD_TTL_MS), RECENT_CARDS);
  const open = recent.filter((card) => isOpen(card) && card.expiresAt > now);
  const [latest] = open
    .flatMap(({ id, payload, terms }) =>
      terms && 'shopId' in terms && 'shopId' in payload ? [{ id, payload, terms }] : [],
    )
    .toSorted((a, b) => b.id.localeCompare(a.id));
  return latest ?? null;
}
