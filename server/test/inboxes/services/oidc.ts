import { createServer } from 'node:http';
import Provider from 'oidc-provider';
import { freePort } from '../../../../scripts/ports';
import type { OAuthSettings } from '../../../src/providers/inboxes/oauth.client';
import type { Host } from './host';

export interface Oidc {
  settings: OAuthSettings;
  /** Names the account that a bearer token belongs to. */
  userInfoUrl: string;
  introspectionUrl: string;
}

export async function startOidc(host: Host, redirectUri: string): Promise<Oidc> {
  const port = await freePort();
  const issuer = `http://127.0.0.1:${port}`;
  const settings = {
    issuer,
    clientId: 'wallet',
    clientSecret: 'test',
    scope: 'openid email offline_access',
  };
  const provider = new Provider(issuer, {
    clients: [
      {
        client_id: settings.clientId,
        client_secret: settings.clientSecret,
        // A native client's loopback address matches on any port.
        application_type: 'native',
        redirect_uris: [redirectUri],
        grant_types: ['authorization_code', 'refresh_token'],
        token_endpoint_auth_method: 'client_secret_post',
      },
    ],
    claims: { email: ['email'] },
    cookies: { keys: ['test'] },
    features: {
      revocation: { enabled: true },
      introspection: { enabled: true, allowedPolicy: () => true },
    },
    findAccount: (_, accountId) => ({
      accountId,
      claims: () => ({ sub: accountId, email: accountId }),
    }),
    pkce: { required: () => true },
    rotateRefreshToken: true,
    ttl: {
      AccessToken: 3600,
      Grant: 3600,
      IdToken: 3600,
      Interaction: 3600,
      RefreshToken: 3600,
      Session: 3600,
    },
  });
  const handle = provider.callback();
  await host.listen(
    port,
    createServer((request, response) => void handle(request, response)),
  );
  return {
    settings,
    userInfoUrl: `${issuer}/me`,
    introspectionUrl: `${issuer}/token/introspection`,
  };
}

/** Walks the provider's sign-in and consent forms. */
export async function consentAtOidc(start: string, login: string): Promise<URL> {
  const cookies = new Map<string, string>();
  const prompts = ['login', 'consent'];
  let url = new URL(start);
  while (url.origin === new URL(start).origin) {
    const isForm = url.pathname.startsWith('/interaction/');
    const { headers, status } = await fetch(url, {
      method: isForm ? 'POST' : 'GET',
      body: isForm
        ? new URLSearchParams({ prompt: prompts.shift() ?? '', login, password: 'any' })
        : undefined,
      headers: { cookie: [...cookies.values()].join('; ') },
      redirect: 'manual',
    });
    for (const [pair = ''] of headers.getSetCookie().map((cookie) => cookie.split(';')))
      cookies.set(pair.split('=')[0] ?? '', pair);
    const location = headers.get('location');
    if (!location) throw new Error(`The consent screen answered ${status}`);
    url = new URL(location, url);
  }
  return url;
}
