import { expect, type Page } from '@playwright/test';

const PASSCODE = '481516';

/** Answers the browser's "choose a passcode" prompt, in any language. */
export async function choosePasscode(page: Page): Promise<void> {
  await page.getByTestId('passcode').fill(PASSCODE);
  await page.getByTestId('passcode-repeated').fill(PASSCODE);
  await page.getByTestId('passcode-repeated').press('Enter');
}

export async function enterPasscode(page: Page, passcode = PASSCODE): Promise<void> {
  await page.getByTestId('passcode').fill(passcode);
  await page.getByTestId('passcode').press('Enter');
}

/** From the approval set-up screen to the chat. It enrols a face if the page has a sensor. */
export async function setUpApproval(page: Page): Promise<void> {
  await page.getByTestId('set-up-approval').click();
  await choosePasscode(page);
  await expect(page.getByTestId('balance')).toBeVisible();
}
