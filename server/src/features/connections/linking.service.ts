import {
  CONNECTION_KINDS,
  COUNTRIES,
  PAIRING_TTL_MS,
  Refusal,
  type Connection,
  type ConnectionKind,
  type ConnectionList,
  type Consent,
  type LinkStarted,
} from '@ama/contract';
import { TZDate } from '@date-fns/tz';
import { v7 as uuid } from 'uuid';
import { addMs } from '../../platform/clock';
import { transact } from '../../platform/db';
import { getMember } from '../../platform/members';
import type { Platform } from '../../platform/platform';
import type { InboxFault } from '../../providers/inboxes/fault';
import * as repository from './connections.repository';
import type { ConnectionRow } from './connections.tables';
import { viewConnection } from './connections.view';
import { newPairingCode } from './pairing-code';
import { providersOf, requireProvider } from './providers';
import { openPendingConsent, seal, toGrant } from './sealing';
import { revokeGrant } from './tokens.service';
import { BLANK_CONNECTION, revoke } from './unlinking.service';

declare module '../../platform/events' {
  interface EventMap {
    'connection.linked': { connectionId: string };
  }
}

export const CALLBACK_PATH = '/connections/callback';
const APP_ADDRESS = 'aimoney://connections';
const EXPO_GO_ADDRESS = /^exp:\/\/[\w.:-]+\/--\/connections$/;

interface LinkRequest {
  kind: ConnectionKind;
  /** This server as the member's device reaches it. */
  origin: string;
  returnTo?: string;
  timeZone?: string;
}

export async function listConnections(deps: Platform, userId: string): Promise<ConnectionList> {
  const providers = providersOf(deps);
  return {
    items: (await repository.findConnections(deps.db, userId)).map(viewConnection),
    offered: CONNECTION_KINDS.filter((kind) => providers[kind]),
    assistantAccount: providers.messaging?.account ?? null,
  };
}

const knownZone = (zone?: string): string | undefined =>
  zone && !Number.isNaN(new TZDate(0, zone).getHours()) ? zone : undefined;

function refuseFault({ reason }: InboxFault): never {
  throw new Refusal(reason === 'unreachable' ? 'connection_unreachable' : 'consent_expired');
}

async function beginConsent(
  deps: Platform,
  id: string,
  { kind, origin, returnTo }: LinkRequest & { kind: 'email' | 'calendar' },
): Promise<{ consentUrl: string; fields: Partial<ConnectionRow> }> {
  // The consent's code is handed to `returnTo`, so that can only be the app.
  const isExpoGo = deps.config.APP_MODE === 'sandbox' && EXPO_GO_ADDRESS.test(returnTo ?? '');
  if (returnTo && returnTo !== APP_ADDRESS && !isExpoGo) throw new Refusal('invalid_request');
  const { url, pending } = await requireProvider(deps, kind)
    .oauth.begin(origin + CALLBACK_PATH)
    .catch(refuseFault);
  const sealed = seal(deps.secrets, id, pending);
  return {
    consentUrl: url,
    fields: { consentState: pending.state, returnTo: returnTo ?? null, sealed },
  };
}

export async function beginLink(
  deps: Platform,
  userId: string,
  request: LinkRequest,
): Promise<LinkStarted> {
  const { kind } = request;
  requireProvider(deps, kind);
  const id = uuid();
  const { country } = await getMember(deps.db, userId);
  const { consentUrl, fields } =
    kind === 'messaging'
      ? { consentUrl: null, fields: { pairingCode: newPairingCode() } }
      : await beginConsent(deps, id, { ...request, kind });

  return transact(deps.db, async (tx) => {
    const former = await repository.lockConnection(tx, userId, kind);
    if (former?.status === 'active' && former.problem !== 'accessRevoked') {
      throw new Refusal('already_connected');
    }
    if (former) await revoke(deps, tx, former);
    const row = await repository.replaceConnection(tx, {
      ...BLANK_CONNECTION,
      ...fields,
      id,
      userId,
      kind,
      status: 'pairing',
      timeZone: knownZone(request.timeZone) ?? COUNTRIES[country].timeZone,
      pairingExpiresAt: addMs(deps.clock.now(), PAIRING_TTL_MS),
    });
    deps.realtime.changed(tx, userId, 'connections');
    return { connection: viewConnection(row), consentUrl };
  });
}

/**
 * Where the consent screen's answer goes next. The app must bring it back with its session: were
 * it redeemed here, anyone could link a stranger's inbox by sending them a consent link.
 */
export async function consentDestination({ db }: Platform, consent: Consent): Promise<string> {
  const row = await repository.findByConsentState(db, consent.state);
  return `${row?.returnTo ?? '/connections'}?${new URLSearchParams(consent).toString()}`;
}

export async function finishConsent(
  deps: Platform,
  userId: string,
  consent: Consent,
): Promise<Connection> {
  const row = await repository.claimConsent(deps.db, userId, consent.state, deps.clock.now());
  if (!row || row.kind === 'messaging') throw new Refusal('consent_expired');
  if (!consent.code) throw new Refusal('consent_declined');

  const { tokens, account } = await requireProvider(deps, row.kind)
    .oauth.redeem(openPendingConsent(deps.secrets, row), consent)
    .catch(refuseFault);
  const now = deps.clock.now();
  const grant = toGrant(tokens, now);
  const linked = await repository.updateConnection(deps.db, row.id, 'pairing', {
    ...BLANK_CONNECTION,
    status: 'active',
    account,
    sealed: seal(deps.secrets, row.id, grant),
    syncDueAt: now,
    linkedAt: now,
  });
  if (!linked) {
    await revokeGrant(deps, row, grant);
    throw new Refusal('consent_expired');
  }
  deps.realtime.changed(deps.db, userId, 'connections');
  await deps.events.emit(deps.db, 'connection.linked', { connectionId: linked.id });
  return viewConnection(linked);
}

export const activeConnections = async (
  { db }: Platform,
  userId: string,
): Promise<ConnectionRow[]> =>
  (await repository.findConnections(db, userId)).filter(({ status }) => status === 'active');
