import { execFileSync } from 'node:child_process';
import { mkdirSync, utimesSync, writeFileSync } from 'node:fs';
import { userInfo } from 'node:os';
import { join } from 'node:path';
import { freePort } from '../../../../scripts/ports';
import type { MailSettings } from '../../../src/providers/inboxes/mail/mail.client';
import { call } from '../../client';
import type { Rig } from '../rig';
import { SERVICES_DIR, type Host } from './host';
import type { Oidc } from './oidc';

interface Ports {
  imap: number;
  submission: number;
  relay: number;
}

interface Caught {
  ID: string;
  From: { Address: string };
  To: { Address: string }[];
  Bcc: { Address: string }[] | null;
}

const IS_ROOT = process.getuid?.() === 0;
/** Dovecot will not handle mail as root. */
const OWNER = IS_ROOT ? 'nobody' : userInfo().username;

const tokenCheckConfig = ({ introspectionUrl, settings }: Oidc): string => `
  introspection_mode = post
  introspection_url = ${introspectionUrl}
  client_id = ${settings.clientId}
  client_secret = ${settings.clientSecret}
  username_attribute = sub
  active_attribute = active
  active_value = true
`;

function dovecotConfig(dir: string, ports: Ports): string {
  const group = execFileSync('id', ['-gn', OWNER], { encoding: 'utf8' }).trim();
  return `
    base_dir = ${dir}/run
    state_dir = ${dir}/run
    log_path = /dev/stderr
    listen = 127.0.0.1
    protocols = imap submission
    ssl = no
    disable_plaintext_auth = no
    auth_mechanisms = xoauth2 oauthbearer
    auth_failure_delay = 0
    default_internal_user = ${OWNER}
    default_internal_group = ${group}
    default_login_user = ${OWNER}
    mail_location = maildir:${dir}/mail/%u
    submission_relay_host = 127.0.0.1
    submission_relay_port = ${ports.relay}
    passdb {
      driver = oauth2
      args = ${dir}/oauth2.conf
    }
    userdb {
      driver = static
      args = uid=${OWNER} gid=${group}
    }
    service anvil {
      chroot =
      unix_listener anvil-auth-penalty {
        mode = 0
      }
    }
    service imap-login {
      chroot =
      inet_listener imap {
        port = ${ports.imap}
      }
    }
    service submission-login {
      chroot =
      inet_listener submission {
        port = ${ports.submission}
      }
    }
  `;
}

/** Dovecot checks tokens for both IMAP and SMTP, and relays what is sent to Mailpit. */
export async function startMail(
  host: Host,
  oidc: Oidc,
): Promise<Pick<Rig, 'deliverMails' | 'sentMails'> & { settings: MailSettings }> {
  const ports = { imap: await freePort(), submission: await freePort(), relay: await freePort() };
  const apiPort = await freePort();
  const api = `http://127.0.0.1:${apiPort}/api/v1`;
  const mailDir = join(host.dir, 'mail');
  const handOver = (path: string): unknown => execFileSync('chown', ['-R', OWNER, path]);
  mkdirSync(mailDir);
  handOver(mailDir);
  writeFileSync(join(host.dir, 'oauth2.conf'), tokenCheckConfig(oidc));
  writeFileSync(join(host.dir, 'dovecot.conf'), dovecotConfig(host.dir, ports));
  await host.run(ports.relay, join(SERVICES_DIR, 'mailpit/bin/mailpit'), [
    ...['--listen', `127.0.0.1:${apiPort}`, '--smtp', `127.0.0.1:${ports.relay}`],
    ...['--disable-version-check', '--smtp-disable-rdns'],
  ]);
  await host.run(ports.imap, '/usr/sbin/dovecot', ['-F', '-c', join(host.dir, 'dovecot.conf')]);

  let delivered = 1_000_000_000;
  return {
    settings: {
      imapUrl: `imap://127.0.0.1:${ports.imap}`,
      smtpUrl: `smtp://127.0.0.1:${ports.submission}`,
    },
    async deliverMails(address, mails) {
      for (const folder of ['new', 'cur', 'tmp'])
        mkdirSync(join(mailDir, address, folder), { recursive: true });
      for (const { source, receivedAt } of mails) {
        const file = join(mailDir, address, 'new', `${(delivered += 1)}.test`);
        writeFileSync(file, source);
        utimesSync(file, receivedAt, receivedAt);
      }
      handOver(join(mailDir, address));
    },
    async sentMails(address) {
      const { messages } = (await call<{ messages: Caught[] }>(`${api}/messages`, 'GET')).body;
      const sent = messages
        .filter(({ From }) => From.Address === address)
        .map(async ({ ID, To, Bcc }) => ({
          recipients: [...To, ...(Bcc ?? [])].map(({ Address }) => Address),
          source: (await call<string>(`${api}/message/${ID}/raw`, 'GET')).body,
        }));
      return Promise.all(sent);
    },
  };
}
