import type { StoreProduct } from '@ama/contract';
import type { ReactElement } from 'react';
import { Image, View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { storePhotoUrl } from '@/services/store.service';

interface ProductPhotoProps {
  product: StoreProduct;
  isLarge?: boolean;
}

export function ProductPhoto({ product: { photoId }, isLarge }: ProductPhotoProps): ReactElement {
  const box = isLarge ? 'h-56 rounded-xl' : 'h-14 w-14 rounded-lg';
  return (
    <View
      aria-hidden
      className={`items-center justify-center overflow-hidden ${photoId ? 'bg-card' : 'bg-tint'} ${box}`}
    >
      {photoId ? (
        <Image
          source={{ uri: storePhotoUrl(photoId) }}
          resizeMode={isLarge ? 'contain' : 'cover'}
          style={{ width: '100%', height: '100%' }}
        />
      ) : (
        <Icon name="cube-outline" size={isLarge ? 64 : 24} color="link" />
      )}
    </View>
  );
}
