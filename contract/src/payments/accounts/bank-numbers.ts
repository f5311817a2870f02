import { weightedSum, withoutSeparators } from './typed-text';

const tensComplement = (digits: string, weights: readonly number[]): string =>
  String((10 - (weightedSum(digits, weights) % 10)) % 10);

/** The last digit of a CLABE, from its first 17. A US routing number uses the same sum. */
export const clabeCheckDigit = (digits: string): string => tensComplement(digits, [3, 7, 1]);

/** A CBU or CVU from its bank and branch (7 digits) and its account (13). */
export const cbuFrom = (branch: string, account: string): string =>
  branch + tensComplement(branch, [7, 1, 3, 9]) + account + tensComplement(account, [3, 9, 7, 1]);

function digitsLike(shape: RegExp, typed: string): string | null {
  const digits = withoutSeparators(typed);
  return shape.test(digits) && /[1-9]/.test(digits) ? digits : null;
}

const ifChecked = (digits: string | null): string | null =>
  digits?.endsWith(clabeCheckDigit(digits.slice(0, -1))) ? digits : null;

/** Bank and plaza are not checked: lists of them go stale, and the directory knows. */
export const readClabe = (typed: string): string | null => ifChecked(digitsLike(/^\d{18}$/, typed));

export function readCbu(typed: string): string | null {
  const digits = digitsLike(/^\d{22}$/, typed);
  return digits && digits === cbuFrom(digits.slice(0, 7), digits.slice(8, 21)) ? digits : null;
}

/** The first two digits name a Federal Reserve district, in one of its four ranges. */
const ROUTING_NUMBER = /^(?:0\d|1[0-2]|[26][1-9]|[37][0-2]|80)\d{7}$/;

export const readRoutingNumber = (typed: string): string | null =>
  ifChecked(digitsLike(ROUTING_NUMBER, typed));

export const readUsAccountNumber = (typed: string): string | null =>
  digitsLike(/^\d{4,17}$/, typed);

export const readBoAccountNumber = (typed: string): string | null =>
  digitsLike(/^\d{6,20}$/, typed);
