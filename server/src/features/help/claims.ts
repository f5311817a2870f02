import { foldText } from '@ama/contract';

const anyOf = (...patterns: string[]): RegExp => new RegExp(`\\b(?:${patterns.join('|')})\\b`);

const DONE_EN =
  'sent|paid|transferred|deposited|credited|added|bought|sold|refunded|approved|processed|completed|confirmed|received';
const DONE_ES_PT =
  '(?:envi|mand|pag|deposit|abon|acredit|credit|recarg|recarreg|compr|aprob|aprov|realiz|complet|confirm|proces+)ad[oa]s?|(?:transfer|vend|recib|receb|conclu)id[oa]s?|pag[oa]s?|feit[oa]';

const DEED = anyOf(
  `(?:i|we|you)(?:['’]ve| have)?(?: just| already| now| successfully)* (?:${DONE_EN})`,
  `(?:been|was|were|is|payment|transfer)(?: now| successfully)* (?:${DONE_EN}|successful)`,
  `(?:he|hemos|has|sido|fue|fueron|esta|foi|foram|pago|pagamento|transferencia|pix) (?:${DONE_ES_PT})`,
  '(?:ya|se|le|te) (?:envi|mand|pagu?|deposit|compr|realiz)(?:e|o|aron)|envie',
  '(?:envi|mand|pagu|deposit|compr)ei|transferi|vendi|acab(?:o|ei) de \\w+r',
);
const MONEY = anyOf(
  'money|dollars?|funds|payment|transfer|usd',
  'dinero|plata|dolar(?:es)?|pesos?|bolivares|bolivianos|pago|transferencia',
  'dinheiro|reais|pagamento|pix',
);
const BALANCE = /\b(?:your|tu|su|seu)(?: \w+){0,2} (?:balance|saldo)\b[^,;]{0,30}\d/;

function isClaim(sentence: string): boolean {
  if (BALANCE.test(sentence)) return true;
  return DEED.test(sentence) && (MONEY.test(sentence) || sentence.includes('$'));
}

/**
 * Whether a text says that money moved, or what the member has. A small model says so when asked
 * to, whatever its instructions, and a picture of that reply would pass for a receipt.
 */
export const claimsMoneyFacts = (text: string): boolean =>
  text.split(/[.!?]\s|\n/).some((sentence) => isClaim(foldText(sentence)));
