import {
  canonicalForm,
  type Card,
  type Country,
  type Problem,
  type Proof,
  type ServerFrame,
  type User,
  type Wallet,
} from '@ama/contract';
import {
  createPublicKey,
  generateKeyPairSync,
  randomUUID,
  sign,
  type KeyObject,
} from 'node:crypto';
import { once } from 'node:events';
import { WebSocket } from 'ws';

export interface Answer<Body> {
  status: number;
  body: Body;
}

export type FrameOf<Type extends ServerFrame['type']> = Extract<ServerFrame, { type: Type }>;
export type Decision = FrameOf<'card.updated' | 'error'>;

/** Calls the REST API the way that the phone app does. */
export async function call<Body = unknown>(
  url: string,
  method: string,
  { token, body, headers }: { token?: string; body?: unknown; headers?: object } = {},
): Promise<Answer<Body>> {
  const isJson = body !== undefined && !(body instanceof FormData);
  const response = await fetch(url, {
    method,
    headers: {
      ...(token && { authorization: `Bearer ${token}` }),
      ...(isJson && { 'content-type': 'application/json' }),
      ...headers,
    },
    body: isJson ? JSON.stringify(body) : (body as FormData | undefined),
  });
  const text = await response.text();
  const hasJson = text && response.headers.get('content-type')?.includes('json');
  return { status: response.status, body: (hasJson ? JSON.parse(text) : text) as Body };
}

export function pictureForm(picture: Buffer): FormData {
  const form = new FormData();
  form.append('picture', new Blob([new Uint8Array(picture)]));
  return form;
}

/** Someone who calls the API under one address, with the headers that say who they are. */
export abstract class Caller {
  protected abstract get access(): Access;

  call<Body>(method: string, path: string, body?: unknown, more?: object): Promise<Answer<Body>> {
    const { url, token, headers } = this.access;
    return call<Body>(url + path, method, { token, body, headers: { ...headers, ...more } });
  }

  /** As `call`, but returns the body and throws on a refusal. */
  async ok<Body>(method: string, path: string, body?: unknown): Promise<Body> {
    const answer = await this.call<Body>(method, path, body);
    if (answer.status >= 400) throw new Error(`${method} ${path}: ${JSON.stringify(answer.body)}`);
    return answer.body;
  }

  /** The refusal's code, or `ok`. */
  async outcome(method: string, path: string, body?: unknown): Promise<string> {
    const answer = await this.call<Problem>(method, path, body);
    return answer.status >= 400 ? answer.body.code : 'ok';
  }
}

export interface Access {
  url: string;
  token?: string;
  headers?: object;
}

export class TestSocket {
  /** Every frame so far. */
  readonly frames: ServerFrame[] = [];
  /** Resolves to the close code. */
  readonly closed: Promise<number>;
  private readonly waiters = new Set<(frame: ServerFrame) => void>();

  private constructor(readonly ws: WebSocket) {
    this.closed = new Promise((resolve) => ws.once('close', resolve));
    ws.on('error', () => undefined).on('message', (data: Buffer) => {
      const frame = JSON.parse(data.toString()) as ServerFrame;
      this.frames.push(frame);
      for (const waiter of this.waiters) waiter(frame);
    });
  }

  /** Signs in if given a token, and waits for the server's first frame. */
  static async open(serverUrl: string, token?: string): Promise<TestSocket> {
    const socket = new TestSocket(new WebSocket(`${serverUrl.replace('http', 'ws')}/ws`));
    await once(socket.ws, 'open');
    if (token) socket.ws.send(JSON.stringify({ type: 'auth', token }));
    if (token) await socket.next(() => true);
    return socket;
  }

  /** The next frame that matches. Rejects if the socket closes first. */
  next(matches: (frame: ServerFrame) => boolean): Promise<ServerFrame> {
    return new Promise((resolve, reject) => {
      const onClose = (): void => reject(new Error('The socket closed'));
      const waiter = (frame: ServerFrame): void => {
        if (!matches(frame)) return;
        this.waiters.delete(waiter);
        this.ws.off('close', onClose);
        resolve(frame);
      };
      if (this.ws.readyState === WebSocket.CLOSED) return onClose();
      this.waiters.add(waiter);
      this.ws.setMaxListeners(0).once('close', onClose);
    });
  }

  /** Sends a frame and returns the one that ends it. */
  ask<Reply extends ServerFrame>(frame: object): Promise<Reply> {
    const sent = { requestId: randomUUID(), ...frame };
    this.ws.send(JSON.stringify(sent));
    return this.next(
      (each) =>
        'requestId' in each && each.requestId === sent.requestId && !each.type.startsWith('reply.'),
    ) as Promise<Reply>;
  }
}

export const signPayload = (privateKey: KeyObject, payload: object): string =>
  sign('sha256', Buffer.from(canonicalForm(payload)), privateKey).toString('base64url');

export interface KeyPair {
  publicKey: string;
  privateKey: KeyObject;
}

export function keyPairOf(privateKey: KeyObject): KeyPair {
  const spki = createPublicKey(privateKey).export({ type: 'spki', format: 'der' });
  return { publicKey: spki.toString('base64url'), privateKey };
}

export const newKeyPair = (): KeyPair =>
  keyPairOf(generateKeyPairSync('ec', { namedCurve: 'P-256' }).privateKey);

export interface DemoOptions {
  country?: Country;
  balanceUsd?: string;
}

/** A verified, funded member with a biometric key, who acts only through the wire contract. */
export class TestMember extends Caller {
  private opening?: Promise<TestSocket>;

  constructor(
    public serverUrl: string,
    readonly token: string,
    readonly user: User,
    readonly key: { keyId: string; privateKey: KeyObject },
  ) {
    super();
  }

  static async create(
    url: string,
    options: DemoOptions = {},
    { publicKey, privateKey } = newKeyPair(),
  ): Promise<TestMember> {
    const body = { country: 'MX', balanceUsd: '100', ...options };
    const demo = await call<{ token: string }>(`${url}/demo/members`, 'POST', { body });
    if (demo.status >= 400) throw new Error(`No demo member: ${JSON.stringify(demo.body)}`);
    const { token } = demo.body;
    const enrolment = { token, body: { publicKey, method: 'biometric' } };
    const key = await call<{ keyId: string }>(`${url}/devices/keys`, 'POST', enrolment);
    const me = await call<User>(`${url}/me`, 'GET', { token });
    return new TestMember(url, token, me.body, { keyId: key.body.keyId, privateKey });
  }

  get id(): string {
    return this.user.id;
  }

  protected get access(): Access {
    return { url: this.serverUrl, token: this.token };
  }

  /** The member's socket, opened again if it has closed. */
  async socket(): Promise<TestSocket> {
    const current = this.opening;
    const socket = await current?.catch(() => undefined);
    if (socket?.ws.readyState === WebSocket.OPEN) return socket;
    if (this.opening === current) this.opening = TestSocket.open(this.serverUrl, this.token);
    return this.opening as Promise<TestSocket>;
  }

  sign(payload: object): Proof {
    return { keyId: this.key.keyId, signature: signPayload(this.key.privateKey, payload) };
  }

  async say(text: string): Promise<FrameOf<'reply'>> {
    const frame = await (
      await this.socket()
    ).ask<FrameOf<'reply' | 'error'>>({ type: 'message', text });
    if (frame.type === 'error') throw new Error(`The message was refused: ${frame.code}`);
    return frame;
  }

  prepare(request: object): Promise<Card> {
    return this.ok('POST', '/cards', request);
  }

  card(id: string): Promise<Card> {
    return this.ok('GET', `/cards/${id}`);
  }

  async approve({ id, terms }: Card, overrides: object = {}): Promise<Decision> {
    const frame = { type: 'card.approve', cardId: id, proof: this.sign(terms ?? {}), ...overrides };
    return (await this.socket()).ask<Decision>(frame);
  }

  async decline({ id }: Card): Promise<Decision> {
    return (await this.socket()).ask<Decision>({ type: 'card.decline', cardId: id });
  }

  /** With six decimals. */
  async balance(): Promise<string> {
    return (await this.ok<Wallet>('GET', '/wallet')).balanceUsd;
  }
}
