import { LANGUAGES } from '@ama/contract';
import { lookUp } from './text/lexicon';
import { isOneSlipApart } from './text/spelling';
import { keyOf } from './text/split';

const DIMINUTIVE = /(?:c?it[oa]s?|z?inh[oa])$/;

/** "Mom", "mi vieja" and "mãe" are all the same relative. */
const kinOf = (key: string): string | undefined =>
  LANGUAGES.map((language) => lookUp(key, language)?.get('kin')).find(
    (kin) => kin && kin !== 'other',
  );

export interface ContactMatch<Contact> {
  /** Named in so many words. More than one has to be asked about. */
  sure: Contact[];
  /** A typo or a pet name away, so they can only be offered. */
  near: Contact[];
}

export function matchContacts<Contact extends { name: string; holderName?: string }>(
  typed: string,
  contacts: readonly Contact[],
): ContactMatch<Contact> {
  const key = keyOf(typed);
  const words = key.split(' ');
  const [first = ''] = words;
  const kin = kinOf(key);
  const where = (fits: (name: string[], holder: string[]) => boolean): Contact[] =>
    contacts.filter(({ name, holderName = '' }) =>
      fits(keyOf(name).split(' '), words.length > 1 ? keyOf(holderName).split(' ') : []),
    );
  const sure = where(
    (name, holder) =>
      words.every((word) => name.includes(word) || holder.includes(word)) ||
      (!!kin && kinOf(name.join(' ')) === kin),
  );
  if (sure.length > 0) return { sure, near: [] };
  const stem = first.replace(DIMINUTIVE, '');
  return {
    sure,
    near: where((name) =>
      name.some(
        (word) => isOneSlipApart(word, first) || (stem.length > 1 && word.startsWith(stem)),
      ),
    ),
  };
}
