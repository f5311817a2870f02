import {
  divideUp,
  FEE_BPS,
  fromMinor,
  fromUnits,
  MICROS_PER_CENT,
  priceDollars,
  Refusal,
  smaller,
  toMicros,
  toMinor,
  toUnits,
  worthOf,
  type StockSellRequest,
  type StockSellTerms,
} from '@ama/contract';
import type { CardKindModule } from '../../cards';
import { credit } from '../../ledger/credits';
import { post } from '../../ledger/postings';
import { findFreeUnits, recordSale, reserveUnits } from './holdings.repository';
import {
  holdUntilOpen,
  ISSUER,
  placeOrder,
  quoteOrder,
  requireMinimum,
  stockCounterparty,
} from './orders.service';
import { requireStocks } from './stocks.service';

/** The most that selling `units` can bring, in cents and after the fee. */
const proceedsCents = (units: bigint, priceUsd: string): bigint =>
  (worthOf(units, toMicros(priceUsd)) * 10_000n) /
  (BigInt(10_000 + FEE_BPS.stock) * MICROS_PER_CENT);

const tooFew = (symbol: string, freeUnits: bigint, priceUsd: string): Refusal =>
  freeUnits === 0n
    ? new Refusal('stock_not_held', { symbol })
    : new Refusal('insufficient_holding', {
        symbol,
        heldUsd: fromMinor(proceedsCents(freeUnits, priceUsd)),
      });

export const stockSellKind: CardKindModule<StockSellRequest, StockSellTerms> = {
  kind: 'stockSell',
  funding: 'none',
  hold: holdUntilOpen,

  async prepare(deps, member, { symbol, amount, isAll }) {
    await requireStocks(deps.db, member);
    const quote = await quoteOrder(deps, symbol, 'sell');
    const freeUnits = await findFreeUnits(deps.db, { userId: member.id, symbol });
    const heldCents = proceedsCents(freeUnits, quote.priceUsd);
    const cents = amount ? toMinor(amount) : heldCents;
    if (freeUnits === 0n || cents > heldCents) throw tooFew(symbol, freeUnits, quote.priceUsd);
    const counterparty = stockCounterparty(symbol);
    if (!amount && !isAll) return { counterparty, terms: null };

    const figures = priceDollars(fromMinor(cents), FEE_BPS.stock);
    // Asking for all that it is worth sells every unit, however little that is, and leaves no dust.
    const isWhole = cents === heldCents;
    if (!isWhole) requireMinimum(figures.amountUsd);
    const units = isWhole
      ? freeUnits
      : divideUp(toMicros(figures.totalUsd) * toUnits('1'), toMicros(quote.priceUsd));
    return { counterparty, terms: { ...figures, ...quote, units: fromUnits(units) } };
  },

  async onApproved({ realtime }, tx, { userId, terms: { symbol, units, priceUsd } }) {
    if (!(await reserveUnits(tx, { userId, symbol }, toUnits(units)))) {
      throw tooFew(symbol, await findFreeUnits(tx, { userId, symbol }), priceUsd);
    }
    realtime.changed(tx, userId, 'holdings');
  },

  async onFailed({ realtime }, tx, { userId, terms: { symbol, units } }) {
    await reserveUnits(tx, { userId, symbol }, -toUnits(units));
    realtime.changed(tx, userId, 'holdings');
  },

  execute: (deps, card) =>
    placeOrder(deps, card, async (tx, fill, railRef) => {
      const feeMicros = smaller(toMicros(card.terms.feeUsd), fill.amountMicros);
      const fee = { from: ISSUER, to: { type: 'fees' }, amountMicros: feeMicros } as const;
      await post(tx, [{ key: `${card.id}:fee`, at: deps.clock.now(), moves: [fee] }]);
      await credit(deps, tx, {
        key: `${card.id}:proceeds`,
        from: ISSUER,
        userId: card.userId,
        kind: 'stockSell',
        amountMicros: fill.amountMicros - feeMicros,
        counterparty: card.counterparty,
        cardId: card.id,
        railRef,
      });
      await recordSale(tx, fill, toUnits(card.terms.units));
    }),
};
