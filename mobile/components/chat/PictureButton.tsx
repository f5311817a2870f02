import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton } from '@/components/ui/IconButton';
import { Spinner } from '@/components/ui/Spinner';
import { useFormat } from '@/hooks/useFormat';
import { sendMessage } from '@/lib/chat';
import { pickPicture } from '@/lib/pictures';
import { readCodeInPicture } from '@/services/qr.service';
import { useIsOffline } from '@/store/connection.store';
import { showToast } from '@/store/overlay.store';

async function sendPicturedCode(): Promise<void> {
  const uri = await pickPicture();
  if (uri) void sendMessage(await readCodeInPicture(uri));
}

export function PictureButton(): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const isOffline = useIsOffline();
  const { mutate, isPending } = useMutation({
    mutationFn: sendPicturedCode,
    onError: (error) => showToast(format.error(error), 'error'),
  });
  return isPending ? (
    <View className="h-11 w-11 items-center justify-center">
      <Spinner />
    </View>
  ) : (
    <IconButton
      icon="image-outline"
      color="muted"
      label={t('chat.picture')}
      isDisabled={isOffline}
      onPress={mutate}
    />
  );
}
