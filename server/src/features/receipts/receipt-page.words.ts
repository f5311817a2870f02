import type { Translated } from '@ama/contract';
import type { PublicReceipt } from './receipts.service';

export const WORDS = {
  title: { en: 'Proof of payment', es: 'Comprobante de pago', pt: 'Comprovante de pagamento' },
  from: { en: 'From', es: 'De', pt: 'De' },
  to: { en: 'To', es: 'Para', pt: 'Para' },
  institution: { en: 'Institution', es: 'Institución', pt: 'Instituição' },
  account: { en: 'Account', es: 'Cuenta', pt: 'Conta' },
  date: { en: 'Date', es: 'Fecha', pt: 'Data' },
  railRef: { en: 'Bank reference', es: 'Referencia bancaria', pt: 'Referência bancária' },
  returned: { en: 'Sent back', es: 'Devuelto', pt: 'Devolvido' },
  live: {
    en: 'This page shows where the payment stands now. A screenshot of it proves nothing.',
    es: 'Esta página muestra el estado actual del pago. Una captura de pantalla no prueba nada.',
    pt: 'Esta página mostra a situação atual do pagamento. Um print dela não prova nada.',
  },
  sandbox: {
    en: 'Sandbox: play money. No real payment was made.',
    es: 'Sandbox: dinero de prueba. No se hizo ningún pago real.',
    pt: 'Sandbox: dinheiro de mentira. Nenhum pagamento real foi feito.',
  },
  unknown: {
    en: 'We know of no such payment',
    es: 'No conocemos ese pago',
    pt: 'Não conhecemos esse pagamento',
  },
  unknownDetail: {
    en: 'Check that the link is whole. Until it opens, do not count the payment as made.',
    es: 'Revisa que el enlace esté completo. Mientras no abra, no des el pago por hecho.',
    pt: 'Confira se o link está inteiro. Enquanto ele não abrir, não considere o pagamento feito.',
  },
} satisfies Record<string, Translated>;

export const STANDINGS: Record<PublicReceipt['standing'], Translated> = {
  paid: { en: 'Paid', es: 'Pagado', pt: 'Pago' },
  pending: { en: 'Not arrived yet', es: 'Aún no llega', pt: 'Ainda não chegou' },
  returned: {
    en: 'Sent back to the payer',
    es: 'Devuelto a quien pagó',
    pt: 'Devolvido a quem pagou',
  },
  failed: { en: 'Not paid', es: 'No se pagó', pt: 'Não foi pago' },
};
