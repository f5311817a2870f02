import type { Card, CardEdit } from '@ama/contract';
import {
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { cardKey, newerCard, rememberCard } from '@/lib/card-cache';
import { createCard, editCard, fetchCard, type CardForm } from '@/services/cards.service';
import { openCard } from '@/store/sheet.store';

/** A card as last known. The socket keeps it fresh, so it is fetched only when never seen. */
export const useCard = (cardId: string): UseQueryResult<Card> =>
  useQuery({
    queryKey: cardKey(cardId),
    queryFn: () => fetchCard(cardId),
    staleTime: Infinity,
    structuralSharing: (known, arrived) => newerCard(known as Card | undefined, arrived as Card),
  });

/** Where a form joins the approval flow: the server prepares the card, and its sheet opens. */
export const useCreateCard = (): UseMutationResult<Card, Error, CardForm> =>
  useMutation({
    mutationFn: createCard,
    onSuccess: (card) => {
      rememberCard(card);
      openCard(card.id);
    },
  });

export const useEditCard = (cardId: string): UseMutationResult<Card, Error, CardEdit> =>
  useMutation({ mutationFn: (edit) => editCard(cardId, edit), onSuccess: rememberCard });
