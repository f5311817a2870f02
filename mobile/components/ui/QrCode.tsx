import type { ReactElement } from 'react';
import { View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';

interface QrCodeProps {
  value: string;
  label: string;
  size?: number;
}

/** Black on white in both themes, since many scanners cannot read an inverted code. */
export function QrCode({ value, label, size = 200 }: QrCodeProps): ReactElement {
  return (
    <View role="img" aria-label={label} className="self-center rounded-xl bg-white p-4">
      <QRCode value={value} size={size} />
    </View>
  );
}
