import { CameraView } from 'expo-camera';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';

const CORNERS = [
  'left-0 top-0 border-l-4 border-t-4',
  'right-0 top-0 border-r-4 border-t-4',
  'bottom-0 left-0 border-b-4 border-l-4',
  'bottom-0 right-0 border-b-4 border-r-4',
];

/** A code counts again only after it has been out of sight for this long. */
const OUT_OF_SIGHT_MS = 2000;

interface ViewfinderProps {
  isPaused: boolean;
  onCode: (text: string) => void;
  onUnavailable: () => void;
}

/** The camera reports a code many times a second; this passes each showing on once. */
function useEachCodeOnce({ isPaused, onCode }: ViewfinderProps): (scan: { data: string }) => void {
  const last = useRef({ text: '', seenAtMs: 0 });
  // In a browser the camera keeps the first handler that it is given.
  const props = useRef({ isPaused, onCode });
  useEffect(() => {
    props.current = { isPaused, onCode };
  });
  return ({ data: text }) => {
    const isSame = text === last.current.text;
    const isNew = !isSame || Date.now() - last.current.seenAtMs > OUT_OF_SIGHT_MS;
    if (props.current.isPaused && !isSame) return;
    last.current = { text, seenAtMs: Date.now() };
    if (!isNew || props.current.isPaused) return;
    props.current.isPaused = true;
    props.current.onCode(text);
  };
}

export function Viewfinder(props: ViewfinderProps): ReactElement {
  const { t } = useTranslation();
  const [isTorchOn, setIsTorchOn] = useState(false);
  const onScan = useEachCodeOnce(props);
  return (
    <View className="flex-1 overflow-hidden bg-black" testID="viewfinder">
      <CameraView
        style={StyleSheet.absoluteFill}
        facing="back"
        enableTorch={isTorchOn}
        barcodeScannerSettings={{ barcodeTypes: ['qr'] }}
        onBarcodeScanned={onScan}
        onMountError={props.onUnavailable}
      />
      <View className="flex-1 items-end bg-black/60 p-2">
        {Platform.OS !== 'web' && (
          <IconButton
            icon={isTorchOn ? 'flash-off-outline' : 'flash-outline'}
            color="on-accent"
            label={t(isTorchOn ? 'scan.torchOff' : 'scan.torchOn')}
            onPress={() => setIsTorchOn(!isTorchOn)}
          />
        )}
      </View>
      <View className="flex-row">
        <View className="flex-1 bg-black/60" />
        <View className="h-60 w-60">
          {CORNERS.map((corner) => (
            <View key={corner} className={`absolute h-10 w-10 border-white ${corner}`} />
          ))}
        </View>
        <View className="flex-1 bg-black/60" />
      </View>
      <View className="grow basis-8 bg-black/60 px-6 pt-3">
        <Text tone="on-accent" className="text-center">
          {t('scan.aim')}
        </Text>
      </View>
    </View>
  );
}
