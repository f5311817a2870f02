import type { Catalogue } from './entry';

export const INVEST_ERRORS = {} satisfies Catalogue;
