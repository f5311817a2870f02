import Markdown, { createMarkdownIt } from '@ronradtke/react-native-markdown-display';
import type { ReactElement } from 'react';
import { TYPE_SCALE } from '@/constants/theme';
import { useColors } from '@/hooks/useColors';

// A model may repeat what a stranger wrote. An image would call out to their server, and a link
// could hide its address, so both stay text.
const PARSER = createMarkdownIt().disable([
  'image',
  'link',
  'autolink',
  'reference',
  'linkify',
  'fence',
]);

export default function MarkdownText({ text }: { text: string }): ReactElement {
  const colors = useColors();
  const [fontSize, lineHeight] = TYPE_SCALE.base;
  const heading = { fontSize: TYPE_SCALE.lg[0], fontWeight: '600' } as const;
  const inset = { backgroundColor: colors.card, borderColor: colors.line };
  return (
    <Markdown
      markdownit={PARSER}
      style={{
        body: { color: colors.ink, fontSize, lineHeight, gap: 8 },
        paragraph: { marginTop: 0, marginBottom: 0 },
        heading1: heading,
        heading2: heading,
        heading3: heading,
        blockquote: inset,
        code_inline: { ...inset, padding: 0 },
        code_block: inset,
        bullet_list_content: { flexBasis: 'auto' },
        ordered_list_content: { flexBasis: 'auto' },
      }}
    >
      {text}
    </Markdown>
  );
}
