import type { Period } from '../reading';
import type { Sentence } from '../sentence';
import { from, GLUE, is, valueIn, type Token } from '../text/token';
import type { Tag } from '../vocabulary/tags';

const textOf = ({ text }: Sentence, tokens: readonly Token[]): string | null =>
  text.slice(tokens[0]?.start ?? 0, tokens.at(-1)?.end ?? 0) || null;

function trim(
  tokens: readonly Token[],
  leading: readonly Tag[],
  trailing: readonly Tag[],
): Token[] {
  const first = tokens.findIndex((token) => !is(token, ...leading));
  return first < 0
    ? []
    : tokens.slice(first, tokens.findLastIndex((token) => !is(token, ...trailing)) + 1);
}

const unquoted = (token: Token): string => token.text.replace(/^["“«'‘]|["”»'’]$/g, '').trim();

export function quotedIn({ tokens }: Sentence): string | null {
  const quote = tokens.find((token) => is(token, 'quote'));
  return quote ? unquoted(quote) : null;
}

const ASKING: readonly Tag[] = [
  'filler',
  'hello',
  'thanks',
  'want',
  'will',
  'pronoun',
  'subject',
  'stop',
  'so',
];

export const searchQuery = (sentence: Sentence): string | null =>
  textOf(
    sentence,
    trim(
      sentence.tokens,
      [...ASKING, 'search', 'show', 'make', 'a', 'to'],
      ['stop', 'thanks', 'filler'],
    ),
  );

/** The words that describe the product, without the asking or the budget. */
export function productQuery({ tokens, roles }: Sentence): string | null {
  const isBudget = (at: number): boolean =>
    is(tokens[at], 'budget') ||
    (roles[at] === 'amount' && is(tokens[roles.lastIndexOf(undefined, at)], 'budget'));
  const isAsking = (token: Token): boolean =>
    !is(token, 'product', 'a', 'to') &&
    is(token, ...ASKING, 'buy', 'get', 'search', 'need', 'make');
  const kept = tokens.filter((token, at) => !isAsking(token) && !isBudget(at));
  return (
    trim(kept, GLUE, [...GLUE, 'number'])
      .map(({ text }) => text)
      .join(' ') || null
  );
}

const BEFORE_DRAFT: readonly Tag[] = [...GLUE, 'message', 'email', 'ordinal', 'label'];

/** What a draft should say: the words after "that", "saying" or the person's name. */
export function draftQuery(sentence: Sentence, afterPerson: number): string | null {
  const rest = sentence.tokens.slice(afterPerson);
  const lead = rest.slice(0, from(rest, 0, ...BEFORE_DRAFT) + 1);
  const isOpener = (token: Token): boolean =>
    is(token, 'that', 'colon') ||
    /^(?:know|saying|diciendo|dizendo|falando|que diga)/.test(token.word);
  const opener = lead.findIndex(isOpener);
  const start =
    opener >= 0 ? opener + 1 : lead.findLastIndex((token) => is(token, 'message', 'email')) + 1;
  const words = rest.slice(start);
  return quotedIn(sentence) ?? textOf(sentence, trim(words, ['stop', 'that'], []));
}

/** The text to translate, without the verb or the language that is asked for. */
export function translationQuery(sentence: Sentence): string | null {
  const { tokens } = sentence;
  const colon = tokens.findIndex((token) => is(token, 'colon'));
  if (colon >= 0) return quotedIn(sentence) ?? textOf(sentence, tokens.slice(colon + 1));
  const rest = tokens.slice(tokens.findIndex((token) => is(token, 'translate')) + 1);
  const language = rest.findLastIndex((token) => is(token, 'language'));
  const isFirst = language >= 0 && rest.slice(0, language).every((token) => is(token, ...GLUE));
  const words = language < 0 ? rest : isFirst ? rest.slice(language + 1) : rest.slice(0, language);
  return (
    quotedIn(sentence) ??
    textOf(sentence, trim(words, ['stop'], isFirst ? [] : ['in', 'to', 'stop']))
  );
}

export function periodIn(tokens: readonly Token[]): Period | null {
  const [unit, offset] = valueIn(tokens, 'period')?.split(' ') ?? [];
  const month = valueIn(
    tokens.filter((token, at) => token.word !== 'may' || is(tokens[at - 1], 'in', 'for')),
    'month',
  );
  const days = tokens.find(
    (token, at) =>
      /^\d{1,3}$/.test(token.word) && /^(?:days|dias)$/.test(tokens[at + 1]?.word ?? ''),
  );
  if (month) return { unit: 'namedMonth', month: Number(month) };
  if (days) return { unit: 'lastDays', days: Number(days.word) };
  const isUnit = unit === 'day' || unit === 'week' || unit === 'month' || unit === 'year';
  return isUnit ? { unit, offset: Number(offset) } : null;
}
