import {
  UCP_CAPABILITIES,
  UCP_ORDER_REQUESTS,
  UCP_SERVICE,
  UCP_TRANSFER_HANDLER,
  UCP_VERSION,
} from '@ama/contract';
import { createPublicKey, generateKeyPairSync, type JsonWebKey } from 'node:crypto';
import type { Sandbox } from '../shell/part';
import { urlOf, type Shop } from './shops';

export const HANDLER_ID = 'bank_transfer';
export const KEY_ID = 'sandbox-1';

export const envelope = (more: object = {}): object => ({
  version: UCP_VERSION,
  status: 'success',
  ...more,
});

export const errorMessage = (code: string, content: string, severity = 'recoverable'): object => ({
  type: 'error',
  code,
  content,
  severity,
});

/** A business outcome with no resource behind it. It travels as a 200. */
export const refusal = (code: string, content: string): object => ({
  ucp: envelope({ status: 'error' }),
  messages: [errorMessage(code, content, 'unrecoverable')],
});

export const paymentHandlers = (shop: Shop, config?: object): object =>
  shop.takesTransfer
    ? { [UCP_TRANSFER_HANDLER]: [{ id: HANDLER_ID, version: UCP_VERSION, config }] }
    : {};

export function privateKeyOf({ state }: Sandbox, shop: Shop): JsonWebKey {
  const keys = state.of<Record<string, JsonWebKey>>('shopKeys', () => ({}));
  return (keys[shop.id] ??= generateKeyPairSync('ec', { namedCurve: 'P-256' }).privateKey.export({
    format: 'jwk',
  }));
}

export function businessProfile(sandbox: Sandbox, shop: Shop): object {
  const names = shop.takesTransfer
    ? [...Object.values(UCP_CAPABILITIES), UCP_ORDER_REQUESTS]
    : [UCP_CAPABILITIES.search];
  const publicKey = createPublicKey({ key: privateKeyOf(sandbox, shop), format: 'jwk' });
  return {
    ucp: {
      version: UCP_VERSION,
      services: {
        [UCP_SERVICE]: [
          { version: UCP_VERSION, transport: 'rest', endpoint: `${urlOf(sandbox, shop)}/ucp` },
        ],
      },
      capabilities: Object.fromEntries(names.map((name) => [name, [{ version: UCP_VERSION }]])),
      payment_handlers: paymentHandlers(shop),
    },
    signing_keys: [
      { ...publicKey.export({ format: 'jwk' }), kid: KEY_ID, use: 'sig', alg: 'ES256' },
    ],
  };
}
