import { classify } from './classifier/classify';
import { hasEvidence, mayBePayment } from './classifier/evidence';
import { isAccountedFor } from './grammar/account-for';
import type { Parse } from './grammar/parse';
import { UNSETTLING } from './grammar/word-classes';
import { makesCard, movesMoney, type Intent } from './reading';
import type { Sentence } from './sentence';
import { GLUE, has, is } from './text/token';

export interface Decision {
  intent: Intent;
  /** Too weak to act on. A request that would make a card is then asked about. */
  isDoubtful: boolean;
}

/** The classifier only has to find the grammar's reading plausible. */
const PLAUSIBLE = 0.2;
/** Without the grammar behind it, a card needs this much. */
const CONVINCING = 0.6;
/** And this much if it moves money. */
const CERTAIN = 0.72;
/** With this much it overrules a payment that the grammar found no payee for. */
const BEYOND_DOUBT = 0.88;
const LIKELY = 0.45;

/** "50", "in pesos", "to Carlos instead": nothing but slots and the words that join them. */
export function isFragment({ tokens, roles }: Sentence): boolean {
  const isSlot = (at: number): boolean =>
    !!roles[at] ||
    is(tokens[at], 'currency', 'account', 'company', 'ordinal', 'all', 'repeat', 'rail');
  const namesWhole = has(tokens, 'all', 'correct');
  const isJoint = (at: number): boolean =>
    (namesWhole && is(tokens[at], 'money', 'balance')) ||
    is(tokens[at], 'more') ||
    is(
      tokens[at],
      ...GLUE,
      'correct',
      'insteadOf',
      'not',
      'or',
      'yes',
      'title',
      'kin',
      'number',
      'copula',
    );
  const places = [...tokens.keys()];
  return (
    places.some(isSlot) &&
    places.every((at) => isSlot(at) || isJoint(at)) &&
    !has(tokens, 'thanks', 'retract')
  );
}

/** A vetoed verb rules out its own card, though not a draft or a purchase that it is part of. */
function isRuledOut(
  { tokens }: Sentence,
  { intent: framed, veto, slots }: Parse,
  intent: Intent,
): boolean {
  if (intent === 'shop' && has(tokens, 'howMuch') && !has(tokens, 'buy', 'get')) return true;
  if (veto === null || !makesCard(intent)) return false;
  if (slots.companies.length > 0) return true;
  if (intent === 'shop' || intent === 'qrPay') return veto !== 'stated' && intent === framed;
  return intent !== 'reply' || intent === framed;
}

/** Weighs the grammar's reading against the classifier's. A card needs both, or strong evidence. */
function weigh(sentence: Sentence, parse: Parse): Decision {
  if (has(sentence.tokens, 'scam') && !has(sentence.tokens, 'translate', 'write'))
    return { intent: 'scam', isDoubtful: false };
  if (parse.intent && parse.isTight) return { intent: parse.intent, isDoubtful: false };
  if (parse.intent === 'translate' && is(parse.verb?.token, 'translate'))
    return { intent: 'translate', isDoubtful: false };
  if (parse.veto === 'retracted') return { intent: 'cancel', isDoubtful: false };
  const odds = classify(sentence, parse);
  const asked = parse.veto ? null : parse.intent;
  const isUnsettled = has(sentence.tokens, ...UNSETTLING);
  const isBuried = isUnsettled && parse.verb?.opensClause === false;
  if (asked && !isBuried && (odds.get(asked) ?? 0) >= (isUnsettled ? CONVINCING : PLAUSIBLE))
    return { intent: asked, isDoubtful: false };
  const ranked = [...odds].sort(([, a], [, b]) => b - a);
  const [intent, odd] = ranked.find(([each]) => !isRuledOut(sentence, parse, each)) ?? ['none', 0];
  // The grammar sees a payment and the classifier sees nothing better, so the member is asked.
  if (asked && movesMoney(asked) && !isUnsettled && (intent === 'none' || odd < LIKELY))
    return { intent: asked, isDoubtful: true };
  if (!parse.intent && (intent === 'none' || odd < LIKELY) && mayBePayment(sentence))
    return { intent: 'send', isDoubtful: true };
  if (!makesCard(intent)) return { intent, isDoubtful: odd < LIKELY };
  const isOverruled = asked === 'send' && parse.slots.people.length === 0 && odd > BEYOND_DOUBT;
  const isDisputed = movesMoney(intent) && asked !== null && asked !== intent && !isOverruled;
  const isWeak = odd < (movesMoney(intent) ? CERTAIN : CONVINCING);
  return { intent, isDoubtful: isWeak || isDisputed || !hasEvidence(sentence, parse, intent) };
}

/** However likely a card is, a word that has no place in its request makes it a question. */
export function decide(sentence: Sentence, parse: Parse): Decision {
  const { intent, isDoubtful } = weigh(sentence, parse);
  return { intent, isDoubtful: isDoubtful || !isAccountedFor(sentence, parse, intent) };
}
