import type { ReactElement } from 'react';
import type { PictureProps } from './Picture';

/** A browser caches pictures by itself, so it is spared the download of expo-image. */
export function Picture({ uri, label }: PictureProps): ReactElement {
  return <img src={uri} alt={label} loading="lazy" className="absolute size-full object-cover" />;
}
