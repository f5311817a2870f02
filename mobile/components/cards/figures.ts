import type { Figures } from '@ama/contract';
import type { Formatter } from '@/lib/formatter';

export type FigureName = 'receives' | 'amount' | 'rate' | 'fee' | 'total';

const RATE_PLACES = 4;

/** Each figure of the terms as the card writes it. */
export const figuresOf = (terms: Figures, format: Formatter): Record<FigureName, string> => ({
  receives: format.money(terms.receiveAmount, terms.receiveCurrency),
  amount: format.usd(terms.amountUsd),
  rate: `US$1 = ${format.decimal(terms.fxRate, 2, RATE_PLACES)} ${terms.receiveCurrency}`,
  fee: format.usd(terms.feeUsd),
  total: format.usd(terms.totalUsd),
});
