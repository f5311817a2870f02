import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View, type TextInputKeyPressEvent } from 'react-native';
import { Text } from '@/components/ui/Text';
import { useColors } from '@/hooks/useColors';

interface MessageInputProps {
  value: string;
  placeholder: string;
  onChangeText: (text: string) => void;
  onSubmit: () => void;
}

/** Grows with its text up to five lines. Enter sends; in a browser, Shift+Enter breaks the line. */
export function MessageInput({ onSubmit, ...props }: MessageInputProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();

  // A phone reports Enter through `onSubmitEditing`, and its key events carry no `shiftKey`.
  function submitOnEnter(event: TextInputKeyPressEvent): void {
    const { key, shiftKey, isComposing } = event.nativeEvent as Partial<KeyboardEvent>;
    if (key !== 'Enter' || shiftKey !== false || isComposing) return;
    event.preventDefault();
    onSubmit();
  }

  return (
    <View className="max-h-28 flex-1 overflow-hidden rounded-lg bg-bubble">
      {/* An unseen copy of the text gives the box its height on every platform. */}
      <Text aria-hidden numberOfLines={5} className="invisible px-3 py-[11px]">
        {props.value}{' '}
      </Text>
      <TextInput
        multiline
        aria-label={t('chat.message')}
        submitBehavior="submit"
        enterKeyHint="send"
        placeholderTextColor={colors.muted}
        onKeyPress={submitOnEnter}
        onSubmitEditing={onSubmit}
        className="absolute inset-0 rounded-lg bg-bubble px-3 py-[11px] text-base text-ink web:outline-none"
        {...props}
      />
    </View>
  );
}
