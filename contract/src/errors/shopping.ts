import type { Catalogue } from './entry';

export const SHOPPING_ERRORS = {} satisfies Catalogue;
