import type { Card, CardEdit, cardRequestSchema } from '@ama/contract';
import type * as z from 'zod';
import { api } from '@/lib/api';

export type CardForm = z.input<typeof cardRequestSchema>;

export const createCard = (form: CardForm): Promise<Card> => api.post('/cards', form);
export const fetchCard = (id: string): Promise<Card> => api.get(`/cards/${id}`);
export const editCard = (id: string, edit: CardEdit): Promise<Card> =>
  api.patch(`/cards/${id}`, edit);
export const refreshCard = (id: string): Promise<Card> => api.post(`/cards/${id}/refresh`);
