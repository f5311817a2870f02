import type { Money, Offer, Translated } from '@ama/contract';
import { speak, type Phrase } from '../../../../platform/phrase';
import type { Ceiling } from '../../../shopping/budget.service';
import { CURRENCY_NAMES } from '../../asking';
import type { Choice } from '../../skill';

export const sentences =
  (...phrases: (Phrase | null | false)[]): Phrase =>
  (voice) =>
    phrases.flatMap((phrase) => (phrase ? speak(phrase, voice) : [])).join(' ');

// prettier-ignore
export const SAY = {
  whatFor: { en: 'What are you looking for? You can add a size, a colour or a budget.', es: '¿Qué buscas? Puedes decirme talla, color o presupuesto.', pt: 'O que você procura? Pode dizer tamanho, cor ou orçamento.' },
  searching: { en: 'Searching the shops', es: 'Buscando en las tiendas', pt: 'Buscando nas lojas' },
  checking: { en: 'Checking price, stock and shipping', es: 'Revisando precio, existencias y envío', pt: 'Conferindo preço, estoque e frete' },
  found: { en: 'Here is what I found.', es: 'Esto es lo que encontré.', pt: 'Veja o que encontrei.' },
  closest: { en: 'No listing says everything that you asked for. These come closest.', es: 'Ningún producto menciona todo lo que pediste. Estos son los más parecidos.', pt: 'Nenhum anúncio menciona tudo o que você pediu. Estes são os mais próximos.' },
  colour: { en: 'I found none in that colour. These come in others.', es: 'No encontré en ese color. Estos vienen en otros.', pt: 'Não encontrei nessa cor. Estes vêm em outras.' },
  measure: { en: 'I found none with that exact measure. These come closest.', es: 'No encontré con esa medida exacta. Estos son los más parecidos.', pt: 'Não encontrei com essa medida exata. Estes são os mais próximos.' },
  nothing: { en: 'I found nothing like that in the shops. Try other words, or another product.', es: 'No encontré nada así en las tiendas. Prueba con otras palabras u otro producto.', pt: 'Não encontrei nada assim nas lojas. Tente outras palavras ou outro produto.' },
  nothingCheaper: { en: 'I found nothing cheaper.', es: 'No encontré nada más barato.', pt: 'Não encontrei nada mais barato.' },
  nothingMore: { en: 'That is all that the shops have.', es: 'Eso es todo lo que tienen las tiendas.', pt: 'Isso é tudo o que as lojas têm.' },
  notThatWay: { en: 'That one is not available like that.', es: 'Ese no está disponible así.', pt: 'Esse não está disponível assim.' },
  whichOne: { en: 'Which one? Tap it, or tell me its number.', es: '¿Cuál? Tócalo o dime su número.', pt: 'Qual deles? Toque nele ou diga o número.' },
  pickFirst: { en: 'Pick a product first, and then you can choose the shipping.', es: 'Primero elige un producto y después podrás elegir el envío.', pt: 'Escolha um produto primeiro, e depois você escolhe o frete.' },
  atLeastOne: { en: 'An order needs at least one. Decline the card if you no longer want it.', es: 'Un pedido necesita al menos una unidad. Rechaza la tarjeta si ya no lo quieres.', pt: 'Um pedido precisa de pelo menos uma unidade. Recuse o cartão se não quiser mais.' },
  ready: { en: 'Here is your order. Nothing is paid until you approve it.', es: 'Aquí está tu pedido. No se paga nada hasta que lo apruebes.', pt: 'Aqui está o seu pedido. Nada é pago até você aprovar.' },
  needAddress: { en: 'Where should it go? Add a delivery address and I will prepare the order.', es: '¿A dónde lo enviamos? Agrega una dirección de entrega y preparo el pedido.', pt: 'Para onde enviamos? Adicione um endereço de entrega e eu preparo o pedido.' },
  addAddress: { en: 'Add an address', es: 'Agregar dirección', pt: 'Adicionar endereço' },
  inLaPaz: { en: 'In La Paz, the Buy tab sells from verified stores.', es: 'En La Paz, puedes comprar a comercios verificados en la pestaña Tienda.', pt: 'Em La Paz, você compra de comércios verificados na aba Loja.' },
  noOrdersYet: { en: 'You have no orders yet.', es: 'Aún no tienes pedidos.', pt: 'Você ainda não tem pedidos.' },
  noOrders: { en: 'I found no such order.', es: 'No encontré ningún pedido así.', pt: 'Não encontrei nenhum pedido assim.' },
  howToCancel: { en: 'It has not shipped, so you can cancel it on its page.', es: 'Aún no se envía, así que puedes cancelarlo en su página.', pt: 'Ainda não foi enviado, então você pode cancelar na página dele.' },
  howToRefund: { en: 'It has shipped, so ask the shop for a refund on its page.', es: 'Ya se envió, así que pide el reembolso a la tienda en su página.', pt: 'Já foi enviado, então peça o reembolso à loja na página dele.' },
} satisfies Record<string, Translated>;

// prettier-ignore
export const CHIPS = {
  first: { label: { en: 'The first one', es: 'El primero', pt: 'O primeiro' } },
  cheaper: { label: { en: 'Cheaper', es: 'Más barato', pt: 'Mais barato' } },
  more: { label: { en: 'More options', es: 'Más opciones', pt: 'Mais opções' } },
  stores: { label: { en: 'Open Buy', es: 'Abrir la Tienda', pt: 'Abrir a Loja' }, href: '/buy' },
  orders: { label: { en: 'My orders', es: 'Mis pedidos', pt: 'Meus pedidos' }, href: '/orders' },
} satisfies Record<string, Choice>;

export const EXAMPLES: Choice[] = [
  { label: { en: 'Running shoes', es: 'Tenis para correr', pt: 'Tênis de corrida' } },
  { label: { en: 'Wireless earbuds', es: 'Audífonos inalámbricos', pt: 'Fone sem fio' } },
  { label: { en: 'Air fryer', es: 'Freidora de aire', pt: 'Air fryer' } },
];

/** Says a new budget in words that read back the same in any country. */
export const budgetChip = ({ amount, currency }: Money): Choice => ({
  label: ({ money }) => ({
    en: `Up to ${money(amount, currency)}`,
    es: `Hasta ${money(amount, currency)}`,
    pt: `Até ${money(amount, currency)}`,
  }),
});

export const otherReadingChip = (other: Money): Choice => ({
  label: {
    en: `I meant ${CURRENCY_NAMES[other.currency].en}`,
    es: `Quise decir ${CURRENCY_NAMES[other.currency].es}`,
    pt: `Quis dizer ${CURRENCY_NAMES[other.currency].pt}`,
  },
  text: budgetChip(other).label,
});

export const withinBudget =
  ({ stated }: Ceiling): Phrase =>
  ({ money }) => {
    const budget = money(stated.amount, stated.currency);
    return {
      en: `All are within ${budget}, before shipping.`,
      es: `Todo cabe en ${budget}, sin contar el envío.`,
      pt: `Tudo cabe em ${budget}, sem contar o frete.`,
    };
  };

export const nothingWithin =
  ({ stated }: Ceiling, cheapest: Offer): Phrase =>
  ({ money }) => {
    const budget = money(stated.amount, stated.currency);
    const price = money(cheapest.variants[0].price, cheapest.currency);
    return {
      en: `I found nothing within ${budget}. The cheapest costs ${price} each.`,
      es: `No encontré nada que quepa en ${budget}. Lo más barato cuesta ${price} por unidad.`,
      pt: `Não encontrei nada que caiba em ${budget}. O mais barato custa ${price} a unidade.`,
    };
  };

export const overBudget =
  ({ stated }: Ceiling): Phrase =>
  ({ money }) => {
    const budget = money(stated.amount, stated.currency);
    return {
      en: `Note that the total, with shipping, is above your budget of ${budget}.`,
      es: `Ojo: el total, con envío, supera tu presupuesto de ${budget}.`,
      pt: `Atenção: o total, com frete, passa do seu orçamento de ${budget}.`,
    };
  };

export const onlyInSizes = (sizes: string[]): Translated => ({
  en: `I found none in that size. The shops have these: ${sizes.join(', ')}.`,
  es: `No encontré en esa talla. Las tiendas tienen estas: ${sizes.join(', ')}.`,
  pt: `Não encontrei nesse tamanho. As lojas têm estes: ${sizes.join(', ')}.`,
});

export const noAnswerFrom = (shops: string[]): Translated => ({
  en: `I got no answer from ${shops.join(', ')}.`,
  es: `No obtuve respuesta de ${shops.join(', ')}.`,
  pt: `Não tive resposta de ${shops.join(', ')}.`,
});

export const chooseOption = ({ title }: Offer, option: string): Translated => ({
  en: `For “${title}”, choose: ${option}.`,
  es: `Para “${title}”, elige: ${option}.`,
  pt: `Para “${title}”, escolha: ${option}.`,
});

export const soldOnOwnSite = ({ seller }: Offer): Translated => ({
  en: `${seller} sells only on its own site. Open it below, then paste its payment code or account here to pay from your balance.`,
  es: `${seller} solo vende en su sitio. Ábrelo abajo y pega aquí su código o cuenta de pago para pagar con tu saldo.`,
  pt: `${seller} só vende no próprio site. Abra abaixo e cole aqui o código de pagamento para pagar com seu saldo.`,
});
