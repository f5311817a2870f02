import type { Country, Currency, Language, TopupRail } from '@ama/contract';

/** Intents that prepare a card. The reader must be sure before it reports one. */
const CARD_INTENTS = [
  'send',
  'topup',
  'qrPay',
  'stockBuy',
  'stockSell',
  'shop',
  /** Draft a message or an email: `recipient`, `channel`, and its words in `query`. */
  'reply',
  /** Book an appointment or add a calendar event, described in `query`. */
  'book',
  /** "Pay this", "buy that": act on the latest alert. `topic` says which. */
  'actOnAlert',
  /** "Order that again". */
  'reorder',
] as const;

/** Intents that are answered in words. */
const ANSWER_INTENTS = [
  'balance',
  'activity',
  'receive',
  'translate',
  /** The web, a trip, a share price or an exchange rate: see `topic`. */
  'search',
  /** "What would 200 to João cost?" */
  'quote',
  /** "Where is my money?" */
  'paymentStatus',
  /** "I paid, reference 123456": the reference is in `account`. */
  'topupPaid',
  'limits',
  'fees',
  'interest',
  'holdings',
  'orderStatus',
  'orderCancel',
  'orderRefund',
  /** "What did I miss?", "summarise my email". */
  'alerts',
  /** "What's on tomorrow?" */
  'calendar',
  /** Link or unlink messaging, email or calendar. */
  'connections',
  'addRecipient',
  'scam',
  /** "Is my money safe here?" */
  'safety',
  'help',
  'greeting',
  'thanks',
  /** "Yes". It never approves anything. */
  'confirm',
  /** "Cancel", "no", "never mind". */
  'cancel',
  /** Something is missing or could be read two ways: see `doubt`. */
  'clarify',
  /** Open conversation, and requests that are negated, past, hypothetical or quoted. */
  'none',
] as const;

export const INTENTS = [...CARD_INTENTS, ...ANSWER_INTENTS] as const;
export type Intent = (typeof INTENTS)[number];

export const makesCard = (intent: Intent): boolean => CARD_INTENTS.some((each) => each === intent);

const MONEY_INTENTS: readonly Intent[] = ['send', 'topup', 'qrPay', 'stockBuy', 'stockSell'];

export const movesMoney = (intent: Intent): boolean => MONEY_INTENTS.includes(intent);

export const isTrade = (intent: Intent): boolean => intent === 'stockBuy' || intent === 'stockSell';

export interface Doubt {
  kind:
    /** Only slots, as in "50", "in pesos" or "to Carlos instead": an answer or a correction. */
    | 'fragment'
    | 'whichPayee'
    /** Two amounts, a range, or a separator that could be thousands or decimals. */
    | 'whichAmount'
    | 'badAmount'
    | 'whichCurrency'
    | 'whichStock'
    /** Asked for later or for every month, while a card is always for now. */
    | 'whichTime'
    | 'whichIntent';
  /** What the request is, once the doubt is settled. */
  about: Intent | null;
  /** The candidates: names, amounts, currencies, symbols or intents. */
  options: string[];
}

export type Period =
  /** Counted from the current one: yesterday is `day` −1 and next week is `week` 1. */
  | { unit: 'day' | 'week' | 'month' | 'year'; offset: number }
  | { unit: 'lastDays'; days: number }
  /** The latest month of that name, from 1 to 12. */
  | { unit: 'namedMonth'; month: number };

/** What a message said. Whatever it did not say is null: defaults are applied afterwards. */
export interface Reading {
  intent: Intent;
  /** False when a second reader may know better. Never false for an intent that makes a card. */
  isSure: boolean;
  doubt: Doubt | null;
  /** Null when the words belong to no language, as with "50". */
  language: Language | null;
  /** With two decimals. For `shop` it is the budget. */
  amount: string | null;
  currency: Currency | null;
  /** The amount had a bare `$`, which is dollars unless a local rail is named. */
  hasDollarSign: boolean;
  /** "All my balance", "sell all". */
  isAll: boolean;
  /** "Same as last time". */
  isRepeat: boolean;
  rail: TopupRail | null;
  /** A person's name as typed, or as saved when a typo was mended. */
  recipient: string | null;
  /** A handle, phone, e-mail address, account number or reference, as typed. */
  account: string | null;
  symbol: string | null;
  /** As typed: the product, the search, the text to translate, or what a draft should say. */
  query: string | null;
  channel: 'messaging' | 'email' | 'calendar' | null;
  topic: 'trip' | 'stockPrice' | 'rate' | 'pay' | 'buy' | null;
  /** The English name of the language to translate into. */
  targetLanguage: string | null;
  period: Period | null;
  /** "The second one" is 2 and "the last one" is −1. */
  ordinal: number | null;
  /** "Instead", "mejor": it changes something said before. */
  isCorrection: boolean;
  /** The payee or amount was inside someone else's quoted words. */
  isBorrowed: boolean;
}

export interface Writer {
  /** The language to assume when the message shows none. */
  language: Language;
  country: Country;
  /** The names of the member's saved recipients. */
  contacts: readonly string[];
}

export const BLANK_READING: Reading = {
  intent: 'none',
  isSure: true,
  doubt: null,
  language: null,
  amount: null,
  currency: null,
  hasDollarSign: false,
  isAll: false,
  isRepeat: false,
  rail: null,
  recipient: null,
  account: null,
  symbol: null,
  query: null,
  channel: null,
  topic: null,
  targetLanguage: null,
  period: null,
  ordinal: null,
  isCorrection: false,
  isBorrowed: false,
};
