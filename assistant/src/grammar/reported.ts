import type { Sentence } from '../sentence';
import { GLUE, has, is, type Token } from '../text/token';
import type { Tag } from '../vocabulary/tags';
import { moodOf } from './mood';

// prettier-ignore
const QUOTING: readonly Tag[] = [
  'report', 'got', 'saying', 'message', 'email', 'write', 'translate', 'language', 'this', 'question',
  'if', 'not', 'unreal', 'spend', 'history', 'already', 'event', 'object', 'search', 'scam', 'trouble',
];

/** "Rent for June:" heads the member's own words, where "she wrote:" and "Carlos:" head another's. */
export function followsQuoting({ tokens, roles }: Sentence, at: number): boolean {
  const colon = tokens.findLastIndex((token, index) => index < at && is(token, 'colon'));
  const heading = tokens.slice(0, Math.max(0, colon));
  const isSpeaker = roles[colon - 1] === 'person' || is(tokens[colon - 1], 'kin', 'name');
  return (
    (isSpeaker && !has(heading, 'to')) ||
    heading.some((token) => is(token, ...QUOTING) && !is(token, 'filler'))
  );
}

/** Whether the verb is inside what somebody else said or sent. */
export function isReported(sentence: Sentence, at: number): boolean {
  if (at === 0) return false;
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
