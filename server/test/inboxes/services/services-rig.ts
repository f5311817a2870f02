import type { Env } from '../../../src/config';
import { CONNECTION_SETTINGS } from '../../../src/features/connections/connections.settings';
import { providersOf, type Providers } from '../../../src/features/connections/providers';
import type { Platform } from '../../../src/platform/platform';
import { z } from 'zod';
import { REDIRECT_URI, type Rig } from '../rig';
import { Host } from './host';
import { startMail } from './mail';
import { consentAtOidc, startOidc } from './oidc';
import { startRadicale } from './radicale';
import { startSynapse, type MatrixChat } from './synapse';

export interface ServicesRig extends Rig {
  /** The settings that point a wallet at these servers. */
  env: Env;
  openChat(): Promise<MatrixChat>;
}

async function startServices(host: Host): Promise<ServicesRig> {
  const oidc = await startOidc(host, REDIRECT_URI);
  const mail = await startMail(host, oidc);
  const radicale = await startRadicale(host, oidc.userInfoUrl);
  const synapse = await startSynapse(host);
  const env = {
    EMAIL_PROVIDER: JSON.stringify({ ...oidc.settings, ...mail.settings }),
    CALENDAR_PROVIDER: JSON.stringify({ ...oidc.settings, calDavUrl: radicale.calDavUrl }),
    MATRIX_ACCOUNT: JSON.stringify(synapse.settings),
  };
  const config = z.object(CONNECTION_SETTINGS).parse(env);
  const providers = providersOf({ config, fetch } as Platform) as Providers;
  return {
    ...mail,
    ...radicale,
    ...synapse,
    env,
    providers,
    consent: consentAtOidc,
    stop: () => host.stop(),
  };
}

/** Real servers on loopback: oidc-provider, Dovecot, Mailpit, Radicale and Synapse. */
export function startServicesRig(): Promise<ServicesRig> {
  const host = new Host();
  return startServices(host).catch((error: unknown) =>
    host.stop().then(() => Promise.reject(error)),
  );
}
