import { afterAll, expect, it } from 'vitest';
import { call } from '../../../test/client';
import { Handset, identityForm } from '../../../test/handset';
import { startWorld } from '../../../test/world';
import { buildApp } from '../../app';

const world = await startWorld();
const texts: string[] = [];
const live = await buildApp({
  ...world.deps,
  config: { ...world.deps.config, APP_MODE: 'live', PUBLIC_URL: 'https://wallet.example' },
  fetch(url, init) {
    texts.push(JSON.parse(String(init?.body)).text);
    return fetch(url, init);
  },
});
const url = await live.listen({ host: '127.0.0.1', port: 0 });
afterAll(async () => {
  await live.close();
  await world.close();
});

it('takes only the code that was texted, and leaves every identity to an operator', async () => {
  const phone = '+525512345678';
  await call(`${url}/auth/otp`, 'POST', { body: { phone, country: 'MX' } });
  const verify = (code: string) =>
    live.inject({ method: 'POST', url: '/auth/verify', body: { phone, code } });
  expect((await verify('000000')).json().code).toBe('wrong_code');

  const signedIn = await verify(/\d{6}/.exec(texts[0]!)![0]);
  expect(signedIn.headers['set-cookie']).toContain('Secure');
  const newcomer = new Handset(url, phone, signedIn.json().token);
  await newcomer.ok('POST', '/identity', await identityForm({ sandboxStatus: 'verified' }));
  expect(await newcomer.ok('GET', '/me')).toMatchObject({ kycStatus: 'pending' });
});

it('has no demo routes', async () => {
  const body = { country: 'MX', balanceUsd: '100' };
  expect((await call(`${url}/demo/members`, 'POST', { body })).status).toBe(404);
  expect((await call(`${url}/demo/identity-photos`, 'GET')).status).toBe(404);
});
