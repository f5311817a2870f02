import type { KeyMethod, NewKey, Proof } from '@ama/contract';

export interface SignRequest {
  payload: object;
  /** Shown on the prompt, such as "Approve US$50.00 to Ana". */
  reason: string;
  /** The account's live keys. The signer uses those that this device holds. */
  keyIds: string[];
}

export type KeyRole = 'face' | 'passcode';

/** Hides how this device proves that its owner agreed. `null` always means "they cancelled". */
export interface Signer {
  /** The roles that this device could enrol now. Empty if it cannot approve at all. */
  supportedRoles(): Promise<KeyRole[]>;
  heldRoles(keyIds: string[]): Promise<KeyRole[]>;
  createKey(role: KeyRole): Promise<NewKey | null>;
  sign(request: SignRequest): Promise<Proof | null>;
  forget(keyIds: string[]): Promise<void>;
}

export type Attempt =
  { outcome: 'signed'; proof: Proof } | { outcome: 'cancelled' | 'failed' | 'unavailable' };

/** One way of keeping a key and of asking before it signs. */
export interface Keeper {
  method: KeyMethod;
  isSupported(): Promise<boolean>;
  holds(keyId: string): Promise<boolean>;
  create(keyId: string): Promise<Pick<NewKey, 'publicKey' | 'passcode'> | null>;
  sign(keyId: string, message: Uint8Array<ArrayBuffer>, reason: string): Promise<Attempt>;
  forget(keyId: string): Promise<void>;
}

export type Keepers = Record<KeyRole, Keeper>;
