import type { Order, RefundRequest } from '@ama/contract';
import {
  useMutation,
  useQuery,
  useQueryClient,
  type UseInfiniteQueryResult,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { askForRefund, cancelOrder, fetchOrder, fetchOrders } from '@/services/shopping.service';
import { usePagedQuery } from './usePagedQuery';

export const useOrders = (): UseInfiniteQueryResult<Order[]> =>
  usePagedQuery(['orders', 'list'], fetchOrders);

export const useOrder = (id: string): UseQueryResult<Order> =>
  useQuery({ queryKey: ['orders', id], queryFn: () => fetchOrder(id) });

function useOrderChange<Input>(
  mutationFn: (input: Input) => Promise<Order>,
): UseMutationResult<Order, Error, Input> {
  const client = useQueryClient();
  return useMutation({
    mutationFn,
    onSettled: () => client.invalidateQueries({ queryKey: ['orders'] }),
  });
}

export const useCancelOrder = (): UseMutationResult<Order, Error, string> =>
  useOrderChange(cancelOrder);

export const useAskForRefund = (id: string): UseMutationResult<Order, Error, RefundRequest> =>
  useOrderChange((request: RefundRequest) => askForRefund(id, request));
