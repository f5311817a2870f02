import { foldText, type Recipient } from '@ama/contract';
import type { ItemRow } from './alerts.tables';

const wordsOf = (name: string): string[] => foldText(name).match(/[\p{L}\p{N}]+/gu) ?? [];

/** "Ana" is named by "Ana López", and "Ana María" is not. */
export function isNamedIn(name: string, fullName: string): boolean {
  const [said, full] = [wordsOf(name), wordsOf(fullName)];
  return said.length > 0 && said.every((word) => full.includes(word));
}

/** The saved recipients whose name the sender bears. A name proves nothing: anyone can take one. */
export const contactsNamed = (contacts: Recipient[], { senderName }: ItemRow): Recipient[] =>
  contacts.filter(
    ({ name, holderName }) => isNamedIn(senderName, name) || isNamedIn(senderName, holderName),
  );
