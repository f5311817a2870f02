import { LIMITS, type Problem } from '@ama/contract';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import sharp from 'sharp';
import { afterAll, expect, it } from 'vitest';
import { freePort } from '../../scripts/ports';
import { inventPhone } from '../src/features/demo/personas';
import { call, TestMember, TestSocket } from './client';
import { createDatabase } from './database';
import { Handset, identityForm, newKey } from './handset';
import { prepareSend } from './payments';
import { startProduct } from './process';

const port = await freePort();
const url = `http://localhost:${port}`;
const dataDir = await mkdtemp(join(tmpdir(), 'ama-limits-'));
const product = await startProduct({
  NODE_OPTIONS: '--max-old-space-size=512',
  LOG_LEVEL: 'debug',
  PORT: `${port}`,
  DATA_DIR: dataDir,
  DATABASE_URL: await createDatabase(process.env.TEST_DATABASE_URL!),
});
afterAll(async () => {
  await product.end('SIGKILL');
  await rm(dataDir, { recursive: true });
});

const member = await TestMember.create(url);
const codeOf = async (answer: Promise<{ body: unknown }>) => ((await answer).body as Problem).code;
const times = <Result>(count: number, work: () => Promise<Result>) =>
  Promise.all(Array.from({ length: count }, work));

it('refuses a message or pasted code over 4,000 characters', async () => {
  const text = 'a'.repeat(LIMITS.messageChars + 1);
  const answer = await (await member.socket()).ask({ type: 'message', text });
  expect(answer).toMatchObject({ code: 'message_too_long' });
  const pasting = member.call('POST', '/cards', { kind: 'qrPay', code: text });
  expect(await codeOf(pasting)).toBe('message_too_long');
});

it('refuses a frame over 64 KB, and drops a huge one unread', async () => {
  const socket = await TestSocket.open(url, member.token);
  socket.ws.send('x'.repeat(LIMITS.frameBytes + 1));
  expect(await socket.next(({ type }) => type === 'error')).toMatchObject({
    code: 'frame_too_large',
  });
  socket.ws.send(Buffer.alloc(100 * 1024 * 1024));
  expect([1006, 1009]).toContain(await socket.closed);
});

it('refuses pictures over 15 MB or 50 megapixels, many at a time', async () => {
  const create = { width: 16_000, height: 16_000, channels: 3, background: 'gray' } as const;
  const vast = await sharp({ create }).png({ compressionLevel: 1 }).toBuffer();
  const newcomer = await Handset.signIn(url);
  for (const picture of [Buffer.alloc(LIMITS.imageBytes + 1), vast]) {
    const scan = new FormData();
    scan.append('picture', new Blob([picture]));
    const identity = await identityForm({ selfie: picture });
    const codes = await Promise.all([
      times(4, () => codeOf(member.call('POST', '/qr/pictures', scan))),
      times(4, () => newcomer.outcome('POST', '/identity', identity)),
    ]);
    expect(codes.flat()).toEqual(Array(8).fill('image_too_large'));
  }
});

it('refuses the 121st message in a minute', async () => {
  const socket = await (await TestMember.create(url)).socket();
  const say = () => socket.ask({ type: 'message', text: 'balance' });
  const answers = await times(LIMITS.messagesPerMinute + 1, say);
  expect(answers.flatMap((answer) => answer.code ?? [])).toEqual(['too_many_messages']);
});

it('refuses a sixth code in an hour, and a sixth try', async () => {
  const phone = inventPhone('MX');
  const post = (path: string, body: object) => codeOf(call(url + path, 'POST', { body }));
  const asks = await times(6, () => post('/auth/otp', { phone, country: 'MX' }));
  expect(asks.filter(Boolean)).toEqual(['too_many_codes']);
  await times(5, () => post('/auth/verify', { phone, code: '135790' }));
  expect(await post('/auth/verify', { phone, code: '000000' })).toBe('too_many_tries');
});

it.each(['/messages', '/activity', '/community'])('refuses 201 rows of %s', async (path) => {
  expect(await codeOf(member.call('GET', `${path}?limit=201`))).toBe('page_too_large');
});

it('logs no token, code, passcode, account number or chat text, even on faults', async () => {
  const browser = await Handset.demo(url, '0', newKey('browserPasscode', 'violet-lantern'));
  await call(`${url}/auth/otp`, 'POST', { body: { phone: browser.phone, country: 'MX' } });
  await call(`${url}/auth/verify`, 'POST', { body: { phone: browser.phone, code: '246813' } });
  const card = await prepareSend(member, 'Ana', '5');
  const { account } = card.counterparty;
  await member.approve(card);
  await member.say(`send $7 to ${account} for the marmalade`);
  await (await member.socket()).ask({ type: 'message', text: 'marmalade\u0000' });
  await member.call('GET', `/nowhere/${account}?token=${member.token}&q=marmalade`);
  await member.call('POST', '/recipients', { to: account, name: 'marmalade\ud800' });
  expect(await product.end('SIGTERM')).toBe(0);

  const lines = product
    .output()
    .split('\n')
    .filter((line) => line.startsWith('{'));
  const logged = lines
    .map((line) => JSON.stringify({ ...JSON.parse(line), time: 0, pid: 0 }))
    .join();
  expect(logged).toContain('"route":"/auth/verify"');
  const secrets = [
    member.token,
    browser.token,
    browser.phone.slice(3),
    'violet-lantern',
    '246813',
    account,
    'marmalade',
  ];
  expect(secrets.filter((secret) => logged.includes(secret))).toEqual([]);
});
