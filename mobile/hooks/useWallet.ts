import { MINUTE_MS, type Wallet } from '@ama/contract';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { fetchWallet } from '@/services/member.service';

// The balance is pushed. Only today's interest grows without an event.
export const useWallet = (): UseQueryResult<Wallet> =>
  useQuery({ queryKey: ['wallet'], queryFn: fetchWallet, refetchInterval: 5 * MINUTE_MS });
