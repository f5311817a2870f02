import { LIMITS } from '@ama/contract';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { useFormat } from '@/hooks/useFormat';
import { sendMessage } from '@/lib/chat';
import { useIsOffline } from '@/store/connection.store';
import { MessageInput } from './MessageInput';
import { PictureButton } from './PictureButton';

export function Composer(): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const isOffline = useIsOffline();
  const [typed, setTyped] = useState('');
  const text = typed.trim();
  const isTooLong = text.length > LIMITS.messageChars;
  const canSend = text !== '' && !isTooLong && !isOffline;

  function send(): void {
    if (!canSend) return;
    void sendMessage(text);
    setTyped('');
  }

  return (
    <View className="gap-1 border-t border-hairline bg-card py-2 pl-1 pr-2">
      {isTooLong && (
        <Text role="alert" variant="detail" tone="error" className="px-3">
          {format.code('message_too_long')}
        </Text>
      )}
      <View className="flex-row items-end gap-1">
        <PictureButton />
        <MessageInput
          value={typed}
          placeholder={t(isOffline ? 'chat.placeholderOffline' : 'chat.placeholder')}
          onChangeText={setTyped}
          onSubmit={send}
        />
        <Pressable
          role="button"
          aria-label={t('chat.send')}
          disabled={!canSend}
          onPress={send}
          className="p-0.5 active:opacity-70"
        >
          <View
            className={`h-10 w-10 items-center justify-center rounded-lg ${canSend ? 'bg-accent' : 'bg-bubble'}`}
          >
            <Icon name="arrow-up" color={canSend ? 'on-accent' : 'muted'} />
          </View>
        </Pressable>
      </View>
    </View>
  );
}
