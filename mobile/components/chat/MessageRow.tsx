import type { ChatMessage } from '@ama/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ThreadCard } from '@/components/cards/ThreadCard';
import { IconButton } from '@/components/ui/IconButton';
import { useCopy } from '@/hooks/useCopy';
import { ProductsAttachment } from './attachments/ProductsAttachment';
import { SourcesAttachment } from './attachments/SourcesAttachment';
import { AssistantBubble, MemberBubble } from './Bubble';
import { ChipRow } from './ChipRow';
import { Steps } from './Steps';

interface MessageRowProps {
  message: ChatMessage;
  hasCard: boolean;
  isLatest: boolean;
}

export function MessageRow({ message, hasCard, isLatest }: MessageRowProps): ReactElement {
  const { t } = useTranslation();
  const copy = useCopy();
  const { role, text, isMarkdown, steps, attachment, cardId, chips } = message;
  if (role === 'user') return <MemberBubble text={text} />;
  return (
    <View className="gap-2">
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
      {hasCard && !!cardId && <ThreadCard cardId={cardId} />}
      {/* An answer to an old question would be read as an answer to the present one. */}
      <ChipRow chips={isLatest ? chips : chips.filter((chip) => 'href' in chip)} />
    </View>
  );
}
