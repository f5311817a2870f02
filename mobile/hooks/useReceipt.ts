import type { Receipt } from '@ama/contract';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { fetchReceipt } from '@/services/receipts.service';

export const useReceipt = (transactionId: string): UseQueryResult<Receipt> =>
  useQuery({
    queryKey: ['activity', 'receipt', transactionId],
    queryFn: () => fetchReceipt(transactionId),
  });
