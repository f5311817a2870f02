import { writePixCode } from '@ama/contract';
import { toBuffer } from 'qrcode';
import { expect, expectAccessible, test } from './fixtures';

const PIX = writePixCode({
  key: 'joao.santos@example.com',
  name: 'Loja',
  city: 'Recife',
  amount: '25.00',
});

test(
  'with the camera denied, a pasted code becomes a card',
  { tag: '@check-7' },
  async ({ page, demoMember }) => {
    const member = await demoMember({ country: 'BR' });
    await page.getByRole('button', { name: 'Scan QR' }).click();
    const field = page.getByLabel('Payment code');
    await expect(field).toBeVisible();
    await expectAccessible(page);

    await field.fill('https://example.com/menu');
    await page.getByRole('button', { name: 'Review payment' }).click();
    await expect(page.getByRole('alert')).toContainText('This code is not supported');

    await field.fill(PIX);
    await page.getByRole('button', { name: 'Review payment' }).click();
    await expect(member.sheet).toContainText('João Pereira Santos');
    await expect(member.sheet.getByTestId('card-receives')).toHaveText('R$25.00');
  },
);

test('a picture of a code, sent in chat, becomes a card', async ({ page, demoMember }) => {
  const member = await demoMember();
  const choosing = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: /picture|photo/i }).click();
  await (
    await choosing
  ).setFiles({ name: 'code.png', mimeType: 'image/png', buffer: await toBuffer(PIX) });
  await expect(member.card.getByTestId('card-receives')).toHaveText('R$25.00');
});

test('Send takes a new account from a live quote to a receipt that anyone can open', async ({
  page,
  demoMember,
  product,
  request,
}) => {
  const member = await demoMember({ country: 'MX' });
  await page.getByRole('button', { name: 'Send', exact: true }).click();
  await page.getByRole('button', { name: /To a bank account/ }).click();
  await page.getByLabel('CLABE').fill('012 180 00123456789 0');
  await page.getByRole('button', { name: 'Continue' }).click();
  await expect(page.getByRole('alert')).toContainText('That CLABE is not right');

  await page.getByLabel('CLABE').fill('012 180 00123456789 9');
  await page.getByLabel('Save as (optional)').fill('Landlord');
  await page.getByRole('button', { name: 'Continue' }).click();
  await page.getByRole('radio', { name: 'Mexican pesos' }).click();
  await product.control('/rates/set', { currency: 'MXN', rate: '18.37' });
  await page.getByLabel('Amount', { exact: true }).fill('1000');
  await expect(page.getByTestId('live-quote')).toContainText('US$54.44');
  await expectAccessible(page);

  await product.control('/rates/set', { currency: 'MXN', rate: '20' });
  await product.control('/clock/advance', { ms: 61_000 });
  await expect(page.getByTestId('live-quote')).toContainText('US$50.00');
  await page.getByRole('button', { name: 'Review payment' }).click();
  await product.control('/rates/set', { currency: 'MXN', rate: '18.37' });
  await member.approve(member.sheet);
  await member.sheet.getByRole('button', { name: 'View the receipt' }).click();
  await expect(page.getByTestId('receipt-status')).toContainText('Completed');
  await expectAccessible(page);

  const { link } = await member.get<{ link: string }>(`/receipts/${page.url().split('/').pop()}`);
  expect(await (await request.get(link)).text()).toContain('MX$1,000.00');
});

test('Contacts renames and removes, and the chat follows', async ({ page, demoMember }) => {
  const member = await demoMember();
  await page.getByRole('tab', { name: 'Profile' }).click();
  await expect(page.getByRole('button', { name: 'Orders' })).toBeHidden();
  await page.getByRole('button', { name: 'Contacts' }).click();
  await page.getByRole('button', { name: 'Remove Ana' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Remove' }).click();
  await expect(page.getByRole('button', { name: 'Remove Ana' })).toBeHidden();
  await page.getByRole('button', { name: 'Rename Beatriz' }).click();
  await page.getByLabel('Name', { exact: true }).fill('Bea');
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByRole('dialog')).toBeHidden();
  await expectAccessible(page);

  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('tab', { name: 'Chat' }).click();
  await page.getByRole('button', { name: 'Send $50 to Bea', exact: true }).click();
  await expect(member.card).toContainText('Beatriz Romero');
});
