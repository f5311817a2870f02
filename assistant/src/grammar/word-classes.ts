import { GLUE } from '../text/token';
import type { Tag } from '../vocabulary/tags';

/** What is usual between a request's verb and its slots. */
// prettier-ignore
export const EXPECTED: readonly Tag[] = [
  ...GLUE, 'title', 'kin', 'correct', 'insteadOf', 'or', 'money', 'transfer', 'rail', 'bank', 'wallet',
  'account', 'currency', 'owed',
];

/** Words that suggest a question or a complaint, whatever frame fits. */
export const UNSETTLING: readonly Tag[] = [
  'howMuch',
  'question',
  'trouble',
  'fee',
  'scam',
  'quote',
  'limit',
];

/** Words that may take a request back, wherever they stand after it but in its reason. */
// prettier-ignore
export const UNDOING: readonly Tag[] = [
  ...UNSETTLING, 'if', 'report', 'retract', 'not', 'unreal', 'cancel', 'translate',
];
