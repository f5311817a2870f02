import {
  cardRequestSchema,
  COUNTRIES,
  fromMinor,
  writePixCode,
  type CardRequest,
} from '@ama/contract';
import { orderRequest } from '../server/test/shopping';
import type { Dice } from './dice';
import type { Resident, Town } from './town';

export const SHOP_VARIANTS = { BR: 'aurora-mug-1.black', MX: 'nopal-mug-2.white' };

const SYMBOLS = ['NVDA', 'KO'];

/** Mostly small, and often enough large to meet the daily limit, a review or an empty wallet. */
export function drawAmount(dice: Dice): string {
  const mostCents = dice.chance(12) ? 200_000 : 6000;
  return fromMinor(BigInt(dice.between(100, mostCents)));
}

const pixCode = (amount?: string): string =>
  writePixCode({ key: 'padaria@example.com', name: 'Padaria', city: 'Recife', amount });

function drawFields({ productId }: Town, owner: Resident, dice: Dice, step: number): object {
  const { country } = owner.member.user;
  const amount = dice.chance(3) ? undefined : drawAmount(dice);
  const currency = dice.chance(75) ? 'USD' : COUNTRIES[country].currency;
  const symbol = dice.pick(SYMBOLS);
  const kind = dice.weighted({
    send: 10,
    qrPay: 2,
    topup: 4,
    stockBuy: 2,
    stockSell: 2,
    shop: country in SHOP_VARIANTS ? 2 : 0,
    store: country === 'BO' ? 3 : 0,
    outboundMessage: owner.mailbox ? 3 : 0,
  });
  const fields = {
    send: { recipientId: dice.pick(owner.recipientIds), amount, currency },
    qrPay: dice.chance(50) ? { code: pixCode(amount) } : { code: pixCode(), amount },
    topup: { amount, currency },
    stockBuy: { symbol, amount },
    stockSell: dice.chance(40) ? { symbol, isAll: true } : { symbol, amount },
    shop: orderRequest(country === 'BR' ? SHOP_VARIANTS.BR : SHOP_VARIANTS.MX),
    store: {
      kind: 'order',
      channel: 'store',
      items: [{ productId, quantity: 1 }],
      address: 'Av. Arce 2333',
    },
    outboundMessage: {
      channel: 'email',
      to: 'ana@example.com',
      subject: 'Rent',
      text: `Note ${step}`,
    },
  };
  return { kind, ...fields[kind] };
}

/** Any kind of card, including some that this resident may not have. */
export const drawRequest = (town: Town, owner: Resident, dice: Dice, step: number): CardRequest =>
  cardRequestSchema.parse(drawFields(town, owner, dice, step));

/** Three of these pass the daily limit. */
export const drawLargeSend = (owner: Resident, dice: Dice): CardRequest =>
  cardRequestSchema.parse({
    kind: 'send',
    recipientId: dice.pick(owner.recipientIds),
    amount: `${dice.between(700, 900)}`,
    currency: 'USD',
  });
