import { clipText, foldText, toOneLine, type AlertReason } from '@ama/contract';
import { withoutLinks } from '../help/safe-text';

export const EXTRACT_CHARS = 200;

const anyOf = (...phrases: string[]): RegExp => new RegExp(`\\b(?:${phrases.join('|')})\\b`);

// Matched without case or accents. Each list runs English, Spanish, Portuguese.
// prettier-ignore
const BILL = anyOf(
  'invoice', '(?:your|the|this|power|phone|water|gas|electricity) bill', 'amount due', 'balance due', 'payment (?:is )?due', 'overdue', 'past due', 'rent (?:is|for)', 'minimum payment',
  'facturas?', 'recibo de (?:la |el )?(?:luz|agua|gas|telefono|internet|renta)', 'estado de cuenta', '(?:total|importe|monto|saldo|valor) a pagar', 'pago (?:pendiente|minimo)', 'adeudo', 'cuenta de cobro', 'expensas', 'colegiatura', 'mensualidad', '(?:la|tu|su) (?:renta|cuota)', '(?:el|tu|su) (?:alquiler|arriendo)',
  'faturas?', 'boletos? (?:bancario|de|do|da|vence|venceu)', '(?:o|seu) (?:boleto|aluguel|condominio)', 'conta de (?:luz|agua|gas|telefone|internet)', 'cobranca', 'mensalidade', 'em atraso',
);

// prettier-ignore
const DEADLINE = anyOf(
  'deadline', 'due (?:on|by|date|today|tomorrow|in)', 'is due', 'expires?', 'no later than', '(?:by|before) (?:today|tonight|tomorrow|noon|(?:mon|tues|wednes|thurs|fri|satur|sun)day|the \\d{1,2}(?:st|nd|rd|th))', 'urgent', 'asap', 'final notice',
  'vencen?', 'vencio', 'vencimiento', 'fecha (?:limite|de corte)', 'a mas tardar', 'antes del? (?:\\d{1,2}|dia|hoy|manana|lunes|martes|miercoles|jueves|viernes|sabado|domingo)', 'tienes? hasta', 'ultimo (?:dia|aviso)', 'plazo', 'urgente',
  'vencimento', 'venceu', 'prazo', 'data limite', 'ate (?:o dia|dia|hoje|sexta|quinta|quarta|terca|segunda)', 'expira',
);

// prettier-ignore
const ASKING = anyOf(
  '(?:send|lend|pay|wire|transfer|spot|owe) me', '(?:can|could|would|will) you (?:please )?(?:send|lend|pay|wire|transfer)', 'please (?:send|pay|transfer|wire)', 'i need', 'your (?:share|half)',
  '(?:manda|envia|pasa|presta|deposita|transfiere|transferi|paga|gira|consigna)me(?:l[oa]s?)?', 'me (?:puedes|podes|podrias|puede) (?:mandar|enviar|pasar|prestar|depositar|transferir|pagar|girar|consignar)', 'me (?:mandas|envias|pasas|prestas|depositas|transfieres|transferis|pagas|giras|consignas|debes)', 'necesito', 'tu parte', 'te toca',
  'me (?:manda|envia|passa|empresta|transfere|paga|deve)', '(?:pode|consegue) me (?:mandar|enviar|passar|emprestar|transferir|pagar)', '(?:faz|faca|fazer|manda) (?:um|o)', 'preciso de', 'sua parte',
);

/** "Send me the photo" asks for no money. */
const MONEY =
  /\$|\b(?:(?<!:)\d{2,}(?![:\dh])|money|cash|bucks|dollars?|dinero|plata|lana|pesos|dolares|lucas|varos|bolivares|bs|dinheiro|grana|reais|pix|transferencia|clabe)\b/;

const QUOTED_LINE = /^>.*$/gm;

/** Why these words need the member's attention, if they do. */
export function reasonsIn(text: string): AlertReason[] {
  const folded = foldText(text.replace(QUOTED_LINE, ''));
  const found: Partial<Record<AlertReason, boolean>> = {
    bill: BILL.test(folded),
    deadline: DEADLINE.test(folded),
    moneyRequest: ASKING.test(folded) && MONEY.test(folded),
  };
  return (Object.keys(found) as AlertReason[]).filter((reason) => found[reason]);
}

/** The text's own words, from its first important sentence on. */
export function extractOf(text: string): string {
  const sentences = withoutLinks(text.replace(QUOTED_LINE, '')).split(/(?<=[.!?])\s+|\n\s*\n/);
  const whole = toOneLine(sentences.join(' '));
  if (whole.length <= EXTRACT_CHARS) return whole;
  const first = sentences.findIndex((sentence) => reasonsIn(sentence).length > 0);
  return clipText(toOneLine(sentences.slice(Math.max(first, 0)).join(' ')), EXTRACT_CHARS);
}
