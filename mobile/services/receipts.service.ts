import type { Receipt } from '@ama/contract';
import { api } from '@/lib/api';

export const fetchReceipt = (transactionId: string): Promise<Receipt> =>
  api.get(`/receipts/${transactionId}`);
