import { createSigner } from './createSigner';
import { keepers } from './keepers';

export const signer = createSigner(keepers);

export { UNSUPPORTED_REASON } from './keepers';
export type { KeyRole } from './types';
