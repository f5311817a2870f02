import {
  describeError,
  formatDecimal,
  formatMoney,
  Refusal,
  type Currency,
  type ErrorCode,
  type ErrorParams,
  type Reader,
} from '@ama/contract';
import { intlFormat } from 'date-fns/intlFormat';

export interface Formatter {
  reader: Reader;
  usd: (amount: string, maxPlaces?: number) => string;
  money: (amount: string, currency: Currency) => string;
  decimal: (value: string, minPlaces?: number, maxPlaces?: number) => string;
  date: (instant: string) => string;
  time: (instant: string) => string;
  dateTime: (instant: string) => string;
  code: (code: ErrorCode, params?: ErrorParams | null) => string;
  /** Words anything that was thrown. */
  error: (error: unknown) => string;
}

const DATE = { day: 'numeric', month: 'short', year: 'numeric' } as const;
const TIME = { hour: 'numeric', minute: '2-digit' } as const;

export function formatterFor(reader: Reader): Formatter {
  const options = { locale: `${reader.language}-${reader.country}` };
  return {
    reader,
    usd: (amount, maxPlaces) => formatMoney(amount, 'USD', reader, maxPlaces),
    money: (amount, currency) => formatMoney(amount, currency, reader),
    decimal: (value, minPlaces, maxPlaces) => formatDecimal(value, reader, minPlaces, maxPlaces),
    date: (instant) => intlFormat(instant, DATE, options),
    time: (instant) => intlFormat(instant, TIME, options),
    dateTime: (instant) => intlFormat(instant, { ...DATE, ...TIME }, options),
    code: (code, params) => describeError(code, reader, params),
    error: (error) =>
      error instanceof Refusal
        ? describeError(error.code, reader, error.params)
        : describeError('internal_error', reader),
  };
}
