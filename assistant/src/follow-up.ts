import { INTENTS, makesCard, type Doubt, type Intent, type Reading } from './reading';

/** The request in hand, and the slot that the assistant has just asked for, if any. */
export interface OpenRequest {
  reading: Reading;
  asks?: 'amount' | 'currency' | 'recipient' | 'symbol' | 'query' | 'intent';
}

const ANSWERED_BY: Record<Doubt['kind'], (reply: Reading) => boolean> = {
  fragment: () => false,
  whichIntent: () => false,
  whichTime: () => false,
  whichPayee: (reply) => reply.recipient !== null || reply.account !== null,
  whichAmount: (reply) => reply.amount !== null || reply.isAll,
  badAmount: (reply) => reply.amount !== null || reply.isAll,
  whichCurrency: (reply) => reply.currency !== null,
  whichStock: (reply) => reply.symbol !== null,
};

const NAME = /^\p{L}[\p{L} .'-]{1,39}$/u;
const PLACE_IN_LIST = /^#?(\d)$/;

function withSlots(earlier: Reading, reply: Reading, isQuestion: boolean): Reading {
  const hasAmount = reply.amount !== null || reply.isAll || reply.isRepeat;
  const { amount, isAll, isRepeat, hasDollarSign } = hasAmount ? reply : earlier;
  // An account that answers "I do not know Juan" is Juan's. Otherwise a new payee replaces the old.
  const keepsName = reply.account === null || isQuestion;
  return {
    ...earlier,
    ...{ amount, isAll, isRepeat, hasDollarSign },
    currency: reply.currency ?? earlier.currency,
    rail: reply.rail ?? earlier.rail,
    recipient: reply.recipient ?? (keepsName ? earlier.recipient : null),
    account: reply.account ?? (reply.recipient ? null : earlier.account),
    symbol: reply.symbol ?? earlier.symbol,
    ordinal: reply.ordinal,
  };
}

const as = (reading: Reading, intent: Intent, doubt: Doubt | null = null): Reading =>
  doubt
    ? { ...reading, intent: 'clarify', doubt: { ...doubt, about: intent } }
    : { ...reading, intent, doubt, isSure: true };

/** "Send money" or "yes", after "what would you like to do?". */
function chooseIntent(earlier: Reading, reply: Reading): Reading | null {
  const [only, ...others] = earlier.doubt?.options ?? [];
  const offered = others.length === 0 ? INTENTS.find((intent) => intent === only) : undefined;
  if (reply.intent === 'confirm' && offered) return as(earlier, offered);
  const isBare = reply.amount === null && reply.recipient === null && reply.account === null;
  return makesCard(reply.intent) && isBare && reply.intent !== 'shop'
    ? as(withSlots(earlier, reply, true), reply.intent)
    : null;
}

/**
 * The whole request, when `reply` answers or corrects the open one; otherwise null. Every slot
 * still comes from words that the member wrote.
 */
export function continueRequest(
  { reading: earlier, asks }: OpenRequest,
  reply: Reading,
  text: string,
): Reading | null {
  const intent = earlier.doubt?.about ?? earlier.intent;
  const isFragment = reply.doubt !== null && reply.doubt.about === null;
  if (asks === 'intent') return chooseIntent(earlier, reply);
  if (earlier.isBorrowed && !makesCard(intent)) {
    return reply.intent === 'actOnAlert' && reply.topic === 'pay' && !reply.isBorrowed
      ? as(earlier, 'send')
      : null;
  }
  if (asks === 'query') {
    const isAnotherRequest =
      reply.intent === 'cancel' || (makesCard(reply.intent) && reply.amount !== null);
    return isAnotherRequest ? null : { ...earlier, query: text };
  }
  const place = asks === 'recipient' ? PLACE_IN_LIST.exec(text)?.[1] : undefined;
  if (place) return { ...earlier, ordinal: Number(place) };
  const isBareName = asks === 'recipient' && !isFragment && !reply.isSure && NAME.test(text);
  // "Send it to Carlos instead" and "mándale 60" leave out what the open request already says.
  const isPartial =
    reply.intent === intent &&
    intent === 'send' &&
    !reply.amount &&
    !!reply.recipient &&
    (asks === 'recipient' || reply.isCorrection);
  const isAmountOnly =
    reply.intent === 'send' &&
    intent === 'send' &&
    !!reply.amount &&
    !reply.recipient &&
    !reply.account;
  if (!isFragment && !isBareName && !isPartial && !isAmountOnly) return null;

  const said = isBareName ? { ...reply, recipient: text } : reply;
  const merged = withSlots(earlier, said, asks === 'recipient');
  if (reply.doubt && isFragment && reply.doubt.kind !== 'fragment')
    return as(merged, intent, reply.doubt);
  return as(
    merged,
    intent,
    earlier.doubt && !ANSWERED_BY[earlier.doubt.kind](said) ? earlier.doubt : null,
  );
}
