import { MINUTE_MS, type Currency, type TopupInstructions, type TopupRail } from '@ama/contract';
import { randomInt } from 'node:crypto';
import type { Sandbox } from '../shell/part';

/** A request for money: a Pix charge, or instructions issued through the partner API. */
export interface Collection {
  /** The top-up's id without its hyphens, which on Pix is the txid. */
  id: string;
  rail: TopupRail;
  amount: string;
  currency: Currency;
  matchKey: string;
  instructions: TopupInstructions;
  createdAt: string;
  expiresAt: string;
  depositIds: string[];
}

export interface Refund {
  id: string;
  rtrId: string;
  amount: string;
  askedAt: string;
  isRefused: boolean;
}

export interface Deposit {
  id: string;
  rail: TopupRail;
  amount: string;
  currency: Currency;
  matchKey: string | null;
  paidAt: string;
  refunds: Refund[];
}

/** The wallet's receiving accounts, on every rail. */
interface Accounts {
  collections: Record<string, Collection>;
  latestIds: string[];
  /** Oldest first. */
  deposits: Deposit[];
  positions: Record<string, number>;
  clabes: Record<string, string>;
  pixWebhookUrl: string | null;
  isRefusingReturns: boolean;
}

export const BENEFICIARY = 'Ai Money Assistant';
export const SHOWN_ROWS = 12;

/** Pago Móvil reaches the statement late, which is why its payers tap "I paid". */
const PAGO_MOVIL_LAG_MS = 5 * MINUTE_MS;

export const accountsOf = ({ state }: Sandbox): Accounts =>
  state.of<Accounts>('topups', () => ({
    collections: {},
    latestIds: [],
    deposits: [],
    positions: {},
    clabes: {},
    pixWebhookUrl: null,
    isRefusingReturns: false,
  }));

export const randomDigits = (count: number): string =>
  Array.from({ length: count }, () => randomInt(10)).join('');

/** `E` for a payment or `D` for a refund, then the bank, the minute and eleven more characters. */
const newPixId = (initial: 'E' | 'D', at: string): string =>
  `${initial}99999999${at.replace(/\D/g, '').slice(0, 12)}${randomDigits(11)}`;

export const findCollection = (sandbox: Sandbox, id: string): Collection | undefined =>
  accountsOf(sandbox).collections[id.replaceAll('-', '')];

export function addCollection(
  sandbox: Sandbox,
  details: Omit<Collection, 'createdAt' | 'depositIds'>,
): Collection {
  const accounts = accountsOf(sandbox);
  const id = details.id.replaceAll('-', '');
  accounts.latestIds = [id, ...accounts.latestIds].slice(0, SHOWN_ROWS);
  const createdAt = sandbox.clock.now().toISOString();
  return (accounts.collections[id] = { ...details, id, createdAt, depositIds: [] });
}

export function findDeposit(sandbox: Sandbox, id: string): Deposit | undefined {
  const { deposits, positions } = accountsOf(sandbox);
  return deposits[positions[id] ?? -1];
}

export function addDeposit(
  sandbox: Sandbox,
  details: Pick<Deposit, 'rail' | 'amount' | 'currency' | 'matchKey'>,
): Deposit {
  const { deposits, positions } = accountsOf(sandbox);
  const paidAt = sandbox.clock.now().toISOString();
  const id = details.rail === 'pix' ? newPixId('E', paidAt) : randomDigits(12);
  const deposit = { ...details, id, paidAt, refunds: [] };
  positions[id] = deposits.push(deposit) - 1;
  return deposit;
}

/** Deposits that reached the statement between two times, both included. */
export function depositsBooked(sandbox: Sandbox, from: string, to: string): Deposit[] {
  const { deposits } = accountsOf(sandbox);
  const fromMs = Date.parse(from);
  const toMs = Math.min(Date.parse(to), sandbox.clock.now().getTime());
  const before = deposits.findLastIndex(
    ({ paidAt }) => Date.parse(paidAt) + PAGO_MOVIL_LAG_MS < fromMs,
  );
  return deposits.slice(before + 1).filter(({ rail, paidAt }) => {
    const bookedMs = Date.parse(paidAt) + (rail === 'pagoMovil' ? PAGO_MOVIL_LAG_MS : 0);
    return fromMs <= bookedMs && bookedMs <= toMs;
  });
}

export function addRefund(sandbox: Sandbox, deposit: Deposit, id: string, amount: string): Refund {
  const askedAt = sandbox.clock.now().toISOString();
  const isRefused = accountsOf(sandbox).isRefusingReturns;
  const refund = { id, rtrId: newPixId('D', askedAt), amount, askedAt, isRefused };
  deposit.refunds.push(refund);
  return refund;
}

export const paidRefunds = ({ refunds }: Deposit): Refund[] =>
  refunds.filter(({ isRefused }) => !isRefused);
