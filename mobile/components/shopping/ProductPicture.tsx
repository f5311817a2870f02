import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { serverUrl } from '@/lib/server-url';

/** The icon shows through until the picture has loaded, and stays if it never does. */
export function ProductPicture({
  path,
  size,
}: {
  path: string | null;
  size: number;
}): ReactElement {
  const square = { width: size, height: size };
  return (
    <View
      aria-hidden
      style={square}
      className="items-center justify-center overflow-hidden rounded-lg bg-bubble"
    >
      <Icon name="cube-outline" size={size / 3} color="muted" />
      {path !== null && (
        <Image source={serverUrl() + path} alt="" style={{ ...square, position: 'absolute' }} />
      )}
    </View>
  );
}
