import type { Sandbox } from '../shell/part';
import type { Shop } from './shops';

export const BEHAVIOURS = {
  normal: 'Works',
  slow: 'Slow',
  broken: 'Down',
  silent: 'Takes the money, never confirms',
  wrongPayee: 'Names another account',
  wrongTotal: 'Asks for more than its total',
} as const;
export type Behaviour = keyof typeof BEHAVIOURS;

export interface Checkout {
  id: string;
  shopId: string;
  variantId: string;
  title: string;
  askedQuantity: number;
  /** As last quoted. The shop honours it when the transfer arrives. */
  quantity: number;
  unitMinor: number;
  destination?: { id: string; address_country?: string };
  courierId?: string;
  createdAtMs: number;
  isCancelled?: boolean;
  /** The shop overlooks the transfer for this one checkout. */
  isIgnored?: boolean;
  orderId?: string;
}

export interface Adjustment {
  id: string;
  type: 'cancellation' | 'refund';
  status: 'pending' | 'completed' | 'failed';
  atMs: number;
  minor?: number;
}

export interface Order {
  id: string;
  checkout: Checkout;
  railRef: string;
  placedAtMs: number;
  shippedAtMs?: number;
  deliveredAtMs?: number;
  adjustments: Adjustment[];
  /** When its news is next sent, while the wallet has not taken it. */
  notifyAtMs?: number;
}

interface Records {
  behaviours: Record<string, Behaviour>;
  /** What the sandbox's page has changed, by product. */
  edits: Record<string, { minor?: number; stock?: number; title?: string }>;
  /** Units sold, by variant. */
  sold: Record<string, number>;
  checkouts: Record<string, Checkout>;
  /** Oldest first, for forgetting them. */
  checkoutIds: string[];
  orders: Record<string, Order>;
  orderCount: number;
  /** The orders that time or a webhook still has work on. */
  activeIds: string[];
}

export const recordsOf = ({ state }: Sandbox): Records =>
  state.of('shops', () => ({
    ...{ behaviours: {}, edits: {}, sold: {}, checkouts: {}, checkoutIds: [] },
    ...{ orders: {}, orderCount: 0, activeIds: [] },
  }));

export const behaviourOf = (sandbox: Sandbox, shop: Shop): Behaviour =>
  recordsOf(sandbox).behaviours[shop.id] ?? 'normal';
