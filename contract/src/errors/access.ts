import type { Catalogue } from './entry';

export const ACCESS_ERRORS = {} satisfies Catalogue;
