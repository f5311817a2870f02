import type { Alert, Card, InboxAction, InboxDetail, InboxBrief } from '@ama/contract';
import {
  useMutation,
  useQuery,
  type UseInfiniteQueryResult,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { rememberCard } from '@/lib/card-cache';
import { queryClient } from '@/lib/query-client';
import { actOnItem, fetchAlerts, fetchItem, fetchItems, markRead } from '@/services/alerts.service';
import { openCard } from '@/store/sheet.store';
import { usePagedQuery } from './usePagedQuery';

// Inbox content is held only while it is on screen, so a disconnect on any device leaves none behind.
queryClient.setQueryDefaults(['alerts'], { gcTime: 0 });

export const useAlerts = (): UseInfiniteQueryResult<Alert[]> =>
  usePagedQuery(['alerts', 'list'], (before) => fetchAlerts({ before }));

export const useUnreadAlerts = (): number =>
  useQuery({
    queryKey: ['alerts', 'unread'],
    queryFn: async () => (await fetchAlerts({ limit: 1 })).unread,
  }).data ?? 0;

export const useMarkRead = (): UseMutationResult<void, Error, string | undefined> =>
  useMutation({
    mutationFn: markRead,
    onSuccess: () => queryClient.invalidateQueries({ queryKey: ['alerts'] }),
  });

export const useInboxItem = (id: string): UseQueryResult<InboxDetail | null> =>
  useQuery({ queryKey: ['alerts', 'item', id], queryFn: () => fetchItem(id) });

export const useInboxItems = (ids: string[]): UseQueryResult<InboxBrief[]> =>
  useQuery({ queryKey: ['alerts', 'items', ids], queryFn: () => fetchItems(ids) });

/** Prepares an ordinary card from what a message says, and opens it. */
export const useInboxAction = (id: string): UseMutationResult<Card, Error, InboxAction> =>
  useMutation({
    mutationFn: (action) => actOnItem(id, action),
    onSuccess(card) {
      rememberCard(card);
      openCard(card.id);
    },
  });
