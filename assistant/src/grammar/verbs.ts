import type { Sentence } from '../sentence';
import { before, GLUE, has, is, isMended, REACH, type Token } from '../text/token';
import { VERB_TAGS } from '../vocabulary/tags';
import { clauseStart, findReasonClause, isThirdPerson, opensQuestion } from './clauses';
import { isCopula, isInfinitive, moodOf } from './mood';
import { isReported } from './reported';

/** Why a verb is not the member asking for something now. */
export type Veto = 'negated' | 'past' | 'unreal' | 'asked' | 'reported' | 'stated' | 'retracted';

export interface Verb {
  at: number;
  token: Token;
  veto: Veto | null;
  /** Nothing but courtesies comes before it in its clause. */
  opensClause: boolean;
}

/** "My transfer", "a good buy" and "la compra" are things, and the "da" of "da conta" is no verb. */
function isVerbAt({ tokens, roles }: Sentence, at: number): boolean {
  const [previous, token] = [tokens[at - 1], tokens[at]];
  if (!moodOf(token) || roles[at]) return false;
  // A word that only resembles a verb is not trusted once the request has been said without it.
  if (isMended(token) && (roles.slice(0, at).some(Boolean) || moodOf(previous) === 'either'))
    return false;
  if (
    is(token, 'transfer') &&
    is(tokens[at + 1], 'of') &&
    roles[at + 2] === 'amount' &&
    !is(previous, 'want')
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
    holdsArticle &&
    (!is(article, 'filler') || is(token, 'transfer')) &&
    (article === previous || !is(article, 'to'));
  return !is(tokens[at + 1], 'copula', 'report') && (!isThing || isInfinitive(token));
}

/** "Mande" and "transferi" are past tenses unless nothing else can be meant. */
function isPastTense({ tokens, writer, language }: Sentence, at: number): boolean {
  const token = tokens[at] as Token;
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
    (writer.country === 'AR' ||
      (writer.country === 'BO' && token.text.endsWith('i')) ||
      (language === 'es' && tokens.some(({ word }) => /favor|porf/.test(word))));
  return (
    hasPastTime ||
    is(tokens[at - 1], 'pronoun') ||
    ((/[éóí]$/i.test(token.text) || token.word.endsWith('i')) && !isVoseo)
  );
}

const NEARBY_TOKENS = 3;

/** "Ni de broma le pases" and "Ana can send": a word or two stand between the verb and what governs it. */
function vetoNearby({ tokens, roles }: Sentence, index: number): Veto | null {
  const start = Math.max(0, index - NEARBY_TOKENS, clauseStart(tokens, index));
  const near = tokens.slice(start, index);
  if (has(near, 'not', 'cancel')) return 'negated';
  if (has(near, 'question', 'howMuch', 'unreal', 'trouble') || is(tokens[index], 'copula'))
    return 'unreal';
  return roles[index - 1] === 'person' && !roles[index] ? 'stated' : null;
}

/** "Quería" and "precisava" are the same for "I" and for "my ex". */
function isAnothersWish({ tokens, people }: Sentence, at: number): boolean {
  if (!/^(?:queria|quisiera|necesitaba|precisava|gostaria|preferia)\b/.test(tokens[at]?.word ?? ''))
    return false;
  const last = before(tokens, at, 'pronoun');
  const isNoun =
    !is(tokens[last], 'filler') && is(tokens[last - 1], 'my', 'the') && !is(tokens[last - 2], 'to');
  return (
    isNoun ||
    isThirdPerson(tokens[at - 1]) ||
    people.some(({ to, isAddressed }) => to === last + 1 && !isAddressed)
  );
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
    if (is(token, 'not', 'without', 'insteadOf') || isNo) return refuse('negated');
    if (is(token, 'want')) {
      if (isAnothersWish(sentence, index)) return refuse('reported');
      [isWanted, isLinked] = [true, false];
    } else if (is(token, 'will')) {
      if (has(tokens, 'later')) return refuse('unreal');
      [isWanted, isLinked] = [true, false];
    } else if (is(token, 'thanks') && isLinked) return refuse('past');
    else if (is(token, 'filler', 'hello') && !roles[index]) continue;
    else if (
      is(token, 'question', 'howMuch') ||
      /qu[éê]$/i.test(token.text) ||
      (index === 0 && /^p.* que$/.test(token.word))
    )
      return refuse('asked');
    else if (is(token, 'unreal', 'if', 'trouble')) return refuse('unreal');
    else if (is(token, 'report')) return refuse('reported');
    else if (is(token, 'subject') && !isWanted && !is(tokens[index - 1], 'want'))
      return refuse('stated');
    else if (is(token, 'to', 'for', 'of', 'that', 'because'))
      isLinked ||= !(isWanted && is(token, 'because'));
    else if (
      !is(token, 'pronoun', 'subject', 'thanks', 'yes', 'correct', 'already', 'later', 'ordinal')
    ) {
      const person = sentence.people.find(({ to }) => to === index + 1);
      const isSubject =
        roles[index] === 'person' &&
        !person?.isAddressed &&
        !is(tokens[(person?.from ?? 0) - 1], 'of') &&
        !isWanted &&
        !has(tokens.slice(0, index), ...VERB_TAGS, 'owed');
      if (is(token, 'and')) return isLinked ? refuse('stated') : { veto: null, opensClause: true };
      // In "odio pagar" the infinitive belongs to the word before it.
      const isGoverned =
        !isWanted &&
        !roles[index] &&
        !is(token, 'account') &&
        sentence.language !== 'en' &&
        isInfinitive(tokens[at]);
      if (isLinked || isSubject || isGoverned) return refuse('stated');
      // "It's me again, um, send" has paused before it asks.
      const hasPaused = is(tokens[at - 1], 'filler') && isCopula(token);
      return {
        veto: isWanted || hasPaused ? null : vetoNearby(sentence, index),
        opensClause: false,
      };
    }
  }
  return { veto: null, opensClause: true };
}

/** "Never mind" with nothing in its place. "Que ya no hay" goes on to give a reason. */
function isRetracted({ tokens, roles }: Sentence, at: number): boolean {
  const goesOn = (index: number): boolean =>
    is(tokens[index - 1], 'that', 'because') &&
    index < tokens.length - 1 &&
    !is(tokens[index + 1], ...GLUE);
  const retraction = tokens.findLastIndex((token, index) => is(token, 'retract') && !goesOn(index));
  if (retraction <= at) return false;
  const isReplaced =
    roles.slice(retraction).some(Boolean) || has(tokens.slice(retraction + 1), 'company');
  return !isReplaced;
}

function isConditional({ tokens, roles, language }: Sentence, at: number): boolean {
  if (!has(tokens, 'if')) return false;
  if (!is(tokens[at], 'send', 'pay', 'give', 'put', 'load', 'sell', 'invest', 'make', 'buy'))
    return false;
  // In "send it and tell me when it lands" the condition belongs to the second verb.
  const end = tokens.findIndex(
    (token, index) =>
      index > at && is(token, 'write', 'show', 'because', 'saying', 'that') && !roles[index],
  );
  return tokens.slice(0, end < 0 ? undefined : end).some((token, index) => {
    const next = tokens[index + 1];
    if (!is(token, 'if') || is(token, 'number') || !next || is(next, 'stop')) return false;
    // "Si mándale 50" is a yes, and "se" is most often a pronoun.
    if (token.word === 'si' && moodOf(tokens[at]) === 'command' && index < at && at - index < 3)
      return false;
    return (
      token.word !== 'se' ||
      (language === 'pt' && (is(next, 'subject', 'the', 'my', 'not') || isInfinitive(next)))
    );
  });
}

function vetoFromAfar(sentence: Sentence, at: number): Veto | null {
  const { tokens } = sentence;
  if (isReported(sentence, at)) return 'reported';
  // "Mandar 500 foi burrice" is about sending.
  const rest = tokens.slice(at + 1, findReasonClause(sentence, at).from || undefined);
  const isSubject = isInfinitive(tokens[at]) && !has(tokens.slice(0, at), 'want', 'will');
  if (
    isSubject &&
    rest.some((token, index) => isCopula(token) && sentence.roles[at + index + 2] !== 'amount')
  )
    return 'stated';
  if (opensQuestion(tokens[clauseStart(tokens, at)])) return 'asked';
  if (isRetracted(sentence, at)) return 'retracted';
  const last = tokens.findLast((token) => !is(token, 'stop', 'filler'));
  if (is(last, 'not') && !is(tokens.at(-1), 'asks')) return 'negated';
  if (is(tokens[at + 1], 'not') && !is(tokens[at + 2], 'stop')) return 'negated';
  return isConditional(sentence, at) ? 'unreal' : null;
}

/** A wish can ask in any tense: "I would like $45 sent", "quería que le mandaras", "ayúdame enviando". */
function isWishedFor({ tokens, roles }: Sentence, at: number): boolean {
  if (roles[at - 1] === 'amount')
    return has(tokens.slice(Math.max(0, roles.indexOf('amount') - 2), at), 'want');
  const wish = tokens[before(tokens, at, 'pronoun', 'with')];
  if (!wish || !is(wish, 'want')) return false;
  const isGerund = /(?:ndo|ndole|ing)$/.test(tokens[at]?.word ?? '');
  return isGerund
    ? /ayud|apoy|ajud|colabor|favor|help|mind/.test(wish.word)
    : / (?:que|q|k)\b/.test(wish.word);
}

function readVerb(sentence: Sentence, at: number): Verb {
  const token = sentence.tokens[at] as Token;
  const { veto, opensClause } = readLead(sentence, at);
  const mood = moodOf(token);
  // Spanish cannot negate or subordinate "mándale", so what precedes it is another clause.
  const near = mood === 'command' && veto !== 'reported' ? null : veto;
  const tense = isPastTense(sentence, at) ? 'past' : mood === 'unreal' ? 'unreal' : null;
  return {
    at,
    token,
    opensClause,
    veto: near ?? (isWishedFor(sentence, at) ? null : tense) ?? vetoFromAfar(sentence, at),
  };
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
  const places = [...tokens.keys()].filter((at) => isVerbAt(sentence, at) && !isUpstaged(at));
  return places.slice(0, MAX_VERBS).map((at) => readVerb(sentence, at));
}
