import type { Language } from '@ama/contract';
import { FEATURES, type Synonyms } from './attributes';
import { applyCorrections } from './corrections';
import { Phrase } from './phrase';
import { COUNT, takeWish, toCount, type Wish } from './wish';

/** Only the start of a very long message is read as a shopping request. */
export const MAX_CHARS = 400;

/** What a message asks of the products or the order that are already on screen. */
export type Move =
  | { type: 'pick'; position: number }
  /** A number by itself: a position in a list, or a quantity on a card. */
  | { type: 'number'; value: number }
  | { type: 'add'; count: number }
  | { type: 'this' | 'cheapest' | 'cheaper' | 'more' | 'fastShipping' | 'cheapShipping' };

export interface ShoppingReading {
  wish: Wish;
  move: Move | null;
  /** It names no product and says nothing else, so it only makes sense after an earlier request. */
  isFollowUp: boolean;
}

const POSITIONS: Synonyms = {
  1: 'first|1st|primer[oa]?s?|primeir[oa]s?|1(?:er|r[oa]|[oa])',
  2: 'second|2nd|segund[oa]s?|2d?[oa]',
  3: 'third|3rd|tercer[oa]?s?|terceir[oa]s?|3(?:er|r[oa]|[oa])',
  4: 'fourth|4th|[cq]uart[oa]s?|4t?[oa]',
  '-1': 'last|ultim[oa]s?',
};

const SHIPPING = 'shipping|delivery|envio|entrega|frete';
const FAST = 'fast(?:er|est)?|quick(?:er|est)?|(?:mas |mais )?rapid[oa]|expres+[oa]?';
const CHEAP =
  'standard|regular|normal|estandar|padrao|cheap(?:er|est)?|(?:mas |mais )?(?:barat|economic)[oa]';

const PLAIN_MOVES: Synonyms = {
  fastShipping: `(?:${FAST}) (?:${SHIPPING})|(?:${SHIPPING}) (?:${FAST})|expres+[oa]?|sedex`,
  cheapShipping: `(?:${CHEAP}) (?:${SHIPPING})|(?:${SHIPPING}) (?:${CHEAP})`,
  cheapest: 'the cheapest|(?:el|la|los|las|os?|as?) (?:mas|mais) barat[oa]s?',
  cheaper:
    '(?:anything )?(?:cheaper|less expensive)|too expensive|(?:mas|mais) (?:barat\\w+|economic[oa]s?|em conta)|menos caros?|(?:muy|muito|ta|esta) car[oa]s?',
  more: '(?:any )?(?:more|other) (?:options|results|ones)|(?:show|see)(?: me)? more|others|(?:mas|otras|mais|outras) opc\\w+|(?:ver|muestrame|mostra|mostrar) (?:mas|mais)|otr[oa]s|outr[oa]s',
  this: '(?:that|this) one$|(?:take|buy|want|order) (?:it|that|this|them)$|(?:es[ea]|est[ea]|ess[ea])s?(?: mesm[oa]| mism[oa])?$|(?:me )?l[oa]s? (?:llevo|quiero)$',
};

const ADD = 'add|agreg\\w+|anade\\w*|suma\\w*|adicion\\w+|acrescent\\w+|coloca|poe|pon(?:le|me)?';
const REMOVE = 'remove|take off|quita\\w*|tira\\w*';
const HOW_MANY = `(?:${COUNT}|one|un[oa]?|uma?)`;

function takeAddition(phrase: Phrase): Move | null {
  const fewer = phrase.take(`(?:${REMOVE}) ${HOW_MANY}|one (?:less|fewer)|(?:un[oa]|uma? a) menos`);
  if (fewer) return { type: 'add', count: -toCount(fewer.count ?? '1') };
  const extra =
    phrase.take(
      `(?:(?:${ADD}) )?${HOW_MANY} (?:pairs? |par(?:es)? )?(?:more|mas|a mais)(?! barat| econ)`,
    ) ??
    phrase.take(`(?:(?:${ADD}|bota) )?(?:mais|otr[oa]s|another) ${HOW_MANY}`) ??
    phrase.take(`(?:${ADD}) (?:${HOW_MANY}|another|otr[oa]|outr[oa])`);
  return extra && { type: 'add', count: toCount(extra.count ?? '1') };
}

function takePosition(phrase: Phrase): Move | null {
  const position =
    phrase.takeValue(POSITIONS) ??
    phrase.take('(?:option|opcion|opcao|number|numero|#|the|el|la|o) ?(?<digit>[1-4])')?.digit;
  if (!position) return null;
  phrase.take('option|opcion|opcao');
  return { type: 'pick', position: Number(position) };
}

function takeMove(phrase: Phrase): Move | null {
  const counted = takeAddition(phrase) ?? takePosition(phrase);
  if (counted) return counted;
  const type = phrase.takeValue(PLAIN_MOVES);
  return type ? ({ type } as Move) : null;
}

/** "3", "make it 3", "quero 3": a count that is all that the message has left to say. */
function readLoneCount(wish: Wish, text: string): { wish: Wish; move: Move | null } | null {
  const [only = '', ...others] = wish.keywords;
  const value = toCount(only);
  if (wish.kind || others.length > 0 || !Number.isInteger(value) || value < 1) return null;
  return new Phrase(text).words.length === 1
    ? { wish: { ...wish, keywords: [] }, move: { type: 'number', value } }
    : { wish: { ...wish, keywords: [], quantity: value }, move: null };
}

const isFullyRead = ({ keywords }: Wish): boolean =>
  keywords.every((word) => Object.hasOwn(FEATURES, word));

const saysSomething = (wish: Wish): boolean =>
  [wish.budget, wish.size, wish.colour, wish.quantity, ...wish.measures, ...wish.keywords].some(
    Boolean,
  ) || wish.wantsCheapest;

/** `knownKind` is the kind of product that the conversation is about, if it is about one. */
export function readShopping(
  text: string,
  language: Language,
  knownKind: string | null = null,
): ShoppingReading {
  const start = applyCorrections(text.slice(0, MAX_CHARS));
  const whole = takeWish(new Phrase(start), language, knownKind);
  const phrase = new Phrase(start);
  const taken = takeMove(phrase);
  const rest = takeWish(phrase, language, knownKind);
  if (rest.kind && !(taken && rest.kind === knownKind)) {
    return { wish: whole, move: null, isFollowUp: false };
  }
  const lone = readLoneCount(rest, start);
  const wish = lone?.wish ?? rest;
  const move = taken ?? lone?.move ?? null;
  const isFollowUp = isFullyRead(wish) && (move !== null || saysSomething(wish));
  return isFollowUp ? { wish, move, isFollowUp } : { wish: whole, move: null, isFollowUp };
}
