import { foldText } from '@ama/contract';
import type { Sentence } from '../sentence';
import { before, GLUE, has, is, REACH, type Token } from '../text/token';
import { VERB_TAGS, type Tag } from '../vocabulary/tags';
import { isCopula, moodOf } from './mood';

/** Why a verb is not the member asking for something now. */
export type Veto = 'negated' | 'past' | 'unreal' | 'asked' | 'reported' | 'stated' | 'retracted';

export interface Verb {
  at: number;
  token: Token;
  veto: Veto | null;
  /** Nothing but courtesies comes before it in its clause. */
  opensClause: boolean;
}

const isInfinitive = (token: Token | undefined): boolean =>
  /[aei]r(?:l[aeo]s?|me)?$/.test(token?.word ?? '') && !is(token, 'transfer', 'label');

/** "My transfer", "a good buy" and "la compra" are things, and the "da" of "da conta" is no verb. */
function isVerbAt({ tokens, roles }: Sentence, at: number): boolean {
  const [previous, token] = [tokens[at - 1], tokens[at]];
  if (!moodOf(token) || roles[at]) return false;
  // A word that only resembles a verb is not trusted once the request has been said without it.
  if (
    foldText(token?.text ?? '') !== token?.word &&
    !token?.word.includes(' ') &&
    roles.slice(0, at).some(Boolean)
  )
    return false;
  if (moodOf(token) === 'command') return true;
  if (is(token, 'of', 'in')) return !previous && roles[at + 1] === 'amount';
  const mayBeAdjective = is(previous, 'word') && previous?.senses.size === 1 && !roles[at + 1];
  const article = mayBeAdjective ? tokens[at - 2] : previous;
  // "Na" holds an article too, and "no" may be the Spanish negation.
  const holdsArticle =
    is(article, 'my', 'the', 'a', 'this') ||
    (is(previous, 'in') && !['no', 'nos'].includes(previous?.word ?? ''));
  const isThing =
    holdsArticle && !is(article, 'filler') && (article === previous || !is(article, 'to'));
  return !is(tokens[at + 1], 'copula') && (!isThing || isInfinitive(token));
}

/** "Mande" and "transferi" are past tenses unless nothing else can be meant. */
function isPastTense({ tokens, roles, writer }: Sentence, at: number): boolean {
  const token = tokens[at] as Token;
  // "I would like $45 sent to Ana" asks for it.
  if (
    roles[at - 1] === 'amount' &&
    has(tokens.slice(Math.max(0, roles.indexOf('amount') - 2), at), 'want')
  )
    return false;
  if (is(tokens[at - 1], 'want') && /que$/.test(tokens[at - 1]?.word ?? '')) return false;
  // Brazilians drop the infinitive's last letter, as in "quero investi".
  if (is(tokens[at - 1], 'want') && /[iê]$/.test(token.text)) return false;
  const mood = moodOf(token);
  const hasPastTime = tokens.some(
    (each, index) => is(each, 'already') && !is(tokens[index - 1], 'of', 'for'),
  );
  if (mood !== 'either') return mood === 'past' || (token.word === 'put' && hasPastTime);
  if (is(tokens[at - 1], 'that') || is(tokens[at - 2], 'that'))
    return !has(tokens.slice(0, at), 'want');
  const isVoseo =
    token.word.endsWith('i') &&
    (writer.country === 'AR' || (writer.country === 'BO' && token.text.endsWith('i')));
  return (
    hasPastTime ||
    is(tokens[at - 1], 'pronoun') ||
    ((/[éóí]$/i.test(token.text) || token.word.endsWith('i')) && !isVoseo)
  );
}

const NEARBY_TOKENS = 3;

/** "Ni de broma le pases" and "Ana can send": a word or two stand between the verb and what governs it. */
function vetoNearby({ tokens, roles }: Sentence, index: number): Veto | null {
  const start = Math.max(
    0,
    index - NEARBY_TOKENS,
    tokens.slice(0, index).findLastIndex((token) => is(token, 'stop', 'so')) + 1,
  );
  const near = tokens.slice(start, index);
  if (has(near, 'not')) return 'negated';
  if (has(near, 'question', 'howMuch', 'unreal', 'trouble') || is(tokens[index], 'copula'))
    return 'unreal';
  return roles[index - 1] === 'person' && !roles[index] ? 'stated' : null;
}

/** Reads back from the verb to the start of its clause, where negation and the like would stand. */
function readLead(sentence: Sentence, at: number): Pick<Verb, 'veto' | 'opensClause'> {
  const { tokens, roles } = sentence;
  const refuse = (veto: Veto): Pick<Verb, 'veto' | 'opensClause'> => ({ veto, opensClause: false });
  let [isWanted, isLinked] = [false, false];
  for (let index = at - 1; index >= 0 && at - index <= 2 * REACH; index--) {
    const token = tokens[index] as Token;
    if (is(token, 'stop', 'so')) break;
    // The Portuguese "no" is "in the", as in "tô no bar".
    const isNo = token.word === 'no' && (sentence.language !== 'pt' || index === at - 1);
    if (is(token, 'not', 'insteadOf') || isNo) return refuse('negated');
    if (is(token, 'want')) [isWanted, isLinked] = [true, false];
    else if (is(token, 'will')) {
      if (has(tokens, 'later')) return refuse('unreal');
      [isWanted, isLinked] = [true, false];
    } else if (is(token, 'thanks') && isLinked) return refuse('past');
    else if (is(token, 'filler', 'hello') && !roles[index]) continue;
    else if (is(token, 'question', 'howMuch') || /qu[éê]$/i.test(token.text))
      return refuse('asked');
    else if (is(token, 'unreal', 'if', 'trouble')) return refuse('unreal');
    else if (is(token, 'report')) return refuse('reported');
    else if (is(token, 'subject') && !isWanted && !is(tokens[index - 1], 'want'))
      return refuse('stated');
    else if (is(token, 'to', 'for', 'of', 'that', 'because')) isLinked = true;
    else if (!is(token, 'pronoun', 'subject', 'thanks', 'yes', 'correct', 'already', 'later')) {
      const person = sentence.people.find(({ to }) => to === index + 1);
      const isSubject =
        roles[index] === 'person' &&
        !person?.isAddressed &&
        !isWanted &&
        !has(tokens.slice(0, index), ...VERB_TAGS);
      if (is(token, 'and')) return isLinked ? refuse('stated') : { veto: null, opensClause: true };
      // In "odio pagar" the infinitive belongs to the word before it.
      const isGoverned = !isWanted && sentence.language !== 'en' && isInfinitive(tokens[at]);
      if (isLinked || isSubject || isGoverned) return refuse('stated');
      return { veto: isWanted ? null : vetoNearby(sentence, index), opensClause: false };
    }
  }
  return { veto: null, opensClause: true };
}

// prettier-ignore
const QUOTING: readonly Tag[] = [
  'report', 'got', 'saying', 'message', 'email', 'write', 'translate', 'language', 'this', 'question',
  'if', 'not', 'unreal', 'spend', 'history', 'already', 'event', 'object', 'search', 'scam', 'trouble',
];

/** "Rent for June:" heads the member's own words, where "she wrote:" and "Carlos:" head another's. */
function quotes({ tokens, roles }: Sentence, colon: number): boolean {
  const isSpeaker = roles[colon - 1] === 'person' || is(tokens[colon - 1], 'kin', 'name');
  const heading = tokens.slice(0, colon);
  return (
    (isSpeaker && !has(heading, 'to')) ||
    heading.some((token) => is(token, ...QUOTING) && !is(token, 'filler'))
  );
}

/** Whether a colon before `at` introduces a text to translate, a note or a quotation. */
export const followsQuoting = (sentence: Sentence, at: number): boolean =>
  quotes(
    sentence,
    Math.max(
      0,
      sentence.tokens.slice(0, at).findLastIndex((token) => is(token, 'colon')),
    ),
  );

/** Whether the verb is inside what somebody else said or sent. */
function isReported(sentence: Sentence, at: number): boolean {
  const { tokens } = sentence;
  const earlier = tokens.slice(0, at);
  if (followsQuoting(sentence, at)) return true;
  const isIncoming = (token: Token, index: number): boolean =>
    is(token, 'got') &&
    has(tokens.slice(index + 1, index + 4), 'message', 'email', 'this', 'colon');
  const source = earlier.findLastIndex(
    (token, index) =>
      is(token, 'report') ||
      isIncoming(token, index) ||
      (is(token, 'saying') && has(earlier, 'message', 'email')),
  );
  if (source < 0) return false;
  const between = earlier.slice(source + 1);
  // In "Ana said she is short, send her 20" the report has ended before the member's own request.
  const boundary = between.findLastIndex((token) => is(token, 'stop', 'so'));
  const hasEnded =
    (boundary > 0 || (moodOf(tokens[at]) === 'command' && between.length > 1)) &&
    between.some((token) => !is(token, ...GLUE));
  return (
    !hasEnded ||
    has(between, 'colon') ||
    has(earlier, 'message', 'email') ||
    is(tokens[source], 'got')
  );
}

function vetoFromAfar(sentence: Sentence, at: number): Veto | null {
  const { tokens, roles, language } = sentence;
  if (isReported(sentence, at)) return 'reported';
  const later = tokens.slice(at + 1);
  if (isInfinitive(tokens[at]) && !has(tokens.slice(0, at), 'want', 'will') && later.some(isCopula))
    return 'stated';
  const retraction = tokens.findLastIndex(
    // "Que ya no hay" goes on to give a reason.
    (token, index) =>
      is(token, 'retract') &&
      !(
        is(tokens[index - 1], 'that', 'because') &&
        tokens[index + 1] &&
        !is(tokens[index + 1], ...GLUE)
      ),
  );
  const isReplaced =
    roles.slice(retraction).some(Boolean) || has(tokens.slice(retraction + 1), 'company');
  if (retraction > at && !isReplaced) return 'retracted';
  const last = tokens.findLast((token) => !is(token, 'stop', 'filler'));
  if (is(last, 'not') && !is(tokens.at(-1), 'asks')) return 'negated';
  if (is(later[0], 'not') && !is(later[1], 'stop')) return 'negated';
  const isConditional = (token: Token, index: number): boolean =>
    is(token, 'if') &&
    index < tokens.length - 1 &&
    !is(tokens[index + 1], 'stop') &&
    !is(token, 'number') &&
    // After the verb, "before the bank closes" is a deadline.
    !(index > at && is(token, 'because'));
  const isCommand = moodOf(tokens[at]) === 'command';
  // In "send it and tell me when it lands" the condition belongs to the second verb.
  const nextVerb = tokens.findIndex(
    (token, index) =>
      index > at && is(token, 'write', 'show', 'because', 'saying', 'that') && !roles[index],
  );
  const hasCondition = tokens
    .slice(0, nextVerb < 0 ? undefined : nextVerb)
    .some(
      (token, index) =>
        isConditional(token, index) &&
        !(isCommand && index < at && at - index < 3) &&
        (token.word !== 'se' ||
          (language === 'pt' && is(tokens[index + 1], 'subject', 'the', 'my', 'not'))),
    );
  if (
    hasCondition &&
    is(tokens[at], 'send', 'pay', 'give', 'put', 'load', 'sell', 'invest', 'make', 'buy')
  )
    return 'unreal';
  return null;
}

/** No request has more verbs than this before the one that matters. */
const MAX_VERBS = 8;

/** The message's verbs in order, each with the reason why it is not a request, if there is one. */
export function findVerbs(sentence: Sentence): Verb[] {
  const { tokens } = sentence;
  // In "eche cuadro, tírale 30" the first two only look like verbs.
  const isUpstaged = (at: number): boolean =>
    moodOf(tokens[at]) === 'either' &&
    tokens.slice(at + 1, at + 3).some((next) => moodOf(next) === 'command');
  // "Me ayudas enviándole 50" and "help me by sending 50".
  const isHelpedWith = (at: number): boolean =>
    /(?:ndo|ndole|ing)$/.test(tokens[at]?.word ?? '') &&
    /ayud|ajud|colabor|favor|help|mind|about/.test(
      tokens[before(tokens, at, 'with')]?.word ?? '',
    ) &&
    is(tokens[before(tokens, at, 'with')], 'want');
  const places = [...tokens.keys()].filter((at) => isVerbAt(sentence, at) && !isUpstaged(at));
  return places.slice(0, MAX_VERBS).map((at) => {
    const token = sentence.tokens[at] as Token;
    const lead = readLead(sentence, at);
    const mood = moodOf(token);
    // Spanish cannot negate or subordinate "mándale", so what precedes it is another clause.
    const near = mood === 'command' && lead.veto !== 'reported' ? null : lead.veto;
    const tense = isPastTense(sentence, at)
      ? 'past'
      : mood === 'unreal' && !isHelpedWith(at)
        ? 'unreal'
        : null;
    return {
      at,
      token,
      opensClause: lead.opensClause,
      veto: near ?? tense ?? vetoFromAfar(sentence, at),
    };
  });
}
