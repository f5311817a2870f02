import type { Language } from '@ama/contract';
import type { Writer } from './reading';
import { findAmounts, type AmountMention } from './slots/amounts';
import { findPeople, type PersonMention } from './slots/people';
import type { Token } from './text/token';
import { tokenize } from './text/tokenize';

/** A message cut into tokens, with the amounts and people that it mentions. */
export interface Sentence {
  text: string;
  writer: Writer;
  language: Language | null;
  tokens: Token[];
  amounts: AmountMention[];
  people: PersonMention[];
  /** Contacts who are only mentioned, as in "Ana's party". */
  bystanders: PersonMention[];
  /** For each token, whether it is part of an amount or a person. */
  roles: ('amount' | 'person' | undefined)[];
}

export function analyse(text: string, writer: Writer): Sentence {
  const { tokens, language } = tokenize(text, writer);
  const groupsWithComma = (language ?? writer.language) === 'en' || writer.country === 'MX';
  const amounts = findAmounts(text, tokens, groupsWithComma ? ',' : '.');
  const { people, bystanders } = findPeople(text, tokens, amounts);
  const roles = new Array<'amount' | 'person' | undefined>(tokens.length).fill(undefined);
  for (const { from, to } of amounts) roles.fill('amount', from, to);
  for (const { from, to } of people) roles.fill('person', from, to);
  return { text, writer, language, tokens, amounts, people, bystanders, roles };
}
