import { DAY_MS, fromMinor, writePixCode, type PixCharge } from '@ama/contract';
import { createHash, randomUUID } from 'node:crypto';
import type { Sandbox } from '../shell/part';
import { registerHolder } from './directory';

export interface Charge extends Pick<PixCharge, 'txid' | 'amount' | 'canChangeAmount'> {
  location: string;
  expiresAtMs: number;
  isPaid: boolean;
}

const CAFE = {
  key: 'cafe.aurora@example.com',
  holder: { name: 'Café Aurora Ltda', institution: 'Banco Exemplo' },
};

/** Never fetched by anyone: the partner API resolves it from the sandbox's own state. */
const OWN_HOST = 'pix.sandbox.test';

export const chargesOf = ({ state }: Sandbox): Record<string, Charge> =>
  state.of('dynamicCharges', () => ({}));

export const findCharge = (sandbox: Sandbox, location: string): Charge | undefined =>
  chargesOf(sandbox)[`at:${location}`];

export const codeOf = ({ location }: Charge): string =>
  writePixCode({ url: location, name: CAFE.holder.name, city: 'São Paulo' });

export function openCharge(
  sandbox: Sandbox,
  terms: { amount: string; ttlMs: number; canChangeAmount?: boolean; location?: string },
): Charge {
  const txid = randomUUID().replaceAll('-', '');
  const { amount, ttlMs, canChangeAmount = false, location = `${OWN_HOST}/qr/v2/${txid}` } = terms;
  const expiresAtMs = sandbox.clock.now().getTime() + ttlMs;
  const charge = { location, txid, amount, canChangeAmount, expiresAtMs, isPaid: false };
  registerHolder(sandbox, { rail: 'pix', account: CAFE.key }, CAFE.holder);
  return (chargesOf(sandbox)[`at:${location}`] = charge);
}

export function statusOf(sandbox: Sandbox, charge: Charge): PixCharge['status'] {
  if (charge.isPaid) return 'paid';
  return sandbox.clock.now().getTime() < charge.expiresAtMs ? 'open' : 'expired';
}

/** A code from elsewhere stands for an invented charge, so that any dynamic code can be tried. */
function inventCharge(sandbox: Sandbox, location: string): Charge | undefined {
  if (location.startsWith(`${OWN_HOST}/`)) return undefined;
  const cents = 1000 + (createHash('sha256').update(location).digest().readUInt16BE() % 9000);
  return openCharge(sandbox, { location, amount: fromMinor(BigInt(cents)), ttlMs: DAY_MS });
}

export function resolveCharge(sandbox: Sandbox, location: string): PixCharge | null {
  const charge = findCharge(sandbox, location) ?? inventCharge(sandbox, location);
  return charge ? { ...charge, ...CAFE, status: statusOf(sandbox, charge) } : null;
}
