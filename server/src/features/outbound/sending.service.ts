import { MINUTE_MS, type ErrorCode, type OutboundTerms } from '@ama/contract';
import type { Deps, Outcome } from '../../cards';
import { addMs } from '../../platform/clock';
import { InboxFault, type FaultReason } from '../../providers/inboxes/fault';
import { findActiveConnection } from '../connections/connections.repository';
import type { ConnectionRow } from '../connections/connections.tables';
import { requireProvider } from '../connections/providers';
import { findRoom } from '../connections/rooms.repository';
import { withAccess } from '../connections/tokens.service';
import { claimSend, markSent } from './outbound.repository';
import type { SendRow } from './outbound.tables';

/** Longer than any attempt that is still alive can take. */
const ATTEMPT_MS = 5 * MINUTE_MS;

const FAILURES: Record<FaultReason, ErrorCode> = {
  unauthorized: 'connection_revoked',
  unreachable: 'connection_unreachable',
  rejected: 'send_rejected',
  unconfirmed: 'send_unconfirmed',
};

/** Everything that leaves is taken from the signed terms. */
async function deliver(deps: Deps, connection: ConnectionRow, terms: OutboundTerms): Promise<void> {
  const { cardId, channel, counterparty, from, subject, text, thread, event } = terms;
  if (channel === 'messaging') {
    const room = await findRoom(deps.db, thread ?? '');
    if (room?.inviter !== connection.account) throw new InboxFault('rejected');
    return requireProvider(deps, channel).send(room.id, cardId, text);
  }
  return withAccess(deps, connection, (access) =>
    event
      ? requireProvider(deps, 'calendar').calendar.add(access, {
          uid: cardId,
          title: text,
          startsAt: new Date(event.startsAt),
          endsAt: new Date(event.endsAt),
          createdAt: deps.clock.now(),
        })
      : requireProvider(deps, 'email').mailbox.send(access, {
          key: cardId,
          fromName: from.name,
          to: counterparty.account,
          subject: subject ?? '',
          text,
          inReplyTo: thread,
        }),
  );
}

function outcomeOfEarlier({ startedAt, isSent }: SendRow, now: Date): Outcome {
  if (isSent) return { status: 'completed' };
  const isAbandoned = now >= addMs(startedAt, ATTEMPT_MS);
  return isAbandoned ? { status: 'failed', code: 'send_unconfirmed' } : { status: 'pending' };
}

/**
 * Sends at most once. Unlike a payout it is never tried again: a message that arrives twice, or
 * hours late, is worse than one that the member is told did not go.
 */
export async function sendDraft(
  deps: Deps,
  userId: string,
  terms: OutboundTerms,
): Promise<Outcome> {
  const connection = await findActiveConnection(deps.db, userId, terms.channel);
  const earlier = await claimSend(deps.db, terms.cardId, deps.clock.now());
  if (earlier) return outcomeOfEarlier(earlier, deps.clock.now());
  if (connection?.id !== terms.connectionId) return { status: 'failed', code: 'not_connected' };
  try {
    await deliver(deps, connection, terms);
  } catch (error) {
    if (error instanceof InboxFault) return { status: 'failed', code: FAILURES[error.reason] };
    throw error;
  }
  await markSent(deps.db, terms.cardId);
  return { status: 'completed' };
}
