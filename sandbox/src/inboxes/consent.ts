import { emailAddressSchema, HOUR_MS, SECOND_MS } from '@ama/contract';
import { createHash, randomUUID } from 'node:crypto';
import { z } from 'zod';
import { html, type Html } from '../shell/html';
import { page } from '../shell/page';
import type { App, Sandbox } from '../shell/part';
import { addressFor, inboxesOf, liveInboxesOf, type Grant } from './accounts';

const ACCESS_TTL_MS = HOUR_MS;
const ASKS = {
  mail: 'read your mail and send mail as you',
  calendar: 'read your calendar and add events to it',
};

const askSchema = z.object({
  redirect_uri: z.url({ protocol: /^https?$/ }).endsWith('/connections/callback'),
  scope: z.enum(['mail', 'calendar']),
  state: z.string(),
  code_challenge: z.string(),
  code_challenge_method: z.literal('S256'),
});

const answerSchema = askSchema.extend({
  address: emailAddressSchema.optional().catch(undefined),
  decision: z.enum(['allow', 'deny']),
});

const tokenRequestSchema = z.discriminatedUnion('grant_type', [
  z.object({
    grant_type: z.literal('authorization_code'),
    code: z.uuid(),
    code_verifier: z.string(),
    redirect_uri: z.string(),
  }),
  z.object({ grant_type: z.literal('refresh_token'), refresh_token: z.string() }),
]);

const consentForm = (ask: z.infer<typeof askSchema>): Html =>
  html`<section>
    <p>Ai Money Assistant asks to <strong>${ASKS[ask.scope]}</strong>.</p>
    <p class="quiet">
      This is the sandbox playing your provider. Any address will do, and no real account is
      touched.
    </p>
    <form method="post">
      ${Object.entries(ask).map(([name, value]) => html`<input type="hidden" name="${name}" value="${value}" />`)}
      <label
        >Account
        <input name="address" type="email" value="you@example.com" style="width: 14em" required
      /></label>
      <button name="decision" value="allow">Allow</button>
      <button name="decision" value="deny" formnovalidate>Deny</button>
    </form>
  </section>`;

/** A code is good once and only with its PKCE verifier. A refresh token is replaced when used. */
function takeGrant(
  sandbox: Sandbox,
  asked: z.infer<typeof tokenRequestSchema>,
): Pick<Grant, 'address' | 'scope'> | undefined {
  const inboxes = liveInboxesOf(sandbox);
  if (asked.grant_type === 'refresh_token') {
    const grant = inboxes.grants.find(({ refreshToken }) => refreshToken === asked.refresh_token);
    inboxes.grants = inboxes.grants.filter((other) => other !== grant);
    return grant;
  }
  const issued = inboxes.codes[asked.code];
  delete inboxes.codes[asked.code];
  const challenge = createHash('sha256').update(asked.code_verifier).digest('base64url');
  return issued?.challenge === challenge && issued.redirectUri === asked.redirect_uri
    ? issued
    : undefined;
}

function serveTokens(app: App, sandbox: Sandbox): void {
  app.post('/oauth/token', ({ body }, reply) => {
    const taken = takeGrant(sandbox, tokenRequestSchema.parse(body));
    if (!taken) return reply.status(400).send({ error: 'invalid_grant' });
    const tokens = { accessToken: randomUUID(), refreshToken: randomUUID() };
    const expiresAtMs = sandbox.clock.now().getTime() + ACCESS_TTL_MS;
    inboxesOf(sandbox).grants.push({
      address: taken.address,
      scope: taken.scope,
      ...tokens,
      expiresAtMs,
    });
    return {
      token_type: 'Bearer',
      access_token: tokens.accessToken,
      refresh_token: tokens.refreshToken,
      expires_in: ACCESS_TTL_MS / SECOND_MS,
    };
  });

  app.get('/oauth/userinfo', ({ headers }, reply) => {
    const email = addressFor(sandbox, headers.authorization?.replace('Bearer ', '') ?? '');
    return email ? { sub: email, email } : reply.status(401).send({ error: 'invalid_token' });
  });

  app.post('/oauth/revoke', ({ body }) => {
    const { token } = z.object({ token: z.string() }).parse(body);
    const inboxes = liveInboxesOf(sandbox);
    inboxes.grants = inboxes.grants.filter(
      (grant) => ![grant.accessToken, grant.refreshToken].includes(token),
    );
    return {};
  });
}

/** An OAuth provider with PKCE, small enough to read and real enough for the server's own client. */
export function serveConsent(app: App, sandbox: Sandbox): void {
  app.get('/oauth/.well-known/openid-configuration', () => {
    const issuer = `${sandbox.url}/oauth`;
    return {
      issuer,
      authorization_endpoint: `${issuer}/authorize`,
      token_endpoint: `${issuer}/token`,
      userinfo_endpoint: `${issuer}/userinfo`,
      revocation_endpoint: `${issuer}/revoke`,
    };
  });

  app.get('/oauth/authorize', ({ query }, reply) =>
    reply.type('text/html').send(page('Allow access?', consentForm(askSchema.parse(query)))),
  );

  app.post('/oauth/authorize', ({ body }, reply) => {
    const { address, decision, scope, state, ...ask } = answerSchema.parse(body);
    const answer = new URLSearchParams({ state });
    if (decision === 'allow' && address) {
      const code = randomUUID();
      inboxesOf(sandbox).codes[code] = {
        address,
        scope,
        challenge: ask.code_challenge,
        redirectUri: ask.redirect_uri,
      };
      answer.set('code', code);
    } else {
      answer.set('error', 'access_denied');
    }
    return reply.redirect(`${ask.redirect_uri}?${answer.toString()}`, 303);
  });

  serveTokens(app, sandbox);
}
