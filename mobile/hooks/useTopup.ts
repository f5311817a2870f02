import { isOpen, Refusal, SECOND_MS, type Topup, type TopupClaim } from '@ama/contract';
import {
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { rememberCard } from '@/lib/card-cache';
import { queryClient } from '@/lib/query-client';
import { createCard, fetchCard, refreshCard } from '@/services/cards.service';
import { cancelTopup, claimTopup, fetchOpenTopups, fetchTopup } from '@/services/topups.service';
import { openCard } from '@/store/sheet.store';

const AWAITING_POLL_MS = 3 * SECOND_MS;
/** Money can still arrive for a top-up that has ended. */
const ENDED_POLL_MS = 20 * SECOND_MS;

const topupKey = (id: string): string[] => ['topups', id];

const newerTopup = (known: Topup | undefined, arrived: Topup): Topup =>
  known && known.revision >= arrived.revision ? known : arrived;

function rememberTopup(topup: Topup): void {
  queryClient.setQueryData(topupKey(topup.id), topup);
}

export const useOpenTopups = (): UseQueryResult<Topup[]> =>
  useQuery({ queryKey: topupKey('open'), queryFn: fetchOpenTopups, staleTime: 0 });

/** The socket says when it changes. Polling covers a socket that slept behind the bank's app. */
export const useTopup = (id: string): UseQueryResult<Topup> =>
  useQuery({
    queryKey: topupKey(id),
    queryFn: () => fetchTopup(id),
    staleTime: 0,
    refetchInterval: ({ state }) =>
      state.data?.status === 'awaiting' ? AWAITING_POLL_MS : ENDED_POLL_MS,
    structuralSharing: (known, arrived) => newerTopup(known as Topup | undefined, arrived as Topup),
  });

export const useCancelTopup = (id: string): UseMutationResult<Topup, Error, void> =>
  useMutation({ mutationFn: () => cancelTopup(id), onSuccess: rememberTopup });

export const useClaimTopup = (id: string): UseMutationResult<Topup, Error, TopupClaim> =>
  useMutation({ mutationFn: (claim) => claimTopup(id, claim), onSuccess: rememberTopup });

/** A top-up can outlast the ten minutes of the card that it was for, which is then made again. */
async function resumePayment(cardId: string): Promise<void> {
  const card = await fetchCard(cardId);
  if (!isOpen(card) && card.status !== 'expired') throw new Refusal('card_not_open');
  const resumed = await (isOpen(card) ? refreshCard(cardId) : createCard(card.payload));
  rememberCard(resumed);
  openCard(resumed.id);
}

export const useResumePayment = (): UseMutationResult<void, Error, string> =>
  useMutation({ mutationFn: resumePayment });
