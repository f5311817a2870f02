import { eraseUnpaidCards } from '../../cards';
import type { Feature } from '../../feature';
import { outboundKind } from './outbound.kind';

export const outboundFeature: Feature = {
  kinds: [outboundKind],
  on: { 'member.erased': (_deps, db, { userId }) => eraseUnpaidCards(db, userId) },
};
