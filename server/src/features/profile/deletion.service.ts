import {
  DELETION_BLOCKERS,
  FEE_BPS,
  fromMicros,
  priceDollars,
  Refusal,
  toMicros,
  type DeletionBlocker,
  type DeletionCheck,
  type Signed,
} from '@ama/contract';
import { findRunningCards, withdrawCards } from '../../cards';
import { balanceOf } from '../../ledger/balances';
import type { Db } from '../../platform/db';
import { getMember } from '../../platform/members';
import type { Platform, Session } from '../../platform/platform';
import { whenSigned } from '../auth/challenges.service';
import { revokeAllAccess } from '../devices/revoking.service';
import { withdrawSignUp } from '../identity/identity.service';
import { hasFollowedOrder } from '../shopping/orders.repository';
import { hasHoldings } from '../stocks/stocks.service';
import { countUndeliveredOrders } from '../store/orders.repository';
import { updateMember } from './members.repository';

/** One cent to a bank, with its fee. Less than this cannot be taken out. */
export const SMALLEST_PAYOUT_MICROS = toMicros(priceDollars('0.01', FEE_BPS.rail).totalUsd);

export async function checkDeletion(
  { clock }: Platform,
  db: Db,
  userId: string,
): Promise<DeletionCheck> {
  const balanceMicros = await balanceOf(db, userId);
  const running = await findRunningCards(db, { userId, approvedBy: clock.now(), limit: 1 });
  const isBlockedBy: Record<DeletionBlocker, boolean> = {
    frozen: (await getMember(db, userId)).frozenAt !== null,
    holdings: await hasHoldings(db, userId),
    inFlight: running.length > 0,
    orders: await hasFollowedOrder(db, userId),
    storeOrders: (await countUndeliveredOrders(db, userId)) > 0,
    balance: balanceMicros >= SMALLEST_PAYOUT_MICROS,
  };
  return {
    blockers: DELETION_BLOCKERS.filter((blocker) => isBlockedBy[blocker]),
    balanceUsd: fromMicros(balanceMicros),
  };
}

/** The financial record stays, and so does the handle, so that an old QR code pays no stranger. */
export const deleteAccount = (
  platform: Platform,
  session: Session,
  signed: Signed,
): Promise<void> =>
  whenSigned(platform, session, { ...signed, intent: { purpose: 'deleteAccount' } }, async (tx) => {
    const { userId } = session;
    const { blockers } = await checkDeletion(platform, tx, userId);
    if (blockers.includes('frozen')) throw new Refusal('account_frozen');
    if (blockers.length > 0) throw new Refusal('wallet_not_empty');

    await withdrawCards(platform, tx, userId);
    await withdrawSignUp(platform, tx, userId);
    await revokeAllAccess(platform, tx, userId, null);
    await platform.events.emit(tx, 'member.erased', { userId });
    const deletedAt = platform.clock.now();
    await updateMember(tx, userId, { phone: `deleted:${userId}`, city: '', deletedAt });
  });
