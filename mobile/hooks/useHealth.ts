import { HOUR_MS } from '@ama/contract';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { fetchHealth, type Health } from '@/services/member.service';

export const useHealth = (): UseQueryResult<Health> =>
  useQuery({ queryKey: ['health'], queryFn: fetchHealth, staleTime: HOUR_MS });

export const useIsSandbox = (): boolean => useHealth().data?.mode === 'sandbox';
