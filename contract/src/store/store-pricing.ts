import { fromMinor, toMinor } from '../money';
import { FEE_BPS, priceDollars, type Figures } from '../pricing';
import type { StoreItem } from './store-order.card';

type Line = Pick<StoreItem, 'quantity' | 'unitPriceUsd'>;

export const lineCents = ({ quantity, unitPriceUsd }: Line): bigint =>
  BigInt(quantity) * toMinor(unitPriceUsd);

/** The cart's preview and the card's terms, so that the two cannot differ. */
export function priceStoreOrder(
  lines: Line[],
  shippingUsd: string,
): Figures & { priceUsd: string; shippingUsd: string } {
  const priceCents = lines.reduce((sum, line) => sum + lineCents(line), 0n);
  const figures = priceDollars(fromMinor(priceCents + toMinor(shippingUsd)), FEE_BPS.store);
  return { ...figures, priceUsd: fromMinor(priceCents), shippingUsd };
}
