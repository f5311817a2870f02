import type { Page } from '@playwright/test';
import { drawSamplePhotos } from '../server/src/features/demo/sample-photos';
import { choosePasscode, enterPasscode, setUpApproval } from './access.helpers';
import { attachFace } from './face';
import { expect, expectAccessible, test } from './fixtures';
import { memberOn } from './member';

const press = (page: Page, name: string | RegExp) =>
  page.getByRole('button', { name, exact: true }).last().click();
const type = (page: Page, name: string, text: string) =>
  page.getByRole('textbox', { name, exact: true }).fill(text);
const openProfile = (page: Page) => page.getByText('Profile', { exact: true }).click();

async function enterCode(page: Page, phone: string) {
  await press(page, 'Sign up or sign in');
  await page.getByRole('radio', { name: 'Mexico' }).click();
  await type(page, 'Mobile number', phone);
  await press(page, 'Send code');
  await type(page, '6-digit code', '000000');
}

async function reachIdentity(page: Page, phone: string) {
  await page.goto('/');
  await enterCode(page, phone);
  await type(page, 'City', 'Puebla');
  await press(page, 'Continue');
  await type(page, 'Full legal name', 'María Núñez');
  await type(page, 'Day', '7');
  await type(page, 'Month', '4');
  await type(page, 'Year', '1990');
}

async function useSamplePhotos(page: Page) {
  await press(page, 'Use sample photos');
  await expect(page.getByRole('img', { name: 'Photo added' })).toHaveCount(2);
}

async function signOut(page: Page) {
  await openProfile(page);
  await press(page, /Sign out/);
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();
}

test('with no sensor and no camera: signs up, signs out and signs back in', async ({ page }) => {
  await reachIdentity(page, '55 1234 0001');
  await press(page, 'Send for review');
  await expect(page.getByText('Add this photo.')).toHaveCount(2);

  const photos = await drawSamplePhotos();
  for (const [name, buffer] of [
    ['Photo of your ID', photos.idPhoto],
    ['Selfie', photos.selfie],
  ] as const) {
    const field = page.getByRole('group', { name });
    await field.getByRole('button', { name: 'Camera' }).click();
    await expect(field).toContainText('We cannot use the camera');
    const chooser = page.waitForEvent('filechooser');
    await field.getByRole('button', { name: 'File' }).click();
    await (await chooser).setFiles({ name: 'photo.jpg', mimeType: 'image/jpeg', buffer });
    await expect(field.getByRole('img', { name: 'Photo added' })).toBeVisible();
  }
  await expectAccessible(page);
  await press(page, 'Send for review');
  await expect(page.getByText('Your identity is verified.')).toBeVisible();
  await setUpApproval(page);

  await signOut(page);
  await enterCode(page, '+52 1 55 1234 0001');
  await press(page, 'Confirm it is me');
  await enterPasscode(page, 'not mine');
  await expect(page.getByText('Wrong passcode. Tries left: 4.')).toBeVisible();
  await press(page, 'Confirm it is me');
  await enterPasscode(page);
  await openProfile(page);
  await expect(page.getByText('María Núñez')).toBeVisible();
  await expect(page.getByTestId('limit-left')).toHaveText('US$2,000.00');
  await expectAccessible(page);
});

test('with a face: tries again after a rejection, signs back in, and deletes the account', async ({
  page,
  face,
}) => {
  await reachIdentity(page, '5512340002');
  await useSamplePhotos(page);
  await page.getByRole('radio', { name: 'Rejected' }).click();
  await press(page, 'Send for review');
  await expect(page.getByText(/too blurry/)).toBeVisible();
  await useSamplePhotos(page);
  await press(page, 'Send for review');
  await setUpApproval(page);

  await signOut(page);
  await enterCode(page, '5512340002');
  await press(page, 'Confirm it is me');
  await openProfile(page);
  expect(face.checks()).toBe(1);

  await press(page, /Delete account/);
  await press(page, 'Delete my account');
  await press(page, 'Delete');
  await enterCode(page, '5512340002');
  await expect(page.getByText('Where do you live?')).toBeVisible();
});

test('the demo pays by passcode in a browser with no sensor', async ({ page }) => {
  await page.goto('/');
  await expect(page.getByRole('button', { name: 'Try the demo' })).toBeVisible();
  await expectAccessible(page);
  await press(page, 'Try the demo');
  await press(page, /United States/);
  await setUpApproval(page);

  const member = memberOn(page, '');
  await member.say('send $50 to Ana');
  await member.approve(member.card);
  await enterPasscode(page);
  await expect(member.balance).toContainText('US$449.87');
});

test('three failed faces fall back to the passcode', async ({ page, face, demoMember }) => {
  const member = await demoMember();
  await member.say('send $10 to Carlos');
  await face.setRecognised(false);
  for (let tries = 1; tries < 3; tries += 1) {
    await member.approve(member.card);
    await expect(member.card).toContainText('We could not recognize you');
    await expect(page.getByTestId('passcode')).toBeHidden();
  }
  await member.approve(member.card);
  await enterPasscode(page);
  await expect(member.balance).toContainText('US$90.00');
});

test('a second device can freeze, is let in by code, and is signed out when removed', async ({
  page,
  browser,
  product,
  demoMember,
}) => {
  const member = await demoMember({ country: 'MX' });
  const { phone } = await member.get<{ phone: string }>('/me');
  const second = await browser.newPage({ baseURL: product.url, locale: 'en-US' });
  await attachFace(second);
  await second.goto('/');
  await enterCode(second, phone);
  await expect(second.getByText('This device is new to us')).toBeVisible();
  expect((await second.request.get('/wallet')).status()).toBe(403);
  await press(second, /Approve from my other device/);
  await choosePasscode(second);
  const code = await second.getByTestId('device-code').innerText();
  await press(second, /Freeze my account/);
  await press(second, 'Freeze');
  await expect(member.reply).toContainText('Your account is frozen');

  await openProfile(page);
  await press(page, /Devices/);
  await press(page, /Add a device/);
  await type(page, '8-digit code', code);
  await press(page, 'Continue');
  await press(page, 'Add');
  await expect(second.getByTestId('balance')).toContainText('US$100.00');
  await expect(second.getByText(/A new device can now approve/)).toBeVisible();
  await press(page, 'Unfreeze my account');
  await expect(page.getByRole('button', { name: /Freeze my account/ })).toBeVisible();
  await expectAccessible(page);

  await page.getByTestId('device').last().getByRole('button').click();
  await press(page, 'Remove');
  await expect(second.getByRole('button', { name: 'Sign up or sign in' })).toBeVisible();
  await second.close();
});
