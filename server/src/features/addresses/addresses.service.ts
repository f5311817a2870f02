import {
  addressLines,
  foldText,
  MAX_ADDRESSES,
  readPostalCode,
  Refusal,
  type Address,
  type AddressForm,
} from '@ama/contract';
import { v7 as uuid } from 'uuid';
import { lockWallet } from '../../ledger/balances';
import { transact, type Db } from '../../platform/db';
import { getMember, type Member } from '../../platform/members';
import type { Platform } from '../../platform/platform';
import {
  deleteAddresses,
  findAddresses,
  insertAddress,
  raiseAddress,
} from './addresses.repository';

const parcelLabelOf = (address: Address): string =>
  foldText([address.recipient, ...addressLines(address)].join()).replace(/\s/g, '');

export const listAddresses = ({ db }: Platform, userId: string): Promise<Address[]> =>
  findAddresses(db, userId);

/** The address with this id, or else the preferred one. One from before a move abroad is skipped. */
export async function deliveryAddress(
  { db }: Platform,
  member: Member,
  id?: string,
): Promise<Address> {
  const address = (await findAddresses(db, member.id)).find(
    (each) => each.country === member.country && each.id === (id ?? each.id),
  );
  if (!address) throw new Refusal('address_required');
  return address;
}

/** It becomes the preferred one. Saving the same address again makes no second copy. */
export function saveAddress(
  { realtime }: Platform,
  db: Db,
  userId: string,
  form: AddressForm,
): Promise<Address> {
  const postal = readPostalCode(form.country, form.postalCode);
  if (!postal) throw new Refusal('invalid_request');
  const address = { ...form, ...postal, id: uuid() };
  return transact(db, async (tx) => {
    await lockWallet(tx, userId);
    if ((await getMember(tx, userId)).country !== form.country) throw new Refusal('address_abroad');
    const saved = await findAddresses(tx, userId);
    const twin = saved.find((each) => parcelLabelOf(each) === parcelLabelOf(address));
    if (!twin && saved.length >= MAX_ADDRESSES) throw new Refusal('too_many_addresses');
    await (twin ? raiseAddress(tx, twin.id) : insertAddress(tx, userId, address));
    realtime.changed(tx, userId, 'orders');
    return twin ?? address;
  });
}

export async function preferAddress(
  { db }: Platform,
  userId: string,
  id: string,
): Promise<Address> {
  const address = (await findAddresses(db, userId)).find((each) => each.id === id);
  if (!address) throw new Refusal('not_found');
  await raiseAddress(db, id);
  return address;
}

export async function removeAddress({ db }: Platform, userId: string, id: string): Promise<void> {
  if (!(await deleteAddresses(db, userId, id))) throw new Refusal('not_found');
}

export async function eraseAddresses(db: Db, userId: string): Promise<void> {
  await deleteAddresses(db, userId);
}
