import {
  BO_BANKS,
  isWellFormed,
  SAMPLE_ACCOUNTS,
  VE_BANKS,
  type BankAccount,
  type Holder,
  type PayoutRail,
} from '@ama/contract';
import { createHash } from 'node:crypto';
import type { Sandbox } from '../shell/part';

const NAMES = {
  es: ['Valentina', 'Mateo', 'Camila', 'Santiago', 'Daniela', 'Andrés', 'Gabriela', 'Tomás'],
  esFamily: ['Torres', 'Ramírez', 'Vargas', 'Castillo', 'Navarro', 'Paredes', 'Salazar', 'Molina'],
  pt: ['Larissa', 'Thiago', 'Fernanda', 'Rafael', 'Juliana', 'Bruno', 'Aline', 'Caio'],
  ptFamily: ['Oliveira', 'Souza', 'Almeida', 'Carvalho', 'Ribeiro', 'Barbosa', 'Teixeira', 'Moura'],
};

/** By the digits that an account starts with, where those name its bank. */
const BANK_OF_PREFIX: Record<string, string> = {
  'spei:002': 'Banamex',
  'spei:012': 'BBVA México',
  'spei:014': 'Santander',
  'spei:072': 'Banorte',
  'spei:638': 'Nu México',
  'spei:646': 'STP',
  'spei:722': 'Mercado Pago',
  'cbu:000': 'Billetera virtual',
  'cbu:007': 'Banco Galicia',
  'cbu:011': 'Banco Nación',
  ...Object.fromEntries(VE_BANKS.map(({ code, name }) => [`pagoMovil:${code} `, name])),
  ...Object.fromEntries(BO_BANKS.map(({ code, name }) => [`boBank:${code} `, name])),
};

const OTHER_BANK: Partial<Record<PayoutRail, string>> = {
  pix: 'Banco Exemplo',
  ach: 'Example Bank',
};

const keyOf = ({ rail, account }: BankAccount): string => `${rail}:${account}`;

const knownHolders = ({ state }: Sandbox): Record<string, Holder> =>
  state.of('holders', () => ({}));

export function registerHolder(sandbox: Sandbox, account: BankAccount, holder: Holder): void {
  knownHolders(sandbox)[keyOf(account)] = holder;
}

/** Always the same for the same account. */
function inventedHolder(account: BankAccount): Holder {
  const key = keyOf(account);
  const [given, family] =
    account.rail === 'pix' ? [NAMES.pt, NAMES.ptFamily] : [NAMES.es, NAMES.esFamily];
  const hash = createHash('sha256').update(key).digest();
  const bank = Object.entries(BANK_OF_PREFIX).find(([prefix]) => key.startsWith(prefix))?.[1];
  return {
    name: [given, family, family]
      .map((names, at) => names[hash.readUInt8(at) % names.length])
      .join(' '),
    institution: bank ?? OTHER_BANK[account.rail] ?? 'Banco Ejemplo',
  };
}

/** Every well-formed account has a holder. */
export function holderOf(sandbox: Sandbox, account: BankAccount): Holder | null {
  const key = keyOf(account);
  const known = knownHolders(sandbox)[key] ?? SAMPLE_ACCOUNTS.find((each) => keyOf(each) === key);
  if (known) return { name: known.name, institution: known.institution };
  return isWellFormed(account) ? inventedHolder(account) : null;
}
