import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, Modal, Pressable, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { QueryView } from '@/components/ui/QueryView';
import { OfflineBanner, SandboxLabel } from '@/components/ui/StatusStrips';
import { Toast } from '@/components/ui/Toast';
import { COLUMN_WIDTH } from '@/constants/theme';
import { useCard } from '@/hooks/useCard';
import { closeCard } from '@/store/sheet.store';
import { SheetCard } from './SheetCard';

const SLIDE = { duration: 240 };

// The library's own handle and background announce themselves as sliders, in English.
const Handle = (): ReactElement => (
  <View className="items-center rounded-t-3xl bg-card pb-1 pt-2">
    <View className="h-1 w-9 rounded-full bg-line" />
  </View>
);

export default function CardSheet({ cardId }: { cardId: string }): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const sheet = useRef<BottomSheet>(null);
  const query = useCard(cardId);
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={t('card.sheet')}
      onRequestClose={closeCard}
    >
      <Pressable
        aria-hidden
        tabIndex={-1}
        onPress={() => sheet.current?.close()}
        className="absolute inset-0 bg-black/50"
      />
      <KeyboardAvoidingView
        behavior="padding"
        style={{
          flex: 1,
          width: '100%',
          maxWidth: COLUMN_WIDTH,
          alignSelf: 'center',
          paddingTop: insets.top,
        }}
      >
        <SandboxLabel />
        <OfflineBanner />
        <GestureHandlerRootView style={{ flex: 1 }}>
          <Pressable
            aria-hidden
            tabIndex={-1}
            onPress={() => sheet.current?.close()}
            className="absolute inset-0"
          />
          <BottomSheet
            ref={sheet}
            enablePanDownToClose
            accessible={false}
            accessibilityRole="none"
            accessibilityLabel={null}
            topInset={16}
            animationConfigs={SLIDE}
            handleComponent={Handle}
            backgroundComponent={null}
            onClose={closeCard}
          >
            <BottomSheetScrollView keyboardShouldPersistTaps="handled">
              <View className="bg-card" style={{ paddingBottom: insets.bottom + 16 }}>
                <QueryView query={query}>
                  {(card) => <SheetCard card={card} onClose={closeCard} />}
                </QueryView>
              </View>
            </BottomSheetScrollView>
          </BottomSheet>
        </GestureHandlerRootView>
      </KeyboardAvoidingView>
      <Toast />
    </Modal>
  );
}
