import { router, useIsFocused } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, Platform, View } from 'react-native';
import { PasteForm } from '@/components/qr/PasteForm';
import { Viewfinder } from '@/components/qr/Viewfinder';
import { SandboxLink } from '@/components/topups/SandboxLink';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { ErrorNotice, Notice } from '@/components/ui/Notice';
import { Loading } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { useCameraAccess } from '@/hooks/useCameraAccess';
import { useFormat } from '@/hooks/useFormat';
import { usePayCode } from '@/hooks/usePayCode';
import { pickPicture } from '@/lib/pictures';
import { useIsOffline } from '@/store/connection.store';
import { useSheetStore } from '@/store/sheet.store';

export default function ScanScreen(): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const isOffline = useIsOffline();
  const isFocused = useIsFocused();
  const isSheetOpen = useSheetStore((sheet) => sheet.cardId !== null);
  const { access, giveUp } = useCameraAccess();
  const [wantsToPaste, setWantsToPaste] = useState(false);
  const pay = usePayCode();
  const isPasting = wantsToPaste || access === 'denied';
  const isFromPicture = !!pay.variables && 'pictureUri' in pay.variables;

  async function payPicture(): Promise<void> {
    const pictureUri = await pickPicture();
    if (pictureUri) pay.mutate({ pictureUri });
  }

  function switchInput(): void {
    pay.reset();
    setWantsToPaste(!wantsToPaste);
  }

  return (
    <Screen
      title={t('scan.title')}
      isScrollable={isPasting}
      actions={
        <IconButton
          icon="qr-code-outline"
          label={t('receive.title')}
          onPress={() => router.push('/receive')}
        />
      }
      footer={
        <>
          {(!isPasting || isFromPicture) && <ErrorNotice error={pay.error} />}
          <View className="flex-row flex-wrap gap-2">
            {access !== 'denied' && (
              <Button
                variant="tinted"
                className="grow"
                icon={isPasting ? 'scan-outline' : 'clipboard-outline'}
                label={t(isPasting ? 'scan.useCamera' : 'scan.paste')}
                onPress={switchInput}
              />
            )}
            <Button
              variant="tinted"
              className="grow"
              icon="image-outline"
              label={t('scan.picture')}
              onPress={payPicture}
              isBusy={pay.isPending && isFromPicture}
              isDisabled={isOffline}
            />
          </View>
          <SandboxLink label={t('scan.samples')} panel="samples" />
        </>
      }
    >
      {access === 'denied' && (
        <Notice icon="videocam-off-outline" text={t('scan.denied')}>
          {Platform.OS !== 'web' && (
            <Button
              variant="bare"
              isSmall
              label={t('scan.settings')}
              onPress={() => Linking.openSettings()}
            />
          )}
        </Notice>
      )}
      {isPasting && (
        <PasteForm
          error={pay.error && !isFromPicture ? format.error(pay.error) : undefined}
          isBusy={pay.isPending && !isFromPicture}
          isDisabled={isOffline}
          onCode={(text) => pay.mutate({ text })}
          onEdit={pay.reset}
        />
      )}
      {!isPasting && access === 'asking' && <Loading />}
      {!isPasting && access === 'granted' && isFocused && (
        <Viewfinder
          isPaused={pay.isPending || isSheetOpen || isOffline}
          onCode={(text) => pay.mutate({ text })}
          onUnavailable={giveUp}
        />
      )}
    </Screen>
  );
}
