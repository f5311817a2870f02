import type { IdentityPhoto } from '@ama/contract';
import { CameraView } from 'expo-camera';
import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { DialogButtons } from '@/components/access/DialogButtons';
import { Dialog } from '@/components/ui/Dialog';

interface PhotoCameraProps {
  photo: IdentityPhoto;
  onTaken: (uri: string) => void;
  onUnavailable: () => void;
  onClose: () => void;
}

export function PhotoCamera(props: PhotoCameraProps): ReactElement {
  const { photo, onTaken, onUnavailable, onClose } = props;
  const { t } = useTranslation();
  const camera = useRef<CameraView>(null);
  const [isReady, setIsReady] = useState(false);

  function take(): void {
    setIsReady(false);
    camera.current?.takePictureAsync().then(({ uri }) => onTaken(uri), onUnavailable);
  }

  return (
    <Dialog title={t(`identity.${photo}`)} message={t(`identity.${photo}Hint`)} onClose={onClose}>
      <View className="aspect-[3/4] overflow-hidden rounded-lg bg-black">
        <CameraView
          ref={camera}
          style={{ flex: 1 }}
          facing={photo === 'selfie' ? 'front' : 'back'}
          onCameraReady={() => setIsReady(true)}
          onMountError={onUnavailable}
        />
      </View>
      <DialogButtons
        label={t('identity.take')}
        isBusy={!isReady}
        onConfirm={take}
        onCancel={onClose}
      />
    </Dialog>
  );
}
