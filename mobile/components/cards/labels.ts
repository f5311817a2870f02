import type { Card } from '@ama/contract';
import { viewOf } from './kinds';
import type { CardLabel } from './kinds/kind-view';

/** The translation key of one of a card's labels: its kind's own, or the common one. */
export const labelOf = (card: Card, label: CardLabel): string =>
  viewOf(card).labels?.[label] ?? `card.labels.${label}`;
