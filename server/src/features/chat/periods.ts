import type { Period } from '@ama/assistant';
import { COUNTRIES, type Country } from '@ama/contract';
import { TZDate } from '@date-fns/tz';

export interface Range {
  from: Date;
  to: Date;
}

/** A period's first instant and the first one after it, on the member's own calendar. Weeks begin on Monday. */
export function rangeOf(period: Period, now: Date, country: Country): Range {
  const { timeZone } = COUNTRIES[country];
  const local = new TZDate(now, timeZone);
  const [year, month, day] = [local.getFullYear(), local.getMonth(), local.getDate()];
  const span = (start: (step: number) => [number, number, number]): Range => {
    const at = (step: number): Date => new Date(new TZDate(...start(step), timeZone).getTime());
    return { from: at(0), to: at(1) };
  };
  switch (period.unit) {
    case 'day':
      return span((step) => [year, month, day + period.offset + step]);
    case 'week':
      return span((step) => [
        year,
        month,
        day - ((local.getDay() + 6) % 7) + 7 * (period.offset + step),
      ]);
    case 'month':
      return span((step) => [year, month + period.offset + step, 1]);
    case 'year':
      return span((step) => [year + period.offset + step, 0, 1]);
    case 'lastDays':
      return span((step) => [year, month, day + 1 - period.days * (1 - step)]);
    case 'namedMonth':
      return span((step) => [
        period.month - 1 > month ? year - 1 : year,
        period.month - 1 + step,
        1,
      ]);
  }
}
