import {
  Refusal,
  type AlertPage,
  type Card,
  type InboxAction,
  type InboxDetail,
  type InboxBrief,
  type PageQuery,
} from '@ama/contract';
import { api } from '@/lib/api';

export const fetchAlerts = (query: Partial<PageQuery>): Promise<AlertPage> =>
  api.get('/alerts', query);

/** Marks the alert about one item, or all of them. */
export const markRead = (refId?: string): Promise<void> => api.post('/alerts/read', { refId });

/** Null once the item is gone, so that a screen does not go on showing its last answer. */
export const fetchItem = (id: string): Promise<InboxDetail | null> =>
  api.get<InboxDetail>(`/inbox/${encodeURIComponent(id)}`).catch((error: unknown) => {
    if (error instanceof Refusal && error.code === 'not_found') return null;
    throw error;
  });

export const fetchItems = (ids: string[]): Promise<InboxBrief[]> =>
  api.get('/inbox', { ids: ids.join(',') });

export const actOnItem = (id: string, action: InboxAction): Promise<Card> =>
  api.post(`/inbox/${id}/${action}`, {});
