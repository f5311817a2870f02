import { foldText } from '@ama/contract';
import type { Db } from '../../platform/db';
import { randomDigits } from '../auth/digits';
import { isHandleTaken, updateMember } from './members.repository';

const MOST_NAME_CHARS = 16;
const FIRST_DIGITS = 4;

/** A first name and digits, as in `maria4821`. Nobody picks theirs, so nobody can be `support`. */
export function suggestHandle(name: string, digits = FIRST_DIGITS): string {
  const [firstName = 'member'] = /[a-z]+/.exec(foldText(name)) ?? [];
  return firstName.slice(0, MOST_NAME_CHARS) + randomDigits(digits);
}

export async function markVerified(tx: Db, userId: string, name: string): Promise<void> {
  let handle = suggestHandle(name);
  for (let digits = FIRST_DIGITS + 1; await isHandleTaken(tx, handle); digits += 1) {
    handle = suggestHandle(name, digits);
  }
  await updateMember(tx, userId, { kycStatus: 'verified', name, handle });
}
