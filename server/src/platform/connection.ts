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
import type { WebSocket } from 'ws';
import { z } from 'zod';
import type { Caller } from './http';
import type { Platform, Session } from './platform';
import { toRefusal } from './problems';
import { CLOSE_RECONNECT, type Peer } from './realtime';

export type MemberFrame = Exclude<ClientFrame, { type: 'auth' }>;

export interface SocketHandlers {
  /** For a first frame with no token: the one that the upgrade request carried. */
  tokenOf(caller: Caller): string;
  /** The full session behind a token; otherwise throws a `Refusal`. */
  authenticate(token: string): Promise<Session>;
  /** Answers by publishing. What it throws becomes an `error` frame. */
  handle(session: Session, frame: MemberFrame): Promise<void>;
}

const AUTH_TIMEOUT_MS = 10 * SECOND_MS;
const HEARTBEAT_MS = 60 * SECOND_MS;
const MAX_FRAMES_IN_FLIGHT = 256;
const MAX_UNREAD_BYTES = 4 * 1024 * 1024;

const envelopeSchema = z.object({ requestId: requestIdSchema });

function parseJson(data: Buffer): unknown {
  if (data.length > LIMITS.frameBytes) throw new Refusal('frame_too_large');
  try {
    return JSON.parse(data.toString());
  } catch {
    throw new Refusal('invalid_request');
  }
}

/** One socket, from its first frame to its close. A server holds thousands, so it keeps little. */
export class Connection {
  private timer?: NodeJS.Timeout;
  private framesInFlight = 0;
  private isAlive = true;

  constructor(
    private readonly platform: Platform,
    private readonly handlers: SocketHandlers,
    private readonly socket: WebSocket,
    /** The upgrade request until the `auth` frame, and then the session. */
    private who: Caller | Promise<Session>,
  ) {}

  listen(): void {
    const { socket } = this;
    this.timer = setTimeout(() => socket.close(CLOSE_RECONNECT), AUTH_TIMEOUT_MS);
    socket.on('error', () => socket.terminate());
    socket.on('pong', () => (this.isAlive = true));
    socket.on('close', () => clearTimeout(this.timer));
    socket.on('message', (data: Buffer) => {
      if (socket.readyState === socket.OPEN) this.platform.tasks.soon(() => this.receive(data));
    });
  }

  private sendJson(json: string): void {
    if (this.socket.bufferedAmount > MAX_UNREAD_BYTES) this.socket.terminate();
    else this.socket.send(json);
  }

  private send(frame: ServerFrame): void {
    this.sendJson(JSON.stringify(frame));
  }

  private refuse(requestId: string | null, thrown: unknown): void {
    const { code, params } = toRefusal(this.platform.log, thrown);
    this.send({ type: 'error', requestId, code, params });
    if (code === 'unauthenticated') this.socket.close(CLOSE_SIGNED_OUT);
  }

  private async receive(data: Buffer): Promise<void> {
    let json: unknown;
    this.framesInFlight += 1;
    try {
      json = parseJson(data);
      await this.answer(clientFrameSchema.parse(json));
    } catch (thrown) {
      this.refuse(envelopeSchema.safeParse(json).data?.requestId ?? null, thrown);
    } finally {
      this.framesInFlight -= 1;
    }
  }

  private async answer(frame: ClientFrame): Promise<void> {
    if (!(this.who instanceof Promise)) {
      if (frame.type !== 'auth') throw new Refusal('unauthenticated');
      this.who = this.signIn(this.who, frame.token);
    }
    const session = await this.who;
    if (frame.type === 'auth') return;
    if (session.expiresAt <= this.platform.clock.now()) throw new Refusal('unauthenticated');
    if (this.framesInFlight > MAX_FRAMES_IN_FLIGHT) throw new Refusal('too_many_messages');
    await this.handlers.handle(session, frame);
  }

  private async signIn(caller: Caller, sent: string | undefined): Promise<Session> {
    const token = sent ?? this.handlers.tokenOf(caller);
    const { socket } = this;
    const { realtime, clock } = this.platform;
    const session = await this.handlers.authenticate(token);
    if (socket.readyState !== socket.OPEN) return session;
    const peer: Peer = {
      userId: session.userId,
      sessionId: session.id,
      send: (json) => this.sendJson(json),
      close: (code) => socket.close(code),
    };
    realtime.join(peer);
    socket.on('close', () => realtime.leave(peer));
    clearTimeout(this.timer);
    this.timer = setInterval(() => this.beat(token), HEARTBEAT_MS);
    this.send({ type: 'ready', serverTime: clock.now().toISOString() });
    return session;
  }

  /** Asking for the session again catches a revocation whose note between servers was lost. */
  private beat(token: string): void {
    if (!this.isAlive) return this.socket.terminate();
    this.isAlive = false;
    this.socket.ping();
    this.handlers.authenticate(token).catch((thrown: unknown) => this.refuse(null, thrown));
  }
}
