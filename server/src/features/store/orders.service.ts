import {
  canStepOrder,
  fromMinor,
  MICROS_PER_CENT,
  Refusal,
  type OrderStep,
  type Page,
  type PageQuery,
  type StoreOrderStatus,
  type StoreSale,
} from '@ama/contract';
import { credit } from '../../ledger/credits';
import { transact, type Db } from '../../platform/db';
import { toPage } from '../../platform/paging';
import type { Platform } from '../../platform/platform';
import { logAction } from '../operators/log.service';
import { orderNews, ORDERS_LINK } from './orders.phrases';
import {
  findOrdersOfMember,
  findOrdersOfStore,
  findUnbalancedStores,
  lockOrder,
  updateOrder,
} from './orders.repository';
import { addStock, lockProducts } from './products.repository';
import { storeCounterparty } from './store-order.kind';
import type { OrderRow } from './store.tables';
import { addDelivered } from './stores.repository';
import { ownStoreId, type Storekeeper } from './stores.service';

const STATUS_AFTER = { ship: 'shipped', deliver: 'delivered', cancel: 'refunded' } as const;

const totalCents = (order: OrderRow): bigint => order.priceCents + order.shippingCents;

const viewOrder = (order: OrderRow): StoreSale => ({
  ...order,
  cardId: order.id,
  priceUsd: fromMinor(order.priceCents),
  shippingUsd: fromMinor(order.shippingCents),
  totalUsd: fromMinor(totalCents(order)),
  createdAt: order.createdAt.toISOString(),
});

export const listPurchases = async (
  { db }: Platform,
  userId: string,
  page: PageQuery,
): Promise<Page<StoreSale>> =>
  toPage(await findOrdersOfMember(db, userId, page), page.limit, viewOrder);

export const listSales = async (
  { db }: Platform,
  keeper: Storekeeper,
  query: PageQuery & { status: StoreOrderStatus },
): Promise<Page<StoreSale>> =>
  toPage(await findOrdersOfStore(db, ownStoreId(keeper), query), query.limit, viewOrder);

/** The wallet comes before the products, as it does in an approval. */
async function refund(platform: Platform, tx: Db, order: OrderRow): Promise<void> {
  await credit(platform, tx, {
    key: `${order.id}:refund`,
    from: { type: 'store', owner: order.storeId },
    userId: order.userId,
    kind: 'refund',
    cardId: order.id,
    amountMicros: totalCents(order) * MICROS_PER_CENT,
    counterparty: storeCounterparty(order.seller),
  });
  // What has left the store may never come back, so only the store can count it in again.
  if (order.status === 'shipped') return;
  await lockProducts(
    tx,
    order.items.map((item) => item.productId),
  );
  for (const { productId, quantity } of order.items) await addStock(tx, productId, quantity);
}

export const stepOrder = (
  platform: Platform,
  keeper: Storekeeper,
  id: string,
  request: OrderStep,
): Promise<StoreSale> =>
  transact(platform.db, async (tx) => {
    const order = await lockOrder(tx, id);
    if (order?.storeId !== ownStoreId(keeper)) throw new Refusal('not_found');
    if (!canStepOrder(order.status, request.step)) throw new Refusal('store_order_moved');

    const reason = request.step === 'cancel' ? request.reason : undefined;
    const change = { status: STATUS_AFTER[request.step], cancelReason: reason ?? null };
    if (request.step === 'cancel') await refund(platform, tx, order);
    if (request.step === 'deliver') await addDelivered(tx, order.storeId, totalCents(order));
    await updateOrder(tx, id, change);
    await logAction(platform, tx, keeper, { action: `sale.${request.step}`, subject: id, reason });

    const sale = viewOrder({ ...order, ...change });
    platform.realtime.changed(tx, order.userId, 'orders');
    await platform.events.emit(tx, 'announce', {
      userId: order.userId,
      phrase: orderNews(sale),
      link: ORDERS_LINK,
    });
    return sale;
  });

export const auditStores = async ({ db }: Platform): Promise<string[]> =>
  (await findUnbalancedStores(db)).map(
    ({ id }) => `Store ${id} holds other than its orders' total.`,
  );
