import type { Page } from '@ama/contract';

/** Turns up to `limit + 1` rows, ordered by `seq` descending, into a page. */
export function toPage<Row extends { seq: number }, Item>(
  rows: Row[],
  limit: number,
  view: (row: Row) => Item,
): Page<Item> {
  const shown = rows.slice(0, limit);
  return { items: shown.map(view), next: rows.length > limit ? (shown.at(-1)?.seq ?? null) : null };
}
