import { CASE_PHOTOS, Refusal, type Evidence } from '@ama/contract';
import { decideRecovery } from '../devices/recovery.service';
import { decideIdentity, getIdentityCheck, readIdentityPhoto } from '../identity/identity.service';
import type { Desk } from './desk';

const deskFor = (decide: typeof decideIdentity): Desk => ({
  async evidence({ db }, { refId }): Promise<Evidence> {
    const { check, first } = await getIdentityCheck(db, refId);
    const facts = { legalName: check.legalName, birthDate: check.birthDate };
    if (!first) return { facts, photos: ['idPhoto', 'selfie'] };
    return {
      facts: { ...facts, firstLegalName: first.legalName, firstBirthDate: first.birthDate },
      photos: [...CASE_PHOTOS],
    };
  },

  async photo(deps, { refId }, photo): Promise<Buffer> {
    if (photo === 'idPhoto' || photo === 'selfie') return readIdentityPhoto(deps, refId, photo);
    const { first } = await getIdentityCheck(deps.db, refId);
    if (!first) throw new Refusal('not_found');
    return readIdentityPhoto(deps, first.id, photo === 'firstSelfie' ? 'selfie' : 'idPhoto');
  },

  decide: (deps, tx, { refId }, { outcome, reason }) =>
    decide(deps, tx, refId, { isApproved: outcome !== 'reject', reason }),
});

export const identityDesk = deskFor(decideIdentity);
export const recoveryDesk = deskFor(decideRecovery);
