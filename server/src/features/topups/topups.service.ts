import {
  fromMinor,
  MINUTE_MS,
  Refusal,
  SECOND_MS,
  type ErrorCode,
  type Topup,
  type TopupClaim,
} from '@ama/contract';
import { endCard, type Deps } from '../../cards';
import { addMs } from '../../platform/clock';
import { transact } from '../../platform/db';
import { getMember } from '../../platform/members';
import { takeTry } from '../../platform/throttle';
import { collectorOf } from './collectors';
import { receiveDeposits, settleDeposit } from './crediting.service';
import { findDepositsByRef, moveDeposit } from './deposits.repository';
import { confirmPagoMovil } from './partner.collector';
import { catchUpTo } from './reconciling.service';
import { findLatestTopup, findOpenTopups, findTopup, lockTopup } from './topups.repository';
import type { DepositRow, TopupRow } from './topups.tables';
import { viewTopup } from './topups.view';

/** Banks charge for each look-up, and a reference should not be found by guessing. */
const CLAIM_TRIES = { max: 10, windowMs: 10 * MINUTE_MS };
const RECHECK_MS = 5 * SECOND_MS;

async function getOwnTopup({ db }: Deps, userId: string, id: string): Promise<TopupRow> {
  const topup = await findTopup(db, id);
  if (topup?.userId !== userId) throw new Refusal('not_found');
  return topup;
}

export const getTopup = async (deps: Deps, userId: string, id: string): Promise<Topup> =>
  viewTopup(deps.db, await getOwnTopup(deps, userId, id));

export async function getLatestTopup({ db }: Deps, userId: string): Promise<Topup | undefined> {
  const latest = await findLatestTopup(db, userId);
  return latest && viewTopup(db, latest);
}

export const listOpenTopups = async ({ db }: Deps, userId: string): Promise<Topup[]> =>
  Promise.all((await findOpenTopups(db, userId)).map((topup) => viewTopup(db, topup)));

/** As `getTopup`, after a look at the statement if nobody has just had one. */
export async function checkTopup(deps: Deps, userId: string, id: string): Promise<Topup> {
  const { rail } = await getOwnTopup(deps, userId, id);
  await catchUpTo(deps, collectorOf(rail), addMs(deps.clock.now(), -RECHECK_MS));
  return getTopup(deps, userId, id);
}

/** Ends the locked rate of an unpaid top-up. Its row is taken before its card, as a credit does. */
export const closeTopup = (deps: Deps, id: string, code: ErrorCode): Promise<unknown> =>
  transact(deps.db, async (tx) => {
    await lockTopup(tx, id);
    return endCard(deps, tx, id, { status: 'failed', code });
  });

export async function cancelTopup(deps: Deps, userId: string, id: string): Promise<Topup> {
  await getOwnTopup(deps, userId, id);
  await closeTopup(deps, id, 'topup_cancelled');
  return getTopup(deps, userId, id);
}

/** Money paid before its top-up existed was held. The claim says whose it is. */
async function releaseHeld(deps: Deps, held: DepositRow): Promise<DepositRow | undefined> {
  return transact(deps.db, async (tx) => {
    await deps.events.emit(tx, 'case.withdrawn', { kind: 'topup', refId: held.id });
    return moveDeposit(tx, held, 'held', { status: 'received' });
  });
}

/** "I paid". The payer must be the member's own phone, so nobody can claim another's receipt. */
export async function claimTopup(
  deps: Deps,
  userId: string,
  id: string,
  { reference, amount }: TopupClaim,
): Promise<Topup> {
  const topup = await getOwnTopup(deps, userId, id);
  if (topup.rail !== 'pagoMovil') throw new Refusal('invalid_request');
  if (!(await takeTry(deps, `topup-claim:${userId}`, CLAIM_TRIES))) {
    throw new Refusal('too_many_claims');
  }
  const reported = await confirmPagoMovil(deps, {
    reference,
    amount: amount ?? fromMinor(topup.localMinor),
    payerPhone: (await getMember(deps.db, userId)).phone,
  });
  if (!reported) throw new Refusal('payment_not_found');

  await receiveDeposits(deps, [reported]);
  const [known] = await findDepositsByRef(deps.db, [reported.rail], [reported.railRef]);
  const deposit = known?.status === 'held' ? await releaseHeld(deps, known) : known;
  if (deposit?.status === 'received') await settleDeposit(deps, deposit);
  else if (deposit?.topupId !== id) throw new Refusal('payment_already_used');
  return getTopup(deps, userId, id);
}
