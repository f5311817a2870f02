import { isOpen, Refusal, type Card } from '@ama/contract';
import { eq, inArray, lte, type SQL } from 'drizzle-orm';
import { databaseError, type Db } from '../platform/db';
import type { Platform } from '../platform/platform';
import { findCard, isOpenCard, updateCards } from './cards.repository';
import { cards, type CardRow } from './cards.tables';
import { publishCard, viewCard } from './cards.view';

async function closeOpenCards(
  platform: Platform,
  db: Db,
  conditions: (SQL | undefined)[],
  ending: Pick<CardRow, 'status'> & Partial<Pick<CardRow, 'decisionId'>>,
): Promise<CardRow[]> {
  const now = platform.clock.now();
  const closed = await updateCards(db, [isOpenCard, ...conditions], {
    ...ending,
    ...{ blockedBy: null, blockedParams: null, dueAt: null, endedAt: now, changedAt: now },
  });
  for (const card of closed) publishCard(platform, db, card, ending.decisionId ?? undefined);
  return closed;
}

export const expireCards = (platform: Platform, ids: string[]): Promise<CardRow[]> =>
  closeOpenCards(
    platform,
    platform.db,
    [inArray(cards.id, ids), lte(cards.expiresAt, platform.clock.now())],
    { status: 'expired' },
  );

/** A member's own card, expired first if its time is up. Another member's does not exist. */
export async function getCard(platform: Platform, userId: string, id: string): Promise<CardRow> {
  const card = await findCard(platform.db, id);
  if (card?.userId !== userId) throw new Refusal('not_found');
  if (!isOpen(card) || card.expiresAt > platform.clock.now()) return card;
  const [expired] = await expireCards(platform, [id]);
  return expired ?? getCard(platform, userId, id);
}

export async function getOpenCard(
  platform: Platform,
  userId: string,
  id: string,
): Promise<CardRow> {
  const card = await getCard(platform, userId, id);
  if (!isOpen(card)) throw new Refusal('card_not_open');
  return card;
}

/** For a statement that stores a `decisionId`: one request cannot decide two cards. */
export function refuseReusedDecision(thrown: unknown): never {
  const isReused = databaseError(thrown)?.constraint === 'one_card_a_decision';
  throw isReused ? new Refusal('request_id_reused') : thrown;
}

/** Withdraws these cards of a member's, or all of their open ones. Others are left as they are. */
export const withdrawCards = (
  platform: Platform,
  db: Db,
  userId: string,
  ids?: string[],
): Promise<CardRow[]> =>
  closeOpenCards(platform, db, [eq(cards.userId, userId), ids && inArray(cards.id, ids)], {
    status: 'withdrawn',
  });

export async function declineCard(
  platform: Platform,
  userId: string,
  cardId: string,
  requestId: string,
): Promise<Card> {
  const before = await getCard(platform, userId, cardId);
  if (before.decisionId === requestId) {
    if (before.status !== 'withdrawn') throw new Refusal('request_id_reused');
    return publishCard(platform, platform.db, before, requestId);
  }
  const [card] = await closeOpenCards(platform, platform.db, [eq(cards.id, cardId)], {
    status: 'withdrawn',
    decisionId: requestId,
  }).catch(refuseReusedDecision);
  if (!card) throw new Refusal('card_not_open');
  return viewCard(card);
}
