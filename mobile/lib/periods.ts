import type { ActivityFilter } from '@ama/contract';

export const PERIODS = ['today', 'week', 'thisMonth', 'lastMonth', 'thisYear', 'lastYear'] as const;
export type Period = (typeof PERIODS)[number];

/** A period's first instant and the one after its last, by the device's calendar. */
export function periodBounds(period: Period, now: Date): Pick<ActivityFilter, 'from' | 'to'> {
  const [year, month, day] = [now.getFullYear(), now.getMonth(), now.getDate()];
  const bounds: Record<Period, Date[]> = {
    today: [new Date(year, month, day)],
    week: [new Date(year, month, day - 6)],
    thisMonth: [new Date(year, month)],
    lastMonth: [new Date(year, month - 1), new Date(year, month)],
    thisYear: [new Date(year, 0)],
    lastYear: [new Date(year - 1, 0), new Date(year, 0)],
  };
  const [from, to] = bounds[period];
  return { from: from?.toISOString(), to: to?.toISOString() };
}
