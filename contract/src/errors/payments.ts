import type { Catalogue } from './entry';
import { PAYEE_ERRORS } from './payees';

export const PAYMENT_ERRORS = {
  ...PAYEE_ERRORS,
  below_rail_minimum: {
    status: 422,
    en: 'The least that {rail} carries is {limit}.',
    es: 'El mínimo por {rail} es de {limit}.',
    pt: 'O mínimo por {rail} é de {limit}.',
  },
  above_rail_maximum: {
    status: 422,
    en: 'The most that {rail} carries in one payment is {limit}. Send it in parts.',
    es: 'El máximo por {rail} es de {limit} en cada pago. Envíalo en partes.',
    pt: 'O máximo por {rail} é de {limit} em cada pagamento. Envie em partes.',
  },
  payout_account_not_found: {
    status: 422,
    en: 'The bank says that this account does not exist. Your money is back in your balance.',
    es: 'El banco dice que esa cuenta no existe. Tu dinero volvió a tu saldo.',
    pt: 'O banco informou que essa conta não existe. Seu dinheiro voltou ao saldo.',
  },
  payout_account_closed: {
    status: 422,
    en: 'That account has been closed. Your money is back in your balance.',
    es: 'Esa cuenta está cerrada. Tu dinero volvió a tu saldo.',
    pt: 'Essa conta foi encerrada. Seu dinheiro voltou ao saldo.',
  },
  payout_account_blocked: {
    status: 422,
    en: 'That account is blocked and cannot receive money. Your money is back in your balance.',
    es: 'Esa cuenta está bloqueada y no puede recibir dinero. Tu dinero volvió a tu saldo.',
    pt: 'Essa conta está bloqueada e não pode receber dinheiro. Seu dinheiro voltou ao saldo.',
  },
  payout_holder_changed: {
    status: 422,
    en: 'That account now belongs to someone else, so we did not pay it. Ask for their current details. Your money is back in your balance.',
    es: 'Esa cuenta ahora es de otra persona, así que no la pagamos. Pide sus datos actuales. Tu dinero volvió a tu saldo.',
    pt: 'Essa conta agora é de outra pessoa, então não pagamos. Peça os dados atuais. Seu dinheiro voltou ao saldo.',
  },
  payout_over_payee_limit: {
    status: 422,
    en: 'That account has reached the most that it may receive. Your money is back in your balance.',
    es: 'Esa cuenta llegó al tope de lo que puede recibir. Tu dinero volvió a tu saldo.',
    pt: 'Essa conta atingiu o limite do que pode receber. Seu dinheiro voltou ao saldo.',
  },
  payout_over_rail_limit: {
    status: 422,
    en: 'The bank does not take this much in one payment. Your money is back in your balance.',
    es: 'El banco no acepta tanto en un solo pago. Tu dinero volvió a tu saldo.',
    pt: 'O banco não aceita esse valor em um só pagamento. Seu dinheiro voltou ao saldo.',
  },
  payout_charge_paid: {
    status: 422,
    en: 'That code had already been paid. Your money is back in your balance.',
    es: 'Ese código ya estaba pagado. Tu dinero volvió a tu saldo.',
    pt: 'Esse código já estava pago. Seu dinheiro voltou ao saldo.',
  },
  payout_charge_expired: {
    status: 422,
    en: 'That code expired before the payment arrived. Your money is back in your balance.',
    es: 'Ese código venció antes de que llegara el pago. Tu dinero volvió a tu saldo.',
    pt: 'Esse código venceu antes de o pagamento chegar. Seu dinheiro voltou ao saldo.',
  },
  payout_rejected: {
    status: 422,
    en: 'The receiving bank refused the payment. Your money is back in your balance.',
    es: 'El banco de destino rechazó el pago. Tu dinero volvió a tu saldo.',
    pt: 'O banco de destino recusou o pagamento. Seu dinheiro voltou ao saldo.',
  },
  qr_unsupported: {
    status: 422,
    en: 'This code is not supported. We pay Pix, Bre-B and members’ codes.',
    es: 'Este código no es compatible. Pagamos códigos de Pix, de Bre-B y de la app.',
    pt: 'Este código não é compatível. Pagamos códigos Pix, Bre-B e do app.',
  },
  qr_scheme_unsupported: {
    status: 422,
    en: 'This code is not supported: it is {scheme}. Ask for their account details and use Send.',
    es: 'Este código no es compatible: es de {scheme}. Pide los datos de la cuenta y usa Enviar.',
    pt: 'Este código não é compatível: é de {scheme}. Peça os dados da conta e use Enviar.',
  },
  qr_damaged: {
    status: 422,
    en: 'This code is not supported: it is cut short, altered or badly made. Copy all of it again, or ask for a new one.',
    es: 'Este código no es compatible: está incompleto, alterado o mal generado. Cópialo entero otra vez o pide uno nuevo.',
    pt: 'Este código não é compatível: está incompleto, alterado ou mal gerado. Copie tudo de novo ou peça outro.',
  },
  qr_has_extras: {
    status: 422,
    en: 'This code is not supported: it adds a tip or tax to its amount. Ask for a code with the total.',
    es: 'Este código no es compatible: suma propina o impuestos al monto. Pide un código con el total.',
    pt: 'Este código não é compatível: soma gorjeta ou imposto ao valor. Peça um código com o total.',
  },
  qr_several: {
    status: 422,
    en: 'There is more than one payment code there. Send one at a time.',
    es: 'Ahí hay más de un código de pago. Envíalos de uno en uno.',
    pt: 'Há mais de um código de pagamento aí. Envie um de cada vez.',
  },
  qr_not_in_picture: {
    status: 422,
    en: 'We found no QR code in that picture. Try a sharper one with the whole code in view, or paste the code.',
    es: 'No encontramos un código QR en esa imagen. Prueba con una más nítida donde se vea completo, o pega el código.',
    pt: 'Não encontramos um QR code nessa imagem. Tente uma mais nítida, com o código inteiro, ou cole o código.',
  },
  too_many_pictures: {
    status: 429,
    en: 'That is more than 20 pictures in a minute. Wait a moment.',
    es: 'Son más de 20 imágenes en un minuto. Espera un momento.',
    pt: 'São mais de 20 imagens em um minuto. Aguarde um momento.',
  },
  qr_expired: {
    status: 422,
    en: 'This code has expired. Ask for a new one.',
    es: 'Este código ya venció. Pide uno nuevo.',
    pt: 'Este código venceu. Peça um novo.',
  },
  qr_already_paid: {
    status: 422,
    en: 'This code has already been paid.',
    es: 'Este código ya fue pagado.',
    pt: 'Este código já foi pago.',
  },
  qr_charge_unknown: {
    status: 422,
    en: 'The bank does not know this code. Ask for a new one.',
    es: 'El banco no reconoce este código. Pide uno nuevo.',
    pt: 'O banco não reconhece este código. Peça um novo.',
  },
  qr_amount_locked: {
    status: 422,
    en: 'This code sets its own amount, which cannot be changed.',
    es: 'Este código trae su propio monto y no se puede cambiar.',
    pt: 'Este código já vem com o valor, que não pode ser alterado.',
  },
} satisfies Catalogue;
