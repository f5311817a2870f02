import {
  fromMicros,
  fromMinor,
  idSchema,
  isPriced,
  localToCents,
  MICROS_PER_CENT,
  PAYOUT_STATEMENT_CALL,
  smaller,
  toMicros,
  toMinor,
  type Card,
  type PayoutReturn,
  type StatementLine,
} from '@ama/contract';
import { viewCard, type CardRow, type Deps } from '../../cards';
import { lockWallet } from '../../ledger/balances';
import { credit } from '../../ledger/credits';
import { refundedMicros } from '../../ledger/transactions';
import { transact } from '../../platform/db';
import { callPartner } from '../../providers/partner/partner.client';
import { currentRate } from '../../providers/partner/rates';
import {
  findDueReturns,
  findReturnsOf,
  insertReturns,
  lastReturnSeq,
  markCredited,
  type DueReturn,
} from './returns.repository';
import type { ReturnRow } from './returns.tables';

declare module '../../platform/events' {
  interface EventMap {
    /** Money came back on a completed card, and has been credited in this transaction. */
    'payout.returned': PayoutReturn & { card: Card; railRef: string };
  }
}

/** The partner's statement from `after` on, a page at a time. */
export async function* readStatement(
  deps: Deps,
  after: number,
  type?: StatementLine['type'],
): AsyncGenerator<StatementLine[]> {
  for (let seq = after; ;) {
    const { lines } = await callPartner(deps, PAYOUT_STATEMENT_CALL, { after: seq, type });
    const last = lines.at(-1);
    if (!last || last.seq <= seq) return;
    yield lines;
    seq = last.seq;
  }
}

const viewReturn = (back: ReturnRow, fxRate: string, creditedMicros: bigint): PayoutReturn => ({
  amount: fromMinor(back.amountMinor),
  currency: back.currency,
  fxRate,
  creditedUsd: fromMicros(creditedMicros),
  createdAt: back.createdAt.toISOString(),
});

/** A failed card has been given back whole, so nothing more can come back on it. */
const paidMicros = ({ status, terms }: CardRow): bigint =>
  status === 'completed' && terms && isPriced(terms) ? toMicros(terms.amountUsd) : 0n;

async function creditReturn(deps: Deps, { back, card }: DueReturn): Promise<void> {
  const fxRate = await currentRate(deps, back.currency);
  const worthMicros = localToCents(back.amountMinor, fxRate) * MICROS_PER_CENT;
  const { id: cardId, userId, counterparty } = card;
  const { seq, railRef } = back;
  await transact(deps.db, async (tx) => {
    await lockWallet(tx, userId);
    const amountMicros = smaller(
      worthMicros,
      paidMicros(card) - (await refundedMicros(tx, cardId)),
    );
    if (!(await markCredited(tx, seq, { fxRate, creditedMicros: amountMicros }))) return;
    await credit(deps, tx, {
      ...{ key: `return:${railRef}`, from: { type: 'settlement' }, kind: 'refund' },
      ...{ userId, cardId, counterparty, railRef, amountMicros },
    });
    const returned = { ...viewReturn(back, fxRate, amountMicros), card: viewCard(card), railRef };
    if (card.status === 'completed') await deps.events.emit(tx, 'payout.returned', returned);
  });
}

/** Credits each return on the statement once: its local amount at today's rate, up to what was paid. */
export async function collectReturns(deps: Deps): Promise<void> {
  for await (const lines of readStatement(deps, await lastReturnSeq(deps.db), 'return')) {
    const rows = lines.map(({ seq, railRef, key, amount, currency, at }) => ({
      ...{ seq, railRef, currency, amountMinor: toMinor(amount), createdAt: new Date(at) },
      cardId: idSchema.safeParse(key).data,
    }));
    await insertReturns(deps.db, rows);
  }
  for (const due of await findDueReturns(deps.db)) {
    await creditReturn(deps, due).catch((err: unknown) =>
      deps.log.warn({ err, cardId: due.card.id }, 'return not credited yet'),
    );
  }
}

export const listReturns = async ({ db }: Deps, cardId: string): Promise<PayoutReturn[]> =>
  (await findReturnsOf(db, cardId)).flatMap((back) =>
    back.fxRate ? [viewReturn(back, back.fxRate, back.creditedMicros ?? 0n)] : [],
  );
