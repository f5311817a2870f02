import {
  currencySchema,
  formatMoney,
  TOPUP_RAIL_NAMES,
  topupRailSchema,
  type CASE_FACTS,
} from '@ama/contract';
import { finding } from './findings';
import { reader } from './i18n';

type CaseFact = (typeof CASE_FACTS)[number];

/** Reads a sum as the server writes it, such as `1500.00 USD`. */
function sum(text: string): string {
  const [amount = '', code] = text.split(' ');
  const currency = currencySchema.safeParse(code).data;
  return currency ? formatMoney(amount, currency, reader) : text;
}

function railName(text: string): string {
  const rail = topupRailSchema.safeParse(text).data;
  return rail ? TOPUP_RAIL_NAMES[rail][reader.language] : text;
}

const WORDINGS: Partial<Record<CaseFact, (text: string) => string>> = {
  amount: sum,
  received: sum,
  rail: railName,
  problem: finding,
};

/** A case's fact, in the operator's language and way of writing numbers. */
export const wordFact = (name: CaseFact, text: string | undefined): string | undefined =>
  text && (WORDINGS[name]?.(text) ?? text);
