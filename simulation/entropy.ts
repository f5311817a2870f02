import crypto from 'node:crypto';
import { syncBuiltinESMExports } from 'node:module';

const UUID_V4 = /^(.{8})(.{4}).(.{3}).(.{3})(.{12})$/;

/**
 * Makes every id, code and secret in this process follow from the seed. Call it before loading the
 * product, since libraries keep their own references to these functions.
 */
export function seedEntropy(seed: number): void {
  const key = crypto.createHash('sha256').update(`entropy ${seed}`).digest();
  const stream = crypto.createCipheriv('aes-256-ctr', key, Buffer.alloc(16));
  const randomBytes = (size: number): Buffer => stream.update(Buffer.alloc(size));

  Object.assign(crypto, {
    randomBytes,
    randomUUID: () => randomBytes(16).toString('hex').replace(UUID_V4, '$1-$2-4$3-8$4-$5'),
    randomFillSync(view: NodeJS.ArrayBufferView) {
      Buffer.from(view.buffer, view.byteOffset).set(randomBytes(view.byteLength));
      return view;
    },
    randomInt(first: number, second?: number) {
      const [least, limit] = second === undefined ? [0, first] : [first, second];
      return least + (randomBytes(6).readUIntBE(0, 6) % (limit - least));
    },
  });
  syncBuiltinESMExports();
  // A version 7 id begins with the wall clock's time. Within one millisecond it counts up.
  Date.now = () => Date.UTC(2027, 0);
  // Caches age by this one, and would otherwise miss more often on a slower machine.
  performance.now = () => 1;
}
