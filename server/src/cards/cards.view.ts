import { isPriced, type Card } from '@ama/contract';
import type { Db } from '../platform/db';
import type { Platform } from '../platform/platform';
import type { CardRow } from './cards.tables';

export const viewCard = (card: CardRow): Card => ({
  id: card.id,
  userId: card.userId,
  kind: card.kind,
  status: card.status,
  revision: card.revision,
  payload: card.payload,
  counterparty: card.counterparty,
  terms: card.terms,
  quoteId: card.terms && isPriced(card.terms) ? card.terms.quoteId : null,
  blockedBy: card.blockedBy,
  blockedParams: card.blockedParams,
  warnings: card.warnings,
  stage: card.stage,
  failureCode: card.failureCode,
  railRef: card.railRef,
  createdAt: card.createdAt.toISOString(),
  expiresAt: card.expiresAt.toISOString(),
  endedAt: card.endedAt?.toISOString() ?? null,
});

/** Shows the card on all of the member's devices, and returns what they were shown. */
export function publishCard(
  { realtime }: Platform,
  db: Db,
  row: CardRow,
  requestId?: string,
): Card {
  const card = viewCard(row);
  realtime.publish(db, row.userId, { type: 'card.updated', card, requestId });
  return card;
}
