import type { CommunityPost, Sharing } from '@ama/contract';
import {
  useMutation,
  useQuery,
  useQueryClient,
  type UseInfiniteQueryResult,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { fetchPosts, fetchSharing, saveSharing } from '@/services/community.service';
import { usePagedQuery } from './usePagedQuery';
import { useRefetchOnFocus } from './useRefetchOnFocus';

const SHARING_KEY = ['me', 'sharing'];

export const usePosts = (): UseInfiniteQueryResult<CommunityPost[]> =>
  useRefetchOnFocus(usePagedQuery(['community'], fetchPosts));

export const useSharing = (): UseQueryResult<Sharing> =>
  useQuery({ queryKey: SHARING_KEY, queryFn: fetchSharing });

export function useSaveSharing(): UseMutationResult<Sharing, Error, Sharing> {
  const client = useQueryClient();
  return useMutation({
    mutationFn: saveSharing,
    onSuccess: (sharing) => client.setQueryData(SHARING_KEY, sharing),
  });
}
