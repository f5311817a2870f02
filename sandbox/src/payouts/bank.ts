import {
  fromMinor,
  toMinor,
  type PayoutNotice,
  type PayoutOrder,
  type PayoutRefusal,
  type PayoutState,
} from '@ama/contract';
import type { Sandbox } from '../shell/part';
import { notifyServer } from '../shell/partner';
import { findCharge, statusOf } from './charges';
import { holderOf } from './directory';
import { addLine } from './statement';

export const BEHAVIOURS = ['complete', 'refuse', 'stall', 'loseAnswer'] as const;

/** What to do with the next payout: any, or the next to `account`. */
export interface Script {
  behaviour: (typeof BEHAVIOURS)[number];
  reason?: PayoutRefusal;
  account?: string;
}

export interface Payout extends PayoutOrder {
  state: PayoutState;
  script: Script;
  orderedAtMs: number;
  /** Amounts by the id that the payee gave each return. */
  returns: Record<string, string>;
}

interface Bank {
  payouts: Record<string, Payout>;
  keyOfRailRef: Record<string, string>;
  /** Oldest first. A stalled payout is not among them. */
  dueKeys: string[];
  recentKeys: string[];
  scripts: Script[];
}

const PAYOUT_DELAY_MS = 1000;
const RECENT_COUNT = 20;

export const bankOf = ({ state }: Sandbox): Bank =>
  state.of('payouts', () => ({
    payouts: {},
    keyOfRailRef: {},
    dueKeys: [],
    recentKeys: [],
    scripts: [],
  }));

const conflict = (message: string): Error => Object.assign(new Error(message), { statusCode: 409 });

export function getPayout(sandbox: Sandbox, key: string): Payout {
  const payout = bankOf(sandbox).payouts[key];
  if (!payout?.state) throw conflict('There is no such payout');
  return payout;
}

/** A completed payout, as its payee's bank sees it. */
export function findPayment(sandbox: Sandbox, railRef: string): Payout | undefined {
  const { payouts, keyOfRailRef } = bankOf(sandbox);
  return payouts[keyOfRailRef[railRef] ?? ''];
}

export function scriptNextPayout(sandbox: Sandbox, script: Script): void {
  const bank = bankOf(sandbox);
  bank.scripts = [...bank.scripts.filter(({ account }) => account !== script.account), script];
}

function takeScript({ scripts }: Bank, order: PayoutOrder): Script {
  const at = scripts.findIndex(({ account }) => !account || account === order.account);
  return (at >= 0 && scripts.splice(at, 1)[0]) || { behaviour: 'complete' };
}

export function orderPayout(sandbox: Sandbox, order: PayoutOrder): PayoutState {
  const bank = bankOf(sandbox);
  const known = bank.payouts[order.key];
  if (known && (known.account !== order.account || known.amount !== order.amount)) {
    throw conflict('That key was used for another payout');
  }
  if (known) return known.state;

  const script = takeScript(bank, order);
  const state: PayoutState = { status: 'pending' };
  const orderedAtMs = sandbox.clock.now().getTime();
  bank.payouts[order.key] = { ...order, state, script, orderedAtMs, returns: {} };
  bank.recentKeys = [order.key, ...bank.recentKeys].slice(0, RECENT_COUNT);
  if (script.behaviour !== 'stall') bank.dueKeys.push(order.key);
  if (script.behaviour === 'loseAnswer') throw new Error('The answer was lost');
  return state;
}

function reasonToRefuse(sandbox: Sandbox, payout: Payout): PayoutRefusal | null {
  const holder = holderOf(sandbox, payout);
  if (!holder) return 'account_not_found';
  if (payout.holderName && payout.holderName !== holder.name) return 'holder_changed';
  if (!payout.charge) return null;
  const charge = findCharge(sandbox, payout.charge);
  if (!charge) return 'rejected';
  const status = statusOf(sandbox, charge);
  if (status !== 'open') return `charge_${status}`;
  const isRightAmount = charge.canChangeAmount || toMinor(charge.amount) === toMinor(payout.amount);
  return isRightAmount ? null : 'rejected';
}

function pay(sandbox: Sandbox, payout: Payout): PayoutState {
  const { railRef } = addLine(sandbox, payout.rail, { ...payout, type: 'payout' });
  bankOf(sandbox).keyOfRailRef[railRef] = payout.key;
  const charge = payout.charge && findCharge(sandbox, payout.charge);
  if (charge) charge.isPaid = true;
  return { status: 'completed', railRef };
}

const notify = (sandbox: Sandbox, notice: PayoutNotice): Promise<boolean> =>
  notifyServer(sandbox, '/payouts', notice);

/** Ends a pending payout, for good. */
export async function settlePayout(
  sandbox: Sandbox,
  key: string,
  refusal?: PayoutRefusal,
): Promise<void> {
  const payout = getPayout(sandbox, key);
  if (payout.state.status !== 'pending') return;
  const reason = refusal ?? reasonToRefuse(sandbox, payout);
  payout.state = reason ? { status: 'refused', reason } : pay(sandbox, payout);
  if (payout.script.behaviour !== 'loseAnswer')
    await notify(sandbox, { type: 'payout.settled', key });
}

export async function settleDuePayouts(sandbox: Sandbox): Promise<void> {
  const { dueKeys } = bankOf(sandbox);
  const orderedByMs = sandbox.clock.now().getTime() - PAYOUT_DELAY_MS;
  const firstLater = dueKeys.findIndex((key) => getPayout(sandbox, key).orderedAtMs > orderedByMs);
  const due = dueKeys.splice(0, firstLater < 0 ? dueKeys.length : firstLater);
  await Promise.all(
    due.map((key) => {
      const { behaviour, reason = 'account_closed' } = getPayout(sandbox, key).script;
      return settlePayout(sandbox, key, behaviour === 'refuse' ? reason : undefined);
    }),
  );
}

/** What the payee still holds of a payout. */
export const keptAmount = ({ amount, returns }: Payout): string =>
  fromMinor(Object.values(returns).reduce((left, back) => left - toMinor(back), toMinor(amount)));

/** The payee sends back all or part of a payment. The same `returnId` sends nothing more. */
export async function sendBack(
  sandbox: Sandbox,
  railRef: string,
  amount: string,
  returnId: string,
): Promise<void> {
  const payout = findPayment(sandbox, railRef);
  if (!payout) throw conflict('Only a completed payout can be returned');
  if (Object.hasOwn(payout.returns, returnId)) return;
  if (toMinor(amount) > toMinor(keptAmount(payout)))
    throw conflict('That is more than is left of the payout');
  payout.returns[returnId] = amount;
  addLine(sandbox, payout.rail, { ...payout, amount, type: 'return' });
  await notify(sandbox, { type: 'payout.returned', key: payout.key });
}
