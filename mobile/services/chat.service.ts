import type { Sync, ThreadPage } from '@ama/contract';
import { api } from '@/lib/api';

export const fetchMessages = (before?: number): Promise<ThreadPage> =>
  api.get('/messages', { before });

/** Without `after`, it only tells the present cursor. */
export const fetchSync = (after?: string): Promise<Sync> => api.get('/sync', { after });
