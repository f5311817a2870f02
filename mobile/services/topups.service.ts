import type { Topup, TopupClaim } from '@ama/contract';
import { api } from '@/lib/api';

export const fetchOpenTopups = (): Promise<Topup[]> => api.get('/topups');
export const fetchTopup = (id: string): Promise<Topup> => api.get(`/topups/${id}`);
export const cancelTopup = (id: string): Promise<Topup> => api.post(`/topups/${id}/cancel`);
export const claimTopup = (id: string, claim: TopupClaim): Promise<Topup> =>
  api.post(`/topups/${id}/claim`, claim);
