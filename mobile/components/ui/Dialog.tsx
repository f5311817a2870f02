import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, ScrollView, View } from 'react-native';
import { Text } from './Text';

interface DialogProps {
  title: string;
  message?: string;
  onClose: () => void;
  children: ReactNode;
}

/** A modal question, open for as long as it is mounted. */
export function Dialog({ title, message, onClose, children }: DialogProps): ReactElement {
  return (
    <Modal
      transparent
      statusBarTranslucent
      animationType="fade"
      aria-label={title}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
        <ScrollView
          className="bg-black/50"
          keyboardShouldPersistTaps="handled"
          contentContainerClassName="grow items-center justify-center p-6"
        >
          <View className="w-full max-w-sm gap-3 rounded-2xl border border-hairline bg-card p-5">
            <Text role="heading" aria-level={2} variant="heading">
              {title}
            </Text>
            {!!message && <Text tone="muted">{message}</Text>}
            {children}
          </View>
        </ScrollView>
      </KeyboardAvoidingView>
    </Modal>
  );
}
