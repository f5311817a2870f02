import type { Card } from '@ama/contract';
import { router, useIsFocused } from 'expo-router';
import { useEffect } from 'react';
import { cardKey } from '@/lib/card-cache';
import { queryClient } from '@/lib/query-client';
import { useSheetStore } from '@/store/sheet.store';

/** Goes home when the sheet of a paid card is closed, so that its form is not sent twice. */
export function useLeaveOncePaid(cardId: string | undefined): void {
  const isSheetOpen = useSheetStore((sheet) => sheet.cardId !== null);
  const isOnScreen = useIsFocused();
  useEffect(() => {
    if (!cardId || isSheetOpen || !isOnScreen) return;
    const status = queryClient.getQueryData<Card>(cardKey(cardId))?.status;
    if (status === 'executing' || status === 'completed') router.dismissTo('/');
  }, [cardId, isSheetOpen, isOnScreen]);
}
