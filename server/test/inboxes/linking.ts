import type {
  Alert,
  AlertPage,
  Connection,
  ConnectionKind,
  ConnectionList,
  LinkStarted,
} from '@ama/contract';
import type { Caller, TestMember } from '../client';
import type { World } from '../world';
import { newAddress } from './rig';
import { consentInSandbox, type Inspection } from './sandbox-rig';

/** A member's account in the sandbox, linked the way that they would link it. */
export interface Linked {
  account: string;
  /** Delivers an e-mail, a message or an event, and syncs. */
  receive(fields: object): Promise<void>;
  inspect(): Promise<Inspection>;
}

const CONTROLS = { messaging: 'message', email: 'email', calendar: 'event' };

/** Links e-mail or a calendar by the provider's consent screen. */
export async function consentTo(
  member: Caller,
  consentUrl: string,
  account: string,
): Promise<void> {
  const answer = await consentInSandbox(consentUrl, account);
  await member.ok('POST', '/connections/consent', Object.fromEntries(answer.searchParams));
}

export async function link(world: World, member: Caller, kind: ConnectionKind): Promise<Linked> {
  const account = newAddress();
  const { connection, consentUrl } = await member.ok<LinkStarted>(
    'POST',
    `/connections/${kind}`,
    {},
  );
  if (consentUrl) {
    await consentTo(member, consentUrl, account);
  } else {
    await world.control('/inboxes/pair', { account, code: connection.pairingCode });
  }
  await world.idle();
  return {
    account,
    async receive(fields) {
      await world.sandbox.clock.advance(1);
      await world.control(`/inboxes/${CONTROLS[kind]}`, { account, address: account, ...fields });
    },
    inspect: () => world.control('/inboxes/inspect', { account }),
  };
}

export const alertsOf = async (member: TestMember): Promise<Alert[]> =>
  (await member.ok<AlertPage>('GET', '/alerts?limit=200')).items;

export const connectionOf = async (
  member: TestMember,
  kind: ConnectionKind,
): Promise<Connection | undefined> =>
  (await member.ok<ConnectionList>('GET', '/connections')).items.find((each) => each.kind === kind);
