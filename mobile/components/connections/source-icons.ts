import type { ConnectionKind } from '@ama/contract';
import type { IconName } from '@/components/ui/Icon';

export const SOURCE_ICONS: Record<ConnectionKind, IconName> = {
  messaging: 'chatbubbles-outline',
  email: 'mail-outline',
  calendar: 'calendar-outline',
};
