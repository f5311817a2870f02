import { assignUnmatched, getUnmatched, returnUnmatched } from '../topups/unmatched.service';
import { memberNamed } from './controls.service';
import type { Desk } from './desk';

export const topupDesk: Desk = {
  async evidence({ db }, { refId }) {
    const deposit = await getUnmatched(db, refId);
    const facts = {
      payer: deposit.payer ?? undefined,
      account: deposit.matchKey ?? undefined,
      amount: `${deposit.localAmount} ${deposit.currency}`,
      rail: deposit.rail,
      reference: deposit.railRef,
      problem: deposit.hasFailedReturn ? 'The bank refused to send it back' : undefined,
    };
    return { facts, photos: [] };
  },

  async decide(deps, tx, { refId }, { outcome, member = '' }) {
    if (outcome === 'return') await returnUnmatched(deps, tx, refId);
    else await assignUnmatched(deps, tx, refId, (await memberNamed(tx, member)).id);
  },
};
