import { startSandbox } from '@ama/sandbox';
import { expect, it } from 'vitest';
import { liveSettings } from '../test/settings';
import { readConfig } from './config';

const providers = await startSandbox({ serverUrl: 'http://127.0.0.1:1' });
await providers.stop();
const live = liveSettings(providers.serverEnv);

const NEEDED = [
  ...['PUBLIC_URL', 'CONSOLE_URL', 'DATABASE_URL', 'APP_SECRET', 'METRICS_TOKEN'],
  ...['PARTNER_URL', 'PARTNER_KEY', 'PARTNER_WEBHOOK_SECRET'],
  ...['PIX_URL', 'PIX_TOKEN_URL', 'PIX_CLIENT_ID', 'PIX_CLIENT_SECRET', 'PIX_KEY'],
  ...['PIX_TLS_CERT', 'PIX_TLS_KEY'],
];

it('takes live settings that are complete', () => {
  const needed = Object.fromEntries(NEEDED.map((name) => [name, live[name]]));
  expect(readConfig({ ...needed, APP_MODE: 'live' }).APP_MODE).toBe('live');
});

it.each(NEEDED)('in live mode names %s when it is empty', (name) => {
  expect(() => readConfig({ ...live, [name]: '' })).toThrow(`Cannot start:\n  ${name} is missing`);
});

it('names every missing setting at once', () => {
  for (const name of NEEDED) expect(() => readConfig({ APP_MODE: 'live' })).toThrow(name);
});

it.each([
  ['APP_SECRET', 'hunter2'],
  ['APP_MODE', 'production'],
  ['PUBLIC_URL', 'http://wallet.example'],
  ['CONSOLE_URL', 'https://wallet.example'],
  ['SHOPS', '[{'],
])('refuses %s=%s by name, without repeating the value', (name, value) => {
  const read = () => readConfig({ ...live, [name]: value });
  expect(read).toThrow(`${name}:`);
  expect(read).not.toThrow(value);
});
