import { FLAG_RULE_NAMES, FLAG_RULES, toMinor, type FlagRule } from '@ama/contract';
import type { Deps, PaymentFacts } from '../../cards';
import { isNameListed } from './listed-names.service';

const { largeFirstPayment, manyPayments } = FLAG_RULES;

/** The rules that a payment meets, with commas between, or null if it may go. */
export async function screenPayment(deps: Deps, facts: PaymentFacts): Promise<string | null> {
  const { terms, isFirstToPayee, paymentsInLastHour } = facts;
  // A store in Buy has been verified by an operator, and its money never leaves the ledger.
  if (terms.counterparty.type === 'store') return null;
  const isMet: Record<FlagRule, boolean> = {
    largeFirstPayment:
      isFirstToPayee && toMinor(terms.amountUsd) >= toMinor(largeFirstPayment.fromUsd),
    manyPayments: paymentsInLastHour >= manyPayments.perHour,
    listedName: await isNameListed(deps, terms.counterparty.name),
  };
  return FLAG_RULE_NAMES.filter((rule) => isMet[rule]).join() || null;
}
