import {
  LIMITS,
  SECOND_MS,
  type Card,
  type ChatMessage,
  type PageQuery,
  type Sync,
  type ThreadPage,
} from '@ama/contract';
import { v7 as uuid } from 'uuid';
import { findCards, findCardsChangedSince, viewCard, type Deps } from '../../cards';
import type { Db } from '../../platform/db';
import type { EventMap } from '../../platform/events';
import { toPage } from '../../platform/paging';
import { speak } from '../../platform/phrase';
import { appendMessages, findMessages, findReader, type NewMessage } from './chat.repository';

/** A card is stamped before it commits, and servers' clocks differ, so each sync looks back a little. */
const OVERLAP_MS = 10 * SECOND_MS;

export const newMessage = (
  fields: Pick<NewMessage, 'role' | 'text' | 'requestId'> & Partial<NewMessage>,
): NewMessage => ({
  id: uuid(),
  isMarkdown: false,
  cardId: null,
  chips: [],
  steps: [],
  attachment: null,
  ...fields,
});

export async function cardsShownIn(
  db: Db,
  userId: string,
  messages: ChatMessage[],
): Promise<Card[]> {
  const ids = messages.flatMap(({ cardId }) => cardId ?? []);
  return ids.length === 0 ? [] : (await findCards(db, userId, ids)).map(viewCard);
}

export async function pageThread(
  { db }: Deps,
  userId: string,
  { before, limit }: PageQuery,
): Promise<ThreadPage> {
  const page = toPage(
    await findMessages(db, userId, { before, limit: limit + 1 }),
    limit,
    (message) => message,
  );
  return { ...page, cards: await cardsShownIn(db, userId, page.items) };
}

/** A cursor is the last `seq` seen and the time of that look. Without one, the latest page is sent. */
export async function syncThread({ db, clock }: Deps, userId: string, cursor = '0'): Promise<Sync> {
  const [after = 0, sinceMs = 0] = cursor.split('-').map(Number);
  const nowMs = clock.now().getTime();
  const limit = LIMITS.pageRows;
  const [found, changed] = await Promise.all([
    findMessages(db, userId, { after, limit: limit + 1 }),
    findCardsChangedSince(db, userId, new Date(Math.max(0, sinceMs - OVERLAP_MS)), limit + 1),
  ]);
  const messages = found.slice(0, limit).reverse();
  const cards = [
    ...changed.slice(0, limit).map(viewCard),
    ...(await cardsShownIn(db, userId, messages)),
  ];
  return {
    cursor: `${found[0]?.seq ?? after}-${nowMs}`,
    messages,
    cards: [...new Map(cards.map((card) => [card.id, card])).values()],
    hasGap: found.length > limit || changed.length > limit,
  };
}

/** The assistant speaks first, in the language that the member last wrote in. */
export async function announce(
  deps: Deps,
  db: Db,
  { userId, phrase, cardId, link }: EventMap['announce'],
): Promise<void> {
  const reader = await findReader(db, userId);
  if (!reader) return;
  const chips = link ? [{ label: speak(link.label, reader), href: link.href }] : [];
  const said = newMessage({
    role: 'assistant',
    requestId: null,
    text: speak(phrase, reader),
    cardId: cardId ?? null,
    chips,
  });
  for (const message of await appendMessages(db, { userId, now: deps.clock.now() }, [said])) {
    const [card] = await cardsShownIn(db, userId, [message]);
    deps.realtime.publish(db, userId, { type: 'reply', requestId: null, message, card });
  }
}
