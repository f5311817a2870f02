import type { ChatMessage } from '@ama/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type LayoutChangeEvent } from 'react-native';
import { ThreadCard, type ThreadPlace } from '@/components/cards/ThreadCard';
import { IconButton } from '@/components/ui/IconButton';
import { useCopy } from '@/hooks/useCopy';
import { ProductsAttachment } from './attachments/ProductsAttachment';
import { SourcesAttachment } from './attachments/SourcesAttachment';
import { AssistantBubble, MemberBubble } from './Bubble';
import { ChipRow } from './ChipRow';
import { Steps } from './Steps';

interface MessageRowProps extends ThreadPlace {
  message: ChatMessage;
  hasCard: boolean;
  isLatest: boolean;
}

export function MessageRow({
  message,
  hasCard,
  isLatest,
  viewportHeight,
  onPresent,
}: MessageRowProps): ReactElement {
  const { t } = useTranslation();
  const copy = useCopy();
  const { role, text, isMarkdown, steps, attachment, cardId, chips } = message;

  function onLayout({ nativeEvent }: LayoutChangeEvent): void {
    if (attachment && !cardId) onPresent?.(0, nativeEvent.layout.height > viewportHeight);
  }

  if (role === 'user') return <MemberBubble text={text} />;
  return (
    <View className="gap-2" onLayout={onLayout}>
      <Steps steps={steps} />
      {text !== '' && (
        <View className="flex-row items-end">
          <AssistantBubble text={text} isMarkdown={isMarkdown} />
          {(isMarkdown || (isLatest && !cardId)) && (
            <IconButton
              icon="copy-outline"
              size={16}
              color="muted"
              label={t('chat.copy')}
              onPress={() => copy(text)}
            />
          )}
        </View>
      )}
      {attachment?.type === 'products' && <ProductsAttachment attachment={attachment} />}
      {attachment?.type === 'sources' && <SourcesAttachment attachment={attachment} />}
      {hasCard && !!cardId && (
        <ThreadCard cardId={cardId} viewportHeight={viewportHeight} onPresent={onPresent} />
      )}
      {/* An answer to an old question would be read as an answer to the present one. */}
      <ChipRow chips={isLatest ? chips : chips.filter((chip) => 'href' in chip)} />
    </View>
  );
}
