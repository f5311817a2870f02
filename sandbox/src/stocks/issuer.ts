import {
  findStock,
  fromMicros,
  fromUnits,
  toMicros,
  toUnits,
  unitsFor,
  worthOf,
  type STOCK_ORDER_CALL,
} from '@ama/contract';
import type { z } from 'zod';
import type { Sandbox } from '../shell/part';
import { driftingPrice, movedBy } from './prices';

type Order = z.infer<typeof STOCK_ORDER_CALL.request>;
type OrderState = z.infer<typeof STOCK_ORDER_CALL.response>;

export const NEXT_ORDER = ['fills', 'fillsHalf', 'isRejected'] as const;

interface Issuer {
  session: 'regular' | 'open' | 'closed';
  shiftBps: number;
  nextOrder: (typeof NEXT_ORDER)[number];
  orders: Record<string, OrderState>;
  orderCount: number;
  positions: Record<string, string>;
}

/** The market starts open whatever the hour, so that a first try at investing goes through. */
export const issuerOf = ({ state }: Sandbox): Issuer =>
  state.of<Issuer>('issuer', () => ({
    session: 'open',
    shiftBps: 0,
    nextOrder: 'fills',
    orders: {},
    orderCount: 0,
    positions: {},
  }));

export const priceOf = (sandbox: Sandbox, symbol: string): string =>
  movedBy(driftingPrice(symbol, sandbox.clock.now().getTime()), issuerOf(sandbox).shiftBps);

function fill(order: Order, priceMicros: bigint, divisor: bigint): [units: bigint, micros: bigint] {
  if (order.side === 'sell') {
    const units = toUnits(order.units) / divisor;
    return [units, worthOf(units, priceMicros)];
  }
  const micros = toMicros(order.amountUsd) / divisor;
  return [unitsFor(micros, priceMicros), micros];
}

function execute(sandbox: Sandbox, order: Order): OrderState {
  const issuer = issuerOf(sandbox);
  const { nextOrder, positions } = issuer;
  issuer.nextOrder = 'fills';
  const priceMicros = toMicros(priceOf(sandbox, order.symbol));
  const direction = order.side === 'buy' ? 1n : -1n;
  if ((priceMicros - toMicros(order.worstPriceUsd)) * direction > 0n) {
    return { status: 'rejected', reason: 'price' };
  }
  const [units, micros] = fill(order, priceMicros, nextOrder === 'fillsHalf' ? 2n : 1n);
  const position = toUnits(positions[order.symbol] ?? '0') + units * direction;
  if (nextOrder === 'isRejected' || !findStock(order.symbol) || units === 0n || position < 0n) {
    return { status: 'rejected', reason: 'other' };
  }
  positions[order.symbol] = fromUnits(position);
  issuer.orderCount += 1;
  const reference = `ORD${String(issuer.orderCount).padStart(8, '0')}`;
  return { status: 'filled', reference, units: fromUnits(units), amountUsd: fromMicros(micros) };
}

export function placeOrder(sandbox: Sandbox, order: Order): OrderState {
  const { orders, session } = issuerOf(sandbox);
  if (!orders[order.id] && session === 'closed') return { status: 'pending' };
  return (orders[order.id] ??= execute(sandbox, order));
}
