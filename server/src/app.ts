import { connectModel, NO_MODEL, type LanguageModel } from '@ama/assistant';
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '@ama/contract';
import { approveCard, cardRoutes, declineCard, sweepCards, type Deps } from './cards';
import type { Config } from './config';
import type { AuditCheck, Sweep } from './feature';
import { FEATURES } from './features';
import { runDailyAudit } from './features/audit/audit.service';
import { tokenOf } from './features/auth/credentials';
import { resumeFullSession } from './features/auth/sessions.service';
import { answerMessage } from './features/chat/chat.service';
import { screenPayment } from './features/compliance/screening';
import { checkProof } from './features/devices/proofs.service';
import { systemClock, type Clock } from './platform/clock';
import type { MemberFrame } from './platform/connection';
import type { Database } from './platform/database';
import { createEvents, type EventMap } from './platform/events';
import { createApi, enforceGuards, type Api, type Guard } from './platform/http';
import { createLogger, type Logger } from './platform/logger';
import { serveMonitoring } from './platform/monitoring';
import { openRealtime } from './platform/realtime';
import { forgetOldRequests, replayRepeats } from './platform/requests';
import { createSecrets } from './platform/secrets';
import { serveSocket } from './platform/socket';
import { createTasks } from './platform/tasks';
import { forgetOldTries } from './platform/throttle';
import { serveApp } from './platform/web';

export const AUDIT_CHECKS: AuditCheck[] = FEATURES.flatMap((feature) => feature.audits ?? []);

export const SWEEPS: Sweep[] = [
  { name: 'cards', everyMs: 2 * SECOND_MS, run: sweepCards },
  ...FEATURES.flatMap((feature) => feature.sweeps ?? []),
  { name: 'old-requests', everyMs: HOUR_MS, run: forgetOldRequests },
  { name: 'old-tries', everyMs: HOUR_MS, run: forgetOldTries },
  { name: 'audit', everyMs: 10 * MINUTE_MS, run: (deps) => runDailyAudit(deps, AUDIT_CHECKS) },
];

/** What the sandbox, the tests and the simulation put in place of the real thing. */
export interface Surroundings {
  clock?: Clock;
  fetch?: typeof fetch;
  model?: LanguageModel;
  log?: Logger;
  /** False when whoever moves the clock also runs the sweeps. */
  hasTimers?: boolean;
}

const modelOf = ({ MODEL_URL: url, MODEL_NAME: name, MODEL_KEY: apiKey }: Config): LanguageModel =>
  url ? connectModel({ url, name, apiKey }) : NO_MODEL;

export async function createDeps(
  config: Config,
  { db }: Database,
  surroundings: Surroundings = {},
): Promise<Deps> {
  const { log = createLogger(config.LOG_LEVEL), hasTimers = true } = surroundings;
  const deps: Deps = {
    config,
    db,
    log,
    clock: surroundings.clock ?? systemClock,
    fetch: surroundings.fetch ?? fetch,
    model: surroundings.model ?? modelOf(config),
    events: createEvents(),
    realtime: await openRealtime(config.DATABASE_URL, log),
    tasks: createTasks(log, hasTimers),
    secrets: createSecrets(config.APP_SECRET),
    cardRules: {
      kinds: FEATURES.flatMap((feature) => feature.kinds ?? []),
      checkProof,
      screen: screenPayment,
    },
  };
  for (const [name, listen] of FEATURES.flatMap((feature) => Object.entries(feature.on ?? {}))) {
    deps.events.on(name as keyof EventMap, (tx, event) => listen(deps, tx, event as never));
  }
  return deps;
}

async function handleFrame(deps: Deps, userId: string, frame: MemberFrame): Promise<void> {
  if (frame.type === 'message') await answerMessage(deps, userId, frame);
  else if (frame.type === 'card.approve') await approveCard(deps, userId, frame);
  else await declineCard(deps, userId, frame.cardId, frame.requestId);
}

export async function buildApp(deps: Deps): Promise<Api> {
  const guards = FEATURES.flatMap((feature) => Object.entries(feature.guards ?? {})).map(
    ([name, guard]): [string, Guard] => [name, (request) => guard(deps, request)],
  );
  const app = await createApi(deps);
  serveSocket(app, deps, {
    tokenOf: (caller) => tokenOf(deps, caller),
    authenticate: (token) => resumeFullSession(deps, token),
    handle: (session, frame) => handleFrame(deps, session.userId, frame),
  });
  await serveApp(app);
  enforceGuards(app, Object.fromEntries(guards));
  replayRepeats(app, deps);
  serveMonitoring(app, deps);
  cardRoutes(app, deps);
  for (const feature of FEATURES) await feature.routes?.(app, deps);
  return app;
}

export async function startFeatures(deps: Deps): Promise<void> {
  for (const feature of FEATURES) await feature.start?.(deps);
}
