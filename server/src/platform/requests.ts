import { canonicalForm, DAY_MS, Refusal, requestIdSchema, SECOND_MS } from '@ama/contract';
import { and, eq, isNull, lt, type SQL } from 'drizzle-orm';
import type { FastifyRequest } from 'fastify';
import { setTimeout as sleep } from 'node:timers/promises';
import { addMs } from './clock';
import type { Api } from './http';
import type { Platform } from './platform';
import { requests } from './requests.tables';

type RequestRow = typeof requests.$inferSelect;
type Claim = Pick<RequestRow, 'userId' | 'requestId' | 'fingerprint'>;

/** A claim this old with no answer belongs to a server that died. */
const ABANDONED_MS = 30 * SECOND_MS;
const WAIT_MS = 100;
const MAX_WAITS = 50;

export const requestIdOf = (request: FastifyRequest): string | undefined =>
  requestIdSchema.optional().parse(request.headers['idempotency-key']);

function contentOf({ method, url, body }: FastifyRequest): string {
  try {
    return canonicalForm({ method, url, body });
  } catch {
    // JSON can hold what has no canonical form: `1e999`, or nesting deeper than the stack.
    throw new Refusal('invalid_request');
  }
}

const matching = ({ userId, requestId }: Claim): SQL | undefined =>
  and(eq(requests.userId, userId), eq(requests.requestId, requestId));

/** Returns nothing if the caller is to run the request, and otherwise the first run's answer. */
async function claimOrRecall({ db, clock }: Platform, claim: Claim): Promise<RequestRow | null> {
  for (let waits = 0; waits < MAX_WAITS; waits += 1) {
    const startedAt = clock.now();
    const won = await db
      .insert(requests)
      .values({ ...claim, startedAt })
      .onConflictDoUpdate({
        target: [requests.userId, requests.requestId],
        set: { startedAt },
        setWhere: and(
          isNull(requests.status),
          eq(requests.fingerprint, claim.fingerprint),
          lt(requests.startedAt, addMs(startedAt, -ABANDONED_MS)),
        ),
      })
      .returning({ requestId: requests.requestId });
    if (won.length > 0) return null;

    const [first] = await db.select().from(requests).where(matching(claim));
    if (first && first.fingerprint !== claim.fingerprint) throw new Refusal('request_id_reused');
    if (first?.status) return first;
    await sleep(WAIT_MS);
  }
  throw new Refusal('request_in_progress');
}

/** Makes each member's write safe to repeat under its `Idempotency-Key`. A refusal is not kept. */
export function replayRepeats(app: Api, platform: Platform): void {
  const { db, secrets } = platform;
  const claims = new WeakMap<FastifyRequest, Claim>();

  app.addHook('preHandler', async (request, reply) => {
    const { method, session } = request;
    const requestId = method !== 'GET' && session && requestIdOf(request);
    if (!requestId) return;
    // Keyed, because a body may hold a passcode that a plain hash would give away.
    const fingerprint = secrets.stamp('request', contentOf(request));
    const claim = { userId: session.userId, requestId, fingerprint };
    const first = await claimOrRecall(platform, claim);
    if (!first?.status) return void claims.set(request, claim);
    const answer = first.sealedBody && secrets.open('answer', first.sealedBody);
    return reply
      .status(first.status)
      .type('application/json')
      .send(answer ?? undefined);
  });

  app.addHook('onSend', async (request, { statusCode: status }, payload) => {
    const claim = claims.get(request);
    if (!claim) return;
    claims.delete(request);
    const sealedBody =
      typeof payload === 'string' ? secrets.seal('answer', Buffer.from(payload)) : null;
    if (status >= 400) await db.delete(requests).where(matching(claim));
    else await db.update(requests).set({ status, sealedBody }).where(matching(claim));
  });
}

export async function forgetOldRequests({ db, clock }: Platform): Promise<void> {
  await db.delete(requests).where(lt(requests.startedAt, addMs(clock.now(), -DAY_MS)));
}
