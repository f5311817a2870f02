import { CLOSE_SIGNED_OUT, MINUTE_MS, toMicros, type Card } from '@ama/contract';
import { startSandbox } from '@ama/sandbox';
import { randomUUID } from 'node:crypto';
import { afterAll, expect, it, vi } from 'vitest';
import { bankOf } from '../../sandbox/src/payouts/bank';
import { freePort } from '../../scripts/ports';
import { startCluster } from '../../scripts/postgres';
import { AUDIT_CHECKS, createDeps } from '../src/app';
import { readConfig } from '../src/config';
import { runAudit } from '../src/features/audit/audit.service';
import { inventPhone } from '../src/features/demo/personas';
import { lockWallet } from '../src/ledger/balances';
import { openDatabase } from '../src/platform/database';
import { transact } from '../src/platform/db';
import { createLogger } from '../src/platform/logger';
import { CLOSE_RECONNECT } from '../src/platform/realtime';
import { call, TestMember, TestSocket } from './client';
import { addPhone } from './devices';
import { Handset, newKey } from './handset';
import { prepareSend } from './payments';
import { startProduct } from './process';

const KILLS = 20;
const PAYERS = 10;
const PATIENTLY = { timeout: 2 * MINUTE_MS, interval: 200 };

const postgres = await startCluster();
const steadyUrl = `http://127.0.0.1:${await freePort()}`;
const sandbox = await startSandbox({ serverUrl: steadyUrl });
sandbox.keepTicking();
const env = { ...sandbox.serverEnv, DATABASE_URL: postgres.url, PUBLIC_URL: steadyUrl };

async function serve(url?: string) {
  url ??= `http://127.0.0.1:${await freePort()}`;
  return { url, ...(await startProduct({ ...env, PORT: new URL(url).port })) };
}

// Together, so that they race to migrate the empty database.
const [steady, first] = await Promise.all([serve(steadyUrl), serve()]);
let other = first;

const log = createLogger('silent');
const config = readConfig(env);
const database = await openDatabase(config, log);
const deps = await createDeps(config, database, { log, hasTimers: false });
const rowsOf = async (query: string, ...values: unknown[]) =>
  (await database.executeSql(query, values)).rows;

afterAll(async () => {
  await Promise.all([steady.end('SIGKILL'), other.end('SIGKILL'), deps.realtime.close()]);
  await Promise.all([sandbox.stop(), database.close()]);
  await postgres.stop();
});

const on = (url: string, { token, user, key }: TestMember) => new TestMember(url, token, user, key);

it('reaches a member’s socket on the other server, and closes it when revoked', async () => {
  const face = newKey('biometric');
  const owner = await Handset.demo(steadyUrl, '0', face);
  const kept = await TestSocket.open(other.url, owner.token);
  const notice = kept.next((frame) => frame.type === 'reply');
  const { second, deviceId } = await addPhone(owner, face);
  expect((await notice).message.text).toContain('dispositivo nuevo');

  const revoked = await TestSocket.open(other.url, second.token);
  const signed = await owner.sign(face, { purpose: 'revokeDevice', deviceId });
  await owner.ok('POST', `/devices/${deviceId}/revoke`, signed);
  expect(await revoked.closed).toBe(CLOSE_SIGNED_OUT);
  expect(kept.ws.readyState).toBe(kept.ws.OPEN);
});

it('shares a rate limit between servers', async () => {
  const body = { phone: inventPhone('MX'), country: 'MX' };
  const urls = Array(4).fill([steadyUrl, other.url]).flat();
  const answers = await Promise.all(urls.map((url) => call(`${url}/auth/otp`, 'POST', { body })));
  expect(answers.filter(({ status }) => status === 200)).toHaveLength(5);
});

it(
  'keeps every acknowledged payment exactly once through 20 kills and a database crash',
  { timeout: 15 * MINUTE_MS },
  async () => {
    const create = () => TestMember.create(steadyUrl, { balanceUsd: '1000' });
    const payers = await Promise.all(Array.from({ length: PAYERS }, create));
    const acknowledged = new Set<string>();
    const unanswered: { payer: TestMember; card: Card; requestId: string }[] = [];

    async function approve(payer: TestMember, card: Card, requestId: string) {
      const answer = await payer.approve(card, { requestId }).catch(() => undefined);
      if (answer?.type === 'card.updated') acknowledged.add(card.id);
      else unanswered.push({ payer, card, requestId });
    }

    /** Approves a card of every payer's on each server, and strikes after a few answers. */
    async function underLoad(answersFirst: number, strike: () => Promise<unknown>) {
      const orders = await Promise.all(
        payers.flatMap((payer, at) =>
          [on(other.url, payer), payer].map(async (client) => {
            await vi.waitFor(() => client.socket(), PATIENTLY);
            return { client, card: await prepareSend(payer, at % 3 ? 'Ana' : 'Carlos', '3.33') };
          }),
        ),
      );
      let answers = 0;
      let striking: Promise<unknown> | undefined;
      await Promise.all(
        orders.map(async ({ client, card }) => {
          await approve(client, card, randomUUID());
          if (client.serverUrl === other.url && ++answers === answersFirst) striking = strike();
        }),
      );
      await striking;
    }

    let cutOff = 0;
    for (let kill = 0; kill < KILLS; kill += 1) {
      if (kill === KILLS / 2) {
        const urls = [steadyUrl, other.url];
        const sockets = await Promise.all(urls.map((url) => TestSocket.open(url, payers[0].token)));
        await underLoad(1, postgres.crashAndRestart);
        // Each server has its apps reconnect once it is back, since they may have missed events.
        for (const { closed } of sockets) expect(await closed).toBe(CLOSE_RECONNECT);
      }
      await underLoad(1 + (kill % (PAYERS - 1)), () => other.end('SIGKILL'));
      cutOff += unanswered.length;
      // Half are sent again under the same id, as the app does; the rest are left as they fell.
      const repeats = unanswered.splice(0).filter((_, at) => at % 2 === 0);
      for (const { payer, card, requestId } of repeats) {
        await approve(
          payers.find(({ id }) => id === payer.id)!,
          card,
          requestId,
        );
      }
      other = await serve();
    }

    const ids = payers.map(({ id }) => id);
    const cardsThat = (status: string) =>
      rowsOf(
        'select id, user_id, terms from cards where user_id = any($1) and status = $2',
        ids,
        status,
      );
    await vi.waitUntil(async () => (await cardsThat('executing')).length === 0, PATIENTLY);
    const paid = await cardsThat('completed');
    const paidIds = paid.map(({ id }) => id);
    expect(cutOff).toBeGreaterThan(0);
    expect(acknowledged.size).toBeGreaterThan(KILLS * PAYERS);
    expect([...acknowledged].filter((id) => !paidIds.includes(id))).toEqual([]);

    for (const payer of payers) {
      const spent = paid
        .filter((card) => card.user_id === payer.id)
        .reduce((sum, { terms }) => sum + toMicros(terms.totalUsd), 0n);
      const debits =
        'select sum(amount_micros)::text as micros from transfers where from_owner = $1';
      expect(await rowsOf(debits, payer.id)).toEqual([{ micros: String(spent) }]);
    }
    const toBank = paid.filter(({ terms }) => terms.counterparty.type === 'bank');
    const ours = (await rowsOf('select id from cards where user_id = any($1)', ids)).map(
      ({ id }) => id,
    );
    const atBank = Object.keys(bankOf(sandbox).payouts).filter((key) => ours.includes(key));
    expect(atBank.sort()).toEqual(toBank.map(({ id }) => id).sort());
    const { checks } = await runAudit(deps, AUDIT_CHECKS);
    expect(checks.flatMap(({ faults }) => faults)).toEqual([]);
    console.info(`${paid.length} paid, ${acknowledged.size} acknowledged, ${cutOff} cut off`);
  },
);

it('on SIGTERM takes nothing new, answers the approval under way, and exits cleanly', async () => {
  const payer = await TestMember.create(other.url);
  const card = await prepareSend(payer, 'Carlos', '10');
  const socket = await payer.socket();

  const { answer, exit } = await transact(deps.db, async (tx) => {
    await lockWallet(tx, payer.id);
    const answer = payer.approve(card);
    const blocked = `select from pg_stat_activity where wait_event_type = 'Lock' and query like '%approve_card%'`;
    await vi.waitUntil(async () => (await rowsOf(blocked)).length > 0, PATIENTLY);
    const exit = other.end('SIGTERM');
    const isReady = () =>
      call(`${other.url}/ready`, 'GET').then(
        ({ status }) => status === 200,
        () => false,
      );
    await vi.waitUntil(async () => !(await isReady()), PATIENTLY);
    return { answer, exit };
  });
  expect(await answer).toMatchObject({ card: { status: 'completed' } });
  expect(await socket.closed).toBe(CLOSE_RECONNECT);
  expect(await exit).toBe(0);
});
