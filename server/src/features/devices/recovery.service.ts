import { Refusal } from '@ama/contract';
import { lockWallet } from '../../ledger/balances';
import type { Db } from '../../platform/db';
import type { Platform, Session } from '../../platform/platform';
import { closeCheck, fileCheck, type Submission, type Verdict } from '../identity/identity.service';
import { findChange, updateChange } from './changes.repository';
import { startWait } from './changes.service';
import { fileRequest, type JoinRequest } from './joining.service';
import { notify, RECOVERY_STARTED } from './notices';

const OPENING = { kind: 'recovery', status: 'inReview', code: null } as const;

/** Always goes to an operator, in sandbox mode too, and tells the old devices at once. */
export const startRecovery = (
  platform: Platform,
  session: Session,
  request: JoinRequest,
  submission: Submission,
): Promise<void> =>
  fileRequest(platform, session, request, OPENING, async (tx, { id, userId }) => {
    await fileCheck(platform, tx, { id, userId, purpose: 'recovery' }, submission);
    const opened = { kind: 'recovery', refId: id, userId, reason: 'recovery' } as const;
    await platform.events.emit(tx, 'case.opened', opened);
    await notify(platform, tx, userId, RECOVERY_STARTED);
  });

/** An operator's match of the new check against the first. Approving starts the 24 hours. */
export async function decideRecovery(
  platform: Platform,
  tx: Db,
  id: string,
  verdict: Verdict,
): Promise<void> {
  const { userId } = await closeCheck(platform, tx, { id, purpose: 'recovery' }, verdict);
  await lockWallet(tx, userId);
  const change = await findChange(tx, id);
  if (change?.status !== 'inReview') throw new Refusal('review_closed');
  if (verdict.isApproved) await startWait(platform, tx, change);
  else await updateChange(tx, id, { status: 'rejected', reason: verdict.reason });
  platform.realtime.changed(tx, userId, 'devices');
}
