import type { User, Wallet } from '@ama/contract';
import { api } from '@/lib/api';

export interface Health {
  mode: 'sandbox' | 'live';
  sandboxUrl?: string | null;
}

export const fetchHealth = (): Promise<Health> => api.get('/health');
export const fetchMe = (): Promise<User> => api.get('/me');
export const fetchWallet = (): Promise<Wallet> => api.get('/wallet');
