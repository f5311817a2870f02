import type { Card, Market, Portfolio } from '@ama/contract';
import { api } from '@/lib/api';

export const fetchMarket = (): Promise<Market> => api.get('/stocks');
export const fetchPortfolio = (): Promise<Portfolio> => api.get('/holdings');
export const cancelStockOrder = (cardId: string): Promise<Card> =>
  api.post(`/stocks/orders/${cardId}/cancel`);
