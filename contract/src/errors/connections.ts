import type { Catalogue } from './entry';

export const CONNECTION_ERRORS = {} satisfies Catalogue;
