import type { Wish } from '@ama/assistant';
import { toMinor, type Offer } from '@ama/contract';
import type { Deps } from '../../../../cards';
import type { Ceiling } from '../../../shopping/budget.service';
import type { OpenOrderCard } from '../../../shopping/orders.service';
import type { Answer, Turn } from '../../skill';

/** What a follow-up such as "the second one" or "in black" refers to. */
export interface Browsing {
  wish: Wish;
  ceiling: Ceiling | null;
  /** The price that "cheaper" last ruled out. */
  cheaperThan: string | null;
  shown: Offer[];
  /** The products already shown for this wish, which "more options" leaves out. */
  seenKeys: string[];
  /** The product that was picked, and the labels given so far for its options. */
  chosen: Offer | null;
  picks: Record<string, string>;
  /** A card that was open before this list was shown. Follow-ups are not about it. */
  earlierCardId: string | null;
}

export interface Errand {
  deps: Deps;
  turn: Turn<Browsing>;
  openCard: OpenOrderCard | null;
}

export type Reply = Answer<Browsing>;

export const startBrowsing = (wish: Wish, ceiling: Ceiling | null = null): Browsing => ({
  ...{ wish, ceiling, cheaperThan: null, shown: [], seenKeys: [] },
  ...{ chosen: null, picks: {}, earlierCardId: null },
});

export const keyOf = ({ shopId, productId }: Offer): string => `${shopId}/${productId}`;

export const maxMinorOf = ({ ceiling }: Browsing): bigint | undefined =>
  ceiling ? toMinor(ceiling.perItem) : undefined;
