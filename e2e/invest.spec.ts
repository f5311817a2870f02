import { DAY_MS, type ThreadPage, type Wallet } from '@ama/contract';
import { expect, expectAccessible, test } from './fixtures';

test(
  'a resident of Brazil gets an explanation and no card',
  { tag: '@check-5' },
  async ({ page, demoMember }) => {
    const member = await demoMember({ country: 'BR' });
    await member.say('buy NVIDIA');
    await expect(member.reply).toContainText('US stocks are not available');
    expect((await member.get<ThreadPage>('/messages')).cards).toEqual([]);
    await page.getByRole('tab', { name: 'Invest' }).click();
    await expect(page.getByText('Stocks are not available to you')).toBeVisible();
  },
);

test(
  'five dollars buy a fraction of a stock, which can be sold',
  { tag: '@check-6' },
  async ({ page, demoMember, product }) => {
    const member = await demoMember({ country: 'MX', balanceUsd: '100' });
    await member.say('buy NVIDIA');
    await expect(member.reply).toContainText('How much, in dollars?');
    await member.say('$5');
    await expect(member.card.getByTestId('card-total')).toHaveText('US$5.00');
    await expect(member.card).toContainText('You do not own the share');
    await member.approve(member.card);
    await expect(member.balance).toHaveText('US$95.00');

    await page.getByRole('tab', { name: 'Invest' }).click();
    await expect(page.getByTestId('holding-NVDA')).toContainText(/0\.02\d+ NVDA/);
    await page.getByLabel('Search stocks').fill('nvid');
    await expectAccessible(page);

    await product.control('/stocks/set', { session: 'closed' });
    await page.getByTestId('stock-NVDA').click();
    await page.getByRole('radio', { name: 'Sell' }).click();
    await page.getByRole('button', { name: 'Sell all' }).click();
    await member.approve(member.sheet);
    await expect(member.sheet).toContainText('Pending until open');
    await expect(member.sheet.getByRole('button', { name: 'Cancel order' })).toBeVisible();
    await product.control('/stocks/set', { session: 'open' });
    await expect(member.sheet).toContainText('Completed');
  },
);

test(
  '$1,000 at 500 bps earns about $0.137 at midnight',
  { tag: '@check-12' },
  async ({ page, demoMember, product }) => {
    const member = await demoMember({ balanceUsd: '1000' });
    await product.control('/clock/advance', { ms: DAY_MS });
    await expect(member.balance).toHaveText('US$1,000.13');
    expect((await member.get<Wallet>('/wallet')).balanceUsd).toBe('1000.136986');
    await page.getByRole('tab', { name: 'Invest' }).click();
    await expect(page.getByText('Variable annual rate')).toBeVisible();
    await expect(page.getByText(/fully backed by a tokenized Treasury-backed asset/)).toBeVisible();
  },
);
