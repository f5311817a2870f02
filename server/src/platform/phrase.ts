import {
  describeError,
  formatInstant,
  formatMoney,
  type Currency,
  type ErrorCode,
  type ErrorParams,
  type Reader,
  type Translated,
} from '@ama/contract';

/** Writes figures the way that one member reads them. */
export interface Voice extends Reader {
  money(amount: string, currency?: Currency): string;
  time(instant: string | Date): string;
  refusal(code: ErrorCode, params?: ErrorParams | null): string;
}

/** Something the assistant says, in every language. The type leaves no way to forget one. */
export type Phrase = Translated | ((voice: Voice) => Translated | string);

export function speak(phrase: Phrase, { language, country }: Reader): string {
  const reader = { language, country };
  const said =
    typeof phrase === 'function'
      ? phrase({
          ...reader,
          money: (amount, currency = 'USD') => formatMoney(amount, currency, reader),
          time: (instant) => formatInstant(instant, reader),
          refusal: (code, params) => describeError(code, reader, params),
        })
      : phrase;
  return typeof said === 'string' ? said : said[language];
}
