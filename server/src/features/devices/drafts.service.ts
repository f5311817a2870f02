import { Refusal, type NewKey } from '@ama/contract';
import { v7 as uuid } from 'uuid';
import { z } from 'zod';
import type { Platform } from '../../platform/platform';
import type { KeyDraft } from './devices.tables';
import { findKey } from './keys.repository';
import { hashPasscode } from './passcodes';
import { isP256Key } from './signatures';

const PAGE = z.url({ protocol: /^https?$/ });

/** Checks a key that a device offers. `pageOrigin` is the request's `Origin` header. */
export async function draftKey(
  { config, db, secrets }: Platform,
  { id: offeredId = uuid(), method, publicKey, passcode }: NewKey,
  pageOrigin: string | undefined,
): Promise<KeyDraft> {
  const id = offeredId.toLowerCase();
  const page = pageOrigin ?? config.PUBLIC_URL;
  if (!isP256Key(publicKey) || !PAGE.safeParse(page).success || (await findKey(db, id))) {
    throw new Refusal('invalid_key');
  }
  return {
    id,
    method,
    publicKey,
    origin: method === 'webauthn' ? new URL(page).origin : null,
    passcodeHash: passcode === undefined ? null : await hashPasscode(secrets, id, passcode),
  };
}
