import type { ChatMessage } from '@ama/contract';

export const THREAD_KEY = ['thread'];

/** An unbroken run of the conversation, up to its newest message. */
export interface Thread {
  /** Oldest first. */
  messages: ChatMessage[];
  /** Where older messages are paged from; null when these are all. */
  next: number | null;
  /** Where the next sync starts; null until the first page has loaded. */
  cursor: string | null;
}

export const EMPTY_THREAD: Thread = { messages: [], next: null, cursor: null };

export function withMessages(thread: Thread, arrived: ChatMessage[]): Thread {
  const byId = new Map([...thread.messages, ...arrived].map((message) => [message.id, message]));
  return { ...thread, messages: [...byId.values()].sort((a, b) => a.seq - b.seq) };
}

/** The newest `count` messages, with the rest left to paging. */
export function tailOf(thread: Thread, count: number): Thread {
  if (thread.messages.length <= count) return thread;
  const messages = thread.messages.slice(-count);
  return { ...thread, messages, next: messages[0]?.seq ?? null };
}
