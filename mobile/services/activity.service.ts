import type { ActivityFilter, Page, Transaction } from '@ama/contract';
import { api } from '@/lib/api';

export const fetchActivity = (
  filter: ActivityFilter,
  before?: number,
): Promise<Page<Transaction>> => api.get('/activity', { ...filter, before });

// As bytes, because decoding would drop the mark by which a spreadsheet knows that it is UTF-8.
export const fetchActivityCsv = (filter: ActivityFilter): Promise<ArrayBuffer> =>
  api.get('/activity.csv', filter, { responseType: 'arraybuffer' });
