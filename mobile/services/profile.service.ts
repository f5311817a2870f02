import type { Allowance, DeletionCheck, ProfileEdit, Signed, User } from '@ama/contract';
import { api } from '@/lib/api';

export const editProfile = (edit: ProfileEdit): Promise<User> => api.patch('/me', edit);

export const fetchAllowance = (): Promise<Allowance> => api.get('/wallet/allowance');

export const fetchDeletionCheck = (): Promise<DeletionCheck> => api.get('/me/deletion');

export const deleteAccount = (signed: Signed): Promise<void> => api.post('/me/deletion', signed);
