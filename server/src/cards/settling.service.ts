import { Refusal, type Card, type ErrorCode } from '@ama/contract';
import { eq, isNull, type SQL } from 'drizzle-orm';
import { lockWallet } from '../ledger/balances';
import { post } from '../ledger/postings';
import { recordTransactions, updateTransaction } from '../ledger/transactions';
import { transact, type Db } from '../platform/db';
import type { EventMap } from '../platform/events';
import { getMember } from '../platform/members';
import {
  debitOf,
  endingPosting,
  paidMember,
  paidMemberId,
  payeeTransactions,
  type Debit,
} from './bookkeeping';
import { isRunningCard, updateCards } from './cards.repository';
import { cards } from './cards.tables';
import { publishCard } from './cards.view';
import { moduleFor, type Deps, type Outcome, type SignedCard } from './kind';

export type Ending = Exclude<Outcome, { status: 'pending' }>;

async function settleDebit(
  deps: Deps,
  tx: Db,
  card: SignedCard,
  debit: Debit,
): Promise<EventMap['card.ended']['paid']> {
  const now = card.changedAt;
  await post(tx, [endingPosting(card, debit, now)]);
  await updateTransaction(tx, card.id, {
    status: card.status === 'completed' ? 'completed' : 'reversed',
    railRef: card.railRef,
    completedAt: now,
  });
  deps.realtime.changed(tx, card.userId, 'wallet', 'activity');

  const payeeId = paidMemberId(card);
  if (!payeeId) return undefined;
  const payer = await getMember(tx, card.userId);
  await recordTransactions(tx, payeeTransactions(card, debit, payer, now));
  deps.realtime.changed(tx, payeeId, 'wallet', 'activity');
  return paidMember(card, payer);
}

/** Completes or fails a running card, once. Returns nothing if it had ended already. */
export function endCard(
  deps: Deps,
  db: Db,
  cardId: string,
  ending: Ending,
  ...conditions: SQL[]
): Promise<Card | undefined> {
  return transact(db, async (tx) => {
    const now = deps.clock.now();
    const [row] = await updateCards(tx, [eq(cards.id, cardId), isRunningCard, ...conditions], {
      ...{ status: ending.status, railRef: ending.railRef, notes: ending.notes },
      ...{ stage: null, dueAt: null, endedAt: now, changedAt: now },
      failureCode: ending.status === 'failed' ? ending.code : null,
    });
    if (!row) return undefined;
    const card = row as SignedCard;
    const module = moduleFor(deps, card.payload);
    const debit = debitOf(module, card);
    const paid = debit ? await settleDebit(deps, tx, card, debit) : undefined;
    if (ending.status === 'failed') await module.onFailed?.(deps, tx, card);
    await ending.apply?.(tx);

    const shown = publishCard(deps, tx, card);
    await deps.events.emit(tx, 'card.ended', { card: shown, paid });
    return shown;
  });
}

/** A payment can wait in review while its payee closes their account. Closing takes this lock too. */
export const payMember = (deps: Deps, cardId: string, payeeId: string): Promise<unknown> =>
  transact(deps.db, async (tx) => {
    await lockWallet(tx, payeeId);
    const { deletedAt } = await getMember(tx, payeeId);
    const ending: Ending = deletedAt
      ? { status: 'failed', code: 'payee_closed' }
      : { status: 'completed' };
    return endCard(deps, tx, cardId, ending);
  });

/** Gives the money back, provided that no provider has been asked to move it. */
export async function failUnsentCard(
  deps: Deps,
  db: Db,
  { userId, cardId, code }: { userId: string; cardId: string; code: ErrorCode },
): Promise<Card> {
  const conditions = [eq(cards.userId, userId), isNull(cards.sentAt)];
  const card = await endCard(deps, db, cardId, { status: 'failed', code }, ...conditions);
  if (!card) throw new Refusal('card_not_open');
  return card;
}
