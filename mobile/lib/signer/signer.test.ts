import { canonicalForm, MINUTE_MS } from '@ama/contract';
import { createPublicKey, verify } from 'node:crypto';
import { createSigner } from './createSigner';
import { keepers } from './keepers';

/** The phone, as the two libraries report it. Error texts are those in their native sources. */
const mockPhone = {
  items: new Map(),
  isExpoGo: false,
  hasFace: true,
  hasScreenLock: true,
  faceError: null,
  unlockResult: { success: true },
  prompts: [],
};

jest.mock('expo', () => ({ isRunningInExpoGo: () => mockPhone.isExpoGo }));
jest.mock('expo-crypto', () => {
  const { randomBytes, randomUUID } = jest.requireActual('node:crypto');
  return { randomUUID, getRandomBytesAsync: async (count) => new Uint8Array(randomBytes(count)) };
});
jest.mock('expo-local-authentication', () => ({
  SecurityLevel: { NONE: 0 },
  getEnrolledLevelAsync: async () => (mockPhone.hasScreenLock ? 1 : 0),
  authenticateAsync: async () => mockPhone.prompts.push('passcode') && mockPhone.unlockResult,
}));
jest.mock('expo-secure-store', () => ({
  WHEN_PASSCODE_SET_THIS_DEVICE_ONLY: 'this device only',
  canUseBiometricAuthentication: () => mockPhone.hasFace,
  setItemAsync: async (key, value, options) =>
    mockPhone.items.set(`${options.keychainService}/${key}`, { value, options }),
  deleteItemAsync: async (key, options) =>
    mockPhone.items.delete(`${options.keychainService}/${key}`),
  async getItemAsync(key, options) {
    const item = mockPhone.items.get(`${options.keychainService}/${key}`);
    if (!item?.options.requireAuthentication) return item?.value ?? null;
    mockPhone.prompts.push('face');
    if (mockPhone.faceError) throw new Error(mockPhone.faceError);
    return item.value;
  },
}));

const NO_MATCH = 'Authentication failed. Provided passphrase/PIN is incorrect';
const TERMS = { totalUsd: '50.13', counterparty: { name: 'Ána' }, cardId: 'c1' };

async function enrolled(roles = ['face', 'passcode']) {
  const signer = createSigner(keepers);
  const keys = await Promise.all(roles.map((role) => signer.createKey(role)));
  const keyIds = keys.map((key) => key.id);
  mockPhone.prompts = [];

  /** The method whose signature Node's own ECDSA accepts, `cancelled`, or the refusal's code. */
  async function approve() {
    try {
      const proof = await signer.sign({ payload: TERMS, reason: 'Send', keyIds });
      if (!proof) return 'cancelled';
      const { method, publicKey } = keys.find((key) => key.id === proof.keyId);
      const spki = { key: Buffer.from(publicKey, 'base64url'), format: 'der', type: 'spki' };
      const signature = Buffer.from(proof.signature, 'base64url');
      const text = Buffer.from(canonicalForm(TERMS));
      return verify('sha256', text, createPublicKey(spki), signature) ? method : 'bad signature';
    } catch (refusal) {
      return refusal.code;
    }
  }
  return { signer, keyIds, approve };
}

const thrice = async (approve) => [await approve(), await approve(), await approve()];

beforeEach(() => {
  jest.restoreAllMocks();
  Object.assign(mockPhone, { isExpoGo: false, hasFace: true, hasScreenLock: true });
  Object.assign(mockPhone, { items: new Map(), faceError: null, unlockResult: { success: true } });
});

it('signs the canonical terms after one face prompt, with keys bound to this phone', async () => {
  const { approve } = await enrolled();
  expect(await approve()).toBe('biometric');
  expect(mockPhone.prompts).toEqual(['face']);
  const bindings = [...mockPhone.items.values()].map(({ options }) => options.keychainAccessible);
  expect(new Set(bindings)).toEqual(new Set(['this device only']));
});

it('falls back to the passcode on the third failed prompt, and returns to the face later', async () => {
  const { approve } = await enrolled();
  mockPhone.faceError = NO_MATCH;
  expect(await thrice(approve)).toEqual(['face_not_recognised', 'face_not_recognised', 'passcode']);
  expect(await approve()).toBe('passcode');
  expect(mockPhone.prompts).toEqual(['face', 'face', 'face', 'passcode', 'passcode']);

  mockPhone.faceError = null;
  jest.spyOn(Date, 'now').mockReturnValue(Date.now() + 2 * MINUTE_MS);
  expect(await approve()).toBe('biometric');
});

it('counts failures afresh after a success', async () => {
  const { approve } = await enrolled();
  for (const faceError of [NO_MATCH, NO_MATCH, null, NO_MATCH, NO_MATCH]) {
    mockPhone.faceError = faceError;
    await approve();
  }
  expect(mockPhone.prompts).not.toContain('passcode');
});

it.each(['User canceled the operation.', 'User canceled the authentication. Cancelar'])(
  'does not count "%s" as a failure',
  async (faceError) => {
    const { approve } = await enrolled();
    mockPhone.faceError = faceError;
    expect(await thrice(approve)).toEqual(Array(3).fill('cancelled'));
    expect(mockPhone.prompts).not.toContain('passcode');
  },
);

it.each([
  ['Android', { faceError: 'Lockout. Too many attempts' }],
  ['iOS', { hasFace: false }],
])(
  'goes straight to the passcode in a lockout on %s, and keeps the face key',
  async (_, lockout) => {
    const { signer, keyIds, approve } = await enrolled();
    Object.assign(mockPhone, lockout);
    expect(await approve()).toBe('passcode');
    expect(await signer.heldRoles(keyIds)).toEqual(['face', 'passcode']);
  },
);

it('after a changed enrolment uses the passcode, and can make a new face key', async () => {
  const { signer, keyIds, approve } = await enrolled();
  mockPhone.items.delete(`approval.biometric/${keyIds[0]}`);
  expect(await approve()).toBe('passcode');
  expect(await signer.heldRoles(keyIds)).toEqual(['passcode']);

  const fresh = await signer.createKey('face');
  expect(await signer.heldRoles([...keyIds, fresh.id])).toEqual(['face', 'passcode']);
});

it.each([
  ['user_cancel', 'cancelled'],
  ['authentication_failed', 'invalid_proof'],
  ['lockout', 'invalid_proof'],
])('signs nothing when the passcode prompt ends in %s', async (error, outcome) => {
  const { approve } = await enrolled(['passcode']);
  mockPhone.unlockResult = { success: false, error };
  expect(await approve()).toBe(outcome);
});

it.each([
  [{}, ['face', 'passcode']],
  [{ isExpoGo: true }, ['passcode']],
  [{ hasFace: false }, ['passcode']],
  [{ hasFace: false, hasScreenLock: false }, []],
])('on a phone with %o offers %o', async (phone, roles) => {
  Object.assign(mockPhone, phone);
  expect(await createSigner(keepers).supportedRoles()).toEqual(roles);
});

it('says that a screen lock is needed once it is removed', async () => {
  const { approve } = await enrolled();
  Object.assign(mockPhone, { hasFace: false, hasScreenLock: false });
  expect(await approve()).toBe('no_screen_lock');
});

it('never prompts for a key that the account does not list, and forgets on request', async () => {
  const { signer, keyIds } = await enrolled();
  const signing = signer.sign({ payload: TERMS, reason: 'Send', keyIds: ['another'] });
  await expect(signing).rejects.toThrow('no_device_key');
  expect(mockPhone.prompts).toEqual([]);
  await signer.forget(keyIds);
  expect(mockPhone.items.size).toBe(0);
});
