/**
 * "12,50" and "US$ 12.50" are the same amount. "1.000" could be one or a thousand, so it is left
 * with its three decimals for the schema to refuse.
 */
export const typedDecimal = (text: string): string =>
  text
    .replace(/^\s*(US)?\$|%\s*$/i, '')
    .trim()
    .replace(',', '.');

/** `NaN` for anything but digits, which `Number` alone would not give for "" or "1.000". */
export const typedCount = (text: string): number => (/^\s*\d+\s*$/.test(text) ? Number(text) : NaN);
