import { matchContacts } from '@ama/assistant';
import { maskAccount, Refusal } from '@ama/contract';
import type { Deps } from '../../../../cards';
import { resolveRecipient } from '../../../recipients/lookup.service';
import { saveRecipient, type Payee } from '../../../recipients/recipients.service';
import { textChip } from '../../doubts';
import type { Answer, Choice, Turn } from '../../skill';

const MAX_CHIPS = 8;

const ADD_RECIPIENT: Choice = {
  label: { en: 'Add a recipient', es: 'Agregar destinatario', pt: 'Adicionar destinatário' },
  href: '/send',
};

/** Two contacts may share a name, so a chip says the place in the list that was offered. */
function askWhich(name: string, payees: Payee[]): Answer {
  const offered = payees.slice(0, MAX_CHIPS);
  return {
    asks: 'recipient',
    settled: { recipient: name, ordinal: null },
    phrase: {
      en: `Who do you mean by “${name}”?`,
      es: `¿A quién te refieres con “${name}”?`,
      pt: `A quem você se refere com “${name}”?`,
    },
    chips: offered.map((payee, index) => {
      const account = payee.memberId ? payee.accountRef : maskAccount(payee.accountRef);
      return { label: () => `${payee.name} · ${account}`, text: () => `#${index + 1}` };
    }),
  };
}

const askWho = (contacts: Payee[]): Answer => ({
  asks: 'recipient',
  phrase: { en: 'Who is it for?', es: '¿Para quién es?', pt: 'Para quem é?' },
  chips: [...contacts.slice(0, MAX_CHIPS).map(({ name }) => textChip(name)), ADD_RECIPIENT],
});

const askAccount = (name: string): Answer => ({
  asks: 'recipient',
  phrase: {
    en: `“${name}” is not among your recipients yet. Paste their phone, @handle or account and I will add them.`,
    es: `“${name}” aún no está entre tus destinatarios. Pega su teléfono, @usuario o cuenta y lo agrego.`,
    pt: `“${name}” ainda não está entre seus destinatários. Cole o telefone, @usuário ou a conta e eu adiciono.`,
  },
  chips: [ADD_RECIPIENT],
});

async function payeeAt(
  deps: Deps,
  { member, reading, contacts }: Turn,
  account: string,
): Promise<Payee | Answer> {
  try {
    const payee = await resolveRecipient(deps, member, account);
    const { recipient } = reading;
    // A name that is taken stays with its owner, and a stranger's words never name a contact.
    const isNewName =
      recipient && !reading.isBorrowed && matchContacts(recipient, contacts).sure.length === 0;
    return isNewName && !payee.isSaved
      ? await saveRecipient(deps, payee, recipient.slice(0, 60))
      : payee;
  } catch (thrown) {
    if (!(thrown instanceof Refusal)) throw thrown;
    const { code, params } = thrown;
    const chips = code === 'payee_ambiguous' ? Object.values(params).map(textChip) : [];
    return {
      asks: 'recipient',
      settled: { account: null },
      phrase: (voice) => voice.refusal(code, params),
      chips,
    };
  }
}

/** The payee whom the member's words name, or the question that would settle it. */
export async function findPayee(deps: Deps, turn: Turn): Promise<Payee | Answer> {
  const { recipient, account, ordinal } = turn.reading;
  if (account) return payeeAt(deps, turn, account);
  if (!recipient) return askWho(turn.contacts);
  const { sure, near } = matchContacts(recipient, turn.contacts);
  const candidates = sure.length > 0 ? sure : near;
  const picked =
    ordinal && turn.spokeLast ? candidates.at(ordinal > 0 ? ordinal - 1 : ordinal) : undefined;
  const payee = sure.length === 1 ? sure[0] : picked;
  return payee ?? (candidates.length > 0 ? askWhich(recipient, candidates) : askAccount(recipient));
}
