import { MINUTE_MS, type Country } from '@ama/contract';
import type { Page } from '@playwright/test';
import { expect, expectAccessible, test, type Member } from './fixtures';

test.use({ permissions: ['clipboard-read', 'clipboard-write'] });

/** From the Top up screen to its instructions. */
async function topUp(page: Page, member: Member, amount: string): Promise<void> {
  await page.getByRole('button', { name: 'Top up', exact: true }).click();
  await page.getByLabel('Amount', { exact: true }).fill(amount);
  await page.getByRole('button', { name: 'Review top-up' }).click();
  await member.approve(member.sheet);
  await expect(page.getByRole('button', { name: 'Copy Exact amount' })).toBeVisible();
}

const topupIdOn = (page: Page): string => page.url().split('/').at(-1) ?? '';

async function expectCredited(page: Page, member: Member, usd: string): Promise<void> {
  await expect(page.getByText(`${usd} added to your balance`)).toBeVisible();
  await page.getByRole('button', { name: 'Done' }).click();
  await expect(member.balance).toHaveText(usd);
  await expect(member.reply).toContainText(`I added ${usd}`);
}

const RAILS: [name: string, Country, amount: string, field: string, shape: RegExp][] = [
  ['Bre-B', 'CO', '79010', 'key', /^@ama\d+$/],
  ['the Bolivian QR', 'BO', '186,40', 'beneficiary', /Ai Money/],
  ['an Argentine transfer', 'AR', '29300', 'cbu', /^\d{22}$/],
  ['a US transfer', 'US', '20', 'routingNumber', /^\d{9}$/],
];

test.describe('top-ups', { tag: '@topup' }, () => {
  test('by Pix, from chat, paid on the sandbox’s page', async ({ page, demoMember }) => {
    const member = await demoMember({ country: 'BR', balanceUsd: '0' });
    await member.say('top up R$108.40');
    await expect(member.card.getByTestId('card-pay')).toHaveText('R$108.40');
    await expect(member.card.getByTestId('card-receives')).toHaveText('US$20.00');
    await member.approve(member.card);

    await page.getByRole('button', { name: 'Copy Pix copy-and-paste code' }).click();
    expect(await page.evaluate(() => navigator.clipboard.readText())).toContain('br.gov.bcb.pix');
    await page.reload();
    await expect(page.getByRole('img', { name: /QR code/ })).toBeVisible();
    await expect(page.getByText(/(29:\d\d|30:00) left/)).toBeVisible();
    await expectAccessible(page);

    const opening = page.context().waitForEvent('page');
    await page.getByRole('button', { name: 'Pay it in the sandbox bank' }).click();
    const bank = await opening;
    await bank.getByRole('button', { name: 'Pay exactly' }).first().click();
    await page.bringToFront();
    await expectCredited(page, member, 'US$20.00');
  });

  test('by SPEI, from a payment that was short, and back to it', async ({
    page,
    demoMember,
    product,
  }) => {
    const member = await demoMember({ country: 'MX', balanceUsd: '10' });
    await member.say('send 50 dollars to Carlos');
    await member.card.getByRole('button', { name: 'Top up' }).click();
    await expect(page.getByLabel('Amount', { exact: true })).toHaveValue('');
    await page.getByRole('button', { name: 'Cover the payment: US$40.00' }).click();
    await page.getByRole('button', { name: 'Review top-up' }).click();
    await member.approve(member.sheet);
    await expect(page.getByTestId('topup-clabe')).toHaveText(/^\d{18}$/);

    await product.control('/topups/pay', { id: topupIdOn(page) });
    await expect(member.sheet).toContainText('Carlos');
    await member.approve(member.sheet);
    await expect(member.sheet).toContainText('Completed');
  });

  test('by Pago Móvil, with “I paid”', async ({ page, demoMember, product }) => {
    const member = await demoMember({ country: 'VE', balanceUsd: '0' });
    await topUp(page, member, '6205');
    const { ids } = await product.control<{ ids: string[] }>('/topups/pay', {
      id: topupIdOn(page),
    });
    await page.getByLabel('Bank reference').fill('00000001');
    await page.getByRole('button', { name: 'I paid' }).click();
    await expect(page.getByText(/shows no payment/)).toBeVisible();
    await page.getByLabel('Bank reference').fill(ids[0]?.slice(-6) ?? '');
    await page.getByRole('button', { name: 'I paid' }).click();
    await expectCredited(page, member, 'US$20.00');
  });

  for (const [name, country, amount, field, shape] of RAILS) {
    test(`by ${name}`, async ({ page, demoMember, product }) => {
      const member = await demoMember({ country, balanceUsd: '0' });
      await topUp(page, member, amount);
      await expect(page.getByTestId(`topup-${field}`)).toHaveText(shape);
      await product.control('/topups/pay', { id: topupIdOn(page) });
      await expectCredited(page, member, 'US$20.00');
    });
  }

  test('expires after 30 minutes, and still credits late money', async ({
    page,
    demoMember,
    product,
  }) => {
    const member = await demoMember({ country: 'MX', balanceUsd: '0' });
    await topUp(page, member, '367.40');
    await product.control('/clock/advance', { ms: 30 * MINUTE_MS });
    await expect(page.getByText('This top-up has expired')).toBeVisible();
    await product.control('/topups/pay', { id: topupIdOn(page) });
    await expect(page.getByText(/paid after the quote ended/)).toBeVisible();
    await expectCredited(page, member, 'US$20.00');
  });
});
