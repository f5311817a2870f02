import type { Attachment } from '@ama/contract';
import type { ReactElement } from 'react';

export function SourcesAttachment(_: {
  attachment: Extract<Attachment, { type: 'sources' }>;
}): ReactElement | null {
  return null;
}
