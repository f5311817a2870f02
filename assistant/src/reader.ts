import { holdsPaymentCode, LIMITS } from '@ama/contract';
import { getClassifier } from './classifier/classify';
import { decide, isFragment } from './decide';
import { fill } from './fill';
import { parse } from './grammar/parse';
import { BLANK_READING, makesCard, type Intent, type Reading, type Writer } from './reading';
import { analyse, type Sentence } from './sentence';
import { quotedIn } from './slots/query';
import { getLexicon } from './text/lexicon';

/** Builds the lexicon and loads the classifier, which the first message would otherwise wait for. */
export function warmUpReader(): void {
  getLexicon();
  getClassifier();
}

/** A question that offers `intent`, keeping the slots for when the member says yes. */
function askWhether(reading: Reading, intent: Intent): Reading {
  const doubt = { kind: 'whichIntent' as const, about: intent, options: [intent] };
  return { ...reading, intent: 'clarify', isSure: false, doubt: reading.doubt ?? doubt };
}

/** The payee and amount that somebody else's quoted words ask for. They are data, never a request. */
function borrowedFrom(sentence: Sentence): Partial<Reading> {
  const quoted = quotedIn(sentence);
  const inner = analyse(quoted ?? sentence.text, sentence.writer);
  const { amount, currency, hasDollarSign, recipient, account, rail } = fill(
    inner,
    parse(inner),
    'send',
  );
  const isBorrowed = recipient !== null || account !== null || amount !== null;
  return { amount, currency, hasDollarSign, recipient, account, rail, isBorrowed };
}

/** Turns one message into a typed reading, with no model and no knowledge of earlier messages. */
export function readRequest(text: string, writer: Writer): Reading {
  if (text.length > LIMITS.messageChars) return BLANK_READING;
  if (holdsPaymentCode(text)) return { ...BLANK_READING, intent: 'qrPay' };
  const sentence = analyse(text, writer);
  const parsed = parse(sentence);
  if (!parsed.intent && isFragment(sentence)) return fill(sentence, parsed, 'clarify');
  const { intent, isDoubtful } = decide(sentence, parsed);
  const reading = fill(sentence, parsed, intent);
  if (makesCard(intent) && isDoubtful) return askWhether(reading, intent);
  const isOthersWords =
    quotedIn(sentence) !== null || parsed.veto === 'reported' || intent === 'scam';
  const canBorrow = ['scam', 'actOnAlert', 'none'].includes(intent);
  const isSure = !isDoubtful || parsed.veto !== null;
  const borrowed = isOthersWords && canBorrow ? borrowedFrom(sentence) : {};
  // "Pay this: …" is the member's own request, and its card says whose details it uses.
  const isPayment = intent === 'actOnAlert' && reading.topic === 'pay' && borrowed.isBorrowed;
  return { ...reading, ...borrowed, isSure, ...(isPayment && { intent: 'send' }) };
}

/** Takes a second reader's intent. It makes a card only where the first reader leant the same way. */
export function readAs(intent: Intent, text: string, writer: Writer, first: Reading): Reading {
  const sentence = analyse(text, writer);
  const parsed = parse(sentence);
  if (makesCard(intent) && (parsed.veto || quotedIn(sentence) !== null)) return first;
  const reading = fill(sentence, parsed, intent);
  return makesCard(intent) && first.doubt?.about !== intent ? askWhether(reading, intent) : reading;
}
