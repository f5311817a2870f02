import type { Intent } from '@ama/assistant';
import { withdrawCards, type Deps } from '../../../cards';
import { converse } from '../../help/help.service';
import { findMessages } from '../chat.repository';
import { wishChips } from '../doubts';
import type { Answer, Skill, Turn } from '../skill';

const REMEMBERED_MESSAGES = 6;

const WHAT_I_DO = {
  en: 'I can send money, top up, pay a QR code, invest, shop, and answer questions about your account. Tell me in your own words. Nothing moves until you approve its card.',
  es: 'Puedo enviar dinero, recargar, pagar un QR, invertir, comprar y responder sobre tu cuenta. Dímelo con tus palabras. Nada se mueve hasta que apruebes su tarjeta.',
  pt: 'Posso enviar dinheiro, recarregar, pagar um QR, investir, comprar e responder sobre sua conta. Diga do seu jeito. Nada se move até você aprovar o cartão.',
};

const SET_ANSWERS: Partial<Record<Intent, Answer>> = {
  help: { phrase: WHAT_I_DO, chips: wishChips() },
  greeting: {
    phrase: {
      en: 'Hi! What would you like to do?',
      es: '¡Hola! ¿Qué quieres hacer?',
      pt: 'Oi! O que você quer fazer?',
    },
    chips: wishChips(),
  },
  thanks: { phrase: { en: 'Any time.', es: 'Cuando quieras.', pt: 'Sempre que precisar.' } },
  scam: {
    phrase: {
      en: 'Treat it as a scam until you have checked. I have not prepared any payment.\n• Call the person or company on a number that you already had.\n• Hurry, threats, prizes and “my new number” are the usual signs.\n• Never share a code or passcode. We never ask for one.\n• A payment cannot be undone once it arrives.',
      es: 'Trátalo como estafa hasta que lo compruebes. No preparé ningún pago.\n• Llama a la persona o empresa a un número que ya tenías.\n• La prisa, las amenazas, los premios y “mi número nuevo” son las señales típicas.\n• Nunca compartas un código o una clave. Nosotros nunca los pedimos.\n• Un pago no se puede deshacer una vez que llega.',
      pt: 'Trate como golpe até conferir. Não preparei nenhum pagamento.\n• Ligue para a pessoa ou empresa em um número que você já tinha.\n• Pressa, ameaças, prêmios e “meu número novo” são os sinais de sempre.\n• Nunca passe um código ou senha. Nós nunca pedimos.\n• Um pagamento não pode ser desfeito depois que chega.',
    },
  },
  safety: {
    phrase: {
      en: 'This is a digital dollar wallet, not a bank. Your balance is fully backed by a tokenized Treasury-backed asset, and nothing leaves it without your approval. If you lose a phone, freeze your account in Profile.',
      es: 'Esto es una billetera de dólares digitales, no un banco. Tu saldo está totalmente respaldado por un activo tokenizado respaldado por bonos del Tesoro, y nada sale sin tu aprobación. Si pierdes un teléfono, congela tu cuenta en Perfil.',
      pt: 'Esta é uma carteira de dólares digitais, não um banco. Seu saldo é totalmente lastreado em um ativo tokenizado garantido por títulos do Tesouro, e nada sai sem sua aprovação. Se perder um celular, congele a conta em Perfil.',
    },
    chips: [{ label: { en: 'Profile', es: 'Perfil', pt: 'Perfil' }, href: '/profile' }],
  },
  addRecipient: {
    phrase: {
      en: 'Add and manage recipients in Send, or paste a phone, @handle or account here along with an amount.',
      es: 'Agrega y administra destinatarios en Enviar, o pega aquí un teléfono, @usuario o cuenta junto con un monto.',
      pt: 'Adicione e gerencie destinatários em Enviar, ou cole aqui um telefone, @usuário ou conta junto com um valor.',
    },
    chips: [
      { label: { en: 'Recipients', es: 'Destinatarios', pt: 'Destinatários' }, href: '/send' },
    ],
  },
};

async function cancel(deps: Deps, { member, openCard }: Turn): Promise<Answer> {
  const withdrawn = openCard ? await withdrawCards(deps, deps.db, member.id, [openCard.id]) : [];
  if (withdrawn.length > 0) {
    return {
      phrase: {
        en: 'Cancelled. Nothing was sent.',
        es: 'Cancelado. No se envió nada.',
        pt: 'Cancelado. Nada foi enviado.',
      },
    };
  }
  return {
    phrase: {
      en: 'All right, I will not prepare anything. A payment that you already approved cannot be cancelled from here.',
      es: 'De acuerdo, no preparo nada. Un pago que ya aprobaste no se puede cancelar desde aquí.',
      pt: 'Certo, não vou preparar nada. Um pagamento já aprovado não pode ser cancelado por aqui.',
    },
  };
}

function confirm({ openCard }: Turn): Answer {
  if (!openCard) return { phrase: WHAT_I_DO, chips: wishChips() };
  return {
    phrase: {
      en: 'Typing cannot approve anything. Check the card and tap Approve.',
      es: 'Escribir no aprueba nada. Revisa la tarjeta y toca Aprobar.',
      pt: 'Digitar não aprova nada. Confira o cartão e toque em Aprovar.',
    },
  };
}

async function chat(deps: Deps, { member, text, language, stream }: Turn): Promise<Answer> {
  const earlier = await findMessages(deps.db, member.id, { limit: REMEMBERED_MESSAGES });
  const turns = [...earlier.reverse(), { role: 'user' as const, text }].map(
    ({ role, text: content }) => ({ role, content }),
  );
  const prose = await converse(deps, turns, language, stream);
  if (prose) return { phrase: () => prose, isMarkdown: true };
  return {
    phrase: {
      en: `I have not prepared anything. ${WHAT_I_DO.en}`,
      es: `No preparé nada. ${WHAT_I_DO.es}`,
      pt: `Não preparei nada. ${WHAT_I_DO.pt}`,
    },
    chips: wishChips(),
  };
}

/** Answers whatever no other skill takes. */
export const talkSkill: Skill = {
  name: 'talk',
  intents: [],
  async answer(deps, turn) {
    const { intent } = turn.reading;
    if (intent === 'cancel') return cancel(deps, turn);
    return intent === 'confirm' ? confirm(turn) : (SET_ANSWERS[intent] ?? chat(deps, turn));
  },
};
