import type { TopupInstructions, TopupRail } from '@ama/contract';
import type { Deps } from '../../cards';
import type { DepositRow, TopupRow } from './topups.tables';

/** A payment as its provider reports it. `localMinor` is what is left after any refund. */
export type Reported = Pick<
  DepositRow,
  'rail' | 'railRef' | 'localMinor' | 'currency' | 'matchKey' | 'payer' | 'paidAt'
>;

/** A provider that takes money in for us. Every call is safe to repeat, and throwing means "unknown". */
export interface Collector {
  name: string;
  rails: readonly TopupRail[];
  /** Null if the provider refuses. */
  issue(
    deps: Deps,
    topup: TopupRow,
  ): Promise<{ matchKey: string; instructions: TopupInstructions } | null>;
  find(deps: Deps, railRef: string): Promise<Reported | null>;
  statement(deps: Deps, from: Date, to: Date): AsyncGenerator<Reported[]>;
  /** `key` names this attempt: 35 letters and digits at most. */
  sendBack(
    deps: Deps,
    deposit: DepositRow,
    key: string,
  ): Promise<'pending' | 'returned' | 'refused'>;
}
