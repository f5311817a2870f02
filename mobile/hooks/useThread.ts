import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { syncThread } from '@/lib/thread';
import { THREAD_KEY, type Thread } from '@/lib/thread-data';

/** The cached thread at once. The socket adds to it, and each reconnection syncs it. */
export const useThread = (): UseQueryResult<Thread> =>
  useQuery({ queryKey: THREAD_KEY, queryFn: syncThread, staleTime: Infinity });
