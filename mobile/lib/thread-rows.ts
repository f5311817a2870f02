import type { ChatMessage } from '@ama/contract';
import type { Turn } from '@/store/turns.store';

export type ThreadRow = { key: string } & (
  | { type: 'day'; instant: string }
  | { type: 'message'; message: ChatMessage; hasCard: boolean; isLatest: boolean }
  | { type: 'turn'; turn: Turn }
);

const dayOf = (message: ChatMessage | undefined): string | undefined =>
  message && new Date(message.createdAt).toDateString();

/** Lays out stored messages, then unanswered ones. A card shows once, at its latest mention. */
export function threadRows(stored: ChatMessage[], turns: Turn[]): ThreadRow[] {
  const answered = new Set(
    stored.filter(({ role }) => role === 'assistant').map(({ requestId }) => requestId),
  );
  const waiting = turns.filter(({ requestId }) => !answered.has(requestId));
  const messages = stored.filter(
    (message) => !waiting.some(({ requestId }) => requestId === message.requestId),
  );
  const latestMention = new Map(messages.map(({ cardId, id }) => [cardId, id]));

  const rows = messages.flatMap((message, index): ThreadRow[] => {
    const row: ThreadRow = {
      type: 'message',
      key: message.id,
      message,
      hasCard: latestMention.get(message.cardId) === message.id,
      isLatest: index === messages.length - 1 && waiting.length === 0,
    };
    const day = dayOf(message);
    if (day === dayOf(messages[index - 1])) return [row];
    return [{ type: 'day', key: `${day}`, instant: message.createdAt }, row];
  });
  return [
    ...rows,
    ...waiting.map((turn): ThreadRow => ({ type: 'turn', key: turn.requestId, turn })),
  ];
}
