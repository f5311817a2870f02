import {
  COUNTRIES,
  formatDecimal,
  type ErrorCode,
  type ShopOrderTerms,
  type Order,
  type OrderEvent,
  type OrderEventType,
  type Translated,
} from '@ama/contract';
import type { Phrase, Voice } from '../../platform/phrase';

export const VIEW_ORDER: Translated = { en: 'View order', es: 'Ver pedido', pt: 'Ver pedido' };

export const PRICED_AGAIN: Translated = {
  en: 'Here is the order as the shop has it now. It needs a new approval.',
  es: 'Este es el pedido como lo tiene ahora la tienda. Necesita una nueva aprobación.',
  pt: 'Este é o pedido como está agora na loja. Ele precisa de uma nova aprovação.',
};

export const orderFailed =
  ({ item }: ShopOrderTerms, code: ErrorCode): Phrase =>
  ({ refusal }) => ({
    en: `Your order of “${item.title}” did not go through. ${refusal(code)}`,
    es: `Tu pedido de “${item.title}” no se realizó. ${refusal(code)}`,
    pt: `Seu pedido de “${item.title}” não foi concluído. ${refusal(code)}`,
  });

function estimate({ terms }: Order, { language, country }: Voice): Translated {
  if (!terms.shipping.latestAt) return { en: '', es: '', pt: '' };
  const day = new Date(terms.shipping.latestAt).toLocaleDateString(`${language}-${country}`, {
    day: 'numeric',
    month: 'long',
    timeZone: COUNTRIES[country].timeZone,
  });
  return {
    en: ` It should arrive by ${day}.`,
    es: ` Debería llegar a más tardar el ${day}.`,
    pt: ` Deve chegar até ${day}.`,
  };
}

function refundNews(order: Order, { refund }: OrderEvent, voice: Voice): Translated {
  const { seller, productTitle: item, terms } = order;
  const local = voice.money(refund?.amount ?? '0', terms.receiveCurrency);
  const dollars = voice.money(refund?.creditedUsd ?? '0');
  const rate = `${formatDecimal(refund?.fxRate ?? '0', voice, 2, 4)} ${terms.receiveCurrency}`;
  return {
    en: `You were refunded ${local} for “${item}” from ${seller}. ${dollars} is in your balance, at ${rate} to the dollar.`,
    es: `Te reembolsaron ${local} por “${item}” de ${seller}. Ya tienes ${dollars} en tu saldo, a ${rate} por dólar.`,
    pt: `Você recebeu o reembolso de ${local} por “${item}” de ${seller}. ${dollars} já estão no seu saldo, a ${rate} por dólar.`,
  };
}

/** What an event means to the member. It announces the event, and answers "where is my order?". */
export const orderNews =
  (order: Order, event: OrderEvent): Phrase =>
  (voice) => {
    const { seller, productTitle: item, tracking } = order;
    const by = estimate(order, voice);
    const code = [tracking?.carrier, tracking?.number].filter(Boolean).join(' ');
    const news: Record<OrderEventType, Translated> = {
      approved: {
        en: `We are paying ${seller} for “${item}”.`,
        es: `Estamos pagando “${item}” a ${seller}.`,
        pt: `Estamos pagando “${item}” para ${seller}.`,
      },
      paid: {
        en: `${seller} has been paid for “${item}” and has yet to confirm.`,
        es: `Ya pagamos “${item}” a ${seller} y falta su confirmación.`,
        pt: `Já pagamos “${item}” para ${seller} e falta a confirmação.`,
      },
      confirmed: {
        en: `${seller} confirmed your order of “${item}” and is preparing it.${by.en}`,
        es: `${seller} confirmó tu pedido de “${item}” y lo está preparando.${by.es}`,
        pt: `${seller} confirmou seu pedido de “${item}” e está preparando o envio.${by.pt}`,
      },
      unconfirmed: {
        en: `${seller} was paid for “${item}” but has not confirmed. Our team is following up, and you will not be charged again.`,
        es: `${seller} recibió el pago de “${item}”, pero no ha confirmado. Nuestro equipo está dando seguimiento y no se te cobrará de nuevo.`,
        pt: `${seller} recebeu o pagamento de “${item}”, mas não confirmou. Nossa equipe está acompanhando, e você não pagará de novo.`,
      },
      shipped: {
        en: `Your order of “${item}” has shipped.${by.en}${code && ` Tracking: ${code}.`}`,
        es: `Tu pedido de “${item}” va en camino.${by.es}${code && ` Guía: ${code}.`}`,
        pt: `Seu pedido de “${item}” foi enviado.${by.pt}${code && ` Rastreio: ${code}.`}`,
      },
      delivered: {
        en: `Your order of “${item}” was delivered.`,
        es: `Tu pedido de “${item}” fue entregado.`,
        pt: `Seu pedido de “${item}” foi entregue.`,
      },
      cancelled: order.timeline.some(({ type }) => type === 'paid')
        ? {
            en: `Your order of “${item}” was cancelled. I will tell you when ${seller} sends the money back.`,
            es: `Tu pedido de “${item}” se canceló. Te aviso cuando ${seller} devuelva el dinero.`,
            pt: `Seu pedido de “${item}” foi cancelado. Aviso quando ${seller} devolver o dinheiro.`,
          }
        : {
            en: `Your order of “${item}” did not go through, and nothing was charged.`,
            es: `Tu pedido de “${item}” no se realizó y no se cobró nada.`,
            pt: `Seu pedido de “${item}” não foi concluído, e nada foi cobrado.`,
          },
      refundAsked: {
        en: `${seller} has your refund request for “${item}”.`,
        es: `${seller} recibió tu solicitud de reembolso de “${item}”.`,
        pt: `${seller} recebeu seu pedido de reembolso de “${item}”.`,
      },
      refundDeclined: {
        en: `${seller} declined to refund “${item}”.`,
        es: `${seller} rechazó el reembolso de “${item}”.`,
        pt: `${seller} recusou o reembolso de “${item}”.`,
      },
      refunded: refundNews(order, event, voice),
    };
    return news[event.type];
  };
