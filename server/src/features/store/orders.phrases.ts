import type { StoreOrder } from '@ama/contract';
import type { Phrase } from '../../platform/phrase';

export const ORDERS_LINK = {
  label: { en: 'See orders', es: 'Ver pedidos', pt: 'Ver pedidos' },
  href: '/store/orders',
};

export function orderNews({ status, seller, totalUsd }: StoreOrder): Phrase {
  if (status === 'refunded') {
    return ({ money }) => ({
      en: `${seller} cancelled your order. ${money(totalUsd)} is back in your balance.`,
      es: `${seller} canceló tu pedido. Devolvimos ${money(totalUsd)} a tu saldo.`,
      pt: `${seller} cancelou seu pedido. Devolvemos ${money(totalUsd)} ao seu saldo.`,
    });
  }
  if (status === 'paid') {
    return {
      en: `${seller} is preparing your order.`,
      es: `${seller} está preparando tu pedido.`,
      pt: `${seller} está preparando seu pedido.`,
    };
  }
  return status === 'shipped'
    ? {
        en: `Your order from ${seller} is on its way.`,
        es: `Tu pedido de ${seller} va en camino.`,
        pt: `Seu pedido de ${seller} está a caminho.`,
      }
    : {
        en: `Your order from ${seller} was delivered.`,
        es: `Tu pedido de ${seller} fue entregado.`,
        pt: `Seu pedido de ${seller} foi entregue.`,
      };
}
