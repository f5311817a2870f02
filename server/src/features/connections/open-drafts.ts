import { CARD_TTL_MS, isOpen, type ConnectionKind, type OutboundRequest } from '@ama/contract';
import { findCardsChangedSince } from '../../cards';
import { addMs } from '../../platform/clock';
import type { Db } from '../../platform/db';
import type { Platform } from '../../platform/platform';

/** More cards than the message limit lets a member make in a card's lifetime. */
const MAX_RECENT_CARDS = 2000;

/** A member's drafts for one connection that still wait for Send, latest first. */
export async function findOpenDrafts(
  { clock }: Platform,
  db: Db,
  userId: string,
  kind: ConnectionKind,
): Promise<(OutboundRequest & { id: string })[]> {
  const since = addMs(clock.now(), -CARD_TTL_MS);
  const cards = await findCardsChangedSince(db, userId, since, MAX_RECENT_CARDS);
  return cards
    .filter(isOpen)
    .flatMap(({ id, payload }) =>
      payload.kind === 'outboundMessage' && payload.channel === kind ? { ...payload, id } : [],
    );
}
