import { CART_LIMITS, type StoreOrder, type StoreProduct } from '@ama/contract';
import { useQuery, type UseInfiniteQueryResult, type UseQueryResult } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { fetchCatalogue, fetchStoreOrders, fetchStoreProduct } from '@/services/store.service';
import { emptyCart, setCartQuantity, useCartStore } from '@/store/cart.store';
import { askToConfirm, showToast } from '@/store/overlay.store';
import { usePagedQuery } from './usePagedQuery';
import { useRefetchOnFocus } from './useRefetchOnFocus';

export const useCatalogue = (): UseInfiniteQueryResult<StoreProduct[]> =>
  useRefetchOnFocus(usePagedQuery(['catalogue'], fetchCatalogue));

export const useStoreProduct = (id: string): UseQueryResult<StoreProduct> =>
  useQuery({ queryKey: ['catalogue', id], queryFn: () => fetchStoreProduct(id), staleTime: 0 });

export const useStoreOrders = (): UseInfiniteQueryResult<StoreOrder[]> =>
  usePagedQuery(['orders', 'store'], fetchStoreOrders);

/** A cart holds one store's products, so a product of another store starts a new one. */
export function useAddToCart(): (product: StoreProduct) => Promise<void> {
  const { t } = useTranslation();
  return async (product) => {
    const { entries } = useCartStore.getState();
    const other = entries.find((entry) => entry.product.storeId !== product.storeId);
    if (other) {
      const isConfirmed = await askToConfirm({
        title: t('buy.newCartTitle'),
        message: t('buy.newCartMessage', { store: other.product.storeName }),
        confirmLabel: t('buy.newCart'),
        isDestructive: true,
      });
      if (!isConfirmed) return;
      emptyCart();
    } else if (entries.length >= CART_LIMITS.lines) {
      showToast(t('buy.cartFull', { lines: CART_LIMITS.lines }), 'error');
      return;
    }
    setCartQuantity(product, 1);
    router.replace('/store/cart');
  };
}
