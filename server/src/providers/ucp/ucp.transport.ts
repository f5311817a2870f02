import { SECOND_MS } from '@ama/contract';
import type { Platform } from '../../platform/platform';

const TIMEOUT_MS = 5 * SECOND_MS;
const MAX_BYTES = 5 * 1024 * 1024;

/** A shop's whole answer, within a time and a size. It cannot send us anywhere else. */
export async function download(
  { fetch }: Platform,
  url: string,
  request: RequestInit = {},
): Promise<Buffer> {
  const signal = request.signal ?? AbortSignal.timeout(TIMEOUT_MS);
  const response = await fetch(url, { ...request, signal, redirect: 'error' });
  const chunks: Uint8Array[] = [];
  let bytes = 0;
  for await (const chunk of response.body ?? []) {
    bytes += chunk.length;
    if (bytes > MAX_BYTES) throw new Error('The shop’s answer is too large');
    chunks.push(chunk);
  }
  if (!response.ok) throw new Error(`The shop answered ${response.status}`);
  return Buffer.concat(chunks);
}
