import {
  HOUR_MS,
  MINUTE_MS,
  SECOND_MS,
  type ConsoleMode,
  type LogEntry,
  type Page,
} from '@ama/contract';
import { sql } from 'drizzle-orm';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { TestOperator } from '../../../test/operator';
import { startWorld, type World } from '../../../test/world';
import { buildApp } from '../../app';
import type { Deps } from '../../cards';
import { databaseError } from '../../platform/db';
import { authenticatorFor, stepOfCode } from './authenticator';
import { addOperator, removeOperator } from './operators.service';
import { operatorOfSession, signInOperator } from './sign-in.service';

let world: World;
beforeAll(async () => {
  world = await startWorld();
});
afterAll(() => world.close());

const inLiveMode = (): Deps => ({
  ...world.deps,
  config: {
    ...world.deps.config,
    APP_MODE: 'live',
    PUBLIC_URL: 'https://app.example.com',
    CONSOLE_URL: 'https://console.example.com',
  },
});

it('reads the code of RFC 6238’s first example', () => {
  const authenticator = authenticatorFor('a@example.com', Buffer.from('12345678901234567890'));
  expect(stepOfCode(authenticator, '287082', new Date(59 * SECOND_MS))).toBe(1);
  expect(stepOfCode(authenticator, '287082', new Date(120 * SECOND_MS))).toBeNull();
});

describe('signing in', () => {
  it('needs the email, the password and the code, and does not say which was wrong', async () => {
    const operator = await TestOperator.add(world);
    for (const wrong of [
      { email: 'who@example.com' },
      { password: 'guess' },
      { code: '000000' },
      { code: 'é' },
    ]) {
      expect(await operator.signIn(wrong)).toBe('operator_sign_in_failed');
    }
    const { email, code } = operator.attempt;
    const asTyped = {
      email: ` ${email.toUpperCase()} `,
      code: `${code.slice(0, 3)} ${code.slice(3)}`,
    };
    expect(await operator.signIn(asTyped)).toBe('ok');
    expect(await operator.ok('GET', '/session')).toMatchObject({ email, role: 'compliance' });
  });

  it('takes a code once', async () => {
    const operator = await TestOperator.add(world);
    const outcomes = await Promise.all([operator.signIn(), operator.signIn()]);
    expect(outcomes.sort()).toEqual(['ok', 'operator_sign_in_failed']);
    await world.advance(30 * SECOND_MS);
    expect(await operator.signIn()).toBe('ok');
  });

  it('stops after ten tries, for fifteen minutes', async () => {
    const operator = await TestOperator.add(world);
    await Promise.all(Array.from({ length: 10 }, () => operator.signIn({ code: '111111' })));
    expect(await operator.signIn()).toBe('operator_throttled');
    // Whoever has the password cannot go on guessing codes from another address.
    await expect(signInOperator(world.deps, operator.attempt, 'elsewhere')).rejects.toThrow(
      'operator_throttled',
    );
    await world.advance(15 * MINUTE_MS);
    expect(await operator.signIn()).toBe('ok');
  });
});

describe('a session', () => {
  it.each<[string, (operator: TestOperator) => Promise<unknown>]>([
    ['signing out', (operator) => operator.ok('DELETE', '/session')],
    ['the operator’s removal', ({ email }) => removeOperator(world.deps, email)],
    ['eight hours', () => world.advance(8 * HOUR_MS)],
  ])('ends with %s', async (_name, end) => {
    const operator = await TestOperator.signedIn(world);
    await end(operator);
    expect(await operator.outcome('GET', '/session')).toBe('unauthenticated');
  });

  it('is of no use to a page on another origin', async () => {
    const operator = await TestOperator.signedIn(world);
    const from = async (origin: string) =>
      (await operator.call('DELETE', '/session', undefined, { origin })).status;
    expect(await from('http://app.localhost')).toBe(403);
    expect(await from(world.url)).toBe(204);
  });
});

describe('the log', () => {
  it('records who did what', async () => {
    const operator = await TestOperator.signedIn(world);
    expect((await operator.ok<Page<LogEntry>>('GET', '/log?limit=2')).items).toMatchObject([
      { operator: operator.email, action: 'operator.signIn' },
      { operator: 'command line', action: 'operator.add.compliance', subject: operator.email },
    ]);
  });

  it.each([
    'update operator_log set reason = null',
    'delete from operator_log',
    'truncate operator_log',
  ])('is kept by the database from "%s"', async (statement) => {
    const error = await world.deps.db.execute(sql.raw(statement)).catch(databaseError);
    expect(error).toMatchObject({ message: 'operator_log is append-only' });
  });
});

describe('demo operators', () => {
  it('are offered only on this machine', async () => {
    const offered = async (remoteAddress: string, host: string) => {
      const answer = await world.app.inject({
        url: '/console/api/mode',
        remoteAddress,
        headers: { host },
      });
      return answer.json<ConsoleMode>().demoSignIns.length;
    };
    expect(await offered('127.0.0.1', 'localhost:4100')).toBe(2);
    expect(await offered('192.0.2.7', 'localhost:4100')).toBe(0);
    expect(await offered('127.0.0.1', 'wallet.example.com')).toBe(0);
  });

  it('cannot sign in, or stay signed in, in live mode', async () => {
    const { deps } = world;
    const attempt = { email: 'demo@example.com', password: 'demo', code: '000000' };
    await addOperator(deps, deps.db, {
      email: attempt.email,
      role: 'compliance',
      storeId: null,
      demoPassword: 'demo',
    });
    const { token } = await signInOperator(deps, attempt, 'here');

    await expect(signInOperator(inLiveMode(), attempt, 'here')).rejects.toThrow('sign_in_failed');
    await expect(operatorOfSession(inLiveMode(), token)).rejects.toThrow('unauthenticated');
  });
});

describe('in live mode', () => {
  it('the console and the app each answer only on their own origin', async () => {
    const app = await buildApp(inLiveMode());
    const get = (host: string, url: string) =>
      app.inject({ url, headers: { host: `${host}.example.com` } });

    expect((await get('console', '/console/api/mode')).json()).toEqual({
      isSandbox: false,
      demoSignIns: [],
    });
    expect((await get('console', '/')).headers.location).toBe('/console/');
    expect((await get('console', '/health')).statusCode).toBe(404);
    expect((await get('app', '/health')).statusCode).toBe(200);
    expect((await get('app', '/console/api/mode')).statusCode).toBe(404);
    expect((await get('app', '/console/')).statusCode).toBe(404);
    await app.close();
  });

  it('refuses to start with both on one host', async () => {
    const deps = inLiveMode();
    deps.config.CONSOLE_URL = 'https://app.example.com:8443';
    await expect(buildApp(deps)).rejects.toThrow('CONSOLE_URL');
  });
});
