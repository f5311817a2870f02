import type { Catalogue } from './entry';

export const TOPUP_ERRORS = {
  topup_rail_unavailable: {
    status: 422,
    en: 'That way to top up is not offered in your country. You can use {rails}.',
    es: 'Esa forma de recargar no está disponible en tu país. Puedes usar {rails}.',
    pt: 'Essa forma de recarregar não está disponível no seu país. Você pode usar {rails}.',
  },
  topup_currency: {
    status: 422,
    en: 'Give the top-up in dollars or in the currency of your country.',
    es: 'Indica la recarga en dólares o en la moneda de tu país.',
    pt: 'Informe a recarga em dólares ou na moeda do seu país.',
  },
  topup_too_small: {
    status: 422,
    en: 'A top-up must be worth at least {minUsd}.',
    es: 'La recarga debe equivaler al menos a {minUsd}.',
    pt: 'A recarga precisa valer pelo menos {minUsd}.',
  },
  topup_too_large: {
    status: 422,
    en: 'One top-up by {rail} can be worth up to {maxUsd}.',
    es: 'Una recarga por {rail} puede equivaler hasta a {maxUsd}.',
    pt: 'Uma recarga por {rail} pode valer até {maxUsd}.',
  },
  topup_already_open: {
    status: 409,
    en: 'You already have a top-up waiting for payment. Pay it or cancel it first.',
    es: 'Ya tienes una recarga pendiente de pago. Págala o cancélala primero.',
    pt: 'Você já tem uma recarga aguardando pagamento. Pague ou cancele essa primeiro.',
  },
  topup_refused: {
    status: 422,
    en: 'The bank could not issue payment details. Nothing was charged. Try again later.',
    es: 'El banco no pudo emitir los datos de pago. No se cobró nada. Inténtalo más tarde.',
    pt: 'O banco não conseguiu gerar os dados de pagamento. Nada foi cobrado. Tente mais tarde.',
  },
  topup_expired: {
    status: 409,
    en: 'The 30 minutes ended before a payment reached us. If you paid, it will still be credited.',
    es: 'Pasaron los 30 minutos sin que nos llegara un pago. Si pagaste, igual se acreditará.',
    pt: 'Os 30 minutos acabaram sem que um pagamento chegasse. Se você pagou, o valor ainda será creditado.',
  },
  topup_cancelled: {
    status: 409,
    en: 'You cancelled this top-up. If you had paid, it will still be credited.',
    es: 'Cancelaste esta recarga. Si ya habías pagado, igual se acreditará.',
    pt: 'Você cancelou esta recarga. Se já tinha pago, o valor ainda será creditado.',
  },
  too_many_claims: {
    status: 429,
    en: 'That is too many tries. Wait ten minutes; if you paid, we will find it by ourselves.',
    es: 'Son demasiados intentos. Espera diez minutos; si pagaste, lo encontraremos por nuestra cuenta.',
    pt: 'Foram tentativas demais. Aguarde dez minutos; se você pagou, vamos encontrar o pagamento.',
  },
  invalid_bank_reference: {
    status: 400,
    en: 'Enter the reference on your bank’s receipt: 4 to 20 digits.',
    es: 'Escribe la referencia del comprobante de tu banco: de 4 a 20 dígitos.',
    pt: 'Digite a referência do comprovante do seu banco: de 4 a 20 dígitos.',
  },
  payment_not_found: {
    status: 422,
    en: 'The bank shows no payment from your phone with that reference and amount. Check both, or try again in a minute.',
    es: 'El banco no muestra un pago desde tu teléfono con esa referencia y ese monto. Revisa ambos o inténtalo en un minuto.',
    pt: 'O banco não mostra um pagamento do seu telefone com essa referência e esse valor. Confira os dois ou tente em um minuto.',
  },
  payment_already_used: {
    status: 409,
    en: 'That reference belongs to an earlier payment, which we have already processed.',
    es: 'Esa referencia es de un pago anterior, que ya procesamos.',
    pt: 'Essa referência é de um pagamento anterior, que já processamos.',
  },
  deposit_not_held: {
    status: 409,
    en: 'That payment has already been credited or sent back.',
    es: 'Ese pago ya se acreditó o se devolvió.',
    pt: 'Esse pagamento já foi creditado ou devolvido.',
  },
} satisfies Catalogue;
