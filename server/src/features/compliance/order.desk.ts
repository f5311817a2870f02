import { afterCommit } from '../../platform/db';
import { followOrder } from '../shopping/following.service';
import { findOrder } from '../shopping/orders.repository';
import { stuckPaymentDesk } from './card.desks';
import type { Desk } from './desk';

export const stuckOrderDesk: Desk = {
  // An order has the id of the card that paid for it.
  async evidence(deps, row) {
    const { facts, photos } = await stuckPaymentDesk.evidence(deps, row);
    return { facts: { ...facts, problem: row.cause }, photos };
  },
  async decide(deps, tx, { refId }) {
    const order = await findOrder(tx, refId);
    if (order) afterCommit(tx, () => deps.tasks.soon(() => followOrder(deps, order)));
  },
};
