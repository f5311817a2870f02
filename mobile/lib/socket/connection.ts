import {
  CLOSE_SIGNED_OUT,
  Refusal,
  SECOND_MS,
  type ClientFrame,
  type ServerFrame,
} from '@ama/contract';
import { backoffMs } from './backoff';

export type Request = Exclude<ClientFrame, { type: 'auth' }>;

interface ConnectionOptions {
  url: string;
  token?: string;
  onFrame: (frame: ServerFrame) => void;
  onDown: () => void;
  onSignedOut: () => void;
}

interface Waiter {
  frame: Request;
  timer: ReturnType<typeof setTimeout>;
  resolve: () => void;
  reject: (refusal: Refusal) => void;
}

const READY_TIMEOUT_MS = 10 * SECOND_MS;

/** A socket that signs in, matches answers to requests, and keeps coming back until closed. */
export class Connection {
  private socket?: WebSocket;
  private isReady = false;
  private failures = 0;
  private timer?: ReturnType<typeof setTimeout>;
  private readonly waiters = new Map<string, Waiter>();

  constructor(private readonly options: ConnectionOptions) {}

  /** Connects now, without waiting out a backoff. */
  open(): void {
    if (this.socket) return;
    const { url, token, onSignedOut } = this.options;
    const socket = new WebSocket(url);
    this.socket = socket;
    this.schedule(() => this.retry(), READY_TIMEOUT_MS);
    socket.onopen = () => this.send({ type: 'auth', token });
    socket.onmessage = ({ data }) => this.receive(JSON.parse(data));
    socket.onclose = ({ code }) => {
      if (code !== CLOSE_SIGNED_OUT) return this.retry();
      this.close();
      onSignedOut();
    };
  }

  close(): void {
    clearTimeout(this.timer);
    if (this.socket) {
      this.socket.onopen = this.socket.onmessage = this.socket.onclose = null;
      this.socket.close();
    }
    this.socket = undefined;
    this.isReady = false;
    for (const requestId of this.waiters.keys())
      this.settle(requestId, new Refusal('network_error'));
  }

  /**
   * Resolves once the server has answered, and rejects with its refusal. `network_error` means that
   * the outcome is unknown. A request never outlives its socket, so nothing is queued for later.
   */
  request(frame: Request, timeoutMs: number): Promise<void> {
    if (!this.socket) return Promise.reject(new Refusal('network_error'));
    return new Promise((resolve, reject) => {
      // A socket can die silently on a mobile network. A late answer is the only sign.
      const timer = setTimeout(() => this.retry(), timeoutMs);
      this.waiters.set(frame.requestId, { frame, timer, resolve, reject });
      if (this.isReady) this.send(frame);
    });
  }

  private receive(frame: ServerFrame): void {
    if (frame.type === 'ready') {
      clearTimeout(this.timer);
      this.isReady = true;
      this.failures = 0;
      this.waiters.forEach((waiter) => this.send(waiter.frame));
    }
    this.options.onFrame(frame);
    if (frame.type === 'error') this.settle(frame.requestId, new Refusal(frame.code, frame.params));
    if (frame.type === 'reply' || frame.type === 'card.updated') this.settle(frame.requestId);
  }

  private settle(requestId: string | null | undefined, refusal?: Refusal): void {
    const waiter = requestId && this.waiters.get(requestId);
    if (!waiter) return;
    this.waiters.delete(requestId);
    clearTimeout(waiter.timer);
    if (refusal) waiter.reject(refusal);
    else waiter.resolve();
  }

  private retry(): void {
    this.close();
    this.options.onDown();
    this.schedule(() => this.open(), backoffMs(this.failures));
    this.failures += 1;
  }

  private schedule(step: () => void, delayMs: number): void {
    clearTimeout(this.timer);
    this.timer = setTimeout(step, delayMs);
  }

  private send(frame: ClientFrame): void {
    this.socket?.send(JSON.stringify(frame));
  }
}
