import type { Page } from '@playwright/test';

/** The gzipped code and styles that a first visit downloads before Welcome shows. */
export async function firstScreenKb(page: Page): Promise<number> {
  await page.goto('/');
  await page.getByRole('button', { name: 'Try the demo' }).waitFor();
  const files = await page.evaluate<{ name: string; encodedBodySize: number }[]>(
    'performance.getEntries().map((entry) => entry.toJSON())',
  );
  const code = files.filter(({ name }) => /\.(js|css)$/.test(name));
  return Math.round(code.reduce((bytes, file) => bytes + file.encodedBodySize, 0) / 1000);
}
