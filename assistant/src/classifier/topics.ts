import type { Intent } from '../reading';
import { has, type Token } from '../text/token';
import type { Tag } from '../vocabulary/tags';

/** An intent listed here is possible only in a message that has one of its kinds of word. */
// prettier-ignore
const TOPICS: Partial<Record<Intent, readonly Tag[]>> = {
  balance: ['balance', 'left', 'money', 'wallet', 'bank', 'currency'],
  activity: [
    'history', 'spend', 'transfer', 'money', 'rail', 'currency', 'wallet', 'period', 'month', 'send', 'pay',
    'buy', 'load', 'put', 'collect', 'got', 'howMuch', 'paidMe', 'later', 'label', 'contact', 'show',
  ],
  topupPaid: ['pay', 'load', 'put', 'send', 'make', 'label', 'account'],
  clarify: ['hedge', 'math', 'or', 'this', 'repeat', 'contact', 'name', 'company', 'money', 'want', 'make'],
  quote: ['howMuch', 'fee', 'if', 'search', 'question', 'price'],
  scam: ['scam', 'report', 'got', 'quote', 'saying', 'colon'],
  translate: ['translate', 'language', 'question'],
  receive: ['qr', 'collect', 'paidMe', 'object', 'rail', 'pronoun', 'label', 'transfer'],
};

/** Shares out the odds of the intents that the message has no word for among the others. */
export function keepOnTopic(
  odds: Map<Intent, number>,
  tokens: readonly Token[],
): Map<Intent, number> {
  const kept = [...odds].filter(([intent]) => !TOPICS[intent] || has(tokens, ...TOPICS[intent]));
  const total = kept.reduce((sum, [, odd]) => sum + odd, 0);
  return new Map(kept.map(([intent, odd]) => [intent, odd / total]));
}
