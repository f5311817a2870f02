import type { Env } from '../src/config';

/** All that live mode needs, with `providers` as its outside world. The certificate is not real. */
export const liveSettings = (providers: Env): Env => ({
  ...providers,
  APP_MODE: 'live',
  PUBLIC_URL: 'https://wallet.example',
  CONSOLE_URL: 'https://console.wallet.example',
  DATABASE_URL: 'postgres://127.0.0.1:1/wallet',
  METRICS_TOKEN: 'm'.repeat(32),
  PIX_TLS_CERT: '-----BEGIN CERTIFICATE-----',
  PIX_TLS_KEY: '-----BEGIN PRIVATE KEY-----',
});
