import { Refusal, type Country } from '@ama/contract';
import type { Platform } from '../../platform/platform';
import type { Shop } from '../../providers/ucp/ucp.settings';

export const shopsIn = ({ config }: Platform, country: Country): Shop[] =>
  config.SHOPS.filter((shop) => shop.country === country);

export function getShop({ config }: Platform, shopId: string): Shop {
  const shop = config.SHOPS.find(({ id }) => id === shopId);
  if (!shop) throw new Refusal('not_found');
  return shop;
}
