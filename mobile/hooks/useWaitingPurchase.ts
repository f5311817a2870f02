import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useLocalSearchParams } from 'expo-router';
import { goBack } from '@/components/ui/Screen';
import { rememberCard } from '@/lib/card-cache';
import { createCard, editCard } from '@/services/cards.service';
import { openCard } from '@/store/sheet.store';
import { showToast } from '@/store/overlay.store';
import { useFormat } from './useFormat';
import type { Card } from '@ama/contract';

type Params = Partial<Record<'cardId' | 'shopId' | 'variantId' | 'quantity', string>>;

/**
 * The order that sent the member to their addresses, if one did. Giving it an address goes back
 * and opens its card.
 */
export function useWaitingPurchase(): UseMutationResult<Card, Error, string> | null {
  const { cardId, shopId = '', variantId = '', quantity = '1' } = useLocalSearchParams<Params>();
  const format = useFormat();
  const resume = useMutation({
    mutationFn: (addressId: string) =>
      cardId
        ? editCard(cardId, { addressId })
        : createCard({
            kind: 'order',
            channel: 'shop',
            shopId,
            variantId,
            quantity: Number(quantity),
            addressId,
          }),
    onMutate: () => goBack(),
    onSuccess: (card) => {
      rememberCard(card);
      openCard(card.id);
    },
    onError: (error) => showToast(format.error(error), 'error'),
  });
  return cardId || variantId ? resume : null;
}
