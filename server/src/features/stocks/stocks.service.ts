import {
  fromMicros,
  fromUnits,
  LIMITS,
  Refusal,
  STOCK_POSITIONS_CALL,
  toMicros,
  toUnits,
  worthOf,
  type Card,
  type Holding,
  type Market,
  type PendingOrder,
  type Portfolio,
} from '@ama/contract';
import {
  failUnsentCard,
  findRunningCards,
  getCard,
  retryCard,
  type CardRow,
  type Deps,
} from '../../cards';
import type { Db } from '../../platform/db';
import type { EventMap } from '../../platform/events';
import { getMember, type Member } from '../../platform/members';
import { callPartner } from '../../providers/partner/partner.client';
import {
  findHoldings,
  findQueuedOrderIds,
  findUnexplainedHoldings,
  sumHoldings,
} from './holdings.repository';
import { forgetMarket, readMarket, stocksRefusalFor } from './market.service';
import type { HoldingRow } from './stocks.tables';

/** Someone who has moved to where stocks are not offered may still see and sell what they hold. */
export async function requireStocks(db: Db, member: Member): Promise<void> {
  const refusal = stocksRefusalFor(member);
  if (refusal && !(await hasHoldings(db, member.id))) throw new Refusal(refusal);
}

export async function getMarket(deps: Deps, userId: string): Promise<Market> {
  const member = await getMember(deps.db, userId);
  await requireStocks(deps.db, member);
  const market = await readMarket(deps);
  if (!stocksRefusalFor(member)) return market;
  const held = (await findHoldings(deps.db, userId)).map(({ symbol }) => symbol);
  return { ...market, quotes: market.quotes.filter(({ symbol }) => held.includes(symbol)) };
}

function viewHolding(row: HoldingRow, market: Market | null): Holding {
  const quote = market?.quotes.find(({ symbol }) => symbol === row.symbol);
  const valueMicros = quote ? worthOf(row.units, toMicros(quote.priceUsd)) : null;
  return {
    userId: row.userId,
    symbol: row.symbol,
    units: fromUnits(row.units),
    reservedUnits: fromUnits(row.reservedUnits),
    costUsd: fromMicros(row.costMicros),
    valueUsd: valueMicros === null ? null : fromMicros(valueMicros),
    gainUsd: valueMicros === null ? null : fromMicros(valueMicros - row.costMicros),
  };
}

function viewPending({ id, terms, stage }: CardRow): PendingOrder[] {
  if (terms?.kind !== 'stockBuy' && terms?.kind !== 'stockSell') return [];
  const { symbol, amountUsd } = terms;
  const side = terms.kind === 'stockBuy' ? 'buy' : 'sell';
  return [{ cardId: id, symbol, side, amountUsd, isQueued: stage === 'pendingUntilOpen' }];
}

/** What a member holds is shown even while the issuer gives no prices. */
export async function getPortfolio(deps: Deps, userId: string): Promise<Portfolio> {
  const rows = await findHoldings(deps.db, userId);
  const market = rows.length > 0 ? await readMarket(deps).catch(() => null) : null;
  const running = await findRunningCards(deps.db, {
    userId,
    approvedBy: deps.clock.now(),
    limit: LIMITS.pageRows,
  });
  return {
    holdings: rows.map((row) => viewHolding(row, market)),
    pending: running.flatMap(viewPending),
  };
}

export const hasHoldings = async (db: Db, userId: string): Promise<boolean> =>
  (await findHoldings(db, userId)).length > 0;

export async function cancelOrder(deps: Deps, userId: string, cardId: string): Promise<Card> {
  const card = await getCard(deps, userId, cardId);
  if (viewPending(card).length === 0) throw new Refusal('not_found');
  if (card.sentAt) throw new Refusal('stock_order_sent');
  return failUnsentCard(deps, deps.db, { userId, cardId, code: 'cancelled_by_member' });
}

/** A queued order can fail hours after the member last looked. */
export async function announceRejection(
  { events }: Deps,
  tx: Db,
  { card }: EventMap['card.ended'],
): Promise<void> {
  const { userId, counterparty, failureCode: code } = card;
  if (code !== 'stock_price_moved' && code !== 'stock_order_rejected') return;
  await events.emit(tx, 'announce', {
    userId,
    phrase: (voice) => `${counterparty.name}: ${voice.refusal(code)}`,
  });
}

/** The issuer has changed the session. If this notice is lost, orders go at the regular opening. */
export async function followMarketChange(deps: Deps): Promise<void> {
  forgetMarket(deps);
  if ((await readMarket(deps)).opensAt) return;
  for (const id of await findQueuedOrderIds(deps.db)) await retryCard(deps, deps.db, id);
}

export async function auditHoldings(deps: Deps): Promise<string[]> {
  const before = await sumHoldings(deps.db);
  const { positions } = await callPartner(deps, STOCK_POSITIONS_CALL, {});
  const after = await sumHoldings(deps.db);
  // A symbol that traded while the issuer was being asked proves nothing either way.
  const isStill = (symbol: string): boolean =>
    after.get(symbol) !== null && after.get(symbol) === before.get(symbol);
  const unbacked = [...new Set([...after.keys(), ...Object.keys(positions)])]
    .filter(isStill)
    .filter((symbol) => (after.get(symbol) ?? 0n) !== toUnits(positions[symbol] ?? '0'));
  const unexplained = await findUnexplainedHoldings(deps.db);
  return [
    ...unbacked.map((symbol) => `The issuer holds another number of ${symbol} than members do.`),
    ...unexplained.map((holding) => `Holding ${holding} does not follow from its orders.`),
  ];
}
