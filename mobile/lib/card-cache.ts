import type { Card } from '@ama/contract';
import { queryClient } from './query-client';

export const cardKey = (cardId: string): string[] => ['cards', cardId];

/** Events and answers race, so the higher revision wins whichever comes last. */
export const newerCard = (known: Card | undefined, arrived: Card): Card =>
  known && known.revision > arrived.revision ? known : arrived;

export function rememberCard(card: Card): void {
  queryClient.setQueryData<Card>(cardKey(card.id), (known) => newerCard(known, card));
}
