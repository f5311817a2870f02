export { approveCard } from './approving.service';
export {
  cardInsert,
  cardValues,
  eraseUnpaidCards,
  findCard,
  findCards,
  findCardsChangedSince,
  findRunningCards,
} from './cards.repository';
export { cardRoutes } from './cards.routes';
export type { CardRow } from './cards.tables';
export { viewCard } from './cards.view';
export { declineCard, getCard, withdrawCards } from './closing.service';
export { releaseCard, retryCard, sweepCards } from './executing.service';
export type { CardKindModule, Deps, KindCard, Offer, Outcome, PaymentFacts } from './kind';
export { composeCard, editCard, prepareCard, type CardOptions } from './preparing.service';
export { allowanceOf } from './rules';
export { endCard, failUnsentCard } from './settling.service';
export { readStanding } from './standing.repository';
