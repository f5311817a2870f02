/** Verbs. A verb's value is its mood. */
export const VERB_TAGS = [
  'send',
  'pay',
  /** Sends money only when an amount follows: "give", "tírale", "joga". */
  'give',
  /** Its destination decides: a wallet, a company or a person. */
  'put',
  'load',
  'buy',
  /** Buys only when what follows can be bought: "get", "pide", "pega". */
  'get',
  'sell',
  /** Sells only when a stock is named: "saca", "tira". */
  'withdraw',
  'invest',
  'make',
  'write',
  'scan',
  'collect',
  'translate',
  'search',
  'book',
  'cancel',
  'show',
] as const;
export type VerbTag = (typeof VERB_TAGS)[number];

export type Mood =
  /** Can only be a command, as in "mándale". */
  | 'command'
  /** An imperative, infinitive or present: the words before it decide. */
  | 'open'
  /** A request or a past tense, once accents are left out: "mande". */
  | 'either'
  | 'past'
  | 'unreal';

// prettier-ignore
export type Tag =
  | VerbTag
  // Made by the tokenizer
  | 'digits' | 'account' | 'when' | 'quote' | 'stop' | 'colon' | 'emoji' | 'asks' | 'owns' | 'contact'
  // Words that hold a sentence together
  | 'filler' | 'want' | 'will' | 'pronoun' | 'subject' | 'my' | 'the' | 'a' | 'this'
  | 'to' | 'for' | 'of' | 'with' | 'in' | 'and' | 'or' | 'so' | 'that' | 'because' | 'copula'
  // Any other everyday verb with a subject of its own, which shows that a clause is whole
  | 'finite'
  // Words that make a sentence something other than a request
  | 'not' | 'without' | 'if' | 'question' | 'howMuch' | 'report' | 'got' | 'already' | 'unreal' | 'later'
  | 'owed' | 'hedge' | 'retract' | 'scam' | 'trouble'
  // Words that change what was just said
  | 'correct' | 'insteadOf' | 'wait'
  // Amounts
  | 'number' | 'scale' | 'half' | 'point' | 'cents' | 'currency' | 'note' | 'sum' | 'vague'
  | 'math' | 'part' | 'more' | 'all' | 'repeat' | 'budget' | 'unit' | 'label' | 'ordinal'
  // People and things
  | 'name' | 'kin' | 'title' | 'company' | 'product' | 'place' | 'language' | 'month' | 'period'
  | 'money' | 'transfer' | 'wallet' | 'bank' | 'rail' | 'qr' | 'message' | 'email' | 'saying'
  | 'stock' | 'bill' | 'phone' | 'object' | 'word'
  // Topics, which only the classifier weighs
  | 'balance' | 'left' | 'history' | 'spend' | 'paidMe' | 'fee' | 'limit' | 'yield' | 'price'
  | 'rate' | 'weather' | 'travel' | 'news' | 'parcel' | 'event' | 'need' | 'hello' | 'thanks'
  | 'yes' | 'again';

/**
 * Phrases apart by commas, where `{a|b}` stands for either. A record gives each list a value: a
 * number, a currency, a symbol or a mood.
 */
export type Words = Partial<Record<Tag, string | Record<string, string>>>;

/** Infinitives apart by spaces. `transferir/transfier` adds a stem that differs. */
export type Verbs = Partial<Record<VerbTag, string>>;
