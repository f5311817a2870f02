import type { Alert, EventTime, InboxItem } from '@ama/contract';
import type { AlertWithItem } from './alerts.repository';
import type { ItemRow } from './alerts.tables';

const timeOf = ({ occurredAt, endsAt, isAllDay }: ItemRow): EventTime | null =>
  endsAt && { startsAt: occurredAt.toISOString(), endsAt: endsAt.toISOString(), isAllDay };

export const viewItem = (item: ItemRow): InboxItem => ({
  id: item.id,
  source: item.source,
  senderName: item.senderName,
  senderAccount: item.senderAccount,
  title: item.title,
  text: item.text,
  attachments: item.attachments,
  reasons: item.reasons,
  occurredAt: item.occurredAt.toISOString(),
  event: timeOf(item),
});

export const viewAlert = ({ item, ...alert }: AlertWithItem): Alert => ({
  id: alert.id,
  userId: alert.userId,
  source: item.source,
  title: [item.senderName, item.title].filter(Boolean).join(' · '),
  summary: alert.summary,
  refId: item.id,
  reasons: item.reasons,
  event: timeOf(item),
  createdAt: alert.createdAt.toISOString(),
  read: alert.isRead,
});
