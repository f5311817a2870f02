import {
  MINUTE_MS,
  SHOP_RAILS,
  type ErrorCode,
  type ShopOrderRequest,
  type ShopOrderTerms,
} from '@ama/contract';
import { prepareCard, type Deps, type KindCard, type Outcome } from '../../cards';
import { addMs } from '../../platform/clock';
import { afterCommit, type Db } from '../../platform/db';
import { getMember } from '../../platform/members';
import { payOut } from '../send/payout.service';
import { recheckTerms } from './checkout.service';
import { followOrder } from './following.service';
import { PRICED_AGAIN } from './orders.phrases';
import { decide, findOrder } from './orders.repository';
import { recordEvents } from './recording.service';
import { onceOnly } from './timeline';

export type OrderCard = KindCard<ShopOrderRequest, ShopOrderTerms, unknown>;

/** How long an approved order waits for a silent shop before the money goes back. */
const WAIT_FOR_SHOP_MS = 10 * MINUTE_MS;

async function objectionOf(deps: Deps, card: OrderCard): Promise<ErrorCode | null> {
  const now = deps.clock.now();
  const isOutOfTime = addMs(card.sentAt ?? now, WAIT_FOR_SHOP_MS) <= now;
  return isOutOfTime ? 'shop_unreachable' : recheckTerms(deps, card.terms);
}

/** The shop is asked one last time. Once paying is decided, nothing that it says can undo it. */
async function reasonNotToPay(deps: Deps, card: OrderCard): Promise<ErrorCode | null> {
  const decided = (await findOrder(deps.db, card.id))?.decision;
  const objection = decided ? null : await objectionOf(deps, card);
  const decision = decided ?? (await decide(deps.db, card.id, objection ? 'stop' : 'pay'));
  return decision === 'pay' ? null : (objection ?? 'order_changed');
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
  const code = await reasonNotToPay(deps, card);
  if (code) {
    const apply = async (tx: Db): Promise<void> => {
      if (code === 'order_changed')
        afterCommit(tx, () => deps.tasks.soon(() => offerAgain(deps, card)));
    };
    return { status: 'failed', code, apply };
  }
  const { address, paymentReference: reference } = card.terms;
  const outcome = await payOut(deps, card, { rail: SHOP_RAILS[address.country], reference });
  if (outcome.status !== 'completed') return outcome;
  return { ...outcome, apply: (tx) => recordPayment(deps, tx, card.id, outcome.railRef) };
}
