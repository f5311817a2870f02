import type { Card, Terms } from '@ama/contract';
import type { ComponentType } from 'react';
import type { IconName } from '@/components/ui/Icon';

export interface KindProps<KindTerms extends Terms = Terms> {
  card: Card;
  terms: KindTerms;
}

/** Translation keys that a kind may replace. The defaults are under `card.labels`. */
export type CardLabel =
  | 'counterparty'
  | 'receives'
  | 'amount'
  | 'rate'
  | 'fee'
  | 'total'
  | 'approve'
  | 'decline'
  | 'completed';

/** How one kind of card differs from the common one. Every figure must come from `terms`. */
export interface KindView<KindTerms extends Terms = Terms> {
  icon: IconName;
  /** The translation key of the card's type. */
  title: string;
  labels?: Partial<Record<CardLabel, string>>;
  /** Replaces what the recipient gets, the figure in the largest type. */
  Headline?: ComponentType<KindProps<KindTerms>>;
  /** Lines above the amount, fee and total. */
  Rows?: ComponentType<KindProps<KindTerms>>;
  /** Shown while the card is open, under the figures. */
  Notice?: ComponentType<KindProps<KindTerms>>;
  /** Replaces the amount field while the card has no terms. */
  Editor?: ComponentType<{ card: Card }>;
  /** Shown under the figures once the card is approved, whatever becomes of it. */
  After?: ComponentType<KindProps<KindTerms>>;
  /** Runs once, on the device that approved the card. */
  onApproved?: (card: Card) => void;
}
