import { z } from 'zod';
import { control, type Part } from '../shell/part';
import { inboxesOf, nudgeServer } from './accounts';
import { serveCalendar } from './calendar';
import { serveChats } from './chats';
import { serveConsent } from './consent';
import { serveMail } from './mail';
import { inboxesPanel } from './panel';
import { serveSearch } from './search';

export const inboxesPart: Part = {
  id: 'inboxes',
  title: 'Inboxes',
  panel: inboxesPanel,
  routes(app, sandbox) {
    for (const serve of [serveConsent, serveMail, serveCalendar, serveChats, serveSearch])
      serve(app, sandbox);

    control(
      app,
      '/inboxes/revoke',
      z.object({ address: z.string(), scope: z.string() }),
      ({ address, scope }) => {
        const inboxes = inboxesOf(sandbox);
        inboxes.grants = inboxes.grants.filter(
          (grant) => grant.address !== address || grant.scope !== scope,
        );
        return nudgeServer(sandbox);
      },
    );

    control(
      app,
      '/inboxes/outage',
      z.object({ isDown: z.boolean().or(z.stringbool()) }),
      ({ isDown }) => {
        inboxesOf(sandbox).isDown = isDown;
        return nudgeServer(sandbox);
      },
    );

    control(app, '/inboxes/inspect', z.object({ account: z.string() }), ({ account }) => {
      const { sent, grants, rooms } = inboxesOf(sandbox);
      return {
        sent: sent.filter((each) => each.account === account),
        grants: grants.filter(({ address }) => address === account),
        rooms: rooms.filter(({ owner }) => owner === account),
      };
    });
  },
};
