import {
  clipText,
  emailAddressSchema,
  foldText,
  toOneLine,
  type ConnectionKind,
  type OutboundRequest,
  type Translated,
} from '@ama/contract';
import type { Deps } from '../../../../cards';
import { getItem } from '../../../alerts/alerts.service';
import type { ItemRow } from '../../../alerts/alerts.tables';
import { findCorrespondents } from '../../../alerts/catching-up.service';
import { activeConnections } from '../../../connections/linking.service';
import { wordEmail } from '../../../help/help.service';
import type { Answer, Skill, Turn } from '../../skill';
import { askToLink, OPEN_CONNECTIONS } from './linking';

/** A draft that waits for the member to choose among senders, or to say its words. */
interface Pending {
  itemIds: string[];
  words: string | null;
  isAnswer: boolean;
}

const SUBJECT_CHARS = 60;
const MAX_CHOICES = 4;
const ANSWERING = /\b(?:repl(?:y|ies)|answer|respond\w*|contest\w+|back)\b/;
/** "To the last message" says what to answer, and not what to say. */
const POINTING =
  /^(?:(?:to|the|my|that|this|last|latest|al?|el|ese|este|o|ess[ae]|ultim[oa]) )*(?:message|e-?mail|mensaje|correo|mensagem|it|that|this)\W*$/;
/** "About the lease" and "pidiendo la factura" describe a mail. Anything else is its words. */
const DESCRIBING = /^(?:about|to|for|regarding|sobre|acerca|para|pra|\w{2,}(?:ing|ndo(?:les?)?))\b/;

export const REVIEW_DRAFT: Translated = {
  en: 'Here is the draft. Nothing is sent until you approve it.',
  es: 'Aquí está el borrador. No se envía nada hasta que lo apruebes.',
  pt: 'Aqui está o rascunho. Nada é enviado até você aprovar.',
};

const sentence = (words: string): string =>
  words.replace(/^\p{Ll}/u, (first) => first.toUpperCase());

async function emailFrom(
  deps: Deps,
  turn: Turn<Pending>,
  words: string,
): Promise<{ subject: string; text: string }> {
  const own = {
    subject: sentence(clipText(toOneLine(words), SUBJECT_CHARS)),
    text: sentence(words),
  };
  if (!DESCRIBING.test(foldText(words))) return own;
  const { member, reading, language } = turn;
  return (
    (await wordEmail(deps, {
      from: member.name ?? '',
      to: reading.recipient ?? '',
      words,
      language,
    })) ?? own
  );
}

async function draft(
  deps: Deps,
  turn: Turn<Pending>,
  to: ItemRow | string,
  { words, isAnswer }: Omit<Pending, 'itemIds'>,
): Promise<Answer<Pending>> {
  const isAddress = typeof to === 'string';
  if (!words) {
    const memory = { itemIds: isAddress ? [] : [to.id], words, isAnswer };
    return {
      asks: 'query',
      settled: { intent: 'reply' },
      memory,
      phrase: {
        en: 'What should it say?',
        es: '¿Qué quieres que diga?',
        pt: 'O que você quer dizer?',
      },
    };
  }
  let fields: Omit<OutboundRequest, 'kind'>;
  if (!isAddress && to.source === 'messaging') {
    fields = { channel: 'messaging', replyTo: to.id, text: sentence(words) };
  } else {
    const { subject, text } = await emailFrom(deps, turn, words);
    fields =
      !isAddress && isAnswer
        ? { channel: 'email', replyTo: to.id, text }
        : { channel: 'email', to: isAddress ? to : to.senderAccount, subject, text };
  }
  return {
    phrase: REVIEW_DRAFT,
    card: await turn.prepare({ kind: 'outboundMessage', ...fields }),
    memory: null,
  };
}

/** Without a mailbox there is nothing to approve, but the member may still want the words. */
async function draftUnlinked(deps: Deps, turn: Turn<Pending>): Promise<Answer<Pending>> {
  const { channel, query } = turn.reading;
  const invitation = askToLink(channel);
  if (channel !== 'email' || !query) return invitation;
  const { text } = await emailFrom(deps, turn, query);
  return {
    ...invitation,
    phrase: {
      en: `${text}\n\nCopy that, or link your email to send it from here.`,
      es: `${text}\n\nCópialo, o vincula tu correo para enviarlo desde aquí.`,
      pt: `${text}\n\nCopie o texto, ou vincule seu e-mail para enviar daqui.`,
    },
  };
}

function askWho(name: string | null, channels: ConnectionKind[]): Answer<Pending> {
  if (!name)
    return {
      asks: 'recipient',
      phrase: { en: 'Who is it for?', es: '¿Para quién es?', pt: 'Para quem é?' },
    };
  if (channels.includes('email')) {
    return {
      asks: 'recipient',
      phrase: {
        en: `I have no recent message from ${name}. What is their email address?`,
        es: `No tengo mensajes recientes de ${name}. ¿Cuál es su correo?`,
        pt: `Não tenho mensagens recentes de ${name}. Qual é o e-mail?`,
      },
    };
  }
  return {
    chips: [OPEN_CONNECTIONS],
    phrase: {
      en: `I have seen no message from ${name}. Invite me to your chat with them, and I can reply once they write.`,
      es: `No he visto mensajes de ${name}. Invítame a su chat y podré responder cuando escriba.`,
      pt: `Não vi mensagens de ${name}. Me convide para a conversa e poderei responder quando a pessoa escrever.`,
    },
  };
}

const askWhich = (senders: ItemRow[], pending: Omit<Pending, 'itemIds'>): Answer<Pending> => ({
  phrase: {
    en: 'Which one do you mean?',
    es: '¿A quién te refieres?',
    pt: 'De quem você está falando?',
  },
  chips: senders.map(({ senderAccount }, at) => ({
    label: () => `${at + 1}. ${senderAccount}`,
    text: () => String(at + 1),
  })),
  memory: { ...pending, itemIds: senders.map(({ id }) => id) },
});

const chosenId = ({ spokeLast, memory, text }: Turn<Pending>): string | undefined =>
  spokeLast && memory && memory.itemIds.length > 1 ? memory.itemIds[Number(text) - 1] : undefined;

export const replying: Skill<Pending> = {
  name: 'reply',
  intents: ['reply'],
  claims: (turn) => chosenId(turn) !== undefined,
  async answer(deps, turn) {
    const { member, reading, memory } = turn;
    const isAwaitedWords = turn.isFollowUp && !turn.openCard && memory?.itemIds.length === 1;
    const itemId = isAwaitedWords ? memory.itemIds[0] : chosenId(turn);
    if (memory && itemId) {
      const words = isAwaitedWords ? turn.text : memory.words;
      return draft(deps, turn, await getItem(deps.db, member.id, itemId), { ...memory, words });
    }

    const linked = (await activeConnections(deps, member.id)).map(({ kind }) => kind);
    const address = emailAddressSchema.safeParse(reading.account).data;
    const wanted = address ? 'email' : reading.channel;
    // People also call an e-mail "the message".
    const channels = linked.filter(
      (kind) => kind !== 'calendar' && (wanted !== 'email' || kind === 'email'),
    );
    if (channels.length === 0) return draftUnlinked(deps, turn);

    const pending = {
      words: POINTING.test(foldText(reading.query ?? '')) ? null : reading.query,
      isAnswer: ANSWERING.test(foldText(turn.text)),
    };
    const name = address ?? reading.recipient;
    const senders =
      name || pending.isAnswer ? await findCorrespondents(deps, member.id, channels, name) : [];
    if (senders.length > 1) return askWhich(senders.slice(0, MAX_CHOICES), pending);
    const to = senders[0] ?? address;
    return to ? draft(deps, turn, to, pending) : { ...askWho(name, channels), memory: null };
  },
};
