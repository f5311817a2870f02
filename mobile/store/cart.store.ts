import type { StoreProduct } from '@ama/contract';
import { create } from 'zustand';
import { useSessionStore } from './session.store';

export interface CartEntry {
  /** As it was when added. The card has the last word on price and stock. */
  product: StoreProduct;
  quantity: number;
}

interface Cart {
  entries: CartEntry[];
  address: string;
}

export const useCartStore = create<Cart>(() => ({ entries: [], address: '' }));

useSessionStore.subscribe(() => useCartStore.setState(useCartStore.getInitialState()));

export const useCartQuantity = (productId?: string): number =>
  useCartStore(({ entries }) =>
    entries
      .filter(({ product }) => productId === undefined || product.id === productId)
      .reduce((sum, { quantity }) => sum + quantity, 0),
  );

/** Zero takes the product out. */
export function setCartQuantity(product: StoreProduct, quantity: number): void {
  const entries = [...useCartStore.getState().entries];
  const index = entries.findIndex((entry) => entry.product.id === product.id);
  entries[index < 0 ? entries.length : index] = { product, quantity };
  useCartStore.setState({ entries: entries.filter((entry) => entry.quantity > 0) });
}

export const emptyCart = (): void => useCartStore.setState({ entries: [] });
