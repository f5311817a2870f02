import {
  SANDBOX_OTP,
  type Challenge,
  type Intent,
  type KeyMethod,
  type NewKey,
  type Proof,
  type SessionState,
  type Signed,
} from '@ama/contract';
import { randomUUID, type KeyObject } from 'node:crypto';
import { inventPhone } from '../src/features/demo/personas';
import { drawSamplePhotos } from '../src/features/demo/sample-photos';
import { call, Caller, newKeyPair, signPayload, type Access } from './client';

export interface HeldKey {
  offered: NewKey & { id: string };
  privateKey: KeyObject;
}

export function newKey(method: KeyMethod, passcode?: string): HeldKey {
  const { publicKey, privateKey } = newKeyPair();
  return { offered: { id: randomUUID(), method, publicKey, passcode }, privateKey };
}

export const prove = ({ offered, privateKey }: HeldKey, payload: object): Proof => ({
  keyId: offered.id,
  signature: signPayload(privateKey, payload),
  passcode: offered.passcode,
});

/** A valid identity form. An override of `null` leaves that part out. */
export async function identityForm(
  overrides: Record<string, string | Buffer | null> = {},
): Promise<FormData> {
  const details = { legalName: 'María José Núñez', birthDate: '1990-04-17' };
  const parts = { ...details, ...(await drawSamplePhotos()), ...overrides };
  const form = new FormData();
  for (const [name, value] of Object.entries<string | Buffer | null>(parts)) {
    if (value !== null) form.append(name, typeof value === 'string' ? value : new Blob([value]));
  }
  return form;
}

/** One session on one device, for tests of who gets in. It acts only through the wire contract. */
export class Handset extends Caller {
  constructor(
    readonly serverUrl: string,
    readonly phone: string,
    readonly token: string,
  ) {
    super();
  }

  /** With nothing but an SMS code. */
  static async signIn(url: string, phone = inventPhone('MX')): Promise<Handset> {
    await call(`${url}/auth/otp`, 'POST', { body: { phone, country: 'MX' } });
    const body = { phone, code: SANDBOX_OTP };
    const answer = await call<{ token: string }>(`${url}/auth/verify`, 'POST', { body });
    if (answer.status >= 400) throw new Error(`No session: ${JSON.stringify(answer.body)}`);
    return new Handset(url, phone, answer.body.token);
  }

  /** Through the whole sign-up, ending with these keys enrolled. */
  static async signUp(url: string, ...keys: HeldKey[]): Promise<Handset> {
    const handset = await Handset.signIn(url);
    await handset.ok('PATCH', '/me', { city: 'Puebla' });
    await handset.ok('POST', '/identity', await identityForm());
    return handset.enrol(keys);
  }

  /** A Mexican demo member with these keys enrolled. */
  static async demo(url: string, balanceUsd: string, ...keys: HeldKey[]): Promise<Handset> {
    const body = { country: 'MX', balanceUsd };
    const { token } = (await call<{ token: string }>(`${url}/demo/members`, 'POST', { body })).body;
    const me = await call<{ phone: string }>(`${url}/me`, 'GET', { token });
    return new Handset(url, me.body.phone, token).enrol(keys);
  }

  private async enrol(keys: HeldKey[]): Promise<this> {
    for (const { offered } of keys) await this.ok('POST', '/devices/keys', offered);
    return this;
  }

  protected get access(): Access {
    return { url: this.serverUrl, token: this.token };
  }

  state(): Promise<SessionState> {
    return this.ok('GET', '/auth/session');
  }

  async sign(key: HeldKey, intent: Intent): Promise<Signed> {
    const challenge = await this.ok<Challenge>('POST', '/auth/challenges', intent);
    return { nonce: challenge.nonce, proof: prove(key, { ...intent, ...challenge }) };
  }
}
