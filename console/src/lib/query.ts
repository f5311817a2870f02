import { Refusal, type Operator } from '@ama/contract';
import { MutationCache, QueryCache, QueryClient } from '@tanstack/react-query';

export const SESSION_KEY = ['session'];

/** Nothing that one operator loaded may be shown to the next. */
export function switchOperator(operator: Operator | null): void {
  queryClient.setQueryData(SESSION_KEY, operator);
  queryClient.removeQueries({ predicate: ({ queryKey }) => queryKey[0] !== SESSION_KEY[0] });
}

function noticeSignOut(error: Error): void {
  if (error instanceof Refusal && error.code === 'unauthenticated') switchOperator(null);
}

export const queryClient = new QueryClient({
  queryCache: new QueryCache({ onError: noticeSignOut }),
  mutationCache: new MutationCache({ onError: noticeSignOut }),
  defaultOptions: {
    // Offline, a request fails and says so; a decision is never kept to be sent later.
    queries: { retry: false, networkMode: 'always', refetchOnReconnect: true },
    mutations: { networkMode: 'always' },
  },
});
