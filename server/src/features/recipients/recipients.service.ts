import { LIMITS, Refusal, type BankAccount, type NewRecipient } from '@ama/contract';
import type { Deps } from '../../cards';
import type { Db } from '../../platform/db';
import { getMember } from '../../platform/members';
import { resolveRecipient } from './lookup.service';
import {
  deleteAccount,
  findPayee,
  findSavedPayees,
  updateRecipient,
  type Payee,
} from './recipients.repository';

export type { Payee };

export const listRecipients = ({ db }: Deps, userId: string): Promise<Payee[]> =>
  findSavedPayees(db, userId);

export async function getRecipient({ db }: Deps, userId: string, id: string): Promise<Payee> {
  const payee = await findPayee(db, userId, id);
  if (!payee) throw new Refusal('payee_unknown');
  return payee;
}

async function change(deps: Deps, payee: Payee, name: string, isSaved: boolean): Promise<Payee> {
  await updateRecipient(deps.db, payee.id, { name, isSaved });
  deps.realtime.changed(deps.db, payee.userId, 'recipients');
  return { ...payee, name, isSaved };
}

/** Saves a recipient under `name`, or renames one. */
export async function saveRecipient(deps: Deps, payee: Payee, name = payee.name): Promise<Payee> {
  if (!payee.isSaved && (await listRecipients(deps, payee.userId)).length >= LIMITS.pageRows) {
    throw new Refusal('too_many_recipients');
  }
  return change(deps, payee, name, true);
}

export async function addRecipient(deps: Deps, userId: string, form: NewRecipient): Promise<Payee> {
  const payee = await resolveRecipient(deps, await getMember(deps.db, userId), form.to, form.rail);
  return form.isSaved ? saveRecipient(deps, payee, form.name) : payee;
}

export const nameRecipient = async (
  deps: Deps,
  userId: string,
  id: string,
  name: string,
): Promise<Payee> => saveRecipient(deps, await getRecipient(deps, userId, id), name);

/** The row stays, without its nickname, because an open card may still be priced from it. */
export async function removeRecipient(deps: Deps, userId: string, id: string): Promise<void> {
  const payee = await getRecipient(deps, userId, id);
  await change(deps, payee, payee.holderName, false);
}

/** For an account that has changed hands: the old name must never stand for it again. */
export async function forgetAccount(
  deps: Deps,
  db: Db,
  userId: string,
  account: BankAccount,
): Promise<void> {
  await deleteAccount(db, userId, account);
  deps.realtime.changed(db, userId, 'recipients');
}
