import type { Catalogue } from './entry';

export const CONNECTION_ERRORS = {
  connection_not_offered: {
    status: 409,
    en: 'That kind of account cannot be linked here yet.',
    es: 'Ese tipo de cuenta todavía no se puede vincular aquí.',
    pt: 'Esse tipo de conta ainda não pode ser vinculado aqui.',
  },
  already_connected: {
    status: 409,
    en: 'That is already linked. Disconnect it first to link another account.',
    es: 'Ya está vinculada. Desconéctala primero para vincular otra cuenta.',
    pt: 'Já está vinculada. Desconecte primeiro para vincular outra conta.',
  },
  not_connected: {
    status: 409,
    en: 'That account is not linked. Link it in Connections.',
    es: 'Esa cuenta no está vinculada. Vincúlala en Conexiones.',
    pt: 'Essa conta não está vinculada. Vincule em Conexões.',
  },
  consent_declined: {
    status: 409,
    en: 'Access was not allowed, so nothing was linked.',
    es: 'No se permitió el acceso, así que no se vinculó nada.',
    pt: 'O acesso não foi permitido, então nada foi vinculado.',
  },
  consent_expired: {
    status: 409,
    en: 'That attempt to link is no longer valid. Start again.',
    es: 'Ese intento de vinculación ya no es válido. Empieza de nuevo.',
    pt: 'Essa tentativa de vincular não vale mais. Comece de novo.',
  },
  connection_unreachable: {
    status: 503,
    en: 'That account’s server is not answering. Nothing was sent or changed.',
    es: 'El servidor de esa cuenta no responde. No se envió ni se cambió nada.',
    pt: 'O servidor dessa conta não responde. Nada foi enviado nem alterado.',
  },
  connection_revoked: {
    status: 409,
    en: 'We no longer have access to that account, so nothing was sent. Link it again in Connections.',
    es: 'Ya no tenemos acceso a esa cuenta, así que no se envió nada. Vuelve a vincularla en Conexiones.',
    pt: 'Não temos mais acesso a essa conta, então nada foi enviado. Vincule de novo em Conexões.',
  },
  send_rejected: {
    status: 422,
    en: 'The server refused it, so nothing was sent. Check the recipient.',
    es: 'El servidor lo rechazó, así que no se envió nada. Revisa el destinatario.',
    pt: 'O servidor recusou, então nada foi enviado. Confira o destinatário.',
  },
  send_unconfirmed: {
    status: 503,
    en: 'The connection dropped while sending, so it may have gone out. We did not send it again: check before you do.',
    es: 'La conexión se cortó durante el envío, así que quizá salió. No lo reenviamos: compruébalo antes de hacerlo.',
    pt: 'A conexão caiu durante o envio, então pode ter saído. Não reenviamos: confira antes de fazer isso.',
  },
  invalid_email: {
    status: 400,
    en: 'Enter one email address, like ana@example.com.',
    es: 'Escribe una sola dirección de correo, como ana@example.com.',
    pt: 'Digite um único endereço de e-mail, como ana@example.com.',
  },
  draft_empty: {
    status: 400,
    en: 'Write the message first.',
    es: 'Primero escribe el mensaje.',
    pt: 'Escreva a mensagem primeiro.',
  },
  draft_needs_recipient: {
    status: 422,
    en: 'Choose who this goes to.',
    es: 'Elige a quién va dirigido.',
    pt: 'Escolha para quem vai.',
  },
  event_needs_time: {
    status: 422,
    en: 'Choose a day and time that have not passed.',
    es: 'Elige un día y una hora que no hayan pasado.',
    pt: 'Escolha um dia e um horário que ainda não passaram.',
  },
  nothing_to_pay: {
    status: 422,
    en: 'I found no single account or payment code in that message. Use Send to enter the details yourself.',
    es: 'No encontré una única cuenta ni un código de pago en ese mensaje. Usa Enviar para escribir los datos.',
    pt: 'Não encontrei uma única conta nem um código de pagamento nessa mensagem. Use Enviar para digitar os dados.',
  },
  nothing_to_buy: {
    status: 422,
    en: 'I could not tell exactly what to buy from that message. Name the product in chat and I will show the options.',
    es: 'No pude saber exactamente qué comprar con ese mensaje. Dime el producto en el chat y te muestro las opciones.',
    pt: 'Não deu para saber exatamente o que comprar por essa mensagem. Diga o produto no chat e eu mostro as opções.',
  },
} satisfies Catalogue;
