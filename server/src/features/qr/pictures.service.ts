import { MINUTE_MS, payableCode, readQr, Refusal, type QrPicture } from '@ama/contract';
import type { Deps } from '../../cards';
import { readImage } from '../../platform/images';
import { takeTry } from '../../platform/throttle';
import { readCodes } from './decoder';

const PICTURES = { max: 20, windowMs: MINUTE_MS };

/** Most codes read at the first size, which is quick. The second finds a small one in a photo. */
const SIDES_PX = [1400, 4100];

/** Behind a transparent picture, this shows both a black code and a white one. */
const GREY = '#909090';

async function textsIn(upload: Buffer): Promise<string[]> {
  for (const side of SIDES_PX) {
    const picture = await readImage(upload, (image) =>
      image
        .resize(side, side, { fit: 'inside', withoutEnlargement: true })
        .flatten({ background: GREY })
        .toColourspace('b-w')
        .raw()
        .toBuffer({ resolveWithObject: true }),
    );
    const texts = await readCodes(picture);
    if (texts.length > 0 || Math.max(picture.info.width, picture.info.height) < side) return texts;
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
