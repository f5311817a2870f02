import { isOpen, type Card, type CardStatus } from '@ama/contract';
import { useQuery } from '@tanstack/react-query';
import { declinesQuery } from '@/lib/declines';
import { isUnderWay, useAttempt, type Attempt } from '@/store/approval.store';
import { useIsOffline } from '@/store/connection.store';
import { useCountdown } from './useCountdown';

export interface CardState {
  /** The server's status, or the one that it is about to have: declined here, or out of time. */
  status: CardStatus;
  isOpen: boolean;
  isBusy: boolean;
  /** The one condition that enables Approve. */
  canApprove: boolean;
  attempt: Attempt;
}

export function useCardState(card: Card): CardState {
  const attempt = useAttempt(card.id);
  const isOffline = useIsOffline();
  const isDeclined = useQuery(declinesQuery).data?.includes(card.id) ?? false;
  const { seconds } = useCountdown(isOpen(card) ? card.expiresAt : null);
  const isBusy = isUnderWay(attempt);

  let { status } = card;
  if (isOpen(card) && isDeclined) status = 'withdrawn';
  // An approval on its way may have arrived in time, so only the server can call it expired.
  else if (isOpen(card) && seconds === 0 && !isBusy) status = 'expired';

  const canApprove = status === 'awaitingApproval' && !card.blockedBy && !isOffline;
  return { status, isOpen: isOpen({ status }), isBusy, canApprove, attempt };
}
