import type { Catalogue } from './entry';

export const BACKOFFICE_ERRORS = {
  store_not_in_area: {
    status: 403,
    en: 'Buy is not available in your area. It serves La Paz, Bolivia.',
    es: 'La Tienda no está disponible en tu zona. Funciona en La Paz, Bolivia.',
    pt: 'A Loja não está disponível na sua região. Funciona em La Paz, na Bolívia.',
  },
  store_product_gone: {
    status: 409,
    en: 'Something in this order is no longer for sale. Nothing was charged.',
    es: 'Algo de este pedido ya no está a la venta. No se cobró nada.',
    pt: 'Algo deste pedido não está mais à venda. Nada foi cobrado.',
  },
  store_out_of_stock: {
    status: 409,
    en: 'There is not enough of “{title}” (in stock: {stock}). Nothing was charged.',
    es: 'No hay suficientes unidades de «{title}» (disponibles: {stock}). No se cobró nada.',
    pt: 'Não há unidades suficientes de “{title}” (em estoque: {stock}). Nada foi cobrado.',
  },
  store_cart_mixed: {
    status: 422,
    en: 'An order comes from one store. Check out each store separately.',
    es: 'Cada pedido es de una sola tienda. Paga cada tienda por separado.',
    pt: 'Cada pedido é de uma só loja. Finalize cada loja separadamente.',
  },
  store_order_moved: {
    status: 409,
    en: 'That order has already moved on.',
    es: 'Ese pedido ya cambió de estado.',
    pt: 'Esse pedido já mudou de situação.',
  },
  store_stock_moved: {
    status: 409,
    en: 'The stock changed to {stock} while you were editing. Check your count and save again.',
    es: 'Las existencias cambiaron a {stock} mientras editabas. Revisa la cantidad y guarda de nuevo.',
    pt: 'O estoque mudou para {stock} enquanto você editava. Confira a quantidade e salve de novo.',
  },
  operator_sign_in_failed: {
    status: 401,
    en: 'The email, password or code is wrong. A code works only once.',
    es: 'El correo, la contraseña o el código no son correctos. Cada código sirve una sola vez.',
    pt: 'O e-mail, a senha ou o código está errado. Cada código vale uma só vez.',
  },
  operator_throttled: {
    status: 429,
    en: 'Too many tries. Wait 15 minutes.',
    es: 'Demasiados intentos. Espera 15 minutos.',
    pt: 'Tentativas demais. Aguarde 15 minutos.',
  },
  case_decided: {
    status: 409,
    en: 'That has already been decided.',
    es: 'Eso ya se decidió.',
    pt: 'Isso já foi decidido.',
  },
  operator_member_unknown: {
    status: 404,
    en: 'No member has that phone number or handle. Include the country code.',
    es: 'Ningún miembro tiene ese teléfono o usuario. Incluye el código de país.',
    pt: 'Nenhum membro tem esse telefone ou usuário. Inclua o código do país.',
  },
} satisfies Catalogue;
