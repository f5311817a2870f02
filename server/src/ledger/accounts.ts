/** Only a member's account keeps a balance row. The others are sums, so they never queue anyone. */
export const ACCOUNT_TYPES = [
  'member',
  /** What a store is owed. */
  'store',
  /** Approved, and neither paid out nor given back yet. */
  'clearing',
  'fees',
  /** Money that crossed a rail, in either direction. */
  'settlement',
  'issuer',
  'interest',
  /** Play money given to demo members. */
  'demo',
] as const;
export type AccountType = (typeof ACCOUNT_TYPES)[number];

export type Account =
  | { type: 'member' | 'store'; owner: string }
  | { type: Exclude<AccountType, 'member' | 'store'>; owner?: undefined };

export const memberAccount = (userId: string): Account => ({ type: 'member', owner: userId });
