import { describeError, formatMoney, Refusal } from '@ama/contract';
import { reader } from './i18n';

export const dollars = (usd: string): string => formatMoney(usd, 'USD', reader);

export const moment = (instant: string): string =>
  new Date(instant).toLocaleString(reader.language, { dateStyle: 'medium', timeStyle: 'short' });

export const countryName = (country: string): string =>
  new Intl.DisplayNames(reader.language, { type: 'region' }).of(country) ?? country;

export const explain = (error: unknown): string =>
  error instanceof Refusal
    ? describeError(error.code, reader, error.params)
    : describeError('internal_error', reader);
