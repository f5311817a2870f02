import type { Attachment } from '@ama/contract';
import type { ReactElement } from 'react';

export function ProductsAttachment(_: {
  attachment: Extract<Attachment, { type: 'products' }>;
}): ReactElement | null {
  return null;
}
