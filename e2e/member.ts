import { AxeBuilder } from '@axe-core/playwright';
import { expect, type Locator, type Page } from '@playwright/test';

export const SMALL_PHONE = { width: 360, height: 640 };

/** A signed-in member's app, driven in any of the three languages. */
export interface Member {
  token: string;
  /** Types a message in Chat, and waits for its reply. */
  say(text: string): Promise<void>;
  reply: Locator;
  /** The newest card in the thread. */
  card: Locator;
  sheet: Locator;
  balance: Locator;
  /** Taps Approve on a card or sheet. */
  approve(on: Locator): Promise<void>;
  /** Reads the API as this member. */
  get<Answer>(path: string): Promise<Answer>;
}

/** A selector engine, by test id. The thread reuses its elements, so their order says nothing. */
export const lowestOnScreen = (): object => ({
  queryAll: (root: Element, testId: string) =>
    [...root.querySelectorAll(`[data-testid="${testId}"]`)]
      .sort((a, b) => a.getBoundingClientRect().top - b.getBoundingClientRect().top)
      .slice(-1),
});

const composerOf = (page: Page): Locator =>
  page.getByRole('textbox', { name: /^(Message|Mensaje|Mensagem)$/ });

export function memberOn(page: Page, token: string): Member {
  return {
    token,
    reply: page.locator('lowest=assistant-message'),
    card: page.locator('lowest=action-card'),
    sheet: page.getByTestId('card-sheet'),
    balance: page.getByTestId('balance'),
    async say(text) {
      await composerOf(page).fill(text);
      await page
        .getByRole('button', { name: /^(Send message|Enviar mensaje|Enviar mensagem)$/ })
        .click();
      await expect(composerOf(page)).toHaveValue('');
      await expect(page.getByRole('log')).toHaveAttribute('aria-busy', 'false');
    },
    approve: (on) => on.getByTestId('card-approve').click(),
    async get<Answer>(path: string) {
      const response = await page.request.get(path, {
        headers: { authorization: `Bearer ${token}` },
      });
      await expect(response).toBeOK();
      return (await response.json()) as Answer;
    },
  };
}

export async function expectAccessible(page: Page): Promise<void> {
  const { violations } = await new AxeBuilder({ page }).analyze();
  const serious = violations.filter(({ impact }) => impact === 'serious' || impact === 'critical');
  expect(
    serious.flatMap(({ id, nodes }) =>
      nodes.map(({ html, failureSummary }) => `${id}: ${failureSummary} ${html}`),
    ),
  ).toEqual([]);
}
