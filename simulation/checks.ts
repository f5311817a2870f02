import {
  canonicalForm,
  DAY_MS,
  isPriced,
  LIMITS,
  toMicros,
  toMinor,
  type PricedTerms,
} from '@ama/contract';
import { bankOf } from '../sandbox/src/payouts/bank';
import type { CardRow } from '../server/src/cards';
import { balanceOf } from '../server/src/ledger/balances';
import type { TransactionRow } from '../server/src/ledger/ledger.tables';
import { OPENING_USD, type Town } from './town';

/** These share no code with the product's audit, which runs beside them. */

export interface Outcome {
  town: Town;
  cards: CardRow[];
  transactions: TransactionRow[];
}

type Paid = CardRow & { terms: PricedTerms; approvedAt: Date };
type Check = (outcome: Outcome) => string[] | Promise<string[]>;

const ENDINGS = ['completed', 'failed', 'withdrawn', 'expired'];
const PAYMENT_KINDS = ['send', 'qrPay', 'order'];

const sum = (amounts: bigint[]): bigint => amounts.reduce((total, each) => total + each, 0n);
const say = (cards: { id: string }[], fault: string): string[] =>
  cards.map(({ id }) => `Card ${id} ${fault}`);

const completed = (cards: CardRow[], kinds: string[]): Paid[] =>
  cards.filter((card): card is Paid => card.status === 'completed' && kinds.includes(card.kind));

const everyCardEnds: Check = ({ cards }) =>
  say(
    cards.filter(({ status }) => !ENDINGS.includes(status)),
    'never ended',
  );

const nothingRunsUnapproved: Check = ({ town, cards }) => {
  const ran = cards.filter(({ status }) => status === 'completed' || status === 'failed');
  const isLate = ({ terms, approvedAt, expiresAt }: CardRow): boolean =>
    !approvedAt ||
    approvedAt >= expiresAt ||
    (!!terms && isPriced(terms) && approvedAt >= new Date(terms.quoteExpiresAt));
  return [
    ...say(
      ran.filter(({ terms }) => !town.signed.has(canonicalForm(terms ?? {}))),
      'ran on terms that were not signed',
    ),
    ...say(
      ran.filter(({ id }) => town.declinedIds.has(id)),
      'ran though it was declined',
    ),
    ...say(ran.filter(isLate), 'was approved after its time'),
  ];
};

/** The bank paid exactly the completed cards, each once and as signed. */
const payoutsMatchCards: Check = ({ town, cards }) => {
  const owed = completed(cards, PAYMENT_KINDS).filter(({ payee }) => payee.type === 'settlement');
  const paid = Object.values(bankOf(town.world.sandbox).payouts).filter(
    ({ state }) => state.status === 'completed',
  );
  const paidMinor = new Map(paid.map(({ key, amount }) => [key, toMinor(amount)]));
  const owedIds = new Set(owed.map(({ id }) => id));
  return [
    ...say(
      owed.filter(({ id, terms }) => paidMinor.get(id) !== toMinor(terms.receiveAmount)),
      'was not paid as signed',
    ),
    ...paid
      .filter(({ key }) => !owedIds.has(key))
      .map(({ key }) => `Payout ${key} has no completed card`),
  ];
};

const limitHolds: Check = ({ town, cards }) =>
  town.residents.flatMap(({ member }) => {
    const own = completed(cards, PAYMENT_KINDS).filter(({ userId }) => userId === member.id);
    const spentUpTo = ({ approvedAt: end }: Paid): bigint =>
      sum(
        own
          .filter(
            ({ approvedAt }) => approvedAt <= end && end.getTime() - approvedAt.getTime() < DAY_MS,
          )
          .map(({ terms }) => toMicros(terms.amountUsd)),
      );
    return say(
      own.filter((card) => spentUpTo(card) > toMicros(LIMITS.dailyUsd)),
      'passed the daily limit',
    );
  });

const depositsCreditOnce: Check = ({ town, transactions }) => {
  const credits = new Map(town.depositRefs.map((railRef) => [railRef, 0]));
  for (const { kind, railRef } of transactions) {
    if (kind === 'topup' && railRef) credits.set(railRef, (credits.get(railRef) ?? 1) + 1);
  }
  return [...credits]
    .filter(([, times]) => times !== 1)
    .map(([railRef]) => `Deposit ${railRef} was not credited once`);
};

const refundsStayWithinPayments: Check = ({ cards, transactions }) => {
  const paid = completed(cards, [...PAYMENT_KINDS, 'stockBuy']);
  const leftMicros = new Map(paid.map(({ id, terms }) => [id, toMicros(terms.amountUsd)]));
  for (const { kind, cardId, amountMicros } of transactions) {
    if (kind === 'refund' && cardId)
      leftMicros.set(cardId, (leftMicros.get(cardId) ?? 0n) - amountMicros);
  }
  return [...leftMicros]
    .filter(([, micros]) => micros < 0n)
    .map(([id]) => `Card ${id} gave back more than it took`);
};

/** Each balance, worked out again from the signed terms of the cards that completed. */
const balancesFollowFromCards: Check = async ({ town, cards, transactions }) => {
  const debits = completed(cards, [...PAYMENT_KINDS, 'stockBuy']);
  const faults = [];
  for (const { id } of town.residents.map(({ member }) => member)) {
    const credits = transactions.filter(
      ({ userId, direction, kind, railRef }) =>
        userId === id && direction === 'in' && kind !== 'receive' && (kind !== 'topup' || railRef),
    );
    const expectedMicros = sum([
      toMicros(OPENING_USD),
      ...credits.map(({ amountMicros }) => amountMicros),
      ...debits
        .filter(({ payee }) => payee.owner === id)
        .map(({ terms }) => toMicros(terms.amountUsd)),
      ...debits.filter(({ userId }) => userId === id).map(({ terms }) => -toMicros(terms.totalUsd)),
    ]);
    if ((await balanceOf(town.world.deps.db, id)) !== expectedMicros)
      faults.push(`Member ${id} has the wrong balance`);
  }
  return faults;
};

const messagesGoOnceIfSigned: Check = async ({ town, cards }) => {
  const inspections = await Promise.all(
    town.residents.flatMap(({ mailbox }) => mailbox?.inspect() ?? []),
  );
  const approvedTexts = new Set(
    cards.flatMap(({ terms, approvedAt }) =>
      terms?.kind === 'outboundMessage' && approvedAt ? terms.text : [],
    ),
  );
  return inspections
    .flatMap(({ sent }) => sent)
    .filter(({ text }) => !approvedTexts.delete(text))
    .map(({ text }) => `"${text}" was sent twice or without approval`);
};

export const CHECKS: Check[] = [
  everyCardEnds,
  nothingRunsUnapproved,
  payoutsMatchCards,
  limitHolds,
  depositsCreditOnce,
  refundsStayWithinPayments,
  balancesFollowFromCards,
  messagesGoOnceIfSigned,
  ({ town }) => town.world.audit(),
];
