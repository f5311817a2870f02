import { CLOSE_SIGNED_OUT, DAY_MS, HOUR_MS, MINUTE_MS, type Problem } from '@ama/contract';
import { once } from 'node:events';
import { afterAll, afterEach, describe, expect, it } from 'vitest';
import { WebSocket } from 'ws';
import { call, TestSocket } from '../../../test/client';
import { Handset, newKey } from '../../../test/handset';
import { startWorld } from '../../../test/world';
import { inventPhone } from '../demo/personas';
import { sessions, signInCodes } from './auth.tables';

const world = await startWorld();
afterAll(() => world.close());
afterEach(() => void (world.network.toProviders = fetch));

const post = (path: string, body: object) =>
  call<Problem & { phone: string; token: string }>(world.url + path, 'POST', { body });
const askCode = (phone: string, country = 'MX') => post('/auth/otp', { phone, country });
const tryCode = async (phone: string, code: string) =>
  (await post('/auth/verify', { phone, code })).body.code ?? 'ok';

describe('the SMS code', () => {
  it.each([
    ['MX', '(55) 1234-5678', '+525512345678'],
    ['MX', '+52 1 55 1234 5678', '+525512345678'],
    ['BR', '(11) 91234-5678', '+5511912345678'],
    ['AR', '11 2345-6789', '+5491123456789'],
    ['VE', '0412-1234567', '+584121234567'],
    ['BO', '71234567', '+59171234567'],
  ])('reads a %s number typed as %s', async (country, typed, phone) => {
    expect((await askCode(typed, country)).body.phone).toBe(phone);
  });

  it.each([
    ['MX', '12345'],
    ['MX', '+5511912345678'],
    ['BR', '11 3123-4567'],
    ['CO', 'call me'],
  ])('refuses for %s the number %s', async (country, phone) => {
    expect((await askCode(phone, country)).body.code).toBe('invalid_phone');
  });

  it('opens an unverified account in the country of the number', async () => {
    const newcomer = await Handset.signIn(world.url);
    expect(await newcomer.ok('GET', '/me')).toMatchObject({
      phone: newcomer.phone,
      country: 'MX',
      kycStatus: 'pending',
      handle: null,
    });
  });

  it('works once, even when sent several times at once, and only after it is asked for', async () => {
    const phone = inventPhone('MX');
    expect(await tryCode(phone, '000000')).toBe('code_expired');
    await askCode(phone);
    const answers = await Promise.all([1, 2, 3].map(() => tryCode(phone, '000 000')));
    expect(answers.sort()).toEqual(['code_expired', 'code_expired', 'ok']);
  });

  it('lasts ten minutes', async () => {
    const phone = inventPhone('MX');
    await askCode(phone);
    await world.advance(10 * MINUTE_MS);
    expect(await tryCode(phone, '000000')).toBe('code_expired');
  });

  it('takes the right code on the fifth try, and a malformed one costs no try', async () => {
    const phone = inventPhone('MX');
    await askCode(phone);
    for (const wrong of ['111111', '222222', '333333', '444444']) {
      expect(await tryCode(phone, wrong)).toBe('wrong_code');
    }
    expect(await tryCode(phone, '12')).toBe('code_malformed');
    expect(await tryCode(phone, '000000')).toBe('ok');
  });

  it('judges only five of many simultaneous guesses, and then refuses the right code', async () => {
    const phone = inventPhone('MX');
    await askCode(phone);
    const answers = await Promise.all(Array.from({ length: 12 }, () => tryCode(phone, '999999')));
    expect(answers.filter((code) => code === 'wrong_code')).toHaveLength(4);
    expect(await tryCode(phone, '000000')).toBe('too_many_tries');
  });

  it('is sent five times an hour, however the number is written', async () => {
    const phone = inventPhone('MX');
    for (let sent = 0; sent < 5; sent += 1) expect((await askCode(phone)).status).toBe(200);
    expect((await askCode(phone.slice(3))).body.code).toBe('too_many_codes');
    await world.advance(HOUR_MS);
    expect((await askCode(phone)).status).toBe(200);
  });

  it('says so when the text cannot be sent', async () => {
    world.network.toProviders = async () => Response.json({ status: 'undeliverable' });
    expect((await askCode(inventPhone('MX'))).body.code).toBe('sms_undeliverable');
    world.network.toProviders = () => Promise.reject(new Error('The network is down'));
    expect((await askCode(inventPhone('MX'))).body.code).toBe('provider_unavailable');
  });
});

describe('a session', () => {
  it('is stored without its token, as a code is without its digits', async () => {
    const { token } = await Handset.signIn(world.url);
    await askCode(inventPhone('MX'));
    expect(JSON.stringify(await world.deps.db.select().from(sessions))).not.toContain(token);
    const stamps = (await world.deps.db.select().from(signInCodes)).map((row) => row.codeStamp);
    expect(new Set(stamps).size).toBe(stamps.length);
  });

  it('ends on signing out, with its socket', async () => {
    const handset = await Handset.signIn(world.url);
    const socket = await TestSocket.open(world.url, handset.token);
    await handset.ok('POST', '/auth/sign-out');
    expect(await socket.closed).toBe(CLOSE_SIGNED_OUT);
    expect(await handset.outcome('GET', '/me')).toBe('unauthenticated');
  });

  it('ends after 30 days without use, and lives on with it', async () => {
    const [idle, busy] = [await Handset.signIn(world.url), await Handset.signIn(world.url)];
    await world.sandbox.clock.advance(20 * DAY_MS);
    await busy.ok('GET', '/me');
    await world.sandbox.clock.advance(10 * DAY_MS);
    expect(await idle.outcome('GET', '/me')).toBe('unauthenticated');
    expect(await busy.outcome('GET', '/me')).toBe('ok');
  });
});

describe('a browser’s cookie', () => {
  const OTHER_PAGE = 'http://localhost:1';

  async function cookieOf() {
    const response = await fetch(`${world.url}/demo/members`, {
      method: 'POST',
      headers: { 'content-type': 'application/json' },
      body: JSON.stringify({ country: 'MX' }),
    });
    return response.headers.get('set-cookie')!;
  }

  it('is hidden from scripts and from other sites', async () => {
    expect(await cookieOf()).toMatch(/HttpOnly; SameSite=Strict/);
  });

  it.each([
    ['GET', undefined, 200],
    ['GET', OTHER_PAGE, 403],
    ['PATCH', world.url, 200],
    ['PATCH', OTHER_PAGE, 403],
    ['PATCH', 'null', 403],
    ['PATCH', undefined, 403],
  ])('answers %s from %s with %i', async (method, origin, status) => {
    const headers = { cookie: (await cookieOf()).split(';')[0], ...(origin && { origin }) };
    const body = method === 'PATCH' ? { city: 'León' } : undefined;
    expect((await call(`${world.url}/me`, method, { headers, body })).status).toBe(status);
  });

  it.each([
    [world.url, 'ready'],
    [OTHER_PAGE, 'error'],
    [undefined, 'error'],
  ])('answers a socket from %s with %s', async (origin, type) => {
    const headers = { cookie: (await cookieOf()).split(';')[0] };
    const socket = new WebSocket(`${world.url.replace('http', 'ws')}/ws`, { origin, headers });
    await once(socket, 'open');
    socket.send(JSON.stringify({ type: 'auth' }));
    const [frame] = await once(socket, 'message');
    socket.close();
    expect(JSON.parse(String(frame)).type).toBe(type);
  });
});

describe('signing back in', () => {
  const SIGN_IN = { purpose: 'signIn' } as const;

  async function returning() {
    const key = newKey('passcode');
    const first = await Handset.signUp(world.url, newKey('biometric'), key);
    await first.ok('POST', '/auth/sign-out');
    return { key, handset: await Handset.signIn(world.url, first.phone) };
  }

  it('takes any enrolled key’s signature over a nonce, with no wait', async () => {
    const { key, handset } = await returning();
    expect((await handset.state()).step).toBe('confirm');
    await handset.ok('POST', '/auth/confirm', await handset.sign(key, SIGN_IN));
    expect((await handset.state()).step).toBe('ready');
    expect(await handset.ok('GET', '/me')).toMatchObject({ kycStatus: 'verified' });
  });

  it('refuses a signature that is replayed, late, or made for something else', async () => {
    const { key, handset } = await returning();
    const other = await Handset.signIn(world.url, handset.phone);
    const confirm = (on: Handset, signed: object) => on.outcome('POST', '/auth/confirm', signed);

    const signed = await handset.sign(key, SIGN_IN);
    expect(await confirm(other, signed)).toBe('invalid_proof');
    const answers = await Promise.all([confirm(handset, signed), confirm(handset, signed)]);
    expect(answers.sort()).toEqual(['invalid_proof', 'ok']);

    expect(await confirm(other, await other.sign(key, { purpose: 'unfreeze' }))).toBe(
      'invalid_proof',
    );
    const late = await other.sign(key, SIGN_IN);
    await world.sandbox.clock.advance(5 * MINUTE_MS);
    expect(await confirm(other, late)).toBe('invalid_proof');
    expect((await other.state()).step).toBe('confirm');
  });

  it('refuses another member’s key, and a forgery under the right key’s id', async () => {
    const { key, handset } = await returning();
    const strangers = newKey('biometric');
    await Handset.demo(world.url, '0', strangers);
    for (const wrong of [strangers, { ...key, privateKey: strangers.privateKey }]) {
      const signed = await handset.sign(wrong, SIGN_IN);
      expect(await handset.outcome('POST', '/auth/confirm', signed)).toBe('invalid_proof');
    }
  });
});
