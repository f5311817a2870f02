import { NO_SENSES } from './senses';
import { is, isPlainWord, type Token } from './token';

const INITIALS = /^\p{Lu}{1,3}$/u;
const LETTERS = /^\p{L}+$/u;

/** Letters that make a name of the digits stuck to them, unlike those of "manda20" or "BS200". */
const opensCode = (token: Token, earlier?: Token): boolean =>
  LETTERS.test(token.text) &&
  (isPlainWord(token) ||
    is(token, 'product') ||
    is(earlier, 'the') ||
    (INITIALS.test(token.text) && !is(token, 'currency', 'rail', 'qr', 'contact')));

/** The digits of "PS5", "D1" or "iphone15" are no amount. */
export const blankCodes = (token: Token, index: number, tokens: Token[]): Token => {
  const letters = tokens[index - 1];
  const isCode =
    is(token, 'digits') && letters?.end === token.start && opensCode(letters, tokens[index - 2]);
  return isCode ? { ...token, senses: NO_SENSES } : token;
};
