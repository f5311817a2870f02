import {
  clientFrameSchema,
  CLOSE_SIGNED_OUT,
  LIMITS,
  Refusal,
  requestIdSchema,
  SECOND_MS,
  type ClientFrame,
  type ServerFrame,
} from '@ama/contract';
import websocket, { type WebSocket } from '@fastify/websocket';
import type { FastifyRequest } from 'fastify';
import { z } from 'zod';
import { PUBLIC, type Api } from './http';
import type { Platform, Session } from './platform';
import { toRefusal } from './problems';
import { CLOSE_RECONNECT, type Peer } from './realtime';

export type MemberFrame = Exclude<ClientFrame, { type: 'auth' }>;

export interface SocketHandlers {
  /** The full session behind a token or the request's cookie; otherwise throws a `Refusal`. */
  authenticate(request: FastifyRequest, token: string | undefined): Promise<Session>;
  /** Answers by publishing. What it throws becomes an `error` frame. */
  handle(session: Session, frame: MemberFrame): Promise<void>;
}

const AUTH_TIMEOUT_MS = 10 * SECOND_MS;
const HEARTBEAT_MS = 60 * SECOND_MS;
const MAX_FRAMES_IN_FLIGHT = 256;
const MAX_UNREAD_BYTES = 4 * 1024 * 1024;
/** A frame a little too large is refused by name; past this the connection is dropped unread. */
const MAX_READ_BYTES = 4 * LIMITS.frameBytes;

const envelopeSchema = z.object({ requestId: requestIdSchema });

function parseJson(data: Buffer): unknown {
  if (data.length > LIMITS.frameBytes) throw new Refusal('frame_too_large');
  try {
    return JSON.parse(data.toString());
  } catch {
    throw new Refusal('invalid_request');
  }
}

function converse(
  { clock, log, realtime, tasks }: Platform,
  handlers: SocketHandlers,
  socket: WebSocket,
  request: FastifyRequest,
): void {
  let signedIn: Promise<Session> | undefined;
  let timer = setTimeout(() => socket.close(CLOSE_RECONNECT), AUTH_TIMEOUT_MS);
  let framesInFlight = 0;
  let isAlive = true;

  const sendJson = (json: string): void =>
    socket.bufferedAmount > MAX_UNREAD_BYTES ? socket.terminate() : socket.send(json);
  const send = (frame: ServerFrame): void => sendJson(JSON.stringify(frame));

  function refuse(requestId: string | null, thrown: unknown): void {
    const { code, params } = toRefusal(log, thrown);
    send({ type: 'error', requestId, code, params });
    if (code === 'unauthenticated') socket.close(CLOSE_SIGNED_OUT);
  }

  async function signIn(token: string | undefined): Promise<Session> {
    const session = await handlers.authenticate(request, token);
    if (socket.readyState !== socket.OPEN) return session;
    const peer: Peer = {
      userId: session.userId,
      sessionId: session.id,
      send: sendJson,
      close: (code) => socket.close(code),
    };
    realtime.join(peer);
    socket.once('close', () => realtime.leave(peer));
    clearTimeout(timer);
    // Asking again catches a revocation whose note between servers was lost.
    timer = setInterval(() => {
      if (!isAlive) return socket.terminate();
      isAlive = false;
      socket.ping();
      handlers.authenticate(request, token).catch((thrown: unknown) => refuse(null, thrown));
    }, HEARTBEAT_MS);
    send({ type: 'ready', serverTime: clock.now().toISOString() });
    return session;
  }

  async function receive(frame: ClientFrame): Promise<void> {
    if (frame.type === 'auth') return void (await (signedIn ??= signIn(frame.token)));
    const session = await signedIn;
    if (!session || session.expiresAt <= clock.now()) throw new Refusal('unauthenticated');
    if (framesInFlight > MAX_FRAMES_IN_FLIGHT) throw new Refusal('too_many_messages');
    await handlers.handle(session, frame);
  }

  socket.on('pong', () => (isAlive = true));
  socket.once('close', () => clearTimeout(timer));
  socket.on('message', (data: Buffer) => {
    if (socket.readyState !== socket.OPEN) return;
    tasks.soon(async () => {
      let json: unknown;
      framesInFlight += 1;
      try {
        json = parseJson(data);
        await receive(clientFrameSchema.parse(json));
      } catch (thrown) {
        refuse(envelopeSchema.safeParse(json).data?.requestId ?? null, thrown);
      } finally {
        framesInFlight -= 1;
      }
    });
  });
}

export async function serveSocket(
  app: Api,
  platform: Platform,
  handlers: SocketHandlers,
): Promise<void> {
  await app.register(websocket, {
    options: { maxPayload: MAX_READ_BYTES },
    errorHandler: (_error, socket) => socket.terminate(),
    async preClose() {
      await platform.tasks.idle();
      for (const socket of app.websocketServer.clients) socket.close(CLOSE_RECONNECT);
    },
  });
  app.get('/ws', { websocket: true, config: PUBLIC, schema: { hide: true } }, (socket, request) =>
    converse(platform, handlers, socket, request),
  );
}
