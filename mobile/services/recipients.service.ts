import type { NewRecipient, QuoteRequest, Recipient, SendQuote } from '@ama/contract';
import { api } from '@/lib/api';

export const fetchRecipients = (): Promise<Recipient[]> => api.get('/recipients');
export const fetchRecipient = (id: string): Promise<Recipient> => api.get(`/recipients/${id}`);
export const addRecipient = (form: NewRecipient): Promise<Recipient> =>
  api.post('/recipients', form);
export const nameRecipient = (id: string, name: string): Promise<Recipient> =>
  api.patch(`/recipients/${id}`, { name });
export const removeRecipient = (id: string): Promise<void> => api.delete(`/recipients/${id}`);
export const fetchSendQuote = (request: QuoteRequest): Promise<SendQuote> =>
  api.get('/quotes/send', request);
