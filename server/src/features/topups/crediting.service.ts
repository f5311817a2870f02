import { FEE_BPS, Refusal } from '@ama/contract';
import { v7 as uuid } from 'uuid';
import { endCard, type Deps } from '../../cards';
import { lockWallet } from '../../ledger/balances';
import { credit } from '../../ledger/credits';
import { post } from '../../ledger/postings';
import { transact, type Db } from '../../platform/db';
import { getMember, type Member } from '../../platform/members';
import { currentRate } from '../../providers/partner/rates';
import type { Reported } from './collector';
import { insertDeposits, moveDeposit, postingKeyOf, type NewDeposit } from './deposits.repository';
import { localToMicros, splitPayment, takeFee, type Split } from './topup-pricing';
import { creditedPhrase, topupLink } from './topups.phrases';
import { findTopupPaidBy, lockTopup, updateTopup } from './topups.repository';
import type { DepositRow, TopupRow } from './topups.tables';
import { publishTopup, railCounterparty } from './topups.view';

const SETTLEMENT = { type: 'settlement' } as const;

/** Holds a deposit for an operator, unless it has moved on since it was read. */
export function holdDeposit(
  deps: Deps,
  db: Db,
  deposit: DepositRow,
  reason: 'unmatched' | 'closedAccount' | 'returnRefused',
): Promise<void> {
  return transact(db, async (tx) => {
    const failedReturns = deposit.failedReturns + (reason === 'returnRefused' ? 1 : 0);
    const change = { status: 'held', userId: null, failedReturns } as const;
    if (!(await moveDeposit(tx, deposit, deposit.status, change))) return;
    const opened = { kind: 'topup', refId: deposit.id, userId: null, reason } as const;
    await deps.events.emit(tx, 'case.opened', opened);
  });
}

function splitOf({ localMinor, paidAt }: DepositRow, topup: TopupRow | undefined): Split {
  if (topup) return splitPayment(topup, localMinor, paidAt);
  return { fit: 'late', lockedMinor: 0n, lockedMicros: 0n, floatingMinor: localMinor };
}

interface Crediting {
  deposit: DepositRow;
  member: Member;
  topup: TopupRow | undefined;
  /** Null if the partner gave none, which holds up only money that the quote does not cover. */
  rate: string | null;
}

async function creditDeposit(deps: Deps, tx: Db, crediting: Crediting): Promise<void> {
  const { deposit, member, topup, rate } = crediting;
  const { fit, lockedMinor, lockedMicros, floatingMinor } = splitOf(deposit, topup);
  if (floatingMinor > 0n && !rate) throw new Refusal('provider_unavailable');
  const floatingMicros = rate ? localToMicros(floatingMinor, rate) : 0n;
  const { amountMicros, feeMicros } = takeFee(lockedMicros + floatingMicros, FEE_BPS.topup);
  const credited = await moveDeposit(tx, deposit, 'received', {
    status: 'credited',
    userId: member.id,
    topupId: topup?.id,
    fit,
    currentRate: floatingMinor > 0n ? rate : null,
    creditedMicros: amountMicros,
  });
  if (!credited) return;

  const key = postingKeyOf(deposit.id);
  const { railRef } = deposit;
  await credit(deps, tx, {
    key,
    from: SETTLEMENT,
    userId: member.id,
    kind: 'topup',
    amountMicros,
    counterparty: railCounterparty(deposit.rail, member.language),
    cardId: topup?.id,
    railRef,
  });
  const fee = { from: SETTLEMENT, to: { type: 'fees' }, amountMicros: feeMicros } as const;
  if (feeMicros > 0n) await post(tx, [{ key: `${key}:fee`, at: deps.clock.now(), moves: [fee] }]);

  if (topup) {
    const paid = await updateTopup(tx, topup.id, {
      status: 'credited',
      coveredMinor: topup.coveredMinor + lockedMinor,
      creditedMicros: topup.creditedMicros + amountMicros,
    });
    await endCard(deps, tx, topup.id, { status: 'completed', railRef });
    await publishTopup(deps, tx, paid);
  }
  const link = topup && topupLink(topup);
  await deps.events.emit(tx, 'announce', {
    userId: member.id,
    phrase: creditedPhrase(credited),
    link,
  });
}

/** Credits a `received` deposit to its member, or holds it if it has none. Safe to repeat. */
export async function settleDeposit(deps: Deps, deposit: DepositRow): Promise<void> {
  const matched = deposit.userId ? undefined : await findTopupPaidBy(deps.db, deposit);
  const userId = deposit.userId ?? matched?.userId;
  if (!userId) return holdDeposit(deps, deps.db, deposit, 'unmatched');

  const rate = await currentRate(deps, deposit.currency).catch(() => null);
  await transact(deps.db, async (tx) => {
    // Closing an account takes this lock too, so money cannot land in a closed one.
    await lockWallet(tx, userId);
    const member = await getMember(tx, userId);
    if (member.deletedAt) return holdDeposit(deps, tx, deposit, 'closedAccount');
    const topup = matched && (await lockTopup(tx, matched.id));
    await creditDeposit(deps, tx, { deposit, member, topup, rate });
  });
}

/** Payers write these, and PostgreSQL would refuse a whole page of payments for one NUL. */
const storable = (text: string | null): string | null => text?.replace(/\p{Cc}/gu, ' ') ?? null;

/**
 * The one way in for money, fed only by a provider's own answers. A payment is written down before
 * anything else is tried, so whatever fails afterwards is left for the sweep and never lost.
 */
export async function receiveDeposits(deps: Deps, reported: Reported[]): Promise<void> {
  const rows = [...reported]
    .sort((a, b) => a.paidAt.getTime() - b.paidAt.getTime())
    .map((each): NewDeposit => ({
      ...each,
      matchKey: storable(each.matchKey),
      payer: storable(each.payer),
      id: uuid(),
      status: each.localMinor > 0n ? 'received' : 'returned',
    }));
  for (const deposit of await insertDeposits(deps.db, rows)) {
    if (deposit.status !== 'received') continue;
    await settleDeposit(deps, deposit).catch((err: unknown) =>
      deps.log.warn({ err, depositId: deposit.id }, 'deposit not settled yet'),
    );
  }
}
