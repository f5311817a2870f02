import type { Catalogue } from './entry';

export const GENERAL_ERRORS = {
  invalid_request: {
    status: 400,
    en: 'Something in that request is not valid. Check it and try again.',
    es: 'Algo en esa solicitud no es válido. Revísala e inténtalo de nuevo.',
    pt: 'Algo nesse pedido não é válido. Confira e tente de novo.',
  },
  invalid_amount: {
    status: 400,
    en: 'Enter an amount above zero, with at most two decimals.',
    es: 'Escribe un monto mayor que cero, con dos decimales como máximo.',
    pt: 'Digite um valor maior que zero, com no máximo duas casas decimais.',
  },
  unauthenticated: {
    status: 401,
    en: 'Your session has ended. Sign in again.',
    es: 'Tu sesión terminó. Vuelve a iniciar sesión.',
    pt: 'Sua sessão terminou. Entre de novo.',
  },
  forbidden: {
    status: 403,
    en: 'You do not have access to that.',
    es: 'No tienes acceso a eso.',
    pt: 'Você não tem acesso a isso.',
  },
  not_found: {
    status: 404,
    en: 'We could not find that.',
    es: 'No encontramos eso.',
    pt: 'Não encontramos isso.',
  },
  request_id_reused: {
    status: 422,
    en: 'That request was already sent with other details.',
    es: 'Esa solicitud ya se envió con otros datos.',
    pt: 'Esse pedido já foi enviado com outros dados.',
  },
  request_in_progress: {
    status: 409,
    en: 'We are still working on that. Give it a moment.',
    es: 'Seguimos trabajando en eso. Espera un momento.',
    pt: 'Ainda estamos cuidando disso. Aguarde um momento.',
  },
  request_too_large: {
    status: 413,
    en: 'That is too large to send.',
    es: 'Eso es demasiado grande para enviarlo.',
    pt: 'Isso é grande demais para enviar.',
  },
  frame_too_large: {
    status: 413,
    en: 'That is too large to send. The limit is 64 KB.',
    es: 'Eso es demasiado grande para enviarlo. El límite es de 64 KB.',
    pt: 'Isso é grande demais para enviar. O limite é de 64 KB.',
  },
  message_too_long: {
    status: 413,
    en: 'That is too long. The limit is 4,000 characters.',
    es: 'Es demasiado largo. El límite es de 4000 caracteres.',
    pt: 'Está longo demais. O limite é de 4.000 caracteres.',
  },
  image_too_large: {
    status: 413,
    en: 'That picture is too large. The limit is 15 MB or 50 megapixels.',
    es: 'Esa imagen es demasiado grande. El límite es de 15 MB o 50 megapíxeles.',
    pt: 'Essa imagem é grande demais. O limite é de 15 MB ou 50 megapixels.',
  },
  image_unreadable: {
    status: 400,
    en: 'We could not open that picture. Use a JPEG, PNG or WebP.',
    es: 'No pudimos abrir esa imagen. Usa un JPEG, PNG o WebP.',
    pt: 'Não conseguimos abrir essa imagem. Use um JPEG, PNG ou WebP.',
  },
  page_too_large: {
    status: 400,
    en: 'A page holds at most 200 rows.',
    es: 'Una página tiene 200 filas como máximo.',
    pt: 'Uma página tem no máximo 200 linhas.',
  },
  too_many_messages: {
    status: 429,
    en: 'That is more than 120 messages in a minute. Wait a moment.',
    es: 'Son más de 120 mensajes en un minuto. Espera un momento.',
    pt: 'São mais de 120 mensagens em um minuto. Aguarde um momento.',
  },
  provider_unavailable: {
    status: 503,
    en: 'A service that we rely on is not answering. Nothing was charged. Try again shortly.',
    es: 'Un servicio que usamos no responde. No se cobró nada. Inténtalo en un momento.',
    pt: 'Um serviço que usamos não está respondendo. Nada foi cobrado. Tente de novo em instantes.',
  },
  network_error: {
    status: 503,
    en: 'We could not reach the server. Check your connection.',
    es: 'No pudimos conectar con el servidor. Revisa tu conexión.',
    pt: 'Não conseguimos falar com o servidor. Confira sua conexão.',
  },
  internal_error: {
    status: 500,
    en: 'Something went wrong on our side. Try again.',
    es: 'Algo falló de nuestro lado. Inténtalo de nuevo.',
    pt: 'Algo deu errado do nosso lado. Tente de novo.',
  },
} satisfies Catalogue;
