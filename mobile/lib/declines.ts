import { queryOptions } from '@tanstack/react-query';
import { reloadCard } from './card-cache';
import { queryClient } from './query-client';
import { isRefusal } from './refusals';
import { request } from './socket/requests';

/** Cards declined here that the server has yet to hear of. The cache keeps them over a restart. */
export const declinesQuery = queryOptions({
  queryKey: ['declines'],
  queryFn: (): string[] => [],
  enabled: false,
});

const without = (cardIds: string[] = [], cardId: string): string[] =>
  cardIds.filter((id) => id !== cardId);

async function sendDecline(cardId: string): Promise<void> {
  try {
    await request({ type: 'card.decline', requestId: `decline:${cardId}`, cardId });
  } catch (error) {
    if (!isRefusal(error, 'card_not_open', 'not_found')) return;
    // An approval or expiry came first, and the member must see which.
    await reloadCard(cardId).catch(() => undefined);
  }
  queryClient.setQueryData(declinesQuery.queryKey, (cardIds) => without(cardIds, cardId));
}

/** Withdraws the card on screen at once, and tells the server now or on reconnecting. */
export async function declineCard(cardId: string): Promise<void> {
  queryClient.setQueryData(declinesQuery.queryKey, (cardIds) => [
    ...without(cardIds, cardId),
    cardId,
  ]);
  await sendDecline(cardId);
}

export async function sendDeclines(): Promise<void> {
  await Promise.all((queryClient.getQueryData(declinesQuery.queryKey) ?? []).map(sendDecline));
}
