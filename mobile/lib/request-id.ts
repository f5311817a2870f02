import { getRandomValues } from 'expo-crypto';
import { v4 } from 'uuid';

/** Names a write, so that sending it again returns the first result. */
export const newRequestId = (): string => v4({ random: getRandomValues(new Uint8Array(16)) });
