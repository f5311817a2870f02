import {
  clipText,
  emailAddressSchema,
  MINUTE_MS,
  Refusal,
  SUBJECT_CHARS,
  toOneLine,
  type Counterparty,
  type OutboundRequest,
  type OutboundTerms,
} from '@ama/contract';
import type { Deps, Offer } from '../../cards';
import { addMs } from '../../platform/clock';
import type { Member } from '../../platform/members';
import { getItem } from '../alerts/alerts.service';
import type { ItemRow } from '../alerts/alerts.tables';
import { findActiveConnection } from '../connections/connections.repository';
import { requireProvider } from '../connections/providers';

const EVENT_MINUTES = 60;

interface Drafting {
  request: OutboundRequest;
  answered: ItemRow | null;
  from: OutboundTerms['from'];
}

type Draft = { to: Omit<Counterparty, 'type'> } & Partial<
  Pick<OutboundTerms, 'from' | 'subject' | 'text' | 'thread' | 'event'>
>;

function draftMessage(deps: Deps, { request, answered, from }: Drafting): Draft {
  if (!answered) throw new Refusal('draft_needs_recipient');
  return {
    to: {
      name: answered.senderName,
      account: answered.senderAccount,
      institution: answered.title || undefined,
    },
    from: { name: from.name, account: requireProvider(deps, 'messaging').account },
    // It comes from the assistant's account, so the text itself has to say whose words they are.
    text: `${from.name}: ${request.text}`,
    thread: answered.thread,
  };
}

function draftEmail(_: Deps, { request, answered }: Drafting): Draft {
  const { data: account } = emailAddressSchema.safeParse(request.to ?? answered?.senderAccount);
  if (!account) throw new Refusal('draft_needs_recipient');
  const replySubject =
    answered && clipText(answered.title.replace(/^(re:\s*)*/i, 'Re: '), SUBJECT_CHARS);
  return {
    to: { name: account === answered?.senderAccount ? answered.senderName : account, account },
    subject: request.subject ?? replySubject ?? '',
    thread: answered?.thread,
  };
}

function draftEvent({ clock }: Deps, { request, from }: Drafting): Draft {
  const { startsAt, minutes = EVENT_MINUTES } = request;
  if (!startsAt || new Date(startsAt) < clock.now()) throw new Refusal('event_needs_time');
  const endsAt = addMs(new Date(startsAt), minutes * MINUTE_MS).toISOString();
  return {
    to: from,
    text: clipText(toOneLine(request.text), SUBJECT_CHARS),
    event: { startsAt, endsAt },
  };
}

const DRAFTERS = { messaging: draftMessage, email: draftEmail, calendar: draftEvent };

export async function prepareDraft(
  deps: Deps,
  member: Member,
  request: OutboundRequest,
): Promise<Offer<OutboundTerms>> {
  const { channel, replyTo, text } = request;
  const connection = await findActiveConnection(deps.db, member.id, channel);
  if (!connection?.account) throw new Refusal('not_connected');
  const answered = replyTo ? await getItem(deps.db, member.id, replyTo) : null;
  if (answered && answered.connectionId !== connection.id) throw new Refusal('invalid_request');

  const from = { name: toOneLine(member.name ?? connection.account), account: connection.account };
  const { to, ...draft } = DRAFTERS[channel](deps, { request, answered, from });
  return {
    counterparty: { type: 'contact', ...to },
    terms: {
      channel,
      connectionId: connection.id,
      from,
      text,
      subject: null,
      event: null,
      ...draft,
      thread: draft.thread ?? null,
    },
  };
}
