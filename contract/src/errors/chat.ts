import type { Catalogue } from './entry';

export const CHAT_ERRORS = {} satisfies Catalogue;
