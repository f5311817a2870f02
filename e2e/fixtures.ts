import type { Country } from '@ama/contract';
import { test as base, expect } from '@playwright/test';
import { setUpApproval } from './access.helpers';
import { attachFace, type Face } from './face';
import { lowestOnScreen, memberOn, type Member } from './member';
import { startProduct, type Product } from './product';

interface DemoOptions {
  country?: Country;
  balanceUsd?: string;
  name?: string;
  city?: string;
}

interface Fixtures {
  face: Face;
  /** Signs the page in as a new verified member with an enrolled face, and opens Chat. */
  demoMember: (options?: DemoOptions) => Promise<Member>;
}

export const test = base.extend<Fixtures, { product: Product; selectors: void }>({
  selectors: [
    async ({ playwright }, provide) =>
      provide(await playwright.selectors.register('lowest', lowestOnScreen)),
    { scope: 'worker', auto: true },
  ],
  product: [
    async ({ browserName: _ }, provide) => {
      const product = await startProduct();
      await provide(product);
      await product.stop();
    },
    { scope: 'worker', timeout: 120_000 },
  ],
  baseURL: ({ product }, provide) => provide(product.url),
  face: async ({ page }, provide) => provide(await attachFace(page)),
  demoMember: ({ page, locale, product, face: _ }, provide) =>
    provide(async (options) => {
      const data = {
        country: 'US',
        balanceUsd: '100.00',
        language: locale?.slice(0, 2),
        ...options,
      };
      const response = await page.request.post('/demo/members', {
        data,
        headers: { origin: product.url },
      });
      await expect(response).toBeOK();
      const member = memberOn(page, ((await response.json()) as { token: string }).token);
      await page.goto('/');
      await setUpApproval(page);
      await expect(member.balance).toContainText('US$');
      return member;
    }),
});

export { expect };
export { expectAccessible, type Member } from './member';
