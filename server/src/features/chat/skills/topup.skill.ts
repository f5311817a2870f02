import { COUNTRIES, Refusal, topupClaimSchema, type Topup } from '@ama/contract';
import type { Deps } from '../../../cards';
import type { Phrase } from '../../../platform/phrase';
import { topupLink } from '../../topups/topups.phrases';
import { checkTopup, claimTopup, getLatestTopup } from '../../topups/topups.service';
import { askAmount, askCurrency, currencyMeant, meantPesosChips } from '../asking';
import type { Answer, Choice, Skill, Turn } from '../skill';

const TOP_UP: Choice = {
  label: { en: 'Top up', es: 'Recargar', pt: 'Recarregar' },
  href: '/topup',
};

const REVIEW: Phrase = {
  en: 'Here is your top-up. Approve it and I will show you how to pay.',
  es: 'Aquí está tu recarga. Apruébala y te muestro cómo pagar.',
  pt: 'Aqui está sua recarga. Aprove e eu mostro como pagar.',
};

const ASK_REFERENCE: Phrase = {
  en: 'What is the reference on your bank’s receipt?',
  es: '¿Cuál es la referencia del comprobante de tu banco?',
  pt: 'Qual é a referência do comprovante do seu banco?',
};

async function prepareTopup(_deps: Deps, turn: Turn): Promise<Answer> {
  const { amount, rail } = turn.reading;
  const local = COUNTRIES[turn.member.country].currency;
  const currency = currencyMeant(turn);
  if (amount && !currency) return askCurrency(amount, [local, 'USD']);

  const card = await turn.prepare({
    kind: 'topup',
    rail: rail ?? undefined,
    amount: amount ?? undefined,
    currency: currency ?? local,
  });
  if (!amount || !currency) return { ...askAmount(currency ?? local), card };
  const { blockedBy, blockedParams } = card;
  const phrase: Phrase = blockedBy ? (voice) => voice.refusal(blockedBy, blockedParams) : REVIEW;
  return { phrase, card, chips: meantPesosChips(turn, currency) };
}

const standingOf =
  ({ status, creditedUsd }: Topup): Phrase =>
  (voice) =>
    status === 'credited'
      ? {
          en: `Your latest top-up has arrived: ${voice.money(creditedUsd)} is in your balance.`,
          es: `Tu última recarga ya llegó: ${voice.money(creditedUsd)} están en tu saldo.`,
          pt: `Sua última recarga já chegou: ${voice.money(creditedUsd)} estão no seu saldo.`,
        }
      : {
          en: 'The bank does not show that payment yet. I will credit it and tell you when it does, even after the 30 minutes.',
          es: 'El banco aún no muestra ese pago. Cuando aparezca lo acredito y te aviso, aunque pasen los 30 minutos.',
          pt: 'O banco ainda não mostra esse pagamento. Quando aparecer, eu credito e aviso, mesmo depois dos 30 minutos.',
        };

const isAnswerOfDigits = ({ spokeLast, memory, text }: Turn): boolean =>
  spokeLast && memory === 'reference' && topupClaimSchema.safeParse({ reference: text }).success;

/** "I paid" moves nothing by itself: it only makes us ask the provider now. */
async function lookForPayment(deps: Deps, turn: Turn): Promise<Answer> {
  const { member, reading } = turn;
  const latest = await getLatestTopup(deps, member.id);
  if (!latest) {
    const phrase = {
      en: 'You have not started a top-up yet. Start one and I will give you the details to pay.',
      es: 'Aún no has iniciado una recarga. Inicia una y te doy los datos para pagar.',
      pt: 'Você ainda não iniciou uma recarga. Inicie uma e eu passo os dados para pagar.',
    };
    return { phrase, chips: [TOP_UP] };
  }
  const chips = [topupLink(latest)];
  const reference = isAnswerOfDigits(turn) ? turn.text : reading.account;
  if (latest.rail !== 'pagoMovil' || (!reference && latest.status === 'credited')) {
    return {
      phrase: standingOf(await checkTopup(deps, member.id, latest.id)),
      chips,
      memory: null,
    };
  }
  if (!reference) return { phrase: ASK_REFERENCE, chips, memory: 'reference' };

  const amount = reading.currency === latest.currency ? (reading.amount ?? undefined) : undefined;
  const claim = topupClaimSchema.safeParse({ reference, amount }).data;
  if (!claim) throw new Refusal('invalid_bank_reference');
  return { phrase: standingOf(await claimTopup(deps, member.id, latest.id, claim)), memory: null };
}

export const topupSkills: Skill[] = [
  { name: 'topup', intents: ['topup'], answer: prepareTopup },
  { name: 'topupPaid', intents: ['topupPaid'], claims: isAnswerOfDigits, answer: lookForPayment },
];
