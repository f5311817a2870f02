import type { ConnectionList } from '@ama/contract';
import type { Locator, Page } from '@playwright/test';
import { randomUUID } from 'node:crypto';
import { expect, expectAccessible, test } from './fixtures';

const panelOf = (page: Page, kind: string): Locator => page.getByTestId(`connection-${kind}`);

async function consent(page: Page, kind: 'email' | 'calendar'): Promise<string> {
  const address = `${randomUUID()}@example.com`;
  await page.goto('/connections');
  await page.getByRole('button', { name: `Link ${kind}` }).click();
  await page.getByLabel('Account').fill(address);
  await page.getByRole('button', { name: 'Allow' }).click();
  await expect(panelOf(page, kind)).toContainText('Active');
  await expect(page).toHaveURL(/\/connections$/);
  return address;
}

test(
  'a reply is a draft until Send is approved',
  { tag: '@check-8' },
  async ({ page, context, demoMember, product }) => {
    const member = await demoMember();
    const account = `@${randomUUID()}:sandbox`;
    await page.goto('/connections');
    await page.getByRole('button', { name: 'Link messaging' }).click();
    await expect(page.getByTestId('pairing-code')).toHaveText(/^\w{8}$/);
    await expectAccessible(page);

    const sandbox = await context.newPage();
    await sandbox.goto(product.sandboxUrl);
    const inboxes = sandbox.locator('#inboxes');
    await inboxes.getByLabel('Your account').first().fill(account);
    await inboxes
      .getByLabel('Pairing code')
      .fill(await page.getByTestId('pairing-code').innerText());
    await inboxes.getByRole('button', { name: 'Send the code' }).click();
    await expect(panelOf(page, 'messaging')).toContainText('Active');
    await inboxes.getByRole('button', { name: 'Deliver the message' }).click();

    await page.bringToFront();
    await page.goto('/');
    await expect(page.getByRole('button', { name: 'Alerts, 1 unread' })).toBeVisible();
    await member.say('reply to Ana that I will pay on Friday');
    await expect(member.card.getByTestId('draft-text')).toContainText('I will pay on Friday');
    await member.card.getByRole('button', { name: 'Edit draft' }).click();
    await page.getByLabel('Text', { exact: true }).fill('I will pay on Saturday');
    await page.getByRole('button', { name: 'Save' }).click();
    await expect(member.card.getByTestId('draft-text')).toContainText('Saturday');
    await expect(member.card.getByRole('button', { name: 'Discard' })).toBeVisible();
    expect(await product.control('/inboxes/inspect', { account })).toMatchObject({ sent: [] });

    const text = await member.card.getByTestId('draft-text').innerText();
    await member.card.getByRole('button', { name: 'Send', exact: true }).click();
    await expect(member.card).toContainText('Sent');
    expect(await product.control('/inboxes/inspect', { account })).toMatchObject({
      sent: [{ to: 'Ana', text }],
    });
    await sandbox.reload();
    await expect(inboxes).toContainText(text);
  },
);

test(
  'disconnecting email removes its alerts',
  { tag: '@check-9' },
  async ({ page, demoMember, product }) => {
    const member = await demoMember();
    const address = await consent(page, 'email');
    const hosts = new Set<string>();
    page.on('request', (request) => hosts.add(new URL(request.url()).hostname));
    await page.goto('/');
    const text =
      'It is due by Friday. ![x](https://evil.example/a.png) <img src="https://evil.example/b.png">';
    await product.control('/inboxes/email', {
      address,
      from: 'Luz <bills@luz.example>',
      subject: 'Your electricity bill',
      text,
    });
    await expect(page.getByRole('button', { name: 'Alerts, 1 unread' })).toBeVisible();
    await member.say('summarize my email');
    await expect(page.getByTestId('source')).toContainText('Your electricity bill');

    await page.getByRole('button', { name: 'Alerts, 1 unread' }).click();
    await expect(page.getByTestId('alert')).toContainText('Deadline');
    await expectAccessible(page);
    await page.getByTestId('alert').click();
    await expect(page.getByText(text)).toBeVisible();
    await page.goBack();
    await page.goBack();

    await page.getByRole('tab', { name: 'Profile' }).click();
    await page.getByRole('button', { name: 'Connections' }).click();
    await panelOf(page, 'email').getByRole('button', { name: 'Disconnect' }).click();
    await page.getByRole('dialog').getByRole('button', { name: 'Disconnect' }).click();
    await expect(panelOf(page, 'email')).toContainText('Revoked');
    expect((await member.get<ConnectionList>('/connections')).items).toMatchObject([
      { kind: 'email', status: 'revoked' },
    ]);
    await expect
      .poll(() => product.control('/inboxes/inspect', { account: address }))
      .toMatchObject({ grants: [] });

    await page.goBack();
    await page.getByRole('tab', { name: 'Chat' }).click();
    await page.getByRole('button', { name: 'Alerts', exact: true }).click();
    await expect(page.getByText('No alerts')).toBeVisible();
    await expect(page.getByText('electricity')).toHaveCount(0);
    expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toContain('electricity');
    expect([...hosts].filter(Boolean)).toEqual(['localhost']);
  },
);

test('a booking becomes an event on the calendar', async ({ page, demoMember }) => {
  const member = await demoMember();
  await consent(page, 'calendar');
  await page.goto('/');
  await member.say('book the dentist tomorrow at 3pm');
  await expect(member.card).toContainText('3:00');
  await member.approve(member.card);
  await expect(member.card).toContainText('Sent');
  await expect(async () => {
    await member.say("what's on tomorrow?");
    await expect(member.reply).toContainText('1 event', { timeout: 500 });
  }).toPass();
  await expect(page.getByTestId('source')).toContainText(/dentist/i);
});
