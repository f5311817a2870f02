import { fromMicros, Refusal } from '@ama/contract';
import { balanceOf } from '../../ledger/balances';
import { findFirstVerifiedCheck } from '../identity/identity.repository';
import { readIdentityPhoto } from '../identity/identity.service';
import { handOverLeftovers } from '../profile/leftovers.service';
import { memberNamed } from './controls.service';
import type { Desk } from './desk';

/** Money came back after its owner had left. The case's `refId` is the deleted account. */
export const closedAccountDesk: Desk = {
  async evidence({ db }, { refId, decidedAt }) {
    const check = await findFirstVerifiedCheck(db, refId);
    const amount = decidedAt ? undefined : `${fromMicros(await balanceOf(db, refId))} USD`;
    return {
      facts: { legalName: check?.legalName, birthDate: check?.birthDate, amount },
      photos: check ? ['idPhoto', 'selfie'] : [],
    };
  },

  async photo(deps, { refId }, photo) {
    const check = await findFirstVerifiedCheck(deps.db, refId);
    if (!check || (photo !== 'idPhoto' && photo !== 'selfie')) throw new Refusal('not_found');
    return readIdentityPhoto(deps, check.id, photo);
  },

  async decide(deps, tx, { id: caseId, refId: closedId }, { member = '' }) {
    const { id: userId } = await memberNamed(tx, member);
    await handOverLeftovers(deps, tx, { caseId, closedId, userId });
  },
};
