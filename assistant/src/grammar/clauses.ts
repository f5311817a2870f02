import type { Sentence } from '../sentence';
import { is, type Run, type Token } from '../text/token';
import { isCopula, moodOf } from './mood';

const PAST_ENDING = /^\p{L}{3,}(?:[óéí]|ou|ei|ed|aron|aram)$/iu;

/** A verb with a subject of its own, as in "João is away" or "perdí la apuesta". */
export const isFinite = (token: Token): boolean =>
  isCopula(token) ||
  is(token, 'finite', 'need', 'spend') ||
  moodOf(token) === 'past' ||
  (!is(token, 'name', 'contact', 'filler', 'product') && PAST_ENDING.test(token.text));

export const isThirdPerson = (token: Token | undefined): boolean =>
  /^(?:s?hes?|they|him|her|them|el[ae]s?|ell[ao]s?)$/.test(token?.word ?? '') ||
  token?.text === 'él';

const opensReason = (token: Token | undefined): boolean =>
  is(token, 'because', 'that') || (is(token, 'subject') && isThirdPerson(token));

/** English asks by putting one of these first: "is a QR payment refundable". */
export const opensQuestion = (token: Token | undefined): boolean =>
  /^(?:is|are|does|can)$/.test(token?.word ?? '');

/** "The 340 to Ana" and "o pix de 300" are payments that the member already has in mind. */
export const namesKnownPayment = ({ tokens, roles }: Sentence): boolean =>
  tokens.some(
    (token, at) =>
      is(token, 'the', 'this') &&
      !is(token, 'to', 'label') &&
      token.word !== 'este' &&
      (roles[at + 1] === 'amount' || is(tokens[at + 1], 'transfer', 'rail')) &&
      roles.lastIndexOf('amount', at) < 0,
  );

/** Where the clause that holds `at` starts: after the last pause before it. */
export const clauseStart = (tokens: readonly Token[], at: number): number =>
  tokens.findLastIndex((token, index) => index < at && is(token, 'stop', 'so')) + 1;

/** The clause that gives a reason after `start`, as "que no tiene efectivo" does. It asks nothing. */
export function findReasonClause({ tokens, roles }: Sentence, start: number): Run {
  const opener = tokens.findIndex(
    (token, at) => at >= start && !roles[at] && (opensReason(token) || isCopula(token)),
  );
  if (!opensReason(tokens[opener])) return { from: 0, to: 0 };
  const end = tokens.findIndex((token, at) => at > opener && is(token, 'stop', 'so'));
  return { from: opener, to: end < 0 ? tokens.length : end };
}
