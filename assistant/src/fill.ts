import { topupRailSchema } from '@ama/contract';
import { doubtOf } from './doubt';
import type { Parse } from './grammar/parse';
import { BLANK_READING, type Intent, type Reading } from './reading';
import type { Sentence } from './sentence';
import { isPutRight } from './slots/choose';
import { settleMoney } from './slots/money';
import { draftQuery, periodIn, productQuery, searchQuery, translationQuery } from './slots/query';
import { has, is, valueIn } from './text/token';

const TAKES_MONEY: readonly Intent[] = [
  'send',
  'topup',
  'qrPay',
  'stockBuy',
  'stockSell',
  'receive',
  'quote',
];

function topicOf({ tokens }: Sentence, intent: Intent): Reading['topic'] {
  if (intent === 'actOnAlert') return has(tokens, 'buy', 'get') ? 'buy' : 'pay';
  if (intent !== 'search') return null;
  if (
    has(tokens, 'travel') ||
    (has(tokens, 'place') && has(tokens, 'unit') && !has(tokens, 'weather'))
  )
    return 'trip';
  if (has(tokens, 'company') && has(tokens, 'price', 'stock', 'howMuch') && !has(tokens, 'product'))
    return 'stockPrice';
  return has(tokens, 'rate') || (has(tokens, 'currency') && has(tokens, 'price', 'howMuch'))
    ? 'rate'
    : null;
}

function channelOf({ tokens }: Sentence, intent: Intent): Reading['channel'] {
  if (has(tokens, 'email') || valueIn(tokens, 'account')?.match(/.@/)) return 'email';
  if (intent === 'book' || (intent === 'connections' && has(tokens, 'event'))) return 'calendar';
  return has(tokens, 'message') ? 'messaging' : null;
}

function queryOf(sentence: Sentence, intent: Intent, personEnd: number): string | null {
  if (intent === 'shop') return productQuery(sentence);
  if (intent === 'search' || intent === 'book') return searchQuery(sentence);
  if (intent === 'translate') return translationQuery(sentence);
  return intent === 'reply' ? draftQuery(sentence, personEnd) : null;
}

/** Reads the slots that an intent takes. A request that leaves a doubt becomes `clarify`. */
export function fill(sentence: Sentence, parse: Parse, intent: Intent): Reading {
  const { tokens, language, people } = sentence;
  const { slots } = parse;
  const budget = sentence.amounts.filter(({ from }) => is(tokens[from - 1], 'budget'));
  const { doubt: moneyDoubt, ...money } = settleMoney(
    sentence,
    intent === 'shop' ? budget : slots.amounts,
  );
  const named = people.filter(({ from }) => from > (parse.verb?.at ?? -1));
  const addressee = (isPutRight(tokens, named[0], named[1]) ? named[1] : named[0]) ?? people[0];
  const sole = slots.people.length === 1 ? slots.people[0] : undefined;
  const person =
    TAKES_MONEY.includes(intent) || intent === 'clarify'
      ? sole
      : intent === 'reply'
        ? addressee
        : (sole ?? people.find(({ isGuess }) => !isGuess));
  const account = tokens.find((token) => is(token, 'account'));
  const request = tokens.slice(slots.core.from, slots.core.to);
  const ordinal = valueIn(tokens, 'ordinal');
  const rail = valueIn(tokens, 'rail');
  const reading: Reading = {
    ...BLANK_READING,
    ...money,
    intent,
    language,
    isAll: slots.amounts.length === 0 && has(request, 'all'),
    isRepeat: slots.amounts.length === 0 && has(tokens, 'repeat'),
    rail: topupRailSchema.options.find((each) => each === rail) ?? null,
    recipient:
      person?.name ??
      (intent === 'reply'
        ? (tokens.find((token) => is(token, 'contact', 'name'))?.text ?? null)
        : null),
    account: account ? account.senses.get('account') || account.text : null,
    symbol: slots.companies.length === 1 ? (slots.companies[0]?.symbol ?? null) : null,
    query: queryOf(
      sentence,
      intent,
      person?.to ?? (account ? tokens.indexOf(account) : (parse.verb?.at ?? -1)) + 1,
    ),
    channel: channelOf(sentence, intent),
    topic: topicOf(sentence, intent),
    targetLanguage: valueIn(tokens.toReversed(), 'language'),
    period: periodIn(tokens),
    isCorrection: has(tokens, 'correct', 'insteadOf'),
    ordinal: ordinal ? Number(ordinal) : null,
  };
  // "20 more" could mean a new total or a second payment.
  if (intent === 'clarify' && reading.amount && has(tokens, 'more')) {
    return { ...reading, amount: null, doubt: { kind: 'whichAmount', options: [], about: null } };
  }
  if (intent === 'clarify')
    return { ...reading, doubt: { kind: 'fragment', options: [], ...moneyDoubt, about: null } };
  const doubt = TAKES_MONEY.includes(intent) ? doubtOf(sentence, parse, reading, moneyDoubt) : null;
  if (!doubt) return reading;
  // Only one doubt is asked about. An amount in a currency that is also in doubt is asked for anew.
  const isCurrencyLost = doubt.kind !== 'whichCurrency' && moneyDoubt?.kind === 'whichCurrency';
  return {
    ...reading,
    ...(isCurrencyLost && { amount: null }),
    intent: 'clarify',
    doubt: { ...doubt, about: intent },
  };
}
