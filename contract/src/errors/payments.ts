import type { Catalogue } from './entry';

export const PAYMENT_ERRORS = {} satisfies Catalogue;
