import {
  fromMicros,
  MICROS_PER_CENT,
  MIN_ORDER_USD,
  MINUTE_MS,
  Refusal,
  SECOND_MS,
  STOCK_ORDER_CALL,
  stockName,
  toMicros,
  toUnits,
  type CardStage,
  type Counterparty,
  type StockBuyTerms,
  type StockSellTerms,
  type TradeSide,
} from '@ama/contract';
import type { z } from 'zod';
import type { Deps, Outcome } from '../../cards';
import { addMs } from '../../platform/clock';
import type { Db } from '../../platform/db';
import { callPartner } from '../../providers/partner/partner.client';
import { isExchangeOpen } from './market-hours';
import { quoteIn, readMarket } from './market.service';
import { filledPhrase } from './stocks.phrases';
import type { FillRow } from './stocks.tables';

/** What buying and selling have in common. */

/** How far the price may move against an order. One that waits overnight needs more room. */
const SLIPPAGE_BPS = { open: 200n, closed: 500n };
/** A market order fills in moments. One still open after this is shown to an operator. */
const SLOW_AFTER_MS = 2 * MINUTE_MS;
const NO_ANSWER_RECHECK_MS = 10 * SECOND_MS;

export const ISSUER = { type: 'issuer' } as const;

export interface OrderCard {
  id: string;
  userId: string;
  sentAt: Date | null;
  terms: StockBuyTerms | StockSellTerms;
}

export const stockCounterparty = (symbol: string): Counterparty => ({
  type: 'issuer',
  name: stockName(symbol),
  account: symbol,
});

export function requireMinimum(amount: string): void {
  if (toMicros(amount) < toMicros(MIN_ORDER_USD)) {
    throw new Refusal('stock_minimum', { minUsd: MIN_ORDER_USD });
  }
}

export async function quoteOrder(
  deps: Deps,
  symbol: string,
  side: TradeSide,
): Promise<Pick<StockBuyTerms, 'symbol' | 'priceUsd' | 'worstPriceUsd' | 'opensAt'>> {
  const market = await readMarket(deps);
  const { priceUsd } = quoteIn(market, symbol);
  const slippageBps = SLIPPAGE_BPS[market.opensAt ? 'closed' : 'open'];
  const worstBps = 10_000n + (side === 'buy' ? slippageBps : -slippageBps);
  // In whole cents, so that the limit on the card is the limit that is signed.
  const worstCents = (toMicros(priceUsd) * worstBps) / (10_000n * MICROS_PER_CENT);
  const worstPriceUsd = fromMicros(worstCents * MICROS_PER_CENT);
  return { symbol, priceUsd, worstPriceUsd, opensAt: market.opensAt };
}

/** Orders wait in our own queue, where they can still be cancelled, until the market is open. */
export async function holdUntilOpen(deps: Deps): Promise<{ stage: CardStage; until: Date } | null> {
  const now = deps.clock.now();
  const market = await readMarket(deps).catch(() => null);
  if (!market) {
    const stage = isExchangeOpen(now) ? 'delayed' : 'pendingUntilOpen';
    return { stage, until: addMs(now, NO_ANSWER_RECHECK_MS) };
  }
  if (!market.opensAt) return null;
  // A halt in trading hours can end at any moment.
  const until = isExchangeOpen(now) ? addMs(now, MINUTE_MS) : new Date(market.opensAt);
  return { stage: 'pendingUntilOpen', until };
}

function orderOf({ id, terms }: OrderCard): z.input<typeof STOCK_ORDER_CALL.request> {
  const { symbol, worstPriceUsd, amountUsd, units } = terms;
  return terms.kind === 'stockBuy'
    ? { id, symbol, worstPriceUsd, side: 'buy', amountUsd }
    : { id, symbol, worstPriceUsd, side: 'sell', units };
}

/** Places the order, or asks after it. `book` runs in the transaction that completes the card. */
export async function placeOrder(
  deps: Deps,
  card: OrderCard,
  book: (tx: Db, fill: FillRow, railRef: string) => Promise<void>,
): Promise<Outcome> {
  const order = orderOf(card);
  const answer = await callPartner(deps, STOCK_ORDER_CALL, order);
  if (answer.status === 'pending') {
    const isSlow = card.sentAt !== null && addMs(card.sentAt, SLOW_AFTER_MS) <= deps.clock.now();
    return { status: 'pending', stage: isSlow ? 'delayed' : 'sending' };
  }
  if (answer.status === 'rejected') {
    const code = answer.reason === 'price' ? 'stock_price_moved' : 'stock_order_rejected';
    return { status: 'failed', code };
  }
  const { userId } = card;
  const { symbol, side } = order;
  const units = toUnits(answer.units);
  const fill = { cardId: card.id, userId, symbol, units, amountMicros: toMicros(answer.amountUsd) };
  const unfilled =
    order.side === 'buy'
      ? toMicros(order.amountUsd) - fill.amountMicros
      : toUnits(order.units) - units;
  if (unfilled < 0n) throw new Error('The issuer filled more than was ordered');

  return {
    status: 'completed',
    railRef: answer.reference,
    async apply(tx) {
      await book(tx, fill, answer.reference);
      deps.realtime.changed(tx, userId, 'holdings');
      await deps.events.emit(tx, 'trade', { userId, market: 'stock', symbolOrItem: symbol, side });
      await deps.events.emit(tx, 'announce', {
        userId,
        phrase: filledPhrase(side, fill, unfilled > 0n),
      });
    },
  };
}
