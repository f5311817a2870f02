import type * as Matrix from 'matrix-js-sdk';
import { faultOfStatus, INBOX_TIMEOUT_MS, InboxFault } from '../fault';
import { readSync, SYNC_FILTER } from './matrix-sync';
import type { Messenger } from './messenger';

export interface MatrixSettings {
  url: string;
  account: string;
  accessToken: string;
}

const ignore = (): void => undefined;
const SILENT = { trace: ignore, debug: ignore, info: ignore, warn: ignore, error: ignore };
const LOGGER: NonNullable<Matrix.ICreateClientOpts['logger']> = {
  ...SILENT,
  getChild: () => LOGGER,
};

/**
 * The SDK's own sync loop keeps its place in memory. Ours is a cursor in the database, so that any
 * server can take the next poll.
 */
export function createMessenger(
  { url, account, accessToken }: MatrixSettings,
  fetchFn: typeof fetch,
): Messenger {
  async function ask<Answer>(
    call: (client: Matrix.MatrixClient, sdk: typeof Matrix) => Promise<Answer>,
  ): Promise<Answer> {
    const sdk = await import('matrix-js-sdk');
    const client = new sdk.MatrixClient({
      baseUrl: url,
      userId: account,
      accessToken,
      fetchFn,
      logger: LOGGER,
      localTimeoutMs: INBOX_TIMEOUT_MS,
    });
    return call(client, sdk).catch((error: unknown) => {
      const status = error instanceof sdk.HTTPError ? error.httpStatus : undefined;
      throw status ? faultOfStatus(status) : new InboxFault('unreachable');
    });
  }

  return {
    account,
    poll: (cursor) =>
      ask(async (client, { Method }) => {
        const query = { filter: SYNC_FILTER, timeout: 0, since: cursor ?? undefined };
        return readSync(account, await client.http.authedRequest(Method.Get, '/sync', query));
      }),
    join: (roomId) => ask(async (client) => void (await client.joinRoom(roomId))),
    leave: (roomId) => ask(async (client) => void (await client.leave(roomId))),
    async send(roomId, key, text) {
      // Asking first tells "never left" from "may have left", which one failed send cannot.
      await ask((client) => client.whoami());
      await ask((client) => client.sendTextMessage(roomId, text, key)).catch(
        (fault: InboxFault) => {
          throw fault.reason === 'unreachable' ? new InboxFault('unconfirmed') : fault;
        },
      );
    },
  };
}
