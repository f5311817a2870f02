/** Figures are counted in millionths while they are read, so that "1.255k" stays exact. */
export const ONE = 1_000_000n;

const valueOf = (whole: string, fraction = ''): bigint =>
  BigInt(whole || '0') * ONE + BigInt(fraction.padEnd(6, '0'));

const isGrouped = ([first = '', ...others]: string[]): boolean =>
  /^[1-9]\d{0,2}$/.test(first) && others.every((group) => group.length === 3);

/**
 * What a written figure can be worth: one value when it is clear, none when it is malformed, and
 * two when its one separator comes before three digits and is not the writer's mark for thousands.
 */
export function readDigits(written: string, thousandsMark: ',' | '.'): bigint[] {
  const groups = written.split(/\D/);
  const marks: string[] = written.match(/\D/g) ?? [];
  const [first = '', last = ''] = [groups[0], groups.at(-1)];
  const lastMark = marks.at(-1) ?? '';
  if (written.length > 20) return [];
  if (marks.length === 0) return /^0\d{2}/.test(written) ? [] : [valueOf(written)];
  const canBeDecimal = /[.,]/.test(lastMark) && marks.indexOf(lastMark) === marks.length - 1;
  if (last.length === 3 && isGrouped(groups)) {
    const whole = valueOf(groups.join(''));
    if (marks.length === 1 && canBeDecimal && lastMark !== thousandsMark)
      return [whole, valueOf(first, last)];
    return marks.includes('.') && marks.includes(',') ? [] : [whole];
  }
  const wholeGroups = groups.slice(0, -1);
  const isWellFormed =
    canBeDecimal && last.length <= 6 && (marks.length === 1 || isGrouped(wholeGroups));
  return isWellFormed ? [valueOf(wholeGroups.join(''), last)] : [];
}
