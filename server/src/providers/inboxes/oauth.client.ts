import * as oidc from 'openid-client';
import { INBOX_TIMEOUT_MS, InboxFault } from './fault';

export interface OAuthSettings {
  issuer: string;
  clientId: string;
  clientSecret: string;
  scope: string;
}

export interface Tokens {
  accessToken: string;
  refreshToken: string | null;
  /** How long the access token lasts from now. */
  ttlMs: number;
}

/** What must be remembered between opening the consent screen and redeeming its code. */
export interface PendingConsent {
  state: string;
  verifier: string;
  redirectUri: string;
}

export interface OAuthClient {
  begin(redirectUri: string): Promise<{ url: string; pending: PendingConsent }>;
  redeem(
    pending: PendingConsent,
    answer: Record<string, string>,
  ): Promise<{ tokens: Tokens; account: string }>;
  refresh(refreshToken: string): Promise<Tokens>;
  revoke(token: string): Promise<void>;
}

const DEFAULT_TTL_SECONDS = 3600;

function discover(
  { issuer, clientId, clientSecret }: OAuthSettings,
  request: typeof fetch,
): Promise<oidc.Configuration> {
  const url = new URL(issuer);
  return oidc.discovery(url, clientId, clientSecret, undefined, {
    [oidc.customFetch]: (address, init) => request(address, init as RequestInit),
    timeout: INBOX_TIMEOUT_MS / 1000,
    execute: url.protocol === 'http:' ? [oidc.allowInsecureRequests] : [],
  });
}

const toTokens = (granted: oidc.TokenEndpointResponse): Tokens => ({
  accessToken: granted.access_token,
  refreshToken: granted.refresh_token ?? null,
  ttlMs: (granted.expires_in ?? DEFAULT_TTL_SECONDS) * 1000,
});

function toFault(error: unknown): never {
  if (error instanceof InboxFault) throw error;
  const isRefused = error instanceof oidc.ResponseBodyError && error.error === 'invalid_grant';
  throw new InboxFault(isRefused ? 'unauthorized' : 'unreachable');
}

/** The authorization code flow with PKCE, against any provider that publishes OpenID metadata. */
export function createOAuthClient(settings: OAuthSettings, request: typeof fetch): OAuthClient {
  let known: oidc.Configuration | undefined;
  async function ask<Answer>(
    call: (config: oidc.Configuration) => Promise<Answer>,
  ): Promise<Answer> {
    known ??= await discover(settings, request).catch(toFault);
    return call(known).catch(toFault);
  }

  return {
    begin: (redirectUri) =>
      ask(async (config) => {
        const verifier = oidc.randomPKCECodeVerifier();
        const state = oidc.randomState();
        const url = oidc.buildAuthorizationUrl(config, {
          redirect_uri: redirectUri,
          scope: settings.scope,
          state,
          code_challenge: await oidc.calculatePKCECodeChallenge(verifier),
          code_challenge_method: 'S256',
          // OpenID Connect grants a refresh token only after an explicit consent.
          prompt: 'consent',
        });
        return { url: url.href, pending: { state, verifier, redirectUri } };
      }),

    redeem: ({ state, verifier, redirectUri }, answer) =>
      ask(async (config) => {
        const url = new URL(`${redirectUri}?${new URLSearchParams(answer).toString()}`);
        const granted = await oidc.authorizationCodeGrant(config, url, {
          pkceCodeVerifier: verifier,
          expectedState: state,
        });
        const subject = granted.claims()?.sub ?? oidc.skipSubjectCheck;
        const { email } = await oidc.fetchUserInfo(config, granted.access_token, subject);
        if (!email) throw new InboxFault('rejected');
        return { tokens: toTokens(granted), account: email };
      }),

    refresh: (refreshToken) =>
      ask(async (config) => toTokens(await oidc.refreshTokenGrant(config, refreshToken))),

    revoke: (token) =>
      ask(async (config) => {
        if (config.serverMetadata().revocation_endpoint) await oidc.tokenRevocation(config, token);
      }),
  };
}
