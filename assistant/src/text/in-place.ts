import type { Tag } from '../vocabulary/tags';
import { only } from './senses';
import { has, is, REACH, type Token } from './token';

/** The "2" and "4" of "$9 2 Ana 4 coffee". */
function readShorthand(tokens: readonly Token[], at: number): Tag | null {
  const [previous, token, next] = [tokens[at - 1], tokens[at], tokens[at + 1]];
  const followsAmount =
    is(previous, 'currency') || (is(previous, 'digits') && is(tokens[at - 2], 'currency'));
  const hasSign = !!previous?.word.includes('$');
  if (token?.word === '2')
    return !hasSign && is(next, 'contact', 'name', 'my') && !is(next, 'currency', 'note')
      ? 'to'
      : null;
  const isFor =
    token?.word === '4' &&
    is(next, 'the', 'bill', 'product') &&
    (followsAmount || is(previous, 'contact', 'name')) &&
    has(tokens.slice(Math.max(0, at - REACH), at), 'digits');
  return isFor ? 'for' : null;
}

/** With no accent and straight after a request, "que es" gives a reason and asks nothing. */
function readRelative(tokens: readonly Token[], at: number): Tag | null {
  const isRelative =
    is(tokens[at], 'question') && /^que (?:es|son|hay|necesito)$/i.test(tokens[at]?.text ?? '');
  return isRelative &&
    !is(tokens[at - 1], 'stop', 'so', 'and', 'show', 'write', 'search', 'translate', 'question') &&
    at > 2
    ? 'because'
    : null;
}

/** The English "to" and "for" are other words in Portuguese, which a mixed message may seem to be. */
function readLoan(tokens: readonly Token[], at: number): Tag | null {
  const [token, next] = [tokens[at], tokens[at + 1]];
  if (token?.text === 'to' && !is(token, 'to') && is(next, 'contact', 'name')) return 'to';
  return token?.word === 'for' && !is(token, 'for') ? 'for' : null;
}

/** With its accent "sí" is no condition, and "let" writes only in "let Ana know". */
function readLookalike(tokens: readonly Token[], at: number): Tag | null {
  const token = tokens[at];
  if (at > 0 && token?.text.toLowerCase() === 'sí' && at < tokens.length - 1) return 'filler';
  if (token?.word !== 'let') return null;
  return tokens.slice(at + 1, at + 6).some(({ word }) => word === 'know') ? null : 'unreal';
}

const SHIFTING = /^(?:2|4|to|for|si|let|que .+)$/;

/** Settles the words whose sense only their place shows. */
export function readInPlace(token: Token, at: number, tokens: readonly Token[]): Token {
  if (!SHIFTING.test(token.word)) return token;
  const tag =
    readShorthand(tokens, at) ??
    readRelative(tokens, at) ??
    readLoan(tokens, at) ??
    readLookalike(tokens, at);
  return tag ? { ...token, senses: only(tag) } : token;
}
