const PLAIN = /^(\d*)(?:[.,](\d{0,2}))?$/;
const GROUPED = /^([1-9]\d{0,2}([.,])\d{3}(?:\2\d{3})*)(?:(?!\2)[.,](\d{0,2}))?$/;

/** "1.500" is one and a half in Mexico and fifteen hundred in Colombia. */
export const isAmbiguousAmount = (text: string): boolean => /^[1-9]\d{0,2}[.,]\d{3}$/.test(text);

function joined(whole: string, fraction = ''): string {
  const digits = whole.replace(/\D/g, '').replace(/^0+/, '') || '0';
  return fraction ? `${digits}.${fraction}` : digits;
}

/**
 * The decimal string for an amount typed with either decimal mark, grouped or not. Anything else
 * comes back as typed, for the form's schema to refuse.
 */
export function readTypedAmount(text: string): string {
  if (text === '' || isAmbiguousAmount(text)) return text;
  const plain = PLAIN.exec(text);
  if (plain) return joined(plain[1] ?? '', plain[2]);
  const grouped = GROUPED.exec(text);
  return grouped ? joined(grouped[1] ?? '', grouped[3]) : text;
}
