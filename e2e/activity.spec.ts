import { readFile } from 'node:fs/promises';
import { expect, expectAccessible, test } from './fixtures';

test('Activity filters, exports and opens a receipt', async ({ demoMember, page }) => {
  const member = await demoMember();
  await member.say('send $20 to Carlos');
  await member.approve(member.card);
  await expect(member.balance).toContainText('US$80.00');

  await page.getByRole('tab', { name: 'Activity' }).click();
  const topup = page.getByRole('button', { name: '+US$100.00' });
  await expect(topup).toBeVisible();
  await page.getByRole('button', { name: 'Type' }).click();
  await expectAccessible(page);
  await page.getByRole('radio', { name: 'Sent' }).click();
  await expect(topup).toBeHidden();

  const download = page.waitForEvent('download');
  await page.getByRole('button', { name: 'Export as CSV' }).click();
  const csv = await readFile(await (await download).path(), 'utf8');
  expect(csv.trimEnd().split('\r\n')).toEqual([
    expect.stringMatching(/^\uFEFFdate_utc,/),
    expect.stringMatching(/,send,completed,Carlos.*,-20\.000000,/),
  ]);

  await page.getByRole('button', { name: '−US$20.00' }).click();
  await expect(page.getByRole('heading', { name: 'Receipt' })).toBeVisible();
});
