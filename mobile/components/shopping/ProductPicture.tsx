import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Picture } from '@/components/ui/Picture';
import { serverUrl } from '@/lib/server-url';

/** The icon shows through until the picture has loaded, and stays if it never does. */
export function ProductPicture({
  path,
  size,
}: {
  path: string | null;
  size: number;
}): ReactElement {
  return (
    <View
      aria-hidden
      style={{ width: size, height: size }}
      className="items-center justify-center overflow-hidden rounded-lg bg-bubble"
    >
      <Icon name="cube-outline" size={size / 3} color="muted" />
      {path !== null && <Picture uri={serverUrl() + path} label="" />}
    </View>
  );
}
