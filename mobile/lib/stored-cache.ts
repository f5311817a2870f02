import { isOpen, type Card } from '@ama/contract';
import type { PersistedClient } from '@tanstack/react-query-persist-client';
import { EMPTY_THREAD, tailOf, type Thread } from './thread-data';

type StoredQuery = PersistedClient['clientState']['queries'][number];

/** However long the chat grows, the app starts by reading only this much of it. */
const STORED_MESSAGES = 100;

/** What stays readable offline, by the first segment of its key. Alerts are never stored. */
const STORED_KEYS: unknown[] = [
  'health',
  'me',
  'wallet',
  'thread',
  'cards',
  'declines',
  'activity',
  'recipients',
  'orders',
  'holdings',
  'topups',
];

export const isStored = (queryKey: readonly unknown[], data: unknown): boolean =>
  data !== undefined && STORED_KEYS.includes(queryKey[0]);

// The last good answer is stored as such, even if a later refetch failed.
const holding = (query: StoredQuery, data: unknown): StoredQuery => ({
  ...query,
  state: { ...query.state, data, status: 'success', error: null, fetchFailureReason: null },
});

/** The cache as it is written to the device: the thread's tail and only the cards that it needs. */
export function serializeCache(client: PersistedClient): string {
  const all = client.clientState.queries;
  const whole = all.find(({ queryKey }) => queryKey[0] === 'thread')?.state.data as
    Thread | undefined;
  const thread = tailOf(whole ?? EMPTY_THREAD, STORED_MESSAGES);
  const shownCardIds = new Set(thread.messages.map(({ cardId }) => cardId));
  const isNeeded = (card: Card): boolean => shownCardIds.has(card.id) || isOpen(card);

  const queries = all
    .filter(({ queryKey, state }) => queryKey[0] !== 'cards' || isNeeded(state.data as Card))
    .map((query) => holding(query, query.queryKey[0] === 'thread' ? thread : query.state.data));
  return JSON.stringify({ ...client, clientState: { mutations: [], queries } });
}
