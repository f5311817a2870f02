import type { Address, AddressForm, Order, Page, RefundRequest } from '@ama/contract';
import { api } from '@/lib/api';

export const fetchOrders = (before?: number): Promise<Page<Order>> =>
  api.get('/orders', { before });
export const fetchOrder = (id: string): Promise<Order> => api.get(`/orders/${id}`);
export const cancelOrder = (id: string): Promise<Order> => api.post(`/orders/${id}/cancel`);
export const askForRefund = (id: string, request: RefundRequest): Promise<Order> =>
  api.post(`/orders/${id}/refund`, request);

export const fetchAddresses = async (): Promise<Address[]> =>
  (await api.get<{ items: Address[] }>('/addresses')).items;
export const saveAddress = (form: AddressForm): Promise<Address> => api.post('/addresses', form);
export const preferAddress = (id: string): Promise<Address> => api.post(`/addresses/${id}/prefer`);
export const removeAddress = (id: string): Promise<void> => api.delete(`/addresses/${id}`);
