import {
  COLLECTION_CALL,
  DAY_MS,
  DEPOSIT_CALL,
  DEPOSIT_CONFIRM_CALL,
  DEPOSIT_RETURN_CALL,
  DEPOSIT_STATEMENT_CALL,
  toMinor,
  type PartnerDeposit,
} from '@ama/contract';
import type { App, Sandbox } from '../shell/part';
import { servePartner } from '../shell/partner';
import {
  accountsOf,
  addCollection,
  addRefund,
  depositsBooked,
  findCollection,
  findDeposit,
  paidRefunds,
  type Deposit,
} from './accounts';
import { issueInstructions } from './instructions';

const PAGE_ROWS = 200;

/** Pix payments belong to the Pix API, and the partner knows nothing of them. */
function asPartnerDeposit(deposit: Deposit | undefined): PartnerDeposit | null {
  if (!deposit || deposit.rail === 'pix') return null;
  const isReturned = paidRefunds(deposit).length > 0;
  return { ...deposit, rail: deposit.rail, payer: 'Sandbox payer', isReturned };
}

export function partnerRoutes(app: App, sandbox: Sandbox): void {
  servePartner(app, sandbox, COLLECTION_CALL, (request) => {
    const { matchKey, instructions } =
      findCollection(sandbox, request.id) ??
      addCollection(sandbox, { ...request, ...issueInstructions(sandbox, request) });
    return { status: 'issued' as const, matchKey, instructions };
  });

  servePartner(app, sandbox, DEPOSIT_CALL, ({ id }) => ({
    deposit: asPartnerDeposit(findDeposit(sandbox, id)),
  }));

  servePartner(app, sandbox, DEPOSIT_STATEMENT_CALL, ({ from, to, page }) => {
    const all = depositsBooked(sandbox, from, to).flatMap((each) => asPartnerDeposit(each) ?? []);
    const end = (page + 1) * PAGE_ROWS;
    return { deposits: all.slice(end - PAGE_ROWS, end), hasMore: all.length > end };
  });

  servePartner(app, sandbox, DEPOSIT_CONFIRM_CALL, ({ reference, amount, payerPhone }) => {
    const sinceMs = sandbox.clock.now().getTime() - DAY_MS;
    const { deposits } = accountsOf(sandbox);
    const older = deposits.findLastIndex(({ paidAt }) => Date.parse(paidAt) < sinceMs);
    const found = deposits
      .slice(older + 1)
      .findLast(
        (each) =>
          each.matchKey === payerPhone &&
          each.id.padStart(reference.length, '0').endsWith(reference) &&
          toMinor(each.amount) === toMinor(amount),
      );
    return { deposit: asPartnerDeposit(found) };
  });

  servePartner(app, sandbox, DEPOSIT_RETURN_CALL, ({ id, key }) => {
    const deposit = findDeposit(sandbox, id);
    if (!deposit) return { status: 'refused' as const };
    const refund =
      deposit.refunds.find((each) => each.id === key) ??
      paidRefunds(deposit)[0] ??
      addRefund(sandbox, deposit, key, deposit.amount);
    return { status: refund.isRefused ? ('refused' as const) : ('returned' as const) };
  });
}
