import type { QrPayRequest, QrPayTerms, SendRequest, SendTerms } from '@ama/contract';
import type { Deps, KindCard, Outcome } from '../../cards';
import { forgetAccount } from '../recipients/recipients.service';
import { payOut } from './payout.service';

type TransferCard = KindCard<SendRequest | QrPayRequest, SendTerms | QrPayTerms, unknown>;

/** Carries out a send or a QR payment. To a member, the ledger's posting is all there is to do. */
export async function executeTransfer(deps: Deps, card: TransferCard): Promise<Outcome<never>> {
  const { terms } = card;
  if ('memberId' in terms.route) return { status: 'completed' };
  const { rail } = terms.route;
  const { name: holderName, account } = terms.counterparty;
  const fromCode = terms.kind === 'qrPay' && { reference: terms.reference, charge: terms.charge };
  const outcome = await payOut(deps, card, { rail, holderName, ...fromCode });
  if (outcome.status !== 'failed' || outcome.code !== 'payout_holder_changed') return outcome;
  return { ...outcome, apply: (tx) => forgetAccount(deps, tx, card.userId, { rail, account }) };
}
