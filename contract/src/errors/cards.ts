import type { Catalogue } from './entry';

export const CARD_ERRORS = {
  invalid_proof: {
    status: 403,
    en: 'We could not confirm that it was you. Nothing was done.',
    es: 'No pudimos confirmar que eras tú. No se hizo nada.',
    pt: 'Não conseguimos confirmar que era você. Nada foi feito.',
  },
  card_not_open: {
    status: 409,
    en: 'This card is no longer open.',
    es: 'Esta tarjeta ya no está abierta.',
    pt: 'Este cartão não está mais aberto.',
  },
  amount_required: {
    status: 409,
    en: 'Enter the amount first.',
    es: 'Primero escribe el monto.',
    pt: 'Digite o valor primeiro.',
  },
  quote_expired: {
    status: 409,
    en: 'The quote expired. Check the new one before you approve.',
    es: 'La cotización venció. Revisa la nueva antes de aprobar.',
    pt: 'A cotação venceu. Confira a nova antes de aprovar.',
  },
  terms_changed: {
    status: 409,
    en: 'The details changed. Check them before you approve.',
    es: 'Los detalles cambiaron. Revísalos antes de aprobar.',
    pt: 'Os detalhes mudaram. Confira antes de aprovar.',
  },
  insufficient_balance: {
    status: 422,
    en: 'Insufficient balance. You need {shortUsd} more.',
    es: 'Saldo insuficiente. Te faltan {shortUsd}.',
    pt: 'Saldo insuficiente. Faltam {shortUsd}.',
  },
  daily_limit: {
    status: 422,
    en: 'That is over your limit of {limitUsd} in 24 hours. You have {leftUsd} left, and more from {moreAt}.',
    es: 'Eso supera tu límite de {limitUsd} en 24 horas. Te quedan {leftUsd}, y tendrás más desde el {moreAt}.',
    pt: 'Isso passa do seu limite de {limitUsd} em 24 horas. Restam {leftUsd}, e haverá mais a partir de {moreAt}.',
  },
  not_verified: {
    status: 403,
    en: 'Verify your identity to use money features.',
    es: 'Verifica tu identidad para usar tu dinero.',
    pt: 'Verifique sua identidade para usar seu dinheiro.',
  },
  account_frozen: {
    status: 403,
    en: 'Your account is frozen. Unfreeze it in Profile to approve.',
    es: 'Tu cuenta está congelada. Descongélala en Perfil para aprobar.',
    pt: 'Sua conta está congelada. Descongele em Perfil para aprovar.',
  },
  payee_closed: {
    status: 422,
    en: 'That member has closed their account.',
    es: 'Esa persona cerró su cuenta.',
    pt: 'Essa pessoa encerrou a conta.',
  },
  refused_in_review: {
    status: 422,
    en: 'This payment did not pass our review. Your money is back in your balance.',
    es: 'Este pago no pasó nuestra revisión. Tu dinero volvió a tu saldo.',
    pt: 'Este pagamento não passou na nossa análise. Seu dinheiro voltou ao saldo.',
  },
  cancelled_by_member: {
    status: 409,
    en: 'You cancelled this. Nothing was charged.',
    es: 'Lo cancelaste. No se cobró nada.',
    pt: 'Você cancelou. Nada foi cobrado.',
  },
} satisfies Catalogue;
