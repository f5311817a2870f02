import { Refusal } from '@ama/contract';
import { LRUCache } from 'lru-cache';
import { readImage } from '../../platform/images';
import { memo } from '../../platform/memo';
import type { Platform } from '../../platform/platform';
import { isSameSecret } from '../../platform/secrets';
import { belongsTo, type Shop } from '../../providers/ucp/ucp.settings';
import { download } from '../../providers/ucp/ucp.transport';

export const PICTURE_PATH = '/shop-pictures';
const SIDE_PIXELS = 240;
const CACHE_BYTES = 16 * 1024 * 1024;

const stampOf = ({ secrets }: Platform, source: string): string => secrets.stamp('picture', source);

/**
 * Where the app gets a shop's picture, so that the shop never sees who is looking. The stamp keeps
 * the route from fetching anything that a configured shop did not list on its own origins.
 */
export function picturePath(
  platform: Platform,
  shop: Shop,
  source: string | undefined,
): string | null {
  if (!source || !belongsTo(shop, source)) return null;
  return `${PICTURE_PATH}?${new URLSearchParams({ source, stamp: stampOf(platform, source) })}`;
}

const cacheOf = memo(
  (platform: Platform) =>
    new LRUCache<string, Buffer>({
      maxSize: CACHE_BYTES,
      sizeCalculation: (picture): number => picture.length,
      fetchMethod: async (source): Promise<Buffer> =>
        readImage(await download(platform, source), (image) =>
          image
            .resize(SIDE_PIXELS, SIDE_PIXELS, { fit: 'contain', background: 'white' })
            .webp()
            .toBuffer(),
        ),
    }),
);

/** A small WebP drawn anew, so that none of the shop's own bytes reach the app. */
export async function getPicture(
  platform: Platform,
  source: string,
  stamp: string,
): Promise<Buffer> {
  const isOurs = isSameSecret(stamp, stampOf(platform, source));
  const picture =
    isOurs &&
    (await cacheOf(platform)
      .fetch(source)
      .catch(() => undefined));
  if (!picture) throw new Refusal('not_found');
  return picture;
}
