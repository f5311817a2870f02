import type { Catalogue } from './entry';

export const SHOPPING_ERRORS = {
  shopping_unavailable: {
    status: 403,
    en: 'Shopping is available only in Brazil and Mexico for now.',
    es: 'Por ahora, las compras solo están disponibles en Brasil y México.',
    pt: 'Por enquanto, as compras estão disponíveis só no Brasil e no México.',
  },
  shop_unreachable: {
    status: 503,
    en: 'The shop is not answering. Nothing was charged. Try again in a moment.',
    es: 'La tienda no responde. No se cobró nada. Inténtalo de nuevo en un momento.',
    pt: 'A loja não está respondendo. Nada foi cobrado. Tente de novo em instantes.',
  },
  shop_not_payable: {
    status: 422,
    en: 'This shop takes this order only on its own site.',
    es: 'Esta tienda solo acepta este pedido en su propio sitio.',
    pt: 'Esta loja só aceita este pedido no próprio site.',
  },
  shop_mismatch: {
    status: 422,
    en: 'The shop asked for an account or a total that we could not verify, so we did not pay it.',
    es: 'La tienda pidió una cuenta o un total que no pudimos verificar, así que no le pagamos.',
    pt: 'A loja pediu uma conta ou um total que não conseguimos verificar, então não pagamos.',
  },
  item_sold_out: {
    status: 409,
    en: 'That item has sold out. Nothing was charged.',
    es: 'Ese producto se agotó. No se cobró nada.',
    pt: 'Esse produto esgotou. Nada foi cobrado.',
  },
  order_changed: {
    status: 409,
    en: 'The shop changed this order before we paid. Your money is back in your balance.',
    es: 'La tienda cambió este pedido antes de que pagáramos. Tu dinero volvió a tu saldo.',
    pt: 'A loja alterou este pedido antes do pagamento. Seu dinheiro voltou ao saldo.',
  },
  quantity_too_large: {
    status: 400,
    en: 'You can order up to 99 of an item.',
    es: 'Puedes pedir hasta 99 unidades de un producto.',
    pt: 'Você pode pedir até 99 unidades de um produto.',
  },
  address_required: {
    status: 422,
    en: 'Add a delivery address first.',
    es: 'Primero agrega una dirección de entrega.',
    pt: 'Primeiro adicione um endereço de entrega.',
  },
  address_undeliverable: {
    status: 422,
    en: 'This shop does not deliver to that address.',
    es: 'Esta tienda no hace entregas en esa dirección.',
    pt: 'Esta loja não entrega nesse endereço.',
  },
  address_abroad: {
    status: 422,
    en: 'The address must be in the country where you live.',
    es: 'La dirección debe estar en el país donde vives.',
    pt: 'O endereço deve ficar no país onde você mora.',
  },
  address_part_missing: {
    status: 400,
    en: 'Fill in this part of the address.',
    es: 'Completa esta parte de la dirección.',
    pt: 'Preencha esta parte do endereço.',
  },
  address_part_too_long: {
    status: 400,
    en: 'That is too long for a parcel label.',
    es: 'Es demasiado largo para la etiqueta del paquete.',
    pt: 'Está longo demais para a etiqueta do pacote.',
  },
  address_part_invalid: {
    status: 400,
    en: 'Write this on one line.',
    es: 'Escríbelo en una sola línea.',
    pt: 'Escreva em uma linha só.',
  },
  invalid_cep: {
    status: 400,
    en: 'Enter a valid CEP of 8 digits, such as 01310-100.',
    es: 'Escribe un CEP válido de 8 dígitos, como 01310-100.',
    pt: 'Digite um CEP válido de 8 dígitos, como 01310-100.',
  },
  invalid_codigo_postal: {
    status: 400,
    en: 'Enter a valid postal code of 5 digits, such as 06700.',
    es: 'Escribe un código postal válido de 5 dígitos, como 06700.',
    pt: 'Digite um código postal válido de 5 dígitos, como 06700.',
  },
  too_many_addresses: {
    status: 422,
    en: 'You can save up to 20 addresses. Remove one first.',
    es: 'Puedes guardar hasta 20 direcciones. Elimina una primero.',
    pt: 'Você pode salvar até 20 endereços. Remova um primeiro.',
  },
  order_not_cancellable: {
    status: 409,
    en: 'This order can no longer be cancelled. Once it has shipped, you can ask for a refund.',
    es: 'Este pedido ya no se puede cancelar. Una vez enviado, puedes pedir un reembolso.',
    pt: 'Este pedido não pode mais ser cancelado. Depois do envio, você pode pedir reembolso.',
  },
  order_not_refundable: {
    status: 409,
    en: 'A refund cannot be requested for this order now.',
    es: 'Ahora no se puede pedir un reembolso de este pedido.',
    pt: 'Não é possível pedir reembolso deste pedido agora.',
  },
  order_not_stuck: {
    status: 409,
    en: 'This order is no longer waiting for its shop.',
    es: 'Este pedido ya no está esperando a la tienda.',
    pt: 'Este pedido não está mais aguardando a loja.',
  },
  webhook_unverified: {
    status: 401,
    en: 'The signature could not be verified.',
    es: 'No se pudo verificar la firma.',
    pt: 'Não foi possível verificar a assinatura.',
  },
} satisfies Catalogue;
