import { Refusal, type Country, type ProfileEdit, type User } from '@ama/contract';
import { withdrawCards } from '../../cards';
import { lockWallet } from '../../ledger/balances';
import type { Db } from '../../platform/db';
import { getMember, type Member } from '../../platform/members';
import type { Platform, Session } from '../../platform/platform';
import { asSession } from '../auth/sessions.service';
import { isIdentityWanted } from '../identity/identity.service';
import { updateMember } from './members.repository';

export const viewMember = (member: Member): User => ({
  id: member.id,
  phone: member.phone,
  handle: member.handle,
  name: member.name,
  country: member.country,
  city: member.city,
  language: member.language,
  kycStatus: member.kycStatus,
  isFrozen: member.frozenAt !== null,
  createdAt: member.createdAt.toISOString(),
});

export const describeMember = async ({ db }: Platform, userId: string): Promise<User> =>
  viewMember(await getMember(db, userId));

export const editProfile = (
  platform: Platform,
  session: Session,
  edit: ProfileEdit,
): Promise<User> =>
  asSession(platform, session, async (tx, { userId }) => {
    const member = await getMember(tx, userId);
    const { city = member.city, language = member.language, country = member.country } = edit;
    if (country !== member.country && !(await isIdentityWanted(tx, member))) {
      throw new Refusal('country_fixed');
    }
    platform.realtime.changed(tx, userId, 'me');
    return viewMember(await updateMember(tx, userId, { city, language, country }));
  });

/** For operators. Open cards were prepared under the old country's rules, so they are withdrawn. */
export async function changeCountry(
  platform: Platform,
  tx: Db,
  userId: string,
  country: Country,
): Promise<void> {
  if ((await getMember(tx, userId)).deletedAt) throw new Refusal('not_found');
  await lockWallet(tx, userId);
  await updateMember(tx, userId, { country });
  await withdrawCards(platform, tx, userId);
  platform.realtime.changed(tx, userId, 'me');
}
