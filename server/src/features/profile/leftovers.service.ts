import { fromMicros, Refusal } from '@ama/contract';
import { memberAccount } from '../../ledger/accounts';
import { lockWallet } from '../../ledger/balances';
import { credit } from '../../ledger/credits';
import type { Db } from '../../platform/db';
import { getMember } from '../../platform/members';
import type { Phrase } from '../../platform/phrase';
import type { Platform } from '../../platform/platform';
import { SMALLEST_PAYOUT_MICROS } from './deletion.service';
import { findClosedWallets } from './leftovers.repository';

const handedOver =
  (amountUsd: string): Phrase =>
  (voice) => {
    const amount = voice.money(amountUsd);
    return {
      en: `${amount} came back to the account that you deleted. It is now in your balance.`,
      es: `Se devolvieron ${amount} a la cuenta que eliminaste. Ya están en tu saldo.`,
      pt: `${amount} foram devolvidos à conta que você excluiu. O valor já está no seu saldo.`,
    };
  };

/** Deleted accounts that hold more than they could have been deleted with. */
export const listOwedLeavers = (db: Db): Promise<{ userId: string }[]> =>
  findClosedWallets(db, SMALLEST_PAYOUT_MICROS);

/** Moves all that a deleted account holds to the account that its owner has opened since. */
export async function handOverLeftovers(
  platform: Platform,
  tx: Db,
  { caseId, closedId, userId }: { caseId: string; closedId: string; userId: string },
): Promise<void> {
  const amountMicros = await lockWallet(tx, closedId);
  await lockWallet(tx, userId);
  const { deletedAt, kycStatus } = await getMember(tx, userId);
  if (deletedAt) throw new Refusal('payee_closed');
  if (kycStatus !== 'verified') throw new Refusal('not_verified');
  const from = memberAccount(closedId);
  const arrival = { key: `${caseId}:handover`, from, userId, amountMicros };
  if (!(await credit(platform, tx, { ...arrival, kind: 'refund' }))) return;
  const phrase = handedOver(fromMicros(amountMicros));
  await platform.events.emit(tx, 'announce', { userId, phrase });
}
