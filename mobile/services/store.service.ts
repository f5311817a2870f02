import { storePhotoPath, type Page, type StoreOrder, type StoreProduct } from '@ama/contract';
import { api } from '@/lib/api';
import { serverUrl } from '@/lib/server-url';

export const fetchCatalogue = (before?: number): Promise<Page<StoreProduct>> =>
  api.get('/store/products', { before });

export const fetchStoreProduct = (id: string): Promise<StoreProduct> =>
  api.get(`/store/products/${encodeURIComponent(id)}`);

export const fetchStoreOrders = (before?: number): Promise<Page<StoreOrder>> =>
  api.get('/store/orders', { before });

export const storePhotoUrl = (photoId: string): string => serverUrl() + storePhotoPath(photoId);
