import {
  FEE_BPS,
  fromUnits,
  priceDollars,
  toMicros,
  unitsFor,
  type StockBuyRequest,
  type StockBuyTerms,
} from '@ama/contract';
import type { CardKindModule } from '../../cards';
import { credit } from '../../ledger/credits';
import { recordPurchase } from './holdings.repository';
import { stocksRefusalFor } from './market.service';
import {
  holdUntilOpen,
  ISSUER,
  placeOrder,
  quoteOrder,
  requireMinimum,
  stockCounterparty,
} from './orders.service';

export const stockBuyKind: CardKindModule<StockBuyRequest, StockBuyTerms> = {
  kind: 'stockBuy',
  funding: 'investment',
  refusalFor: stocksRefusalFor,
  hold: holdUntilOpen,

  async prepare(deps, _member, { symbol, amount }) {
    const quote = await quoteOrder(deps, symbol, 'buy');
    const offer = { counterparty: stockCounterparty(symbol), payee: ISSUER };
    if (!amount) return { ...offer, terms: null };
    requireMinimum(amount);
    const units = fromUnits(unitsFor(toMicros(amount), toMicros(quote.priceUsd)));
    return { ...offer, terms: { ...priceDollars(amount, FEE_BPS.stock), ...quote, units } };
  },

  onApproved: async ({ realtime }, tx, { userId }) => realtime.changed(tx, userId, 'holdings'),
  onFailed: async ({ realtime }, tx, { userId }) => realtime.changed(tx, userId, 'holdings'),

  execute: (deps, card) =>
    placeOrder(deps, card, async (tx, fill) => {
      await recordPurchase(tx, fill);
      await credit(deps, tx, {
        key: `${card.id}:remainder`,
        from: ISSUER,
        userId: card.userId,
        kind: 'refund',
        amountMicros: toMicros(card.terms.amountUsd) - fill.amountMicros,
        counterparty: card.counterparty,
        cardId: card.id,
      });
    }),
};
