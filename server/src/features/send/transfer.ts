import type { QrPayRequest, QrPayTerms, SendRequest, SendTerms } from '@ama/contract';
import assert from 'node:assert';
import type { Deps, KindCard, Outcome } from '../../cards';
import { forgetAccount } from '../recipients/recipients.service';
import { payOut } from './payout.service';

type TransferCard = KindCard<SendRequest | QrPayRequest, SendTerms | QrPayTerms, unknown>;

/** Carries a send or a QR payment over its rail. One to a member never leaves the ledger. */
export async function executeTransfer(deps: Deps, card: TransferCard): Promise<Outcome<never>> {
  const { terms } = card;
  assert('rail' in terms.route);
  const { rail } = terms.route;
  const { name: holderName, account } = terms.counterparty;
  const fromCode = terms.kind === 'qrPay' && { reference: terms.reference, charge: terms.charge };
  const outcome = await payOut(deps, card, { rail, holderName, ...fromCode });
  if (outcome.status !== 'failed' || outcome.code !== 'payout_holder_changed') return outcome;
  return { ...outcome, apply: (tx) => forgetAccount(deps, tx, card.userId, { rail, account }) };
}
