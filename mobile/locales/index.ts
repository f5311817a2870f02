import enAccess from './en/access.json';
import enApp from './en/app.json';
import enBackoffice from './en/backoffice.json';
import enConnections from './en/connections.json';
import enPayouts from './en/payouts.json';
import enShopping from './en/shopping.json';
import enTopups from './en/topups.json';
import esAccess from './es/access.json';
import esApp from './es/app.json';
import esBackoffice from './es/backoffice.json';
import esConnections from './es/connections.json';
import esPayouts from './es/payouts.json';
import esShopping from './es/shopping.json';
import esTopups from './es/topups.json';
import ptAccess from './pt/access.json';
import ptApp from './pt/app.json';
import ptBackoffice from './pt/backoffice.json';
import ptConnections from './pt/connections.json';
import ptPayouts from './pt/payouts.json';
import ptShopping from './pt/shopping.json';
import ptTopups from './pt/topups.json';

export const STRINGS = {
  en: {
    ...enAccess,
    ...enApp,
    ...enBackoffice,
    ...enConnections,
    ...enPayouts,
    ...enShopping,
    ...enTopups,
  },
  es: {
    ...esAccess,
    ...esApp,
    ...esBackoffice,
    ...esConnections,
    ...esPayouts,
    ...esShopping,
    ...esTopups,
  },
  pt: {
    ...ptAccess,
    ...ptApp,
    ...ptBackoffice,
    ...ptConnections,
    ...ptPayouts,
    ...ptShopping,
    ...ptTopups,
  },
};
