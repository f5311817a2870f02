import type { Page } from '@ama/contract';
import {
  useInfiniteQuery,
  type QueryKey,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';

/** A paged list whose `data` is every row loaded so far. */
export const usePagedQuery = <Item>(
  queryKey: QueryKey,
  fetchPage: (before: number | undefined) => Promise<Page<Item>>,
): UseInfiniteQueryResult<Item[]> =>
  useInfiniteQuery({
    queryKey,
    queryFn: ({ pageParam }) => fetchPage(pageParam ?? undefined),
    initialPageParam: null as number | null,
    getNextPageParam: ({ next }) => next,
    select: ({ pages }) => pages.flatMap(({ items }) => items),
  });
