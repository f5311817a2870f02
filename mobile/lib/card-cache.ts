import type { Card } from '@ama/contract';
import { fetchCard } from '@/services/cards.service';
import { queryClient } from './query-client';

export const cardKey = (cardId: string): string[] => ['cards', cardId];

/** Events and answers race, so the higher revision wins whichever comes last. */
export const newerCard = (known: Card | undefined, arrived: Card): Card =>
  known && known.revision > arrived.revision ? known : arrived;

export function rememberCard(card: Card): void {
  queryClient.setQueryData<Card>(cardKey(card.id), (known) => newerCard(known, card));
}

export async function reloadCard(cardId: string): Promise<Card> {
  const card = await fetchCard(cardId);
  rememberCard(card);
  return card;
}
