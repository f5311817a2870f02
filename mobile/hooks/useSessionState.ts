import { SECOND_MS, type SessionState } from '@ama/contract';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { queryClient } from '@/lib/query-client';
import { fetchSessionState } from '@/services/access.service';
import { useIsSignedIn } from '@/store/session.store';

/** A device that has asked to be let in has no socket yet, so it asks how that is going. */
const POLL_MS: Record<string, number | undefined> = {
  awaitingCode: 2 * SECOND_MS,
  inReview: 10 * SECOND_MS,
  waiting: 10 * SECOND_MS,
};

export const useSessionState = (): UseQueryResult<SessionState> =>
  useQuery({
    queryKey: ['me', 'session'],
    queryFn: fetchSessionState,
    enabled: useIsSignedIn(),
    retryOnMount: false,
    refetchInterval: ({ state }) => POLL_MS[state.data?.request?.status ?? ''] ?? false,
  });

/** Reads the member, their session and their devices again. */
export async function refreshAccess(): Promise<void> {
  await Promise.all(
    ['me', 'devices'].map((topic) => queryClient.invalidateQueries({ queryKey: [topic] })),
  );
}
