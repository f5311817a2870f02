import * as z from 'zod';
import { parseDecimal, SCALE, toDecimal } from '../money';

export const symbolSchema = z.string().regex(/^[A-Z.]{1,8}$/, 'stock_not_listed');

/** The smallest order, except for selling all that is left. */
export const MIN_ORDER_USD = '1.00';

const ONE_UNIT = 10n ** BigInt(SCALE.units);

export const toUnits = (units: string): bigint => parseDecimal(units, SCALE.units);
export const fromUnits = (units: bigint): string => toDecimal(units, SCALE.units);

/** The units that `micros` buy, rounded down. */
export const unitsFor = (micros: bigint, priceMicros: bigint): bigint =>
  (micros * ONE_UNIT) / priceMicros;

/** What `units` are worth in micro-dollars, rounded down. */
export const worthOf = (units: bigint, priceMicros: bigint): bigint =>
  (units * priceMicros) / ONE_UNIT;
