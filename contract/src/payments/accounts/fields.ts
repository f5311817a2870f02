import type { ErrorCode } from '../../errors';
import {
  readBoAccountNumber,
  readCbu,
  readClabe,
  readRoutingNumber,
  readUsAccountNumber,
} from './bank-numbers';
import { readBoBank, readVeBank } from './banks';
import { pixKeyCandidates, readBrebKey } from './keys';
import { nationalMobile, normalizePhone } from './phone';
import { readCnpj, readCpf, readVeId } from './tax-ids';

interface Field {
  /** The value or values that the text can mean. */
  read: (typed: string, country?: string) => string | null | string[];
  error: ErrorCode;
}

function readVeMobile(typed: string): string | null {
  const mobile = nationalMobile(typed, 'VE');
  return mobile && `0${mobile}`;
}

/** Each thing that an account is made of. Forms, the chat and the server all read with these. */
export const ACCOUNT_FIELDS = {
  phone: { read: normalizePhone, error: 'payee_phone_invalid' },
  clabe: { read: readClabe, error: 'clabe_invalid' },
  cpf: { read: readCpf, error: 'pix_key_invalid' },
  cnpj: { read: readCnpj, error: 'pix_key_invalid' },
  'pix-key': { read: pixKeyCandidates, error: 'pix_key_invalid' },
  'breb-key': { read: readBrebKey, error: 'breb_key_invalid' },
  've-bank': { read: readVeBank, error: 'bank_missing' },
  've-phone': { read: readVeMobile, error: 've_phone_invalid' },
  've-id': { read: readVeId, error: 've_id_invalid' },
  cbu: { read: readCbu, error: 'cbu_invalid' },
  'bo-bank': { read: readBoBank, error: 'bank_missing' },
  'bo-account': { read: readBoAccountNumber, error: 'account_number_invalid' },
  'us-routing': { read: readRoutingNumber, error: 'routing_number_invalid' },
  'us-account': { read: readUsAccountNumber, error: 'account_number_invalid' },
} satisfies Record<string, Field>;
export type AccountField = keyof typeof ACCOUNT_FIELDS;

const isAccountField = (kind: string): kind is AccountField =>
  Object.keys(ACCOUNT_FIELDS).includes(kind);

export interface AccountCheck {
  valid: boolean;
  normalized: string | null;
  /** More than one means that the member has to say which. */
  candidates: string[];
}

/** Longer than any account with its label, and short enough for every pattern to be quick. */
export const PAYEE_MAX_CHARS = 200;

export function checkAccount(kind: string, typed: string, country?: string): AccountCheck {
  const field: Field | null = isAccountField(kind) ? ACCOUNT_FIELDS[kind] : null;
  const read = typed.length <= PAYEE_MAX_CHARS ? field?.read(typed, country) : null;
  const candidates = [read ?? []].flat();
  const normalized = candidates.length === 1 ? (candidates[0] ?? null) : null;
  return { valid: normalized !== null, normalized, candidates };
}
