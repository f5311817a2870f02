import type { Translated } from '../language';

/**
 * A refusal's HTTP status and its wording. `{name}` is filled from the problem's params: a name
 * ending in `Usd` is shown as dollars, one ending in `At` as a time, and any other as text.
 */
export type Catalogue = Record<string, Translated & { status: number }>;
