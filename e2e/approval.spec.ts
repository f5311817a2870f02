import type { Card, Page as Rows, ThreadPage, Transaction, Wallet } from '@ama/contract';
import { expect, expectAccessible, test, type Member } from './fixtures';

const storedCard = async (member: Member): Promise<Card | undefined> =>
  (await member.get<ThreadPage>('/messages')).cards[0];

const storedBalance = async (member: Member): Promise<string> =>
  (await member.get<Wallet>('/wallet')).balanceUsd;

test(
  'one message, one tap and one face check pay a contact',
  { tag: '@check-1' },
  async ({ page, demoMember, face }) => {
    const member = await demoMember({ balanceUsd: '100' });
    await expectAccessible(page);
    const checksBefore = face.checks();
    await member.say('send $50 to Ana');

    await expect(member.card.getByTestId('card-amount')).toHaveText('US$50.00');
    await expect(member.card.getByTestId('card-rate')).toHaveText('US$1 = 18.37 MXN');
    await expect(member.card.getByTestId('card-receives')).toHaveText('MX$918.50');
    await expect(member.card.getByTestId('card-fee')).toHaveText('US$0.13');
    await expect(member.card.getByTestId('card-total')).toHaveText('US$50.13');
    await expect(member.card.getByTestId('card-approve')).toBeInViewport({ ratio: 1 });
    await expectAccessible(page);
    await member.approve(member.card);

    await expect(member.card.getByTestId('card-receipt')).toContainText('Reference');
    await expect(member.card).toContainText('Completed');
    await expect(member.balance).toHaveText('US$49.87');
    expect(face.checks() - checksBefore).toBe(1);
  },
);

test(
  'Decline withdraws the card and moves nothing',
  { tag: '@check-2' },
  async ({ page, demoMember }) => {
    const member = await demoMember({ balanceUsd: '100' });
    await member.say('send $50 to Ana');
    await member.card.getByRole('button', { name: 'Open the card' }).click();
    await expect(member.sheet.getByTestId('card-approve')).toBeInViewport({ ratio: 1 });
    await expectAccessible(page);
    await member.sheet.getByRole('button', { name: 'Decline' }).click();

    await expect(member.sheet).toBeHidden();
    await expect(member.card).toContainText('Withdrawn');
    await expect.poll(() => storedCard(member)).toMatchObject({ status: 'withdrawn' });
    const { items } = await member.get<Rows<Transaction>>('/activity');
    expect(items.filter(({ direction }) => direction === 'out')).toEqual([]);
    expect(await storedBalance(member)).toBe('100.000000');
  },
);

test(
  'a card above the balance says so and leads to Top up',
  { tag: '@check-3' },
  async ({ page, demoMember }) => {
    const member = await demoMember({ balanceUsd: '10' });
    await member.say('send $50 to Ana');

    await expect(member.card).toContainText('Insufficient balance. You need US$40.13 more.');
    await expect(member.card.getByRole('button', { name: 'Approve' })).toBeDisabled();
    await member.card.getByRole('button', { name: 'Top up' }).click();
    await expect(page).toHaveURL(/\/topup\?shortUsd=40\.13/);
  },
);

test(
  'a stale quote is refreshed and shown before approval',
  { tag: '@check-4' },
  async ({ demoMember, product, face }) => {
    const member = await demoMember({ balanceUsd: '100' });
    await member.say('send $50 to Ana');
    await expect(member.card.getByTestId('card-receives')).toHaveText('MX$918.50');
    const checksBefore = face.checks();
    try {
      await product.control('/rates/set', { currency: 'MXN', rate: '18' });
      await product.control('/clock/advance', { ms: 61_000 });
      await expect(member.card).toContainText('Quote expired');
      await member.approve(member.card);

      await expect(member.card).toContainText('MX$918.50 → MX$900.00');
      expect(face.checks()).toBe(checksBefore);
      expect(await storedBalance(member)).toBe('100.000000');

      await member.approve(member.card);
      await expect(member.card).toContainText('Completed');
      await expect(member.card.getByTestId('card-receives')).toHaveText('MX$900.00');
    } finally {
      await product.control('/rates/set', { currency: 'MXN', rate: '18.37' });
      // The server keeps rates for a few seconds.
      await product.control('/clock/advance', { ms: 61_000 });
    }
  },
);

test(
  'offline, a card opens with Approve disabled',
  { tag: '@check-10' },
  async ({ page, context, demoMember }) => {
    const member = await demoMember({ balanceUsd: '100' });
    await member.say('send $50 to Ana');
    await page.waitForLoadState('networkidle');
    await context.setOffline(true);
    await member.card.getByRole('button', { name: 'Open the card' }).click();

    await expect(page.getByRole('dialog').getByTestId('offline-banner')).toBeVisible();
    await expect(member.sheet.getByTestId('card-total')).toHaveText('US$50.13');
    await expect(member.sheet.getByRole('button', { name: 'Approve' })).toBeDisabled();

    await member.sheet.getByRole('button', { name: 'Decline' }).click();
    await expect(member.card).toContainText('Withdrawn');
    expect(await storedCard(member)).toMatchObject({ status: 'awaitingApproval' });
    await context.setOffline(false);
    await expect.poll(() => storedCard(member)).toMatchObject({ status: 'withdrawn' });
    await expect(page.getByTestId('offline-banner')).toBeHidden();
  },
);
