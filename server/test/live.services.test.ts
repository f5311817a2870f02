import { startSandbox } from '@ama/sandbox';
import { afterAll, expect, it, onTestFinished } from 'vitest';
import { freePort } from '../../scripts/ports';
import { call } from './client';
import { createDatabase } from './database';
import { startProduct } from './process';
import { routesOf } from './routes';
import { liveSettings } from './settings';

const port = await freePort();
const url = `http://127.0.0.1:${port}`;
const providers = await startSandbox({ serverUrl: url });
afterAll(() => providers.stop());
const env = { ...liveSettings(providers.serverEnv), PORT: `${port}` };

it('refuses to start on the embedded database or without a secret, naming both', async () => {
  await expect(startProduct({ ...env, DATABASE_URL: '', APP_SECRET: '' })).rejects.toThrow(
    /APP_SECRET is missing\s+DATABASE_URL is missing/,
  );
});

it('once started has no stand-in route, demo sign-in or open metrics', async () => {
  const DATABASE_URL = await createDatabase(process.env.TEST_DATABASE_URL!);
  const product = await startProduct({ ...env, DATABASE_URL });
  onTestFinished(() => product.end('SIGKILL'));

  const names = (await routesOf(url)).map(({ name }) => name);
  expect(names).toContain('POST /auth/otp');
  expect(names.filter((name) => /demo|sandbox|control\/|clock/.test(name))).toEqual([]);
  for (const path of ['/demo/members', '/control/clock/advance']) {
    expect((await call(url + path, 'POST', { body: { country: 'MX', ms: 1 } })).status).toBe(404);
  }
  expect((await call(`${url}/health`, 'GET')).body).toMatchObject({
    mode: 'live',
    sandboxUrl: null,
  });
  expect(product.output()).not.toContain('password');

  expect((await call(`${url}/metrics`, 'GET')).status).toBe(401);
  const metrics = await call(`${url}/metrics`, 'GET', { token: env.METRICS_TOKEN });
  expect(metrics.body).toContain('http_request_duration_seconds');
});
