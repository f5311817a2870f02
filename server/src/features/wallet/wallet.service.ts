import { fromMicros, type Allowance, type Wallet } from '@ama/contract';
import { allowanceOf, readStanding, type Deps } from '../../cards';
import { balanceOf } from '../../ledger/balances';
import { accruedTodayMicros, currentApyBps } from '../interest/interest.service';

export async function getWallet(deps: Deps, userId: string): Promise<Wallet> {
  const [balanceMicros, apyBps] = await Promise.all([
    balanceOf(deps.db, userId),
    currentApyBps(deps),
  ]);
  return {
    userId,
    balanceUsd: fromMicros(balanceMicros),
    apyBps,
    accruedTodayUsd: fromMicros(accruedTodayMicros(balanceMicros, apyBps, deps.clock.now())),
  };
}

export const getAllowance = async (deps: Deps, userId: string): Promise<Allowance> =>
  allowanceOf(await readStanding(deps.db, userId, null, deps.clock.now()));
