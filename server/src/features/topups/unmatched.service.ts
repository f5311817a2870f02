import { fromMinor, Refusal, type UnmatchedDeposit } from '@ama/contract';
import type { Deps } from '../../cards';
import { afterCommit, type Db } from '../../platform/db';
import { getMember } from '../../platform/members';
import { collectorOf } from './collectors';
import { holdDeposit, settleDeposit } from './crediting.service';
import { findDeposit, moveDeposit } from './deposits.repository';
import type { DepositRow } from './topups.tables';

async function getDeposit(db: Db, id: string): Promise<DepositRow> {
  const deposit = await findDeposit(db, id);
  if (!deposit) throw new Refusal('not_found');
  return deposit;
}

export async function getUnmatched(db: Db, id: string): Promise<UnmatchedDeposit> {
  const deposit = await getDeposit(db, id);
  return {
    id,
    rail: deposit.rail,
    railRef: deposit.railRef,
    localAmount: fromMinor(deposit.localMinor),
    currency: deposit.currency,
    matchKey: deposit.matchKey,
    payer: deposit.payer,
    status: deposit.status,
    hasFailedReturn: deposit.failedReturns > 0,
    paidAt: deposit.paidAt.toISOString(),
  };
}

async function sendBack(deps: Deps, deposit: DepositRow): Promise<void> {
  // A refused refund keeps its id for ever, so each new attempt needs its own.
  const key = deposit.id.replaceAll('-', '') + deposit.failedReturns.toString(36);
  const status = await collectorOf(deposit.rail).sendBack(deps, deposit, key);
  if (status === 'returned') await moveDeposit(deps.db, deposit, 'returning', { status });
  if (status === 'refused') await holdDeposit(deps, deps.db, deposit, 'returnRefused');
}

/** Takes a `received` or `returning` deposit as far as it can go now. */
export const finishDeposit = (deps: Deps, deposit: DepositRow): Promise<void> =>
  deposit.status === 'returning' ? sendBack(deps, deposit) : settleDeposit(deps, deposit);

/** Records the decision in the operator's transaction. Providers are called only after it commits. */
async function decide(deps: Deps, tx: Db, id: string, change: Partial<DepositRow>): Promise<void> {
  const decided = await moveDeposit(tx, await getDeposit(tx, id), 'held', change);
  if (!decided) throw new Refusal('deposit_not_held');
  afterCommit(tx, () => deps.tasks.soon(() => finishDeposit(deps, decided)));
}

/** Credits held money to a verified member, at the current rate. */
export async function assignUnmatched(
  deps: Deps,
  tx: Db,
  id: string,
  userId: string,
): Promise<void> {
  const { deletedAt, kycStatus } = await getMember(tx, userId);
  if (deletedAt) throw new Refusal('payee_closed');
  if (kycStatus !== 'verified') throw new Refusal('not_verified');
  await decide(deps, tx, id, { status: 'received', userId });
}

/** Sends held money back to its payer. If the bank refuses, it is held and its case opened again. */
export const returnUnmatched = (deps: Deps, tx: Db, id: string): Promise<void> =>
  decide(deps, tx, id, { status: 'returning' });
