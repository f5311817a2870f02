import type { Feature } from './feature';
import { activityFeature } from './features/activity/activity.feature';
import { addressesFeature } from './features/addresses/addresses.feature';
import { alertsFeature } from './features/alerts/alerts.feature';
import { auditFeature } from './features/audit/audit.feature';
import { authFeature } from './features/auth/auth.feature';
import { chatFeature } from './features/chat/chat.feature';
import { communityFeature } from './features/community/community.feature';
import { complianceFeature } from './features/compliance/compliance.feature';
import { connectionsFeature } from './features/connections/connections.feature';
import { demoFeature } from './features/demo/demo.feature';
import { devicesFeature } from './features/devices/devices.feature';
import { identityFeature } from './features/identity/identity.feature';
import { interestFeature } from './features/interest/interest.feature';
import { operatorsFeature } from './features/operators/operators.feature';
import { outboundFeature } from './features/outbound/outbound.feature';
import { profileFeature } from './features/profile/profile.feature';
import { qrFeature } from './features/qr/qr.feature';
import { receiptsFeature } from './features/receipts/receipts.feature';
import { recipientsFeature } from './features/recipients/recipients.feature';
import { sendFeature } from './features/send/send.feature';
import { shoppingFeature } from './features/shopping/shopping.feature';
import { showcaseFeature } from './features/showcase/showcase.feature';
import { stocksFeature } from './features/stocks/stocks.feature';
import { storeFeature } from './features/store/store.feature';
import { topupsFeature } from './features/topups/topups.feature';
import { walletFeature } from './features/wallet/wallet.feature';

/** Listeners and start-up steps run in this order. */
export const FEATURES: Feature[] = [
  authFeature,
  identityFeature,
  devicesFeature,
  profileFeature,
  demoFeature,
  walletFeature,
  chatFeature,
  recipientsFeature,
  sendFeature,
  qrFeature,
  receiptsFeature,
  topupsFeature,
  addressesFeature,
  shoppingFeature,
  stocksFeature,
  interestFeature,
  storeFeature,
  activityFeature,
  communityFeature,
  connectionsFeature,
  alertsFeature,
  outboundFeature,
  complianceFeature,
  auditFeature,
  operatorsFeature,
  showcaseFeature,
];
