import { FEE_BPS, fromMinor, MICROS_PER_CENT, type Money } from '@ama/contract';
import type { Deps } from '../../../../cards';
import { balanceOf } from '../../../../ledger/balances';
import type { Payee } from '../../../recipients/recipients.service';
import { findLastSend } from '../../records.repository';

const BPS = 10_000n;

/** The most that the balance can send once the fee is added. */
export async function wholeBalance({ db }: Deps, payee: Payee): Promise<Money | null> {
  const cents = (await balanceOf(db, payee.userId)) / MICROS_PER_CENT;
  const most = (cents * BPS) / (BPS + BigInt(payee.rail ? FEE_BPS.rail : FEE_BPS.member));
  return most > 0n ? { amount: fromMinor(most), currency: 'USD' } : null;
}

/** What the member last sent to this payee, in the currency that they asked for then. */
export async function lastAmount({ db }: Deps, payee: Payee): Promise<Money | null> {
  const { amount, currency } = (await findLastSend(db, payee.userId, payee)) ?? {};
  return amount && currency ? { amount, currency } : null;
}
