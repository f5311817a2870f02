import {
  payableCode,
  Refusal,
  RESOLVE_CHARGE_CALL,
  toMinor,
  type PayableCode,
  type QrPayRequest,
  type QrPayTerms,
} from '@ama/contract';
import type { CardKindModule, Deps } from '../../cards';
import type { Member } from '../../platform/members';
import { callPartner } from '../../providers/partner/partner.client';
import {
  accountPayee,
  countLookup,
  heldAccountPayee,
  resolveMember,
} from '../recipients/lookup.service';
import type { Payee } from '../recipients/recipients.service';
import { offerTransfer } from '../send/pricing.service';
import { executeTransfer } from '../send/transfer';

/** What a code asks for, once its payee is known. */
interface Demand {
  payee: Payee;
  amount: string | null;
  isAmountLocked: boolean;
  reference: string | null;
}

async function chargeDemand(deps: Deps, payer: Member, location: string): Promise<Demand> {
  const { charge } = await callPartner(deps, RESOLVE_CHARGE_CALL, { location });
  if (!charge) throw new Refusal('qr_charge_unknown');
  if (charge.status === 'paid') throw new Refusal('qr_already_paid');
  if (charge.status === 'expired') throw new Refusal('qr_expired');
  const amount = toMinor(charge.amount) > 0n ? charge.amount : null;
  return {
    payee: await heldAccountPayee(deps, payer, { rail: 'pix', account: charge.key }, charge.holder),
    amount,
    isAmountLocked: amount !== null && !charge.canChangeAmount,
    reference: charge.txid,
  };
}

async function demandOf(deps: Deps, payer: Member, code: PayableCode): Promise<Demand> {
  await countLookup(deps, payer);
  if (code.scheme === 'pix-dynamic') return chargeDemand(deps, payer, code.url);
  const { scheme, key, amount, reference } = code;
  const payee = await (scheme === 'member'
    ? resolveMember(deps, payer, key)
    : accountPayee(deps, payer, { rail: scheme === 'breb' ? 'breb' : 'pix', account: key }));
  return { payee, amount, isAmountLocked: amount !== null, reference };
}

export const qrPayKind: CardKindModule<QrPayRequest, QrPayTerms> = {
  kind: 'qrPay',
  funding: 'payment',
  async prepare(deps, member, request) {
    const code = payableCode(request.code);
    const { payee, amount, isAmountLocked, reference } = await demandOf(deps, member, code);
    const asked = request.amount
      ? { amount: request.amount, currency: request.currency ?? code.currency }
      : { amount: amount ?? undefined, currency: code.currency };
    const isChanged =
      asked.currency !== code.currency || toMinor(asked.amount ?? '0') !== toMinor(amount ?? '0');
    if (isAmountLocked && isChanged) throw new Refusal('qr_amount_locked');

    const { terms, ...offer } = await offerTransfer(deps, member, payee, asked);
    return { ...offer, terms: terms && { ...terms, isAmountLocked, reference, charge: code.url } };
  },
  execute: executeTransfer,
};
