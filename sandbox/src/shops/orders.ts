import { fromMinor, MINUTE_MS, toMinor, type UcpOrderRequest } from '@ama/contract';
import { findPayment, keptAmount, sendBack } from '../payouts/bank';
import type { Sandbox } from '../shell/part';
import { refusal } from './protocol';
import { isCancelled, viewOrder } from './order.view';
import { recordsOf, type Adjustment, type Checkout, type Order } from './records';
import { sendOrderNews } from './webhooks';

const SHIP_AFTER_MS = 2 * MINUTE_MS;
const DELIVER_AFTER_MS = 4 * MINUTE_MS;
const GRANT_REFUND_AFTER_MS = MINUTE_MS;

export const orderIdOf = (serial: number): string => `P-${1000 + serial}`;

const nowMsOf = ({ clock }: Sandbox): number => clock.now().getTime();

function markChanged(sandbox: Sandbox, order: Order): void {
  const { activeIds } = recordsOf(sandbox);
  order.notifyAtMs = nowMsOf(sandbox);
  if (!activeIds.includes(order.id)) activeIds.push(order.id);
}

function countSold(sandbox: Sandbox, variantId: string, quantity: number): void {
  const { sold } = recordsOf(sandbox);
  sold[variantId] = (sold[variantId] ?? 0) + quantity;
}

export function placeOrder(sandbox: Sandbox, checkout: Checkout, railRef: string): void {
  const records = recordsOf(sandbox);
  records.orderCount += 1;
  checkout.orderId = orderIdOf(records.orderCount);
  const order = {
    id: checkout.orderId,
    checkout,
    railRef,
    placedAtMs: nowMsOf(sandbox),
    adjustments: [],
  };
  records.orders[order.id] = order;
  countSold(sandbox, checkout.variantId, checkout.quantity);
  markChanged(sandbox, order);
}

export function shipOrder(sandbox: Sandbox, order: Order): void {
  if (order.shippedAtMs || isCancelled(order)) return;
  order.shippedAtMs = nowMsOf(sandbox);
  markChanged(sandbox, order);
}

export function deliverOrder(sandbox: Sandbox, order: Order): void {
  if (order.deliveredAtMs || isCancelled(order)) return;
  shipOrder(sandbox, order);
  order.deliveredAtMs = nowMsOf(sandbox);
  markChanged(sandbox, order);
}

export const pendingRefundOf = ({ adjustments }: Order): Adjustment | undefined =>
  adjustments.find(({ status }) => status === 'pending');

/** Settles the buyer's request, if there is one, and otherwise adds an entry. */
function adjust(
  sandbox: Sandbox,
  order: Order,
  change: Omit<Adjustment, 'id' | 'atMs'>,
): Adjustment {
  const entry = {
    ...change,
    id: `adjustment-${order.adjustments.length + 1}`,
    atMs: nowMsOf(sandbox),
  };
  const pending = pendingRefundOf(order);
  markChanged(sandbox, order);
  if (pending) return Object.assign(pending, entry, { id: pending.id });
  order.adjustments.push(entry);
  return entry;
}

export function keptMinor(sandbox: Sandbox, { railRef }: Order): bigint {
  const payment = findPayment(sandbox, railRef);
  return payment ? toMinor(keptAmount(payment)) : 0n;
}

/** All that the shop still holds, or a part of it. */
export async function refundOrder(sandbox: Sandbox, order: Order, minor?: bigint): Promise<void> {
  const kept = keptMinor(sandbox, order);
  const back = minor !== undefined && minor < kept ? minor : kept;
  const { id } = adjust(sandbox, order, {
    type: 'refund',
    status: 'completed',
    minor: Number(back),
  });
  if (back > 0n) await sendBack(sandbox, order.railRef, fromMinor(back), id);
}

export function declineRefund(sandbox: Sandbox, order: Order): void {
  if (pendingRefundOf(order)) adjust(sandbox, order, { type: 'refund', status: 'failed' });
}

export async function cancelOrder(sandbox: Sandbox, order: Order): Promise<void> {
  if (order.shippedAtMs || isCancelled(order)) return;
  adjust(sandbox, order, { type: 'cancellation', status: 'completed' });
  countSold(sandbox, order.checkout.variantId, -order.checkout.quantity);
  await sendOrderNews(sandbox, order);
  await refundOrder(sandbox, order);
}

export async function answerRequest(
  sandbox: Sandbox,
  order: Order,
  { type }: UcpOrderRequest,
): Promise<object> {
  if (type === 'cancellation') await cancelOrder(sandbox, order);
  else if (keptMinor(sandbox, order) === 0n)
    return refusal('not_refundable', 'Everything has been refunded.');
  else if (!pendingRefundOf(order)) adjust(sandbox, order, { type, status: 'pending' });
  return viewOrder(sandbox, order);
}

async function moveOrderOn(sandbox: Sandbox, order: Order): Promise<void> {
  const nowMs = nowMsOf(sandbox);
  if (nowMs >= order.placedAtMs + SHIP_AFTER_MS) shipOrder(sandbox, order);
  if (nowMs >= order.placedAtMs + DELIVER_AFTER_MS) deliverOrder(sandbox, order);
  if (nowMs >= (pendingRefundOf(order)?.atMs ?? Infinity) + GRANT_REFUND_AFTER_MS)
    await refundOrder(sandbox, order);
  if (nowMs >= (order.notifyAtMs ?? Infinity)) await sendOrderNews(sandbox, order);
}

const isAtRest = (order: Order): boolean =>
  (isCancelled(order) || !!order.deliveredAtMs) && !order.notifyAtMs && !pendingRefundOf(order);

export async function moveOrdersOn(sandbox: Sandbox): Promise<void> {
  const records = recordsOf(sandbox);
  const active = (): Order[] => records.activeIds.flatMap((id) => records.orders[id] ?? []);
  await Promise.all(active().map((order) => moveOrderOn(sandbox, order)));
  records.activeIds = active()
    .filter((order) => !isAtRest(order))
    .map(({ id }) => id);
}
