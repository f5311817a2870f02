import type { Catalogue } from './entry';

export const INVEST_ERRORS = {
  stocks_unavailable: {
    status: 403,
    en: 'US stocks are not available to residents of the United States or Brazil. Your balance still earns interest every day.',
    es: 'Las acciones de EE. UU. no están disponibles para residentes de Estados Unidos ni de Brasil. Tu saldo sigue generando intereses cada día.',
    pt: 'As ações dos EUA não estão disponíveis para residentes dos Estados Unidos nem do Brasil. Seu saldo continua rendendo todos os dias.',
  },
  stock_not_listed: {
    status: 422,
    en: 'That stock is not offered right now. Invest lists the ones that are.',
    es: 'Esa acción no está disponible por ahora. En Invertir verás las que sí.',
    pt: 'Essa ação não está disponível no momento. Em Investir você vê as que estão.',
  },
  stock_minimum: {
    status: 422,
    en: 'The smallest order is {minUsd}.',
    es: 'La orden mínima es de {minUsd}.',
    pt: 'A ordem mínima é de {minUsd}.',
  },
  stock_not_held: {
    status: 422,
    en: 'You have no {symbol} to sell.',
    es: 'No tienes {symbol} para vender.',
    pt: 'Você não tem {symbol} para vender.',
  },
  insufficient_holding: {
    status: 422,
    en: 'That is more than you hold. You can sell up to {heldUsd} of {symbol}.',
    es: 'Es más de lo que tienes. Puedes vender hasta {heldUsd} de {symbol}.',
    pt: 'É mais do que você tem. Você pode vender até {heldUsd} de {symbol}.',
  },
  stock_price_moved: {
    status: 422,
    en: 'The price moved past the limit that you approved, so nothing was traded. What was set aside is yours again.',
    es: 'El precio pasó del límite que aprobaste, así que no se operó nada. Lo apartado volvió a estar disponible.',
    pt: 'O preço passou do limite que você aprovou, então nada foi negociado. O que estava reservado voltou a ficar disponível.',
  },
  stock_order_rejected: {
    status: 422,
    en: 'The issuer did not accept this order. What was set aside is yours again.',
    es: 'El emisor no aceptó esta orden. Lo apartado volvió a estar disponible.',
    pt: 'O emissor não aceitou esta ordem. O que estava reservado voltou a ficar disponível.',
  },
  stock_order_sent: {
    status: 409,
    en: 'This order has already gone to the market and can no longer be cancelled.',
    es: 'Esta orden ya salió al mercado y no se puede cancelar.',
    pt: 'Esta ordem já foi para o mercado e não pode mais ser cancelada.',
  },
} satisfies Catalogue;
