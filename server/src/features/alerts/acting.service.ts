import { readRequest, readShopping } from '@ama/assistant';
import {
  COUNTRIES,
  INBOX_ACTIONS,
  offers,
  readPayee,
  readQr,
  Refusal,
  spotPayees,
  type Card,
  type CardRequest,
  type Country,
  type InboxAction,
  type InboxDetail,
  type Money,
  type Origin,
  type Recipient,
} from '@ama/contract';
import { prepareCard, type Deps } from '../../cards';
import { getMember, type Member } from '../../platform/members';
import { findOpenDrafts } from '../connections/open-drafts';
import { resolveRecipient } from '../recipients/lookup.service';
import { listRecipients } from '../recipients/recipients.service';
import { bestOrderFor } from '../shopping/suggesting.service';
import { getItem } from './alerts.service';
import type { ItemRow } from './alerts.tables';
import { viewItem } from './alerts.view';
import { contactsNamed } from './contacts';

// Nothing here runs until the member asks, and plain code does all of the reading.

type PayeeClue = { code: string } | { account: string } | { contact: Recipient };

const MAX_SENTENCES = 30;
const READ_CHARS = 3900;

const wordsOf = ({ title, text }: ItemRow): string => `${title}\n${text}`;

/** The accounts that a text writes out, each as `resolveRecipient` takes it. */
function accountsIn(text: string, country: Country): string[] {
  const read = (words: string): [account: string, typed: string][] =>
    spotPayees(words).flatMap(({ typed }) => {
      const payee = readPayee(typed, country);
      return payee.type === 'bank' ? [[payee.account, typed]] : [];
    });
  // A phone or an e-mail address is usually a signature. It counts only with a rail named on its line.
  const numbered = read(text).filter(([account]) => !/^\+\d+$|@/.test(account));
  const named = text
    .split('\n')
    .flatMap(read)
    .filter(([, typed]) => /^[a-z][\w-]* /i.test(typed));
  return [...new Map(numbered.length > 0 ? numbered : named).values()];
}

/** A payment code, else the one account that is written out, else the one contact who asks for money. */
async function findPayee(deps: Deps, member: Member, item: ItemRow): Promise<PayeeClue | null> {
  const codes = new Set(item.text.split('\n').filter((line) => readQr(line).supported));
  const [code] = codes;
  if (code) return codes.size === 1 ? { code } : null;

  const [account, another] = accountsIn(item.text, member.country);
  if (account) return another ? null : { account };

  const asksForMoney = item.reasons.includes('moneyRequest') || item.reasons.includes('bill');
  const [contact, namesake] = asksForMoney
    ? contactsNamed(await listRecipients(deps, member.id), item)
    : [];
  return contact && !namesake ? { contact } : null;
}

/** Leaves the amount to the member unless the message states exactly one. */
function moneyIn(
  { language, country }: Member,
  item: ItemRow,
  railCurrency?: Money['currency'],
): Partial<Money> & { mayBePesos?: boolean } {
  // In quotation marks, the reader takes it as someone else's words and reports only what they ask for.
  const quoted = `pay this "${wordsOf(item)
    .replace(/["“”«»]/g, ' ')
    .slice(0, READ_CHARS)}"`;
  const { amount, currency, hasDollarSign } = readRequest(quoted, {
    language,
    country,
    contacts: [],
  });
  const meant = currency ?? (hasDollarSign ? (railCurrency ?? 'USD') : null);
  if (!amount || !meant) return { currency: railCurrency ?? 'USD' };
  return {
    amount,
    currency: meant,
    mayBePesos: !currency && !railCurrency && COUNTRIES[country].currency !== 'USD',
  };
}

async function paymentFor(
  deps: Deps,
  member: Member,
  item: ItemRow,
  own?: Money,
): Promise<CardRequest> {
  const clue = await findPayee(deps, member, item);
  if (!clue) throw new Refusal('nothing_to_pay');
  if ('code' in clue) return { kind: 'qrPay', code: clue.code, ...own };
  const payee =
    'contact' in clue ? clue.contact : await resolveRecipient(deps, member, clue.account);
  const money = own ?? moneyIn(member, item, 'account' in clue ? payee.currency : undefined);
  return { kind: 'send', recipientId: payee.id, currency: 'USD', ...money };
}

function findProduct({ country, language }: Member, item: ItemRow): string | undefined {
  if (!offers(country, 'shopping') || item.reasons.includes('bill')) return undefined;
  const sentences = wordsOf(item).split(/[.!?]\s|\n/, MAX_SENTENCES);
  return sentences.find((sentence) => readShopping(sentence, language).wish.kind);
}

async function purchaseFor(deps: Deps, member: Member, item: ItemRow): Promise<CardRequest> {
  const words = findProduct(member, item);
  const order = words && (await bestOrderFor(deps, member, words));
  if (!order) throw new Refusal('nothing_to_buy');
  return order;
}

/** `own` is an amount that the member said, which stands in for the message's. */
export const requestFor = (
  deps: Deps,
  member: Member,
  item: ItemRow,
  action: InboxAction,
  own?: Money,
): Promise<CardRequest> =>
  action === 'payment' ? paymentFor(deps, member, item, own) : purchaseFor(deps, member, item);

/** Names the sender by address, because the name beside it is whatever they chose. */
export const originOf = ({ source, senderAccount }: ItemRow): Origin => ({
  source,
  from: senderAccount || undefined,
});

export async function actionsFor(
  deps: Deps,
  member: Member,
  item: ItemRow,
): Promise<InboxAction[]> {
  if (item.source === 'calendar') return [];
  const clues = {
    payment: await findPayee(deps, member, item),
    purchase: findProduct(member, item),
  };
  return INBOX_ACTIONS.filter((action) => clues[action]);
}

export async function showItem(deps: Deps, userId: string, id: string): Promise<InboxDetail> {
  const item = await getItem(deps.db, userId, id);
  const drafts = await findOpenDrafts(deps, deps.db, userId, item.source);
  return {
    ...viewItem(item),
    actions: await actionsFor(deps, await getMember(deps.db, userId), item),
    draftCardId: drafts.find(({ replyTo }) => replyTo === id)?.id ?? null,
  };
}

export async function actOnItem(
  deps: Deps,
  userId: string,
  id: string,
  action: InboxAction,
): Promise<Card> {
  const [member, item] = [await getMember(deps.db, userId), await getItem(deps.db, userId, id)];
  return prepareCard(deps, member, await requestFor(deps, member, item, action), {
    origin: originOf(item),
  });
}
