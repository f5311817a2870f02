import type { ActivityFilter, Transaction } from '@ama/contract';
import {
  useMutation,
  type UseInfiniteQueryResult,
  type UseMutationResult,
} from '@tanstack/react-query';
import { periodBounds, type Period } from '@/lib/periods';
import { saveFile } from '@/lib/save-file';
import { fetchActivity, fetchActivityCsv } from '@/services/activity.service';
import { serverNowMs } from '@/store/connection.store';
import { usePagedQuery } from './usePagedQuery';

export type ActivityChoice = Pick<ActivityFilter, 'kind' | 'status'> & { period?: Period };

const toFilter = ({ period, ...rest }: ActivityChoice): ActivityFilter => ({
  ...rest,
  ...(period && periodBounds(period, new Date(serverNowMs()))),
});

export const useActivity = (choice: ActivityChoice): UseInfiniteQueryResult<Transaction[]> =>
  usePagedQuery(['activity', 'list', choice], (before) => fetchActivity(toFilter(choice), before));

export const useActivityExport = (): UseMutationResult<void, Error, ActivityChoice> =>
  useMutation({
    mutationFn: async (choice) =>
      saveFile('activity.csv', 'text/csv', await fetchActivityCsv(toFilter(choice))),
  });
