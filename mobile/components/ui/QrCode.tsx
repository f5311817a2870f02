import { lazy, Suspense, type ReactElement, type Ref } from 'react';
import { View } from 'react-native';
import type Svg from 'react-native-svg';

const Drawing = lazy(() => import('react-native-qrcode-svg'));

interface QrCodeProps {
  value: string;
  label: string;
  size?: number;
  /** The drawing, margin included, to save as a picture. */
  ref?: Ref<Svg>;
}

/** Black on white in both themes, since many scanners cannot read an inverted code. */
export function QrCode({ value, label, size = 232, ref }: QrCodeProps): ReactElement {
  return (
    <View role="img" aria-label={label} className="self-center overflow-hidden rounded-xl">
      <Suspense fallback={<View className="bg-white" style={{ width: size, height: size }} />}>
        <Drawing value={value} size={size} quietZone={24} getRef={ref as (drawing: Svg) => void} />
      </Suspense>
    </View>
  );
}
