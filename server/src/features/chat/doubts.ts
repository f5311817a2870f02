import type { Doubt, Intent, Reading } from '@ama/assistant';
import { currencySchema, formatDecimal, stockName, type Translated } from '@ama/contract';
import { askCurrency } from './asking';
import type { Answer, Choice } from './skill';

/** Each label reads back as its own intent. */
const WISHES: Partial<Record<Intent, Translated>> = {
  send: { en: 'Send money', es: 'Enviar dinero', pt: 'Enviar dinheiro' },
  topup: { en: 'Top up', es: 'Recargar', pt: 'Recarregar' },
  qrPay: { en: 'Pay a QR code', es: 'Pagar un QR', pt: 'Pagar um QR' },
  stockBuy: { en: 'Buy stocks', es: 'Comprar acciones', pt: 'Comprar ações' },
  stockSell: { en: 'Sell stocks', es: 'Vender acciones', pt: 'Vender ações' },
  shop: { en: 'Buy something', es: 'Comprar algo', pt: 'Comprar algo' },
  reply: { en: 'Write a message', es: 'Escribir un mensaje', pt: 'Escrever uma mensagem' },
  balance: { en: 'My balance', es: 'Mi saldo', pt: 'Meu saldo' },
};

export const wishChips = (
  intents: readonly string[] = ['send', 'topup', 'qrPay', 'balance'],
): Choice[] =>
  Object.entries(WISHES).flatMap(([intent, label]) => (intents.includes(intent) ? { label } : []));

export const textChip = (text: string): Choice => ({ label: () => text });

const askWish = (intents?: string[]): Answer => ({
  asks: 'intent',
  phrase: {
    en: 'I want to be sure before I prepare anything. What would you like to do?',
    es: 'Quiero estar seguro antes de preparar algo. ¿Qué quieres hacer?',
    pt: 'Quero ter certeza antes de preparar algo. O que você quer fazer?',
  },
  chips: wishChips(intents),
});

const QUESTIONS: Record<Doubt['kind'], (options: string[], reading: Reading) => Answer> = {
  fragment: (_, { symbol }) => askWish(symbol ? ['stockBuy', 'stockSell'] : undefined),
  whichIntent: (options) => askWish(wishChips(options).length > 0 ? options : undefined),
  whichTime: (options) => ({
    ...askWish(options),
    phrase: {
      en: 'I can’t schedule payments. Shall I prepare it for now?',
      es: 'No puedo programar pagos. ¿Lo preparo para ahora?',
      pt: 'Não consigo agendar pagamentos. Preparo para agora?',
    },
  }),
  whichPayee: (options) => ({
    asks: 'recipient',
    phrase: {
      en: 'I prepare one payment at a time. Who is this one for?',
      es: 'Preparo un pago a la vez. ¿Para quién es este?',
      pt: 'Preparo um pagamento por vez. Para quem é este?',
    },
    chips: options.map(textChip),
  }),
  whichAmount: (options) => ({
    asks: 'amount',
    phrase: {
      en: 'That amount could be read more than one way. How much exactly?',
      es: 'Ese monto se puede leer de más de una forma. ¿Cuánto exactamente?',
      pt: 'Esse valor pode ser lido de mais de um jeito. Quanto exatamente?',
    },
    chips: options.map((amount) => ({ label: (voice) => formatDecimal(amount, voice) })),
  }),
  badAmount: () => ({ asks: 'amount', phrase: (voice) => voice.refusal('invalid_amount') }),
  whichCurrency: (options, { amount }) =>
    options.length > 0
      ? askCurrency(amount, ['USD', ...options.map((code) => currencySchema.parse(code))])
      : {
          asks: 'amount',
          settled: { amount: null, currency: 'USD' },
          phrase: {
            en: 'I cannot use that currency. How much is it in dollars?',
            es: 'No puedo usar esa moneda. ¿Cuánto es en dólares?',
            pt: 'Não posso usar essa moeda. Quanto é em dólares?',
          },
        },
  whichStock: (options) => ({
    asks: 'symbol',
    phrase: {
      en: 'I prepare one order at a time. Which company first?',
      es: 'Preparo una orden a la vez. ¿Qué empresa va primero?',
      pt: 'Preparo uma ordem por vez. Qual empresa primeiro?',
    },
    chips: options.map((symbol) => textChip(stockName(symbol))),
  }),
};

/** One question, with its likely answers to tap. */
export const askAboutDoubt = (reading: Reading, { kind, options }: Doubt): Answer =>
  QUESTIONS[kind](options, reading);
