import { signIn, useSessionStore } from '@/store/session.store';
import { LOST_ANSWER, problem, startScriptedServer } from '@/test/scripted-server';
import { api } from './api';
import { serverUrl } from './server-url';

jest.mock('./server-url', () => ({ serverUrl: jest.fn() }));

let server;

beforeEach(async () => {
  server = await startScriptedServer();
  jest.mocked(serverUrl).mockReturnValue(server.url);
  await signIn('token');
});

afterEach(() => server.stop());

it('repeats a write whose answer was lost under the same key, and gives the next its own', async () => {
  const answers = [LOST_ANSWER, { id: 1 }, { id: 2 }];
  server.rest['POST /cards'] = () => answers.shift();
  expect([await api.post('/cards', {}), await api.post('/cards', {})]).toEqual([
    { id: 1 },
    { id: 2 },
  ]);

  const [first, repeat, next] = server.calls.map(({ headers }) => headers['idempotency-key']);
  expect(repeat).toBe(first);
  expect(next).not.toBe(first);
  expect(server.calls[0].headers.authorization).toBe('Bearer token');
});

it('throws a problem as its refusal', async () => {
  server.rest['POST /cards'] = () => problem(422, 'insufficient_balance', { shortUsd: '5.00' });
  await expect(api.post('/cards', {})).rejects.toMatchObject({
    code: 'insufficient_balance',
    params: { shortUsd: '5.00' },
  });
  expect(server.calls).toHaveLength(1);
});

it('signs out for an ended session, and not for a dropped network', async () => {
  server.rest['GET /me'] = () => LOST_ANSWER;
  await expect(api.get('/me')).rejects.toMatchObject({ code: 'network_error' });
  expect(useSessionStore.getState().session).not.toBeNull();

  server.rest['GET /me'] = () => problem(401, 'unauthenticated');
  await expect(api.get('/me')).rejects.toMatchObject({ code: 'unauthenticated' });
  expect(useSessionStore.getState().session).toBeNull();
});
