import type { Signed } from '@ama/contract';
import { failUnsentCard, findRunningCards, retryCard, type CardRow, type Deps } from '../../cards';
import type { Db } from '../../platform/db';
import { getMember } from '../../platform/members';
import type { Session } from '../../platform/platform';
import { whenSigned } from '../auth/challenges.service';
import { asSession, endSessions } from '../auth/sessions.service';
import { updateMember } from '../profile/members.repository';
import { decide } from '../shopping/orders.repository';
import { listOpenChanges } from './changes.repository';
import { FROZEN, notify, UNFROZEN } from './notices';

const MOST_HELD_CARDS = 1000;

const runningCardsOf = ({ clock }: Deps, tx: Db, userId: string): Promise<CardRow[]> =>
  findRunningCards(tx, { userId, approvedBy: clock.now(), limit: MOST_HELD_CARDS });

/** Needs no signature: an SMS code is all that someone whose phone was stolen may have. */
export const freeze = (deps: Deps, session: Session): Promise<void> =>
  asSession(deps, session, async (tx, { userId }) => {
    if ((await getMember(tx, userId)).frozenAt) return;
    await updateMember(tx, userId, { frozenAt: deps.clock.now() });
    await notify(deps, tx, userId, FROZEN);
  });

export const unfreeze = (deps: Deps, session: Session, signed: Signed): Promise<void> =>
  whenSigned(deps, session, { ...signed, intent: { purpose: 'unfreeze' } }, async (tx) => {
    const { userId } = session;
    if (!(await getMember(tx, userId)).frozenAt) return;
    await updateMember(tx, userId, { frozenAt: null });
    for (const { id, stage } of await runningCardsOf(deps, tx, userId)) {
      if (stage === 'frozen') await retryCard(deps, tx, id);
    }

    // Whoever froze it with a stolen code must not be able to do so again with the same session.
    const waiting = (await listOpenChanges(tx, userId)).filter(({ effectiveAt }) => effectiveAt);
    const isJoining = (id: string): boolean => waiting.some(({ sessionId }) => sessionId === id);
    await endSessions(deps, tx, userId, ({ id, isRestricted }) => isRestricted && !isJoining(id));
    await notify(deps, tx, userId, UNFROZEN);
  });

/** What the freeze held back was approved on a device that is now distrusted, so it is refunded. */
export async function unfreezeAfterRecovery(deps: Deps, tx: Db, userId: string): Promise<void> {
  if (!(await getMember(tx, userId)).frozenAt) return;
  const code = 'cancelled_by_recovery';
  for (const { id: cardId, sentAt, payload } of await runningCardsOf(deps, tx, userId)) {
    if (!sentAt) await failUnsentCard(deps, tx, { userId, cardId, code });
    // A shop is asked before the rail is, so its order may have begun and still be unpaid.
    else if (payload.kind === 'order' && payload.channel === 'shop') await decide(tx, cardId, code);
  }
  await updateMember(tx, userId, { frozenAt: null });
}
