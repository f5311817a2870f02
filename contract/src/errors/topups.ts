import type { Catalogue } from './entry';

export const TOPUP_ERRORS = {} satisfies Catalogue;
