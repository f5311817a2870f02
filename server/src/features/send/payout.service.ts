import {
  DAY_MS,
  MINUTE_MS,
  PAYOUT_CALL,
  RAILS,
  SECOND_MS,
  type Arrival,
  type PayoutOrder,
  type PricedTerms,
} from '@ama/contract';
import type { Deps, Outcome } from '../../cards';
import { callPartner } from '../../providers/partner/partner.client';

export interface PayoutCard {
  id: string;
  sentAt: Date | null;
  terms: Pick<PricedTerms, 'counterparty' | 'receiveAmount' | 'receiveCurrency'>;
}

export type PayoutRoute = Pick<PayoutOrder, 'rail'> &
  Partial<Pick<PayoutOrder, 'account' | 'holderName' | 'reference' | 'charge'>>;

/** How long a payout may take before the member is told that it is late. */
const PATIENCE_MS: Record<Arrival, number> = {
  now: 0,
  seconds: 20 * SECOND_MS,
  minutes: 30 * MINUTE_MS,
  businessDay: 4 * DAY_MS,
};

/**
 * Pays what the card's terms promise, to the account that they name. The card's id is the key, so
 * calling again only asks how the payout stands. It throws when the answer is unknown.
 */
export async function payOut(
  deps: Deps,
  card: PayoutCard,
  route: PayoutRoute,
): Promise<Outcome<never>> {
  const { counterparty, receiveAmount: amount, receiveCurrency: currency } = card.terms;
  const {
    rail,
    account = counterparty.account,
    holderName = null,
    reference = null,
    charge = null,
  } = route;
  const order = { key: card.id, rail, account, holderName, amount, currency, reference, charge };
  const state = await callPartner(deps, PAYOUT_CALL, order);
  if (state.status === 'completed') return state;
  if (state.status === 'refused') return { status: 'failed', code: `payout_${state.reason}` };
  const waitedMs = deps.clock.now().getTime() - (card.sentAt?.getTime() ?? Infinity);
  const isLate = waitedMs > PATIENCE_MS[RAILS[rail].arrival];
  return { status: 'pending', stage: isLate ? 'delayed' : 'sending' };
}
