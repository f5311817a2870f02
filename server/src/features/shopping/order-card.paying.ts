import { MINUTE_MS, SHOP_RAILS, type ShopOrderRequest, type ShopOrderTerms } from '@ama/contract';
import { prepareCard, type Deps, type KindCard, type Outcome } from '../../cards';
import { addMs } from '../../platform/clock';
import { afterCommit, type Db } from '../../platform/db';
import { getMember } from '../../platform/members';
import { payOut } from '../send/payout.service';
import { recheckTerms } from './checkout.service';
import { followOrder } from './following.service';
import { PRICED_AGAIN } from './orders.phrases';
import { decide, findOrder } from './orders.repository';
import type { Decision } from './orders.tables';
import { recordEvents } from './recording.service';
import { onceOnly } from './timeline';

export type OrderCard = KindCard<ShopOrderRequest, ShopOrderTerms, unknown>;

/** How long an approved order waits for a silent shop before the money goes back. */
const WAIT_FOR_SHOP_MS = 10 * MINUTE_MS;

/** The shop is asked one last time. Its silence throws, until it has lasted too long. */
async function proposalFor(deps: Deps, card: OrderCard): Promise<Decision> {
  try {
    return (await recheckTerms(deps, card.terms)) ?? 'pay';
  } catch (thrown) {
    const now = deps.clock.now();
    if (addMs(card.sentAt ?? now, WAIT_FOR_SHOP_MS) > now) throw thrown;
    return 'shop_went_silent';
  }
}

/** Null while the member's account is frozen. Once made, nothing that the shop says undoes it. */
async function decisionOn(deps: Deps, card: OrderCard): Promise<Decision | null> {
  const made = (await findOrder(deps.db, card.id))?.decision;
  if (made) return made;
  const proposal = await proposalFor(deps, card);
  const { frozenAt } = await getMember(deps.db, card.userId);
  return frozenAt && proposal === 'pay' ? null : decide(deps.db, card.id, proposal);
}

async function offerAgain(deps: Deps, { id, userId, payload, terms }: OrderCard): Promise<void> {
  const request = { ...payload, addressId: terms.address.id, earlierOrderId: id };
  const card = await prepareCard(deps, await getMember(deps.db, userId), request);
  await deps.events.emit(deps.db, 'announce', { userId, phrase: PRICED_AGAIN, cardId: card.id });
}

async function recordPayment(deps: Deps, tx: Db, orderId: string, railRef?: string): Promise<void> {
  const order = await recordEvents(deps, tx, orderId, [onceOnly('paid', deps.clock.now())], {
    railRef,
  });
  afterCommit(tx, () => deps.tasks.soon(() => followOrder(deps, order)));
}

/** The card ends when the rail has paid. From then on it is the order that is followed. */
export async function payForOrder(deps: Deps, card: OrderCard): Promise<Outcome> {
  const decision = await decisionOn(deps, card);
  if (!decision) return { status: 'pending', stage: 'frozen' };
  if (decision !== 'pay') {
    const apply = async (tx: Db): Promise<void> => {
      if (decision === 'order_changed')
        afterCommit(tx, () => deps.tasks.soon(() => offerAgain(deps, card)));
    };
    return { status: 'failed', code: decision, apply };
  }
  const { address, paymentReference: reference } = card.terms;
  const outcome = await payOut(deps, card, { rail: SHOP_RAILS[address.country], reference });
  if (outcome.status !== 'completed') return outcome;
  return { ...outcome, apply: (tx) => recordPayment(deps, tx, card.id, outcome.railRef) };
}
