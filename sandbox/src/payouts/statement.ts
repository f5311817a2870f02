import { LIMITS, type PayoutRail, type StatementLine } from '@ama/contract';
import type { Sandbox } from '../shell/part';

type Statement = Record<'all' | StatementLine['type'], StatementLine[]>;

const statementOf = ({ state }: Sandbox): Statement =>
  state.of('payoutStatement', () => ({ all: [], payout: [], return: [] }));

/** Shaped like each rail's own: an endToEndId for Pix, a tracking key for SPEI. */
function railRefOf(rail: PayoutRail, type: StatementLine['type'], seq: number, at: string): string {
  const minute = at.replace(/\D/g, '').slice(0, 12);
  const serial = String(seq).padStart(11, '0');
  if (rail === 'pix') return `${type === 'payout' ? 'E' : 'D'}99999004${minute}${serial}`;
  return `${rail === 'spei' ? 'SBX' : ''}${minute.slice(0, 8)}${serial}`;
}

export function addLine(
  sandbox: Sandbox,
  rail: PayoutRail,
  { type, key, amount, currency }: Pick<StatementLine, 'type' | 'key' | 'amount' | 'currency'>,
): StatementLine {
  const statement = statementOf(sandbox);
  const seq = statement.all.length + 1;
  const at = sandbox.clock.now().toISOString();
  const line = { seq, type, key, amount, currency, at, railRef: railRefOf(rail, type, seq, at) };
  statement.all.push(line);
  statement[type].push(line);
  return line;
}

export function linesAfter(
  sandbox: Sandbox,
  after: number,
  type?: StatementLine['type'],
): StatementLine[] {
  const lines = statementOf(sandbox)[type ?? 'all'];
  const first = lines.findLastIndex(({ seq }) => seq <= after) + 1;
  return lines.slice(first, first + LIMITS.pageRows);
}
