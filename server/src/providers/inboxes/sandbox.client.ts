import {
  CALENDAR_ADD_CALL,
  CALENDAR_LIST_CALL,
  CHAT_MEMBERSHIP_CALL,
  CHAT_POLL_CALL,
  CHAT_SEND_CALL,
  MAIL_FETCH_CALL,
  MAIL_SEND_CALL,
  SANDBOX_ASSISTANT_ACCOUNT,
} from '@ama/contract';
import type { Platform } from '../../platform/platform';
import { callPartner } from '../partner/partner.client';
import type { Calendar } from './calendar/calendar';
import { InboxFault, type FaultReason } from './fault';
import { MAILS_PER_FETCH, type Mailbox } from './mail/mailbox';
import type { Messenger } from './messaging/messenger';

/** `silence` is what is known when no answer comes: after a write, the sandbox may have acted. */
async function settle<Answer extends object>(
  call: Promise<Answer & { outcome?: 'ok' | FaultReason }>,
  silence: FaultReason = 'unreachable',
): Promise<Answer> {
  const answer = await call.catch(() => Promise.reject(new InboxFault(silence)));
  if (answer.outcome && answer.outcome !== 'ok') throw new InboxFault(answer.outcome);
  return answer;
}

export const createSandboxMailbox = (platform: Platform): Mailbox => ({
  async fetchNew({ accessToken }, cursor, since) {
    const after = cursor === null ? null : Number(cursor);
    const asked = { accessToken, after, since: since.toISOString(), limit: MAILS_PER_FETCH };
    const answer = await settle(callPartner(platform, MAIL_FETCH_CALL, asked));
    const { readMail } = await import('./mail/mime');
    const mails = answer.mails.map(({ uid, sourceBase64, receivedAt }) =>
      readMail(String(uid), Buffer.from(sourceBase64, 'base64'), new Date(receivedAt)),
    );
    return {
      mails: (await Promise.all(mails)).filter((mail) => mail !== null),
      cursor: String(answer.cursor),
    };
  },
  async send({ account, accessToken }, mail) {
    const { writeMail } = await import('./mail/mime');
    const source = (await writeMail(account, mail)).toString();
    await settle(
      callPartner(platform, MAIL_SEND_CALL, { accessToken, ...mail, source }),
      'unconfirmed',
    );
  },
});

export const createSandboxCalendar = (platform: Platform): Calendar => ({
  async list({ accessToken }, window) {
    const { objects } = await settle(callPartner(platform, CALENDAR_LIST_CALL, { accessToken }));
    return (await import('./calendar/icalendar')).readEvents(objects, window);
  },
  async add({ accessToken }, event) {
    const source = (await import('./calendar/icalendar')).writeEvent(event);
    const asked = { accessToken, ...event, startsAt: event.startsAt.toISOString(), source };
    await settle(callPartner(platform, CALENDAR_ADD_CALL, asked), 'unconfirmed');
  },
});

export function createSandboxMessenger(platform: Platform): Messenger {
  async function setJoined(roomId: string, isJoined: boolean): Promise<void> {
    await settle(callPartner(platform, CHAT_MEMBERSHIP_CALL, { roomId, isJoined }));
  }
  return {
    account: SANDBOX_ASSISTANT_ACCOUNT,
    poll: (cursor) => settle(callPartner(platform, CHAT_POLL_CALL, { cursor })),
    join: (roomId) => setJoined(roomId, true),
    leave: (roomId) => setJoined(roomId, false),
    async send(roomId, key, text) {
      await settle(callPartner(platform, CHAT_SEND_CALL, { roomId, key, text }), 'unconfirmed');
    },
  };
}
