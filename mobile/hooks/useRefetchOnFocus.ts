import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';

interface Refetchable {
  refetch: (options: { cancelRefetch: boolean }) => Promise<unknown>;
}

/** For a tab, which stays mounted, whose data other people change without the server saying so. */
export function useRefetchOnFocus<Query extends Refetchable>(query: Query): Query {
  const { refetch } = query;
  useFocusEffect(useCallback(() => void refetch({ cancelRefetch: false }), [refetch]));
  return query;
}
