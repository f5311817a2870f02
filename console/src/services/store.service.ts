import {
  CONSOLE_API,
  type OrderStep,
  type Page,
  type ProductDraft,
  type Store,
  type StoreOrderStatus,
  type StoreProduct,
  type StoreSale,
} from '@ama/contract';
import { api, read } from './api';

export const fetchStore = (): Promise<Store> => read('/store');

export const setShipping = (shippingUsd: string): Promise<unknown> =>
  api.patch('/store', { shippingUsd });

export const fetchProducts = (before?: number): Promise<Page<StoreProduct>> =>
  read('/products', { before });

export async function saveProduct(draft: ProductDraft, old?: StoreProduct): Promise<StoreProduct> {
  const { data } = await (old
    ? api.put<StoreProduct>(`/products/${old.id}`, { ...draft, stockSeen: old.stock })
    : api.post<StoreProduct>('/products', draft));
  return data;
}

export const uploadPhoto = (productId: string, photo: File): Promise<unknown> =>
  api.putForm(`/products/${productId}/photo`, { photo });

export const productPhotoUrl = ({ id, photoId }: StoreProduct): string =>
  `${CONSOLE_API}/products/${id}/photo?version=${photoId}`;

export const fetchSales = (status: StoreOrderStatus, before?: number): Promise<Page<StoreSale>> =>
  read('/orders', { status, before });

export const stepOrder = (id: string, step: OrderStep): Promise<unknown> =>
  api.post(`/orders/${id}/steps`, step);
