import { SECOND_MS } from '@ama/contract';
import type { Platform } from '../../platform/platform';
import { tokenSchema } from './pix.schemas';
import type { PixSettings } from './pix.settings';

const TIMEOUT_MS = 10 * SECOND_MS;
const SCOPES = 'cob.write cob.read pix.read pix.write webhook.write';
/** A token is dropped at this share of its life, so that none expires in flight. */
const TOKEN_LIFE_USED = 0.9;

export type PixDeps = Pick<Platform, 'clock' | 'fetch'> & { config: PixSettings };

export type PixRequest = (method: 'GET' | 'PUT', path: string, body?: object) => Promise<Response>;

interface Token {
  value: string;
  renewAtMs: number;
}

/** Makes authorised calls: OAuth client credentials over a connection that bears our certificate. */
export function openPixSession({ config, clock, fetch }: PixDeps): PixRequest {
  const { PIX_TLS_CERT: cert, PIX_TLS_KEY: key, PIX_TLS_CA: ca } = config;
  const connection = cert
    ? import('./pix.agent').then(({ Agent }) => ({
        dispatcher: new Agent({ connect: { cert, key, ca } }),
      }))
    : {};
  const send = async (url: string, init: RequestInit): Promise<Response> =>
    fetch(url, {
      ...init,
      ...(await connection),
      redirect: 'error',
      signal: AbortSignal.timeout(TIMEOUT_MS),
    });
  let token: Token | undefined;
  let renewal: Promise<Token> | undefined;

  async function requestToken(): Promise<Token> {
    const credentials = [config.PIX_CLIENT_ID, config.PIX_CLIENT_SECRET].map(encodeURIComponent);
    const response = await send(config.PIX_TOKEN_URL, {
      method: 'POST',
      headers: { authorization: `Basic ${btoa(credentials.join(':'))}` },
      body: new URLSearchParams({ grant_type: 'client_credentials', scope: SCOPES }),
    });
    if (!response.ok) throw new Error(`The Pix provider refused a token: ${response.status}`);
    const granted = tokenSchema.parse(await response.json());
    const lifeMs = granted.expires_in * SECOND_MS * TOKEN_LIFE_USED;
    return { value: granted.access_token, renewAtMs: clock.now().getTime() + lifeMs };
  }

  async function currentToken(): Promise<string> {
    if (token && clock.now().getTime() < token.renewAtMs) return token.value;
    renewal ??= requestToken().finally(() => (renewal = undefined));
    token = await renewal;
    return token.value;
  }

  const attempt: PixRequest = async (method, path, body) =>
    send(config.PIX_URL + path, {
      method,
      headers: {
        authorization: `Bearer ${await currentToken()}`,
        ...(body && { 'content-type': 'application/json' }),
      },
      body: body && JSON.stringify(body),
    });

  return async (method, path, body) => {
    const response = await attempt(method, path, body);
    // The standard lists only 403 for a bad token; OAuth says 401. Providers use both.
    if (response.status !== 401 && response.status !== 403) return response;
    await response.body?.cancel();
    token = undefined;
    return attempt(method, path, body);
  };
}
