import { COUNTRIES, Refusal, type InboxAction, type Translated } from '@ama/contract';
import type { Deps } from '../../../../cards';
import { actionsFor, originOf, requestFor } from '../../../alerts/acting.service';
import { getItem } from '../../../alerts/alerts.service';
import type { ItemRow } from '../../../alerts/alerts.tables';
import { findLatestMessages } from '../../../alerts/catching-up.service';
import { askCurrency, currencyMeant } from '../../asking';
import type { Answer, Skill, Turn } from '../../skill';

interface Subject {
  itemId: string;
}

const CHECK_FIRST: Translated = {
  en: 'I took these details from someone else’s message. Check them before you approve.',
  es: 'Tomé estos datos del mensaje de otra persona. Revísalos antes de aprobar.',
  pt: 'Tirei estes dados da mensagem de outra pessoa. Confira antes de aprovar.',
};

async function findSubject(
  deps: Deps,
  turn: Turn<Subject>,
  action: InboxAction,
): Promise<ItemRow | undefined> {
  const { member, memory, reading, openCard } = turn;
  if (memory && openCard) return getItem(deps.db, member.id, memory.itemId);
  const latest = await findLatestMessages(deps, member.id, reading.recipient);
  for (const item of latest) {
    if ((await actionsFor(deps, member, item)).includes(action)) return item;
  }
  if (latest.length > 0)
    throw new Refusal(action === 'payment' ? 'nothing_to_pay' : 'nothing_to_buy');
  return undefined;
}

export const acting: Skill<Subject> = {
  name: 'actOnAlert',
  intents: ['actOnAlert'],
  async answer(deps, turn): Promise<Answer<Subject>> {
    const { member, reading } = turn;
    const action = reading.topic === 'buy' ? 'purchase' : 'payment';
    const item = await findSubject(deps, turn, action);
    if (!item) {
      return {
        chips: [{ label: { en: 'Alerts', es: 'Alertas', pt: 'Alertas' }, href: '/alerts' }],
        phrase: {
          en: 'I see no recent message that this could be about. Tell me what you want to pay or buy.',
          es: 'No veo un mensaje reciente al que te refieras. Dime qué quieres pagar o comprar.',
          pt: 'Não vejo uma mensagem recente sobre isso. Diga o que você quer pagar ou comprar.',
        },
      };
    }
    const { amount } = reading;
    const currency = currencyMeant(turn);
    if (amount && !currency)
      return askCurrency(amount, ['USD', COUNTRIES[member.country].currency]);
    const own = amount && currency ? { amount, currency } : undefined;
    const card = await turn.prepare(await requestFor(deps, member, item, action, own), {
      origin: originOf(item),
    });
    const { amount: shown = null, currency: shownIn = null } =
      card.payload.kind === 'send' ? card.payload : {};
    return {
      phrase: CHECK_FIRST,
      card,
      memory: { itemId: item.id },
      settled: { amount: shown, currency: shownIn },
    };
  },
};
