import { HOUR_MS } from '@ama/contract';
import { SubjectAlternativeNameExtension, X509CertificateGenerator } from '@peculiar/x509';
import { KeyObject, subtle } from 'node:crypto';
import { once } from 'node:events';
import { createServer, type Server } from 'node:https';
import type { AddressInfo } from 'node:net';
import { afterAll, beforeAll, beforeEach, expect, it } from 'vitest';
import { openPixSession } from './pix.session';

async function selfSigned(name: string) {
  const algorithm = { name: 'ECDSA', namedCurve: 'P-256', hash: 'SHA-256' };
  const keys = await subtle.generateKey(algorithm, true, ['sign', 'verify']);
  const certificate = await X509CertificateGenerator.createSelfSigned({
    name: `CN=${name}`,
    keys,
    signingAlgorithm: algorithm,
    extensions: [new SubjectAlternativeNameExtension([{ type: 'ip', value: '127.0.0.1' }])],
  });
  const key = KeyObject.from(keys.privateKey).export({ type: 'pkcs8', format: 'pem' });
  return { cert: certificate.toString('pem'), key: String(key) };
}

const [bank, wallet, stranger] = await Promise.all(['bank', 'wallet', 'stranger'].map(selfSigned));
let server: Server;
let tokens: number;
let nowMs = 0;

beforeAll(async () => {
  const tls = { ...bank, ca: wallet!.cert, requestCert: true, rejectUnauthorized: true };
  server = createServer(tls, ({ url, headers }, response) => {
    if (url === '/token' && headers.authorization === `Basic ${btoa('id:secret')}`) {
      return response.end(JSON.stringify({ access_token: `t${++tokens}`, expires_in: 3600 }));
    }
    response.writeHead(headers.authorization === `Bearer t${tokens}` ? 200 : 401).end();
  }).listen(0, '127.0.0.1');
  await once(server, 'listening');
});
beforeEach(() => void (tokens = 0));
afterAll(() => void server.close().closeAllConnections());

function sessionOf(holder = wallet!, trusted = bank!) {
  const url = `https://127.0.0.1:${(server.address() as AddressInfo).port}`;
  const config = {
    PIX_URL: url,
    PIX_TOKEN_URL: `${url}/token`,
    PIX_CLIENT_ID: 'id',
    PIX_CLIENT_SECRET: 'secret',
    PIX_KEY: 'key',
    PIX_TLS_CERT: holder.cert,
    PIX_TLS_KEY: holder.key,
    PIX_TLS_CA: trusted.cert,
  };
  const request = openPixSession({ config, fetch, clock: { now: () => new Date(nowMs) } });
  return async () => (await request('GET', '/pix')).status;
}

it('presents our certificate, and checks the provider’s', async () => {
  expect(await sessionOf()()).toBe(200);
  await expect(sessionOf(stranger)()).rejects.toThrow('fetch failed');
  await expect(sessionOf(wallet, stranger)()).rejects.toThrow('fetch failed');
});

it('shares one token between calls, and renews it before it expires', async () => {
  const call = sessionOf();
  expect(await Promise.all([call(), call(), call()])).toEqual([200, 200, 200]);
  expect(tokens).toBe(1);
  nowMs += 0.95 * HOUR_MS;
  expect([await call(), tokens]).toEqual([200, 2]);
});

it('replaces a token that the provider has revoked', async () => {
  const call = sessionOf();
  await call();
  tokens += 1;
  expect([await call(), tokens]).toEqual([200, 3]);
});
