import { BLANK_READING, readRequest, type Reading } from '@ama/assistant';
import { holdsPaymentCode, payableCode, type Card, type PayableCode } from '@ama/contract';
import type { Phrase } from '../../../platform/phrase';
import { askAmount } from '../asking';
import type { Answer, Skill, Turn } from '../skill';

/** A code that was shown to us and not yet asked to be paid. */
type Memory = { code: string };

const SCAN: Answer<never> = {
  phrase: {
    en: 'Scan the code, paste its text here, or send me a picture of it.',
    es: 'Escanea el código, pega aquí su texto o mándame una imagen donde aparezca.',
    pt: 'Leia o código, cole o texto dele aqui ou me mande uma imagem.',
  },
  chips: [{ label: { en: 'Scan QR', es: 'Escanear QR', pt: 'Ler QR code' }, href: '/scan' }],
};

const NOT_ASKED: Answer<never> = {
  phrase: {
    en: 'That is a payment code. I have prepared nothing. Pay it only if you know who sent it.',
    es: 'Ese es un código de pago. No preparé nada. Págalo solo si sabes quién lo envió.',
    pt: 'Esse é um código de pagamento. Não preparei nada. Só pague se souber quem enviou.',
  },
  chips: [
    { label: { en: 'Pay this QR code', es: 'Pagar este código QR', pt: 'Pagar este QR code' } },
  ],
};

const RECEIVE: Answer<never> = {
  phrase: {
    en: 'Any member can pay your QR code, free and at once. From a bank, use a top-up.',
    es: 'Cualquier usuario de la app puede pagar tu código QR, gratis y al instante. Desde un banco, usa una recarga.',
    pt: 'Qualquer pessoa no app pode pagar seu QR code, grátis e na hora. De um banco, use uma recarga.',
  },
  chips: [
    { label: { en: 'Show my QR', es: 'Mostrar mi QR', pt: 'Mostrar meu QR' }, href: '/receive' },
    { label: { en: 'Top up', es: 'Recargar', pt: 'Recarregar' }, href: '/topup' },
  ],
};

function describe({ blockedBy, blockedParams, counterparty: { name } }: Card): Phrase {
  if (blockedBy) return (voice) => voice.refusal(blockedBy, blockedParams);
  return {
    en: `This code pays ${name}. Check the details and approve if they are right.`,
    es: `Este código le paga a ${name}. Revisa los datos y aprueba si están bien.`,
    pt: `Este código paga ${name}. Confira os dados e aprove se estiverem certos.`,
  };
}

/** Reads the words beside a code. The text inside the code is never read as words. */
function wordsAround({ text, language, member }: Turn, { payload }: PayableCode): Reading {
  const words = text.includes(payload) ? text.replaceAll(payload, ' ').trim() : '';
  if (!words) return { ...BLANK_READING, intent: 'qrPay' };
  return readRequest(words, { language, country: member.country, contacts: [] });
}

/** A code names its rail, so `$` and a bare number are in the code's currency. */
async function prepare(turn: Turn, code: PayableCode, said?: Reading): Promise<Answer<Memory>> {
  const currency = said?.currency ?? code.currency;
  const amount = said?.amount ?? undefined;
  const card = await turn.prepare({ kind: 'qrPay', code: code.payload, amount, currency });
  return { ...(card.terms ? { phrase: describe(card) } : askAmount(currency)), card, memory: null };
}

function answerPasted(turn: Turn): Promise<Answer<Memory>> | Answer<Memory> {
  const code = payableCode(turn.text);
  const said = wordsAround(turn, code);
  if (['none', 'scam', 'cancel'].includes(said.intent)) {
    return { ...NOT_ASKED, memory: { code: code.payload } };
  }
  const leavesAmount = code.amount === null && code.url === null;
  return prepare(turn, code, leavesAmount && !said.isBorrowed ? said : undefined);
}

const payCode: Skill<Memory> = {
  name: 'qr',
  intents: ['qrPay'],
  async answer(_deps, turn) {
    const { text, reading, openCard, memory, spokeLast } = turn;
    if (holdsPaymentCode(text)) return answerPasted(turn);
    if (openCard?.payload.kind === 'qrPay' && reading.amount) {
      return prepare(turn, payableCode(openCard.payload.code), reading);
    }
    return memory && spokeLast
      ? prepare(turn, payableCode(memory.code))
      : { ...SCAN, memory: null };
  },
};

const receive: Skill = { name: 'receive', intents: ['receive'], answer: async () => RECEIVE };

export const qrSkills: Skill[] = [payCode, receive];
