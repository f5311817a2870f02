import { LIMITS, Refusal } from '@ama/contract';
import type { default as makeSharp, Sharp } from 'sharp';

const FORMATS = ['jpeg', 'png', 'webp'];

/** No picture is opened twice, so sharp's cache would only hold memory, and members' documents. */
export async function loadSharp(): Promise<typeof makeSharp> {
  const { default: sharp } = await import('sharp');
  sharp.cache(false);
  return sharp;
}

/** Checks an upload's kind and size from its header, then hands it, upright, to `render`. */
export async function readImage<Result>(
  upload: Buffer,
  render: (image: Sharp) => Promise<Result>,
): Promise<Result> {
  const sharp = await loadSharp();
  try {
    const { format, width, height } = await sharp(upload, { limitInputPixels: false }).metadata();
    if (!FORMATS.includes(format)) throw new Refusal('image_unreadable');
    if (upload.length > LIMITS.imageBytes || width * height > LIMITS.imagePixels) {
      throw new Refusal('image_too_large');
    }
    return await render(sharp(upload).autoOrient());
  } catch (thrown) {
    throw thrown instanceof Refusal ? thrown : new Refusal('image_unreadable');
  }
}
