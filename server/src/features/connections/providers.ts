import { Refusal, type ConnectionKind } from '@ama/contract';
import { memo } from '../../platform/memo';
import type { Platform } from '../../platform/platform';
import type { Calendar } from '../../providers/inboxes/calendar/calendar';
import { createCalendar } from '../../providers/inboxes/calendar/calendar.client';
import { createMailbox } from '../../providers/inboxes/mail/mail.client';
import type { Mailbox } from '../../providers/inboxes/mail/mailbox';
import { createMessenger } from '../../providers/inboxes/messaging/matrix.client';
import type { Messenger } from '../../providers/inboxes/messaging/messenger';
import { createOAuthClient, type OAuthClient } from '../../providers/inboxes/oauth.client';
import {
  createSandboxCalendar,
  createSandboxMailbox,
  createSandboxMessenger,
} from '../../providers/inboxes/sandbox.client';

export interface Providers {
  messaging: Messenger;
  email: { oauth: OAuthClient; mailbox: Mailbox };
  calendar: { oauth: OAuthClient; calendar: Calendar };
}

function sandboxProviders(platform: Platform): Partial<Providers> {
  const { APP_MODE, SANDBOX_URL } = platform.config;
  if (APP_MODE !== 'sandbox' || !SANDBOX_URL) return {};
  const oauth = (scope: string): OAuthClient =>
    createOAuthClient(
      { issuer: `${SANDBOX_URL}/oauth`, clientId: 'wallet', clientSecret: 'sandbox', scope },
      platform.fetch,
    );
  return {
    messaging: createSandboxMessenger(platform),
    email: { oauth: oauth('mail'), mailbox: createSandboxMailbox(platform) },
    calendar: { oauth: oauth('calendar'), calendar: createSandboxCalendar(platform) },
  };
}

export const providersOf = memo((platform: Platform): Partial<Providers> => {
  const {
    MATRIX_ACCOUNT: matrix,
    EMAIL_PROVIDER: email,
    CALENDAR_PROVIDER: calendar,
  } = platform.config;
  const { fetch } = platform;
  return {
    ...sandboxProviders(platform),
    ...(matrix && { messaging: createMessenger(matrix, fetch) }),
    ...(email && {
      email: { oauth: createOAuthClient(email, fetch), mailbox: createMailbox(email) },
    }),
    ...(calendar && {
      calendar: {
        oauth: createOAuthClient(calendar, fetch),
        calendar: createCalendar(calendar.calDavUrl, fetch),
      },
    }),
  };
});

export function requireProvider<Kind extends ConnectionKind>(
  platform: Platform,
  kind: Kind,
): Providers[Kind] {
  const provider = providersOf(platform)[kind];
  if (!provider) throw new Refusal('connection_not_offered');
  return provider;
}
