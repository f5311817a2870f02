import { DAY_MS, MINUTE_MS } from '@ama/contract';
import { addMs } from '../../platform/clock';
import { transact } from '../../platform/db';
import type { Platform } from '../../platform/platform';
import { raiseAlert } from './alerts.service';
import { lockDueReminders, updateItem } from './inbox.repository';

const LAST_CALL_MS = 30 * MINUTE_MS;
const BATCH = 100;

export const firstReminderAt = (startsAt: Date): Date => addMs(startsAt, -DAY_MS);

/** Reminds a day ahead and, unless the event lasts all day, again half an hour ahead. */
export async function sendReminders(deps: Platform): Promise<void> {
  const now = deps.clock.now();
  const sendBatch = (): Promise<number> =>
    transact(deps.db, async (tx) => {
      const due = await lockDueReminders(tx, now, BATCH);
      for (const item of due) {
        const lastCallAt = addMs(item.occurredAt, -LAST_CALL_MS);
        await updateItem(tx, item.id, {
          remindAt: !item.isAllDay && lastCallAt > now ? lastCallAt : null,
        });
        if (item.endsAt && item.endsAt > now) await raiseAlert(deps, tx, item);
      }
      return due.length;
    });
  while ((await sendBatch()) === BATCH);
}
