import { HOUR_MS, SECOND_MS } from '@ama/contract';
import type { Feature } from '../../feature';
import { afterCommit } from '../../platform/db';
import { alertRoutes } from './alerts.routes';
import {
  collectAccounts,
  collectChats,
  collectSoon,
  forgetOldMessages,
} from './collecting.service';
import { deleteItems } from './inbox.repository';
import { sendReminders } from './reminders.service';

export const alertsFeature: Feature = {
  routes: alertRoutes,
  on: {
    'connection.linked': async (deps, db) => afterCommit(db, () => collectSoon(deps)),
    'connection.revoked': (_, tx, { connectionId }) => deleteItems(tx, connectionId),
  },
  sweeps: [
    { name: 'chats', everyMs: 5 * SECOND_MS, run: collectChats },
    { name: 'mail-and-calendars', everyMs: 10 * SECOND_MS, run: collectAccounts },
    { name: 'reminders', everyMs: 30 * SECOND_MS, run: sendReminders },
    { name: 'old-messages', everyMs: HOUR_MS, run: forgetOldMessages },
  ],
};
