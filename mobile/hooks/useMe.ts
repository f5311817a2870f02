import type { User } from '@ama/contract';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { fetchMe } from '@/services/member.service';
import { useIsSignedIn } from '@/store/session.store';

export const useMe = (): UseQueryResult<User> =>
  useQuery({ queryKey: ['me'], queryFn: fetchMe, enabled: useIsSignedIn(), retryOnMount: false });
