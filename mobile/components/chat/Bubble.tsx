import { lazy, Suspense, type ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from '@/components/ui/Text';

function PlainText({ text }: { text: string }): ReactElement {
  return <Text selectable>{text}</Text>;
}

// The renderer is large and only a language model's prose needs it. Offline, plain text serves.
const MarkdownText = lazy(() => import('./MarkdownText').catch(() => ({ default: PlainText })));

export function MemberBubble({ text }: { text: string }): ReactElement {
  return (
    <View
      testID="member-message"
      className="max-w-[80%] self-end rounded-xl rounded-br-sm bg-accent px-4 py-2.5"
    >
      <Text tone="on-accent" selectable>
        {text}
      </Text>
    </View>
  );
}

export function AssistantBubble({
  text,
  isMarkdown,
}: {
  text: string;
  isMarkdown: boolean;
}): ReactElement {
  const plain = <PlainText text={text} />;
  return (
    <View
      testID="assistant-message"
      className="max-w-[90%] shrink self-start rounded-xl rounded-bl-sm bg-bubble px-4 py-2.5"
    >
      {isMarkdown ? (
        <Suspense fallback={plain}>
          <MarkdownText text={text} />
        </Suspense>
      ) : (
        plain
      )}
    </View>
  );
}
