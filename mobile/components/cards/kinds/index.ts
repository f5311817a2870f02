import type { Card } from '@ama/contract';
import type { KindView } from './kind-view';
import { outboundView } from './outbound';
import { qrPayView } from './qrPay';
import { sendView } from './send';
import { shopOrderView } from './shopOrder';
import { stockBuyView } from './stockBuy';
import { stockSellView } from './stockSell';
import { storeOrderView } from './storeOrder';
import { topupView } from './topup';

const VIEWS = {
  send: sendView,
  qrPay: qrPayView,
  topup: topupView,
  stockBuy: stockBuyView,
  stockSell: stockSellView,
  shop: shopOrderView,
  store: storeOrderView,
  outboundMessage: outboundView,
};

// A card's terms are always of its payload's kind, which the types cannot say.
export const viewOf = ({ payload }: Card): KindView =>
  VIEWS[payload.kind === 'order' ? payload.channel : payload.kind] as KindView;
