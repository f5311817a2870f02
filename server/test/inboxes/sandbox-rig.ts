import { startSandbox } from '@ama/sandbox';
import { readConfig } from '../../src/config';
import { providersOf, type Providers } from '../../src/features/connections/providers';
import { createLogger } from '../../src/platform/logger';
import type { Platform } from '../../src/platform/platform';
import { call } from '../client';
import { newAddress, type Rig } from './rig';

export interface Inspection {
  sent: { channel: string; to: string; subject: string; text: string; source: string }[];
  grants: { accessToken: string; refreshToken: string }[];
  rooms: { id: string; friend: string }[];
}

const MAILS_A_CALL = 2000;

export async function consentInSandbox(
  url: string,
  address: string,
  decision = 'allow',
): Promise<URL> {
  const body = new URLSearchParams([
    ...new URL(url).searchParams,
    ['address', address],
    ['decision', decision],
  ]);
  const { headers } = await fetch(url, { method: 'POST', body, redirect: 'manual' });
  return new URL(headers.get('location') ?? '');
}

export async function startSandboxRig(): Promise<Rig> {
  const serverUrl = 'http://localhost:4100';
  // No wallet runs here, so the sandbox's notices go nowhere.
  const sandbox = await startSandbox({ serverUrl, fetch: async () => new Response() });
  const config = readConfig({ ...sandbox.serverEnv, PUBLIC_URL: serverUrl });
  const control = async (name: string, body: object): Promise<void> =>
    void (await call(`${sandbox.url}/control/inboxes/${name}`, 'POST', { body }));
  const inspect = async (account: string): Promise<Inspection> =>
    (
      await call<Inspection>(`${sandbox.url}/control/inboxes/inspect`, 'POST', {
        body: { account },
      })
    ).body;

  return {
    providers: providersOf({ config, fetch, log: createLogger('silent') } as Platform) as Providers,
    consent: consentInSandbox,
    async deliverMails(address, all) {
      for (let at = 0; at < all.length; at += MAILS_A_CALL) {
        const mails = all.slice(at, at + MAILS_A_CALL).map(({ source, receivedAt }) => ({
          receivedAt,
          sourceBase64: source.toString('base64'),
        }));
        await control('email', { address, mails });
      }
    },
    sentMails: async (address) =>
      (await inspect(address)).sent.map(({ to, source }) => ({ recipients: [to], source })),
    putEvent: (address, source) => control('event', { address, source }),
    async openChat() {
      const chat = { account: `@${newAddress().replace('@', ':')}`, from: 'Ana López' };
      await control('invite', chat);
      return {
        roomId: (await inspect(chat.account)).rooms[0]?.id ?? '',
        member: chat.account,
        say: (text) => control('message', { ...chat, text }),
        memberLeaves: () => control('leave', chat),
        received: async () => (await inspect(chat.account)).sent.map(({ text }) => text),
      };
    },
    stop: () => sandbox.stop(),
  };
}
