import { refundStuckOrder, retryStuckOrder } from '../shopping/refunds.service';
import { stuckPaymentDesk } from './card.desks';
import type { Desk } from './desk';

export const stuckOrderDesk: Desk = {
  // An order has the id of the card that paid for it.
  async evidence(deps, row) {
    const { facts, photos } = await stuckPaymentDesk.evidence(deps, row);
    return { facts: { ...facts, problem: row.cause }, photos };
  },
  decide: (deps, tx, { refId }, { outcome }) =>
    (outcome === 'refund' ? refundStuckOrder : retryStuckOrder)(deps, tx, refId),
};
