import { withdrawCards } from '../../cards';
import type { Db } from '../../platform/db';
import { getMember, type Member } from '../../platform/members';
import type { Platform } from '../../platform/platform';
import { listKeys } from '../devices/keys.repository';
import { revokeAllAccess } from '../devices/revoking.service';
import { isIdentityWanted } from '../identity/identity.service';
import { updateMember } from '../profile/members.repository';

/**
 * Whether someone has made the account theirs, with a key or with an identity check that stands.
 * Revoked keys count: losing the last one must not make an SMS code enough.
 */
export const isClaimed = async (db: Db, userId: string): Promise<boolean> =>
  (await listKeys(db, userId)).length > 0 ||
  !(await isIdentityWanted(db, await getMember(db, userId)));

/**
 * An unclaimed account holds no money and has no owner to tell from a stranger. So whoever signs in
 * to it begins again, and neither finds what an earlier visitor left nor shares it with them.
 */
export async function restartSignUp(
  platform: Platform,
  tx: Db,
  userId: string,
  { country, language }: Pick<Member, 'country' | 'language'>,
): Promise<void> {
  await withdrawCards(platform, tx, userId);
  await revokeAllAccess(platform, tx, userId, null);
  await platform.events.emit(tx, 'member.erased', { userId });
  await updateMember(tx, userId, { country, language, city: '' });
}
