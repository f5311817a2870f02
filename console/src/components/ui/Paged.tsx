import { SECOND_MS, type Page } from '@ama/contract';
import { useInfiniteQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { t } from '../../lib/i18n';
import { Button } from './Button';
import { Loaded } from './Loaded';
import { Notice } from './Notice';

interface Props<Item> {
  queryKey: string[];
  fetchPage: (before?: number) => Promise<Page<Item>>;
  empty: string;
  children: (items: Item[]) => ReactNode;
}

export function Paged<Item>({ queryKey, fetchPage, empty, children }: Props<Item>): ReactNode {
  const query = useInfiniteQuery({
    queryKey,
    queryFn: ({ pageParam }) => fetchPage(pageParam),
    initialPageParam: undefined as number | undefined,
    getNextPageParam: ({ next }) => next,
    select: ({ pages }) => pages.flatMap(({ items }) => items),
    refetchInterval: 15 * SECOND_MS,
  });
  return (
    <>
      <Loaded query={query}>
        {(items) => (items.length > 0 ? children(items) : <Notice>{empty}</Notice>)}
      </Loaded>
      {query.hasNextPage && (
        <Button tone="plain" disabled={query.isFetching} onClick={() => void query.fetchNextPage()}>
          {t('common.more')}
        </Button>
      )}
    </>
  );
}
