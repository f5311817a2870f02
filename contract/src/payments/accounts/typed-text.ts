/** Zero-width and direction marks, which phones add to whatever is copied from a chat. */
export const INVISIBLE = /[\u00ad\u200b-\u200f\u202a-\u202e\u2060-\u2069\ufeff]/g;

const LABEL_WORDS = [
  'clabe|interbancaria|spei|cuenta|cta|cbu|cvu|cpf|cnpj|pix|chave|aleat[oó]ria|llave|bre-?b',
  'tel|tel[eé]fono|telefone|fone|cel|celular|m[oó]vil|phone|mobile|whatsapp|e-?mail|correo',
  'c\\.?[ic]|c[eé]dula|rif|nit|routing|aba|account|acct|key|number|n[uú]mero|nro|no',
  'mi|es|minha|meu|é|my|is',
].join('|');
/** Any few words before a colon, then the usual words even without one. */
const LEADING_LABELS = new RegExp(
  `^(?:[\\p{L} ()./-]{3,40}: ?)?(?:(?:${LABEL_WORDS})\\.?[ :#/]+)*`,
  'iu',
);
const WRAPPING = /^[\s"'“”‘’«»<]+|[\s"'“”‘’«»>.,;]+$/g;

/** Plain digits, spaces and hyphens in place of their look-alikes. */
export const plainText = (typed: string): string =>
  typed
    .normalize('NFKC')
    .replace(INVISIBLE, '')
    .replace(/[\u2010-\u2015\u2212]/g, '-')
    .replace(/\s+/g, ' ')
    .replace(WRAPPING, '');

/** What is left of `CLABE: 0121…` without its label. */
export const bareValue = (typed: string): string =>
  plainText(plainText(typed).replace(LEADING_LABELS, ''));

export const withoutSeparators = (typed: string): string => bareValue(typed).replace(/[ ./-]/g, '');

/** Each character counts as its ASCII code minus 48, which for a digit is the digit. */
export const weightedSum = (characters: string, weights: readonly number[]): number =>
  [...characters].reduce(
    (sum, character, index) =>
      sum + (character.charCodeAt(0) - 48) * (weights[index % weights.length] ?? 0),
    0,
  );
