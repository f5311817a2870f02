import type { Catalogue } from './entry';

export const BACKOFFICE_ERRORS = {} satisfies Catalogue;
