import { readRequest, warmUpReader } from '@ama/assistant';
import { CURRENCIES, LANGUAGES } from '@ama/contract';
import { beforeAll, describe, expect, test } from 'vitest';
import { speak, type Phrase } from '../../platform/phrase';
import { askCurrency } from './asking';
import { wishChips } from './doubts';

beforeAll(warmUpReader, 60_000);

describe.each(LANGUAGES)('in %s, a tapped chip reads back as', (language) => {
  const writer = { language, country: 'CO', contacts: [] } as const;
  const tap = (chip?: { label: Phrase; text?: Phrase }) =>
    readRequest(speak(chip?.text ?? chip?.label ?? (() => ''), writer), writer);

  test('its currency and its amount', () => {
    // "Bs" is two currencies, so only a member who lives with one is offered it.
    const money = CURRENCIES.filter((currency) => currency !== 'VES' && currency !== 'BOB').map(
      (currency) => ({ amount: '1500.00', currency }),
    );
    expect(
      money.map(({ amount, currency }) => tap({ label: (voice) => voice.money(amount, currency) })),
    ).toMatchObject(money);
    expect(askCurrency('5', CURRENCIES).chips?.map(tap)).toMatchObject(
      CURRENCIES.map((currency) => ({ currency, doubt: { kind: 'fragment' } })),
    );
  });

  test('its intent', () => {
    const intents = ['send', 'topup', 'qrPay', 'stockBuy', 'stockSell', 'shop', 'reply', 'balance'];
    expect(wishChips(intents).map((chip) => tap(chip).intent)).toEqual(intents);
  });
});
