import { isPriced, toMicros, type Counterparty } from '@ama/contract';
import { memberAccount, type Account } from '../ledger/accounts';
import { incomingTransaction } from '../ledger/credits';
import type { Move, Posting } from '../ledger/postings';
import type { NewTransaction } from '../ledger/transactions';
import type { EventMap } from '../platform/events';
import type { Member } from '../platform/members';
import type { CardKindModule, SignedCard } from './kind';

/** What a card takes from the balance. */
export interface Debit {
  amountMicros: bigint;
  feeMicros: bigint;
}

const CLEARING: Account = { type: 'clearing' };
const FEES: Account = { type: 'fees' };

export function debitOf({ funding }: CardKindModule, { terms }: SignedCard): Debit | null {
  if (funding === 'none' || !isPriced(terms)) return null;
  return { amountMicros: toMicros(terms.amountUsd), feeMicros: toMicros(terms.feeUsd) };
}

const debitMoves = (card: SignedCard, debit: Debit, to: Account): Move[] => [
  { from: memberAccount(card.userId), to, amountMicros: debit.amountMicros },
  { from: memberAccount(card.userId), to: FEES, amountMicros: debit.feeMicros },
];

/** Straight to the payee if the card completes at once; otherwise into clearing. */
export const approvalPosting = (card: SignedCard, debit: Debit, at: Date): Posting => ({
  key: `${card.id}:approval`,
  at,
  moves: debitMoves(card, debit, card.status === 'completed' ? card.payee : CLEARING),
});

/** Empties the card's share of clearing. Both endings have one key, so only one can ever post. */
export const endingPosting = (card: SignedCard, debit: Debit, at: Date): Posting => ({
  key: `${card.id}:ending`,
  at,
  moves:
    card.status === 'completed'
      ? [{ from: CLEARING, to: card.payee, amountMicros: debit.amountMicros }]
      : debitMoves(card, debit, CLEARING).map((move) => ({
          ...move,
          from: move.to,
          to: move.from,
        })),
});

export const outgoingTransaction = (card: SignedCard, debit: Debit, at: Date): NewTransaction => ({
  ...debit,
  id: card.id,
  userId: card.userId,
  cardId: card.id,
  kind: card.kind as NewTransaction['kind'],
  direction: 'out',
  counterparty: card.counterparty,
  payeeKey: card.payeeKey,
  status: card.status === 'completed' ? 'completed' : 'pending',
  railRef: null,
  createdAt: at,
  completedAt: card.endedAt,
});

/** The member whom a completed card has paid, if it paid one. */
export const paidMemberId = ({ status, payee }: SignedCard): string | undefined =>
  status === 'completed' && payee.type === 'member' ? payee.owner : undefined;

export function paidMember(card: SignedCard, payer: Member): EventMap['card.ended']['paid'] {
  const payeeId = paidMemberId(card);
  return payeeId ? { payeeId, payerName: payer.name ?? '' } : undefined;
}

/** The other side's line in Activity, when the payee is a member. */
export function payeeTransactions(
  card: SignedCard,
  { amountMicros }: Debit,
  payer: Member,
  at: Date,
): NewTransaction[] {
  const userId = paidMemberId(card);
  const counterparty: Counterparty = {
    type: 'member',
    name: payer.name ?? '',
    account: payer.handle ? `@${payer.handle}` : '',
    country: payer.country,
  };
  return userId
    ? [incomingTransaction({ userId, kind: 'receive', amountMicros, counterparty }, at)]
    : [];
}
