import type { Catalogue } from './entry';

export const PAYEE_ERRORS = {
  payee_unreadable: {
    status: 422,
    en: 'That is not a handle, phone number or account that we can read.',
    es: 'Eso no parece un usuario, un celular ni una cuenta.',
    pt: 'Isso não parece um usuário, um celular nem uma conta.',
  },
  payee_unknown: {
    status: 404,
    en: 'We found nobody with those details. Check them with the person you are paying.',
    es: 'No encontramos a nadie con esos datos. Confírmalos con quien va a recibir.',
    pt: 'Não encontramos ninguém com esses dados. Confirme com quem vai receber.',
  },
  payee_ambiguous: {
    status: 422,
    en: 'That could be {first} or {second}. Write it one of those two ways.',
    es: 'Eso puede ser {first} o {second}. Escríbelo de una de esas dos formas.',
    pt: 'Isso pode ser {first} ou {second}. Escreva de uma dessas duas formas.',
  },
  payee_is_self: {
    status: 422,
    en: 'That is your own wallet. Choose someone else.',
    es: 'Esa es tu propia billetera. Elige a otra persona.',
    pt: 'Essa é a sua própria carteira. Escolha outra pessoa.',
  },
  payee_phone_invalid: {
    status: 422,
    en: 'That is not a mobile number. Include the area code, and + with the country code if it is abroad.',
    es: 'Ese no es un número de celular. Incluye el código de área y, si es de otro país, + y su prefijo.',
    pt: 'Esse não é um número de celular. Inclua o DDD e, se for de outro país, + e o código do país.',
  },
  payee_phone_unreachable: {
    status: 422,
    en: 'That number is not a member, and banks in its country need more than a phone. Send to their bank details instead.',
    es: 'Ese número no usa la app, y los bancos de su país piden más que un celular. Envía con sus datos bancarios.',
    pt: 'Esse número não usa o app, e os bancos do país dele pedem mais que um celular. Envie com os dados bancários.',
  },
  clabe_invalid: {
    status: 422,
    en: 'That CLABE is not right. It has 18 digits, and one wrong digit fails its check. A card number will not do.',
    es: 'Esa CLABE no es correcta. Tiene 18 dígitos y basta uno mal para que no valide. Un número de tarjeta no sirve.',
    pt: 'Essa CLABE não está certa. São 18 dígitos, e basta um errado para não validar. Número de cartão não serve.',
  },
  pix_key_invalid: {
    status: 422,
    en: 'That is not a Pix key. Use a CPF, CNPJ, mobile with area code, e-mail or random key, and check each digit.',
    es: 'Esa no es una clave Pix. Usa un CPF, CNPJ, celular con código de área, correo o clave aleatoria, y revisa cada dígito.',
    pt: 'Essa não é uma chave Pix. Use CPF, CNPJ, celular com DDD, e-mail ou chave aleatória, e confira cada dígito.',
  },
  breb_key_invalid: {
    status: 422,
    en: 'That is not a Bre-B key. Use an @alias, mobile, ID number, e-mail or merchant code.',
    es: 'Esa no es una llave Bre-B. Usa un @alias, celular, cédula, correo o código de comercio.',
    pt: 'Essa não é uma chave Bre-B. Use um @apelido, celular, documento, e-mail ou código de comércio.',
  },
  cbu_invalid: {
    status: 422,
    en: 'That CBU or CVU is not right. It has 22 digits, and one wrong digit fails its check.',
    es: 'Ese CBU o CVU no es correcto. Tiene 22 dígitos y basta uno mal para que no valide.',
    pt: 'Esse CBU ou CVU não está certo. São 22 dígitos, e basta um errado para não validar.',
  },
  bank_missing: {
    status: 422,
    en: 'Say which bank the account is at.',
    es: 'Falta indicar el banco de la cuenta.',
    pt: 'Falta informar o banco da conta.',
  },
  ve_phone_invalid: {
    status: 422,
    en: 'Pago Móvil needs a Venezuelan mobile, such as 0414 123 4567.',
    es: 'Pago Móvil necesita un celular de Venezuela, como 0414 123 4567.',
    pt: 'O Pago Móvil precisa de um celular da Venezuela, como 0414 123 4567.',
  },
  ve_id_invalid: {
    status: 422,
    en: 'Pago Móvil needs the cédula or RIF with its letter, such as V-12.345.678.',
    es: 'Pago Móvil necesita la cédula o el RIF con su letra, como V-12.345.678.',
    pt: 'O Pago Móvil precisa da cédula ou do RIF com a letra, como V-12.345.678.',
  },
  routing_number_invalid: {
    status: 422,
    en: 'That routing number is not right. It has 9 digits, and one wrong digit fails its check.',
    es: 'Ese número de ruta no es correcto. Tiene 9 dígitos y basta uno mal para que no valide.',
    pt: 'Esse routing number não está certo. São 9 dígitos, e basta um errado para não validar.',
  },
  account_number_invalid: {
    status: 422,
    en: 'Write the whole account number, in digits.',
    es: 'Escribe el número de cuenta completo, solo con dígitos.',
    pt: 'Digite o número da conta completo, só com dígitos.',
  },
  too_many_recipients: {
    status: 422,
    en: 'You can save up to 200 recipients. Remove one first.',
    es: 'Puedes guardar hasta 200 destinatarios. Elimina uno primero.',
    pt: 'Você pode salvar até 200 destinatários. Remova um primeiro.',
  },
  too_many_lookups: {
    status: 429,
    en: 'You have looked up many people in a short time. Try again in an hour.',
    es: 'Buscaste a muchas personas en poco tiempo. Inténtalo en una hora.',
    pt: 'Você buscou muitas pessoas em pouco tempo. Tente de novo em uma hora.',
  },
} satisfies Catalogue;
