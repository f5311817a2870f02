import {
  COLLECTION_CALL,
  DEPOSIT_CALL,
  DEPOSIT_CONFIRM_CALL,
  DEPOSIT_RETURN_CALL,
  DEPOSIT_STATEMENT_CALL,
  fromMinor,
  partnerRailSchema,
  toMinor,
  type PartnerDeposit,
} from '@ama/contract';
import type { z } from 'zod';
import type { Deps } from '../../cards';
import { getMember } from '../../platform/members';
import { callPartner } from '../../providers/partner/partner.client';
import type { Collector, Reported } from './collector';

const report = (deposit: PartnerDeposit): Reported => ({
  rail: deposit.rail,
  railRef: deposit.id,
  localMinor: deposit.isReturned ? 0n : toMinor(deposit.amount),
  currency: deposit.currency,
  matchKey: deposit.matchKey,
  payer: deposit.payer,
  paidAt: new Date(deposit.paidAt),
});

export const partnerCollector: Collector = {
  name: 'partner',
  rails: partnerRailSchema.options,

  async issue(deps, topup) {
    const answer = await callPartner(deps, COLLECTION_CALL, {
      id: topup.id,
      rail: partnerRailSchema.parse(topup.rail),
      customerId: topup.userId,
      customerPhone: (await getMember(deps.db, topup.userId)).phone,
      amount: fromMinor(topup.localMinor),
      currency: topup.currency,
      expiresAt: topup.expiresAt.toISOString(),
    });
    if (answer.status === 'refused') return null;
    return { matchKey: answer.matchKey, instructions: answer.instructions };
  },

  async find(deps, id) {
    const { deposit } = await callPartner(deps, DEPOSIT_CALL, { id });
    return deposit && report(deposit);
  },

  async *statement(deps, from, to) {
    const period = { from: from.toISOString(), to: to.toISOString() };
    for (let page = 0; ; page += 1) {
      const answer = await callPartner(deps, DEPOSIT_STATEMENT_CALL, { ...period, page });
      yield answer.deposits.map(report);
      if (!answer.hasMore) return;
    }
  },

  sendBack: async (deps, { railRef }, key) =>
    (await callPartner(deps, DEPOSIT_RETURN_CALL, { id: railRef, key })).status,
};

export async function confirmPagoMovil(
  deps: Deps,
  claim: z.input<typeof DEPOSIT_CONFIRM_CALL.request>,
): Promise<Reported | null> {
  const { deposit } = await callPartner(deps, DEPOSIT_CONFIRM_CALL, claim);
  return deposit && report(deposit);
}
