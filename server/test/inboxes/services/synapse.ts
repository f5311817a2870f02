import { randomBytes, randomUUID } from 'node:crypto';
import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { freePort } from '../../../../scripts/ports';
import type { MatrixSettings } from '../../../src/providers/inboxes/messaging/matrix.client';
import { call } from '../../client';
import type { Chat } from '../rig';
import { SERVICES_DIR, type Host } from './host';

interface User {
  user_id: string;
  access_token: string;
}

export type MatrixChat = Chat & { memberSays(text: string): Promise<void> };

const UNLIMITED = { per_second: 1000, burst_count: 1000 };

/** JSON is YAML. With no key servers and an empty federation list, it talks to nobody. */
const synapseConfig = (port: number): object => ({
  server_name: 'localhost',
  report_stats: false,
  listeners: [
    { port, bind_addresses: ['127.0.0.1'], type: 'http', resources: [{ names: ['client'] }] },
  ],
  database: { name: 'sqlite3', args: { database: ':memory:' } },
  signing_key: `ed25519 test ${randomBytes(32).toString('base64')}`,
  macaroon_secret_key: randomUUID(),
  trusted_key_servers: [],
  federation_domain_whitelist: [],
  bcrypt_rounds: 4,
  enable_registration: true,
  enable_registration_without_verification: true,
  rc_registration: UNLIMITED,
  rc_message: UNLIMITED,
  rc_joins: { local: UNLIMITED },
  rc_invites: { per_room: UNLIMITED, per_user: UNLIMITED, per_issuer: UNLIMITED },
});

export async function startSynapse(
  host: Host,
): Promise<{ settings: MatrixSettings; openChat(): Promise<MatrixChat> }> {
  const port = await freePort();
  const url = `http://127.0.0.1:${port}`;
  writeFileSync(join(host.dir, 'synapse.yaml'), JSON.stringify(synapseConfig(port)));
  await host.run(port, join(SERVICES_DIR, 'synapse/bin/synapse_homeserver'), [
    '-c',
    'synapse.yaml',
  ]);

  async function ask<Body = void>(
    user: User | null,
    method: string,
    path: string,
    body?: object,
  ): Promise<Body> {
    const answer = await call<Body>(`${url}/_matrix/client/v3${path}`, method, {
      token: user?.access_token,
      body,
    });
    if (answer.status >= 400) throw new Error(`${path}: ${JSON.stringify(answer.body)}`);
    return answer.body;
  }
  const register = (username = `u${randomUUID()}`): Promise<User> =>
    ask(null, 'POST', '/register', {
      username,
      password: randomUUID(),
      auth: { type: 'm.login.dummy' },
    });
  const assistant = await register('assistant');

  return {
    settings: { url, account: assistant.user_id, accessToken: assistant.access_token },
    async openChat() {
      const [member, friend] = [await register(), await register()];
      await ask(friend, 'PUT', `/profile/${friend.user_id}/displayname`, {
        displayname: 'Ana López',
      });
      const invite = [friend.user_id, assistant.user_id];
      const { room_id: roomId } = await ask<{ room_id: string }>(member, 'POST', '/createRoom', {
        invite,
      });
      const room = `/rooms/${roomId}`;
      const say = (user: User, body: string): Promise<void> =>
        ask(user, 'PUT', `${room}/send/m.room.message/${randomUUID()}`, {
          msgtype: 'm.text',
          body,
        });
      await ask(friend, 'POST', `${room}/join`, {});
      return {
        roomId,
        member: member.user_id,
        say: (text) => say(friend, text),
        memberSays: (text) => say(member, text),
        memberLeaves: () => ask(member, 'POST', `${room}/leave`, {}),
        async received() {
          const { chunk } = await ask<{ chunk: { sender: string; content: { body?: string } }[] }>(
            friend,
            'GET',
            `${room}/messages?dir=f&limit=100`,
          );
          return chunk
            .filter(({ sender }) => sender === assistant.user_id)
            .flatMap(({ content }) => content.body ?? []);
        },
      };
    },
  };
}
