import {
  accountOfPhone,
  DIRECTORY_CALL,
  HOUR_MS,
  readBrebKey,
  readPayee,
  Refusal,
  type BankAccount,
  type Holder,
  type PayoutRail,
} from '@ama/contract';
import { v7 as uuid } from 'uuid';
import type { Deps } from '../../cards';
import type { Member } from '../../platform/members';
import { takeTry } from '../../platform/throttle';
import { callPartner } from '../../providers/partner/partner.client';
import { findPayableMember, toPayee, upsertRecipient, type Payee } from './recipients.repository';

/** A look-up turns a phone or key into a legal name, so nobody may make them in bulk. */
const LOOKUPS = { max: 200, windowMs: HOUR_MS };

export async function countLookup(deps: Deps, member: Member): Promise<void> {
  if (member.kycStatus !== 'verified') throw new Refusal('not_verified');
  if (!(await takeTry(deps, `lookup:${member.id}`, LOOKUPS))) throw new Refusal('too_many_lookups');
}

async function memberPayee(deps: Deps, payer: Member, member?: Member): Promise<Payee> {
  if (!member) throw new Refusal('payee_unknown');
  if (member.id === payer.id) throw new Refusal('payee_is_self');
  const row = await upsertRecipient(deps.db, {
    ...{ id: uuid(), userId: payer.id, createdAt: deps.clock.now(), isSaved: false },
    ...{ type: 'member', name: member.name ?? '', memberId: member.id },
  });
  return toPayee({ row, member });
}

export async function heldAccountPayee(
  deps: Deps,
  payer: Member,
  { rail, account }: BankAccount,
  { name, institution }: Holder,
  type: 'bank' | 'phone' = 'bank',
): Promise<Payee> {
  const row = await upsertRecipient(deps.db, {
    ...{ id: uuid(), userId: payer.id, createdAt: deps.clock.now(), isSaved: false },
    ...{ type, name, rail, account, holderName: name, institution },
  });
  return toPayee({ row, member: null });
}

/** Asks the rail's directory whose account it is. */
export async function accountPayee(
  deps: Deps,
  payer: Member,
  { rail, account }: BankAccount,
  type?: 'phone',
): Promise<Payee> {
  const { holder } = await callPartner(deps, DIRECTORY_CALL, { rail, account });
  if (!holder) throw new Refusal('payee_unknown');
  return heldAccountPayee(deps, payer, { rail, account }, holder, type);
}

async function handlePayee(deps: Deps, payer: Member, handle: string): Promise<Payee> {
  const member = await findPayableMember(deps.db, 'handle', handle);
  // In Colombia a Bre-B alias is written the same way.
  const alias = !member && payer.country === 'CO' && readBrebKey(`@${handle}`);
  if (alias) return accountPayee(deps, payer, { rail: 'breb', account: alias });
  return memberPayee(deps, payer, member);
}

async function phonePayee(deps: Deps, payer: Member, phone: string): Promise<Payee> {
  const member = await findPayableMember(deps.db, 'phone', phone);
  if (member) return memberPayee(deps, payer, member);
  const account = accountOfPhone(phone);
  if (!account) throw new Refusal('payee_phone_unreachable');
  return accountPayee(deps, payer, account, 'phone');
}

/** The recipient whom a typed handle, phone or account means. It does not save them. */
export async function resolveRecipient(
  deps: Deps,
  payer: Member,
  typed: string,
  rail?: PayoutRail,
): Promise<Payee> {
  const reading = readPayee(typed, payer.country, rail);
  if (reading.type === 'invalid') throw new Refusal(reading.code);
  if (reading.type === 'ambiguous') {
    const [first = '', second = ''] = reading.choices;
    throw new Refusal('payee_ambiguous', { first, second });
  }
  await countLookup(deps, payer);
  if (reading.type === 'handle') return handlePayee(deps, payer, reading.handle);
  if (reading.type === 'phone') return phonePayee(deps, payer, reading.phone);
  return accountPayee(deps, payer, reading);
}

export const resolveMember = async (deps: Deps, payer: Member, memberId: string): Promise<Payee> =>
  memberPayee(deps, payer, await findPayableMember(deps.db, 'id', memberId));
