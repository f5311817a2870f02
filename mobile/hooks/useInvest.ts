import { SECOND_MS, type Card, type Market, type Portfolio } from '@ama/contract';
import {
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { rememberCard } from '@/lib/card-cache';
import { cancelStockOrder, fetchMarket, fetchPortfolio } from '@/services/invest.service';

const PRICE_POLL_MS = 15 * SECOND_MS;

export const useMarket = (): UseQueryResult<Market> =>
  useQuery({ queryKey: ['stocks'], queryFn: fetchMarket, refetchInterval: PRICE_POLL_MS });

export const usePortfolio = (): UseQueryResult<Portfolio> =>
  useQuery({ queryKey: ['holdings'], queryFn: fetchPortfolio, refetchInterval: PRICE_POLL_MS });

export const useCancelStockOrder = (): UseMutationResult<Card, Error, string> =>
  useMutation({ mutationFn: cancelStockOrder, onSuccess: rememberCard });
