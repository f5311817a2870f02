import { expect, expectAccessible, test } from './fixtures';

test('Buy is not available outside La Paz', { tag: '@check-11' }, async ({ demoMember, page }) => {
  await demoMember({ country: 'BO', city: 'Santa Cruz' });
  await page.getByRole('tab', { name: 'Buy' }).click();
  await expect(page.getByText('not available in your area')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Cart' })).toBeHidden();
  await expectAccessible(page);
});
