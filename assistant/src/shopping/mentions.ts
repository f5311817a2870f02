import type { Language } from '@ama/contract';
import { COLOURS, FEATURES, findValue, wholeWords } from './attributes';
import { CEILING, SMALL_NUMBERS } from './budget';
import { FILLERS } from './fillers';
import { takeMeasures } from './measures';
import { Phrase } from './phrase';
import { findKind } from './product-kind';
import { MAX_CHARS, readShopping } from './read-shopping';

/** Products whose names people also use for their money, or as everyday verbs. */
const DOUBLE_MEANINGS =
  /^(wallets?|cart(?:ei|e)ras?|billeteras?|bolsas?|watch|phone|cel|celular|telefon[eo]|movil|cap|fan|pan|pilas?|football|memoria|mala|medias?|meia|bota|pesos?)$/;
const NOT_A_REQUEST = /^(no|nao|what|how|is|are|que|o que|como|my|mi|meu|minha)\b/;
const OWNED = ['my', 'mi', 'meu', 'minha', 'the', 'la', 'na', 'no'];
const ARTICLES = ['a', 'an', 'some', 'un', 'una', 'unos', 'unas', 'um', 'uma', 'uns', 'umas'];

const onlyDescribes = (word: string): boolean =>
  FILLERS.has(word) ||
  /^(\d+x?|cheap)$/.test(word) ||
  [COLOURS, FEATURES, SMALL_NUMBERS].some((values) => findValue(values, word));

/**
 * Whether a message opens with a product, as "mochila pra faculdade até 200" does and "I bought
 * coffee" does not. That makes it a request to shop even with no verb.
 */
export function mentionsProduct(text: string, language: Language = 'en'): boolean {
  const phrase = new Phrase(text.slice(0, MAX_CHARS));
  if (NOT_A_REQUEST.test(phrase.rest)) return false;
  takeMeasures(phrase);
  const named = findKind(phrase.words, language);
  if (!named) return false;
  const lead = phrase.words.slice(
    0,
    phrase.words.findIndex((word) => named.words.includes(word)),
  );
  if (!lead.every(onlyDescribes)) return false;
  if (named.isExact && !DOUBLE_MEANINGS.test(named.words.join(' '))) return true;
  if (lead.some((word) => OWNED.includes(word))) return false;

  const { colour, quantity, budget, keywords } = readShopping(text, language).wish;
  const features = keywords.filter((word) => Object.hasOwn(FEATURES, word));
  const hasCeiling = budget && wholeWords(CEILING).test(phrase.rest);
  const isDescribed = [colour, quantity, hasCeiling, ...features].some(Boolean);
  const isCounted = lead.some((word) => ARTICLES.includes(word));
  // A misspelt name has only to come with few other words.
  return isDescribed || isCounted || (!named.isExact && keywords.length <= 1);
}
