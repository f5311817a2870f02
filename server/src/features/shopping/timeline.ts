import {
  DAY_MS,
  HOUR_MS,
  MINUTE_MS,
  SECOND_MS,
  toMinor,
  type OrderEvent,
  type OrderEventType,
  type OrderStatus,
  type Tracking,
  type UcpOrder,
} from '@ama/contract';
import { addMs } from '../../platform/clock';
import type { OrderRow } from './orders.tables';

type History = Pick<OrderRow, 'timeline' | 'terms'>;

const CONFIRM_WITHIN_MS = 5 * MINUTE_MS;
const REFUND_WITHIN_MS = DAY_MS;
const SHIP_WITHIN_MS = 30 * DAY_MS;
const FOLLOW_FOR_MS = 90 * DAY_MS;
const SHORTEST_WAIT_MS = 15 * SECOND_MS;
const LONGEST_WAIT_MS = 6 * HOUR_MS;

export const eventOf = ({ timeline }: History, type: OrderEventType): OrderEvent | undefined =>
  timeline.findLast((event) => event.type === type);

export const onceOnly = (type: OrderEventType, at: Date): OrderEvent => ({
  key: type,
  type,
  at: at.toISOString(),
});

export const refundedMinor = ({ timeline }: History): bigint =>
  timeline.reduce((sum, { refund }) => sum + toMinor(refund?.amount ?? '0'), 0n);

/** Read from all that has happened, so news that comes late or twice cannot move an order back. */
export function statusOf(order: History): OrderStatus {
  if (refundedMinor(order) >= toMinor(order.terms.receiveAmount)) return 'refunded';
  const furthestFirst = ['cancelled', 'delivered', 'shipped', 'paid'] as const;
  return furthestFirst.find((type) => eventOf(order, type)) ?? 'draft';
}

const isAwaitingRefund = ({ timeline }: History): boolean =>
  timeline.findLast(({ type }) => type.startsWith('refund'))?.type === 'refundAsked';

/** What the shop still owes the member, and by when. Null once it owes nothing. */
function debtOf(order: History): { reason: string; since: OrderEvent; withinMs: number } | null {
  const status = statusOf(order);
  const paid = eventOf(order, 'paid');
  const cancelled = eventOf(order, 'cancelled');
  const asked = eventOf(order, 'refundAsked');
  if (!paid || status === 'refunded') return null;
  if (cancelled)
    return {
      reason: 'Cancelled, and the shop has not sent the money back',
      since: cancelled,
      withinMs: REFUND_WITHIN_MS,
    };
  if (!eventOf(order, 'confirmed'))
    return {
      reason: 'Paid, and the shop has not confirmed',
      since: paid,
      withinMs: CONFIRM_WITHIN_MS,
    };
  if (asked && isAwaitingRefund(order))
    return {
      reason: 'The shop has not answered a refund request',
      since: asked,
      withinMs: SHIP_WITHIN_MS,
    };
  return status === 'delivered'
    ? null
    : { reason: 'Confirmed, and not delivered', since: paid, withinMs: SHIP_WITHIN_MS };
}

/** Why an operator should look at this order, if the shop is overdue. */
export function stuckReason(order: History, now: Date): string | null {
  const debt = debtOf(order);
  return debt && addMs(new Date(debt.since.at), debt.withinMs) <= now ? debt.reason : null;
}

/** Polling slows as the wait grows, and ends when nothing more is expected. */
export function nextLookAt(order: History, now: Date): Date | null {
  const debt = debtOf(order);
  if (!debt) return null;
  const waitedMs = now.getTime() - Date.parse(debt.since.at);
  if (waitedMs > FOLLOW_FOR_MS) return null;
  return addMs(
    now,
    Math.min(Math.max(Math.floor(waitedMs / 4), SHORTEST_WAIT_MS), LONGEST_WAIT_MS),
  );
}

const PARCEL_EVENTS = new Map<string, OrderEventType>([
  ['shipped', 'shipped'],
  ['in_transit', 'shipped'],
  ['delivered', 'delivered'],
]);

/** A shop's claim to have refunded is not among these: only money on the rail counts as a refund. */
export function eventsIn({ fulfillment, adjustments }: UcpOrder, now: Date): OrderEvent[] {
  const notLater = (time: string): Date => new Date(Math.min(Date.parse(time), now.getTime()));
  const parcel = fulfillment.events.flatMap(({ type, occurred_at: time }) => {
    const ours = PARCEL_EVENTS.get(type);
    return ours ? [onceOnly(ours, notLater(time))] : [];
  });
  const decisions = adjustments.flatMap(({ type, status, occurred_at: time }) => {
    if (type === 'cancellation' && status === 'completed')
      return [onceOnly('cancelled', notLater(time))];
    return type === 'refund' && status === 'failed'
      ? [onceOnly('refundDeclined', notLater(time))]
      : [];
  });
  return [onceOnly('confirmed', now), ...parcel, ...decisions];
}

export function trackingIn({ fulfillment }: UcpOrder): Tracking | undefined {
  const event = fulfillment.events.findLast(({ tracking_number: number }) => number);
  if (!event?.tracking_number) return undefined;
  return {
    number: event.tracking_number,
    carrier: event.carrier ?? null,
    url: event.tracking_url ?? null,
  };
}
