import type { ChatMessage } from '@ama/contract';
import { fetchMessages, fetchSync } from '@/services/chat.service';
import { rememberCard } from './card-cache';
import { queryClient } from './query-client';
import { EMPTY_THREAD, THREAD_KEY, withMessages, type Thread } from './thread-data';

// Read after every wait, because the socket adds messages while a fetch is under way.
const current = (): Thread => queryClient.getQueryData<Thread>(THREAD_KEY) ?? EMPTY_THREAD;

export function rememberMessages(messages: ChatMessage[]): void {
  queryClient.setQueryData(THREAD_KEY, withMessages(current(), messages));
}

async function loadNewestPage(cursor: string): Promise<Thread> {
  const { items, cards, next } = await fetchMessages();
  void queryClient.invalidateQueries({ queryKey: ['cards'] });
  cards.forEach(rememberCard);
  const newestSeq = items[0]?.seq ?? 0;
  const messages = current().messages.filter(({ seq }) => seq > newestSeq);
  return withMessages({ messages, next, cursor }, items);
}

/** The thread brought up to date: what was missed since its cursor, or else its newest page. */
export async function syncThread(): Promise<Thread> {
  const after = current().cursor ?? undefined;
  const { cursor, messages, cards, hasGap } = await fetchSync(after);
  if (hasGap || after === undefined) return loadNewestPage(cursor);
  cards.forEach(rememberCard);
  const thread = current();
  // Anything older than the run would leave a hole in it. Paging finds those in order.
  const unbroken = messages.filter(({ seq }) => seq >= (thread.next ?? 0));
  return withMessages({ ...thread, cursor }, unbroken);
}

export async function loadOlderMessages(): Promise<void> {
  const before = current().next;
  if (before === null) return;
  const { items, cards, next } = await fetchMessages(before);
  if (current().next !== before) return;
  cards.forEach(rememberCard);
  queryClient.setQueryData(THREAD_KEY, withMessages({ ...current(), next }, items));
}
