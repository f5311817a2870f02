import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { QueryClient, type Query } from '@tanstack/react-query';
import type { PersistQueryClientOptions } from '@tanstack/react-query-persist-client';
import { isRefusal } from './refusals';
import { isStored, serializeCache } from './stored-cache';

/** Raise it when a cached answer changes shape: a cache of another version is dropped. */
const CACHE_VERSION = '1';

const isWorthRetrying = (failures: number, error: Error): boolean =>
  failures < 2 && isRefusal(error, 'network_error');

export const queryClient = new QueryClient({
  defaultOptions: {
    queries: { staleTime: 15_000, gcTime: Infinity, retry: isWorthRetrying },
    // A write fails at once when offline. Nothing waits to run later without the member.
    mutations: { networkMode: 'always' },
  },
});

const persister = createAsyncStoragePersister({
  storage: AsyncStorage,
  key: 'cache',
  throttleTime: 250,
  serialize: serializeCache,
});

export const persistOptions: Omit<PersistQueryClientOptions, 'queryClient'> = {
  persister,
  buster: CACHE_VERSION,
  maxAge: Infinity,
  dehydrateOptions: {
    shouldDehydrateQuery: ({ queryKey, state }) => isStored(queryKey, state.data),
  },
};

export const isMembers = ({ queryKey }: Query): boolean => queryKey[0] !== 'health';

export async function wipeCache(): Promise<void> {
  queryClient.removeQueries({ predicate: isMembers });
  await persister.removeClient();
}
