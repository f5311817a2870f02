import type { Platform } from '../../platform/platform';
import { deleteExpiredChallenges } from './challenges.repository';
import { deleteExpiredCodes } from './codes.repository';
import { deleteExpiredSessions } from './sessions.repository';

/** Housekeeping only: each of these is refused once expired, whether or not it has been deleted. */
export async function forgetExpiredAccess({ db, clock }: Platform): Promise<void> {
  const now = clock.now();
  await deleteExpiredSessions(db, now);
  await deleteExpiredCodes(db, now);
  await deleteExpiredChallenges(db, now);
}
