import { movedUsd, type Transaction } from '@ama/contract';
import { stringify } from 'csv-stringify/sync';

/**
 * A spreadsheet runs a cell that starts with = + - or @, and turns a long number, such as a CLABE,
 * into a rounded one. A leading apostrophe keeps either as text.
 */
const asText = (text?: string | null): string =>
  text && /^[^\p{L}]|^(true|false)$/iu.test(text) ? `'${text}` : (text ?? '');

const COLUMNS: Record<string, (movement: Transaction) => string> = {
  date_utc: ({ createdAt }) => createdAt,
  kind: ({ kind }) => kind,
  status: ({ status }) => status,
  counterparty: ({ counterparty }) => asText(counterparty?.name),
  account: ({ counterparty }) => asText(counterparty?.account),
  amount_usd: ({ amountUsd }) => amountUsd,
  fee_usd: ({ feeUsd }) => feeUsd,
  balance_change_usd: (movement) =>
    movement.status === 'reversed' || movement.status === 'failed' ? '0' : movedUsd(movement),
  reference: ({ railRef }) => asText(railRef),
  id: ({ id }) => id,
};

// Where the list separator is a semicolon, an unquoted one would start a cell of its own.
const OPTIONS = { record_delimiter: 'windows', quoted_match: /[;\t\r\n]/ } as const;

export const CSV_HEAD = stringify([Object.keys(COLUMNS)], { ...OPTIONS, bom: true });

export const toCsvLines = (movements: Transaction[]): string =>
  stringify(
    movements.map((movement) => Object.values(COLUMNS).map((cell) => cell(movement))),
    OPTIONS,
  );
