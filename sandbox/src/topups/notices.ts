import { DEPOSIT_NOTICE, SECOND_MS } from '@ama/contract';
import type { Sandbox } from '../shell/part';
import { notifyServer } from '../shell/partner';
import { accountsOf, type Deposit } from './accounts';
import { viewPayment } from './pix.views';

const TIMEOUT_MS = 5 * SECOND_MS;

async function callPixWebhook(sandbox: Sandbox, payments: Deposit[]): Promise<void> {
  sandbox.state.save();
  const answer = sandbox.fetch(`${accountsOf(sandbox).pixWebhookUrl}/pix`, {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
    body: JSON.stringify({ pix: payments.map((payment) => viewPayment(sandbox, payment)) }),
    signal: AbortSignal.timeout(TIMEOUT_MS),
  });
  await answer.then((response) => response.text()).catch(() => undefined);
}

/** One batch for each provider, sent once: a notice that fails is left for the wallet to find. */
export async function announceDeposits(sandbox: Sandbox, deposits: Deposit[]): Promise<void> {
  // The Pix API calls only about payments that have a txid.
  const pix = deposits.filter(({ rail, matchKey }) => rail === 'pix' && matchKey);
  const ids = deposits.filter(({ rail }) => rail !== 'pix').map(({ id }) => id);
  if (pix.length > 0) await callPixWebhook(sandbox, pix);
  if (ids.length > 0) await notifyServer(sandbox, DEPOSIT_NOTICE.path, { ids });
}
