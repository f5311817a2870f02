import { HOUR_MS, type EventTime } from '@ama/contract';
import { useTranslation } from 'react-i18next';
import { useFormat } from './useFormat';

export function useEventTime(): (
  event: Omit<EventTime, 'isAllDay'> & Partial<EventTime>,
) => string {
  const { t } = useTranslation();
  const format = useFormat();
  return ({ startsAt, endsAt, isAllDay }) => {
    if (!isAllDay) return `${format.dateTime(startsAt)} – ${format.time(endsAt)}`;
    // Noon keeps the date right for someone who has travelled since they linked the calendar.
    const noon = new Date(Date.parse(startsAt) + 12 * HOUR_MS).toISOString();
    return t('alerts.allDay', { date: format.date(noon) });
  };
}
