import { MINUTE_MS, payableCode, readQr, Refusal, type QrPicture } from '@ama/contract';
import { readFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { prepareZXingModule, readBarcodes } from 'zxing-wasm/reader';
import type { Deps } from '../../cards';
import { readImage } from '../../platform/images';
import { takeTry } from '../../platform/throttle';

const PICTURES = { max: 20, windowMs: MINUTE_MS };

/** Most codes read at the first size, which is quick. The second finds a small one in a photo. */
const SIDES_PX = [1400, 4100];

/** Behind a transparent picture, this shows both a black code and a white one. */
const GREY = '#909090';

let decoderLoaded: Promise<unknown> | undefined;

/** Left alone, the decoder would fetch its WebAssembly from a CDN. */
async function loadDecoder(): Promise<unknown> {
  const path = createRequire(import.meta.url).resolve('zxing-wasm/reader/zxing_reader.wasm');
  const wasmBinary = new Uint8Array(await readFile(path)).buffer;
  return prepareZXingModule({ overrides: { wasmBinary }, fireImmediately: true });
}

async function textsIn(upload: Buffer): Promise<string[]> {
  await (decoderLoaded ??= loadDecoder());
  for (const side of SIDES_PX) {
    const { data, info } = await readImage(upload, (image) =>
      image
        .resize(side, side, { fit: 'inside', withoutEnlargement: true })
        .flatten({ background: GREY })
        .toColourspace('srgb')
        .ensureAlpha()
        .raw()
        .toBuffer({ resolveWithObject: true }),
    );
    const { width, height } = info;
    const pixels = {
      data: new Uint8ClampedArray(data.buffer, data.byteOffset, data.length),
      width,
      height,
    };
    const codes = await readBarcodes(pixels, { formats: ['QRCode'], textMode: 'Plain' });
    if (codes.length > 0 || Math.max(width, height) < side) return codes.map(({ text }) => text);
  }
  return [];
}

/** Answers only with a payable code, so that other text in a picture never passes for a request. */
export async function readPicture(deps: Deps, userId: string, upload: Buffer): Promise<QrPicture> {
  if (!(await takeTry(deps, `picture:${userId}`, PICTURES))) throw new Refusal('too_many_pictures');
  const texts = await textsIn(upload);
  if (texts.length === 0) throw new Refusal('qr_not_in_picture');
  const payable = texts.filter((text) => readQr(text).supported);
  return { payload: payableCode((payable.length > 0 ? payable : texts).join(' ')).payload };
}
