import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Chip } from '@/components/ui/Chip';
import { ErrorNotice } from '@/components/ui/Notice';
import { sendMessage } from '@/lib/chat';
import { useIsOffline } from '@/store/connection.store';
import { dropTurn, type Turn } from '@/store/turns.store';
import { AssistantBubble, MemberBubble } from './Bubble';
import { Steps } from './Steps';
import { Working } from './Working';

/** A message whose reply is being written, or that failed and can be sent again. */
export function TurnRow({
  turn: { requestId, text, steps, streamed, error },
}: {
  turn: Turn;
}): ReactElement {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  return (
    <View className="gap-2">
      <MemberBubble text={text} />
      <Steps steps={steps} isRunning={streamed === ''} />
      {streamed !== '' && <AssistantBubble text={streamed} isMarkdown />}
      {!error && streamed === '' && steps.length === 0 && <Working />}
      <ErrorNotice error={error} />
      {!!error && (
        <View className="flex-row flex-wrap justify-end gap-x-2">
          <Chip
            label={t('chat.discard')}
            icon="trash-outline"
            onPress={() => dropTurn(requestId)}
          />
          <Chip
            label={t('ui.retry')}
            icon="refresh"
            isDisabled={isOffline}
            onPress={() => sendMessage(text, requestId)}
          />
        </View>
      )}
    </View>
  );
}
