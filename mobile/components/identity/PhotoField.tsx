import type { IdentityPhoto } from '@ama/contract';
import { useMutation } from '@tanstack/react-query';
import { Camera } from 'expo-camera';
import { useState, type ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { ErrorNotice, Notice } from '@/components/ui/Notice';
import { Panel } from '@/components/ui/Panel';
import { Picture } from '@/components/ui/Picture';
import { Text } from '@/components/ui/Text';
import { useFieldError } from '@/hooks/useFieldError';
import { toUploadable } from '@/lib/identity-photos';
import { pickPicture } from '@/lib/pictures';
import type { IdentityControl } from './BirthDateField';
import { PhotoCamera } from './PhotoCamera';

const ICONS = { idPhoto: 'id-card-outline', selfie: 'person-outline' } as const;
const THUMBNAIL = { width: 64, height: 64 };

interface PhotoFieldProps {
  control: IdentityControl;
  photo: IdentityPhoto;
}

export function PhotoField({ control, photo }: PhotoFieldProps): ReactElement {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name: photo });
  const error = useFieldError(fieldState.error, field.value);
  const [camera, setCamera] = useState<'closed' | 'open' | 'unavailable'>('closed');
  const attach = useMutation({
    async mutationFn(taken?: string) {
      setCamera('closed');
      const uri = taken ?? (await pickPicture());
      if (uri) field.onChange(await toUploadable(uri));
    },
  });

  async function openCamera(): Promise<void> {
    const { granted } = await Camera.requestCameraPermissionsAsync();
    setCamera(granted ? 'open' : 'unavailable');
  }

  return (
    <Panel role="group" aria-label={t(`identity.${photo}`)}>
      <View className="flex-row items-center gap-3">
        <View
          style={THUMBNAIL}
          className="items-center justify-center overflow-hidden rounded-lg bg-bubble"
        >
          {field.value ? (
            <Picture uri={field.value} label={t('identity.photoAdded')} />
          ) : (
            <Icon name={ICONS[photo]} size={28} color="muted" />
          )}
        </View>
        <View className="flex-1">
          <Text variant="strong">{t(`identity.${photo}`)}</Text>
          <Text
            variant="detail"
            tone={error ? 'error' : 'muted'}
            role={error ? 'alert' : undefined}
          >
            {error ?? t(`identity.${photo}Hint`)}
          </Text>
        </View>
      </View>
      {camera === 'unavailable' && <Notice tone="warning" text={t('identity.noCamera')} />}
      <ErrorNotice error={attach.error} />
      <View className="flex-row flex-wrap gap-2">
        <Button
          isSmall
          className="grow"
          variant="tinted"
          icon="camera-outline"
          label={t('identity.camera')}
          onPress={openCamera}
        />
        <Button
          isSmall
          className="grow"
          variant="tinted"
          icon="image-outline"
          label={t('identity.file')}
          onPress={() => attach.mutate(undefined)}
        />
      </View>
      {camera === 'open' && (
        <PhotoCamera
          photo={photo}
          onTaken={attach.mutate}
          onUnavailable={() => setCamera('unavailable')}
          onClose={() => setCamera('closed')}
        />
      )}
    </Panel>
  );
}
