import {
  CONSOLE_API,
  type AuditReport,
  type Page as Rows,
  type Transaction,
  type User,
} from '@ama/contract';
import { Handset, identityForm } from '../server/test/handset';
import { decide, openConsole } from './console.helpers';
import { expect, expectAccessible, test } from './fixtures';
import { SMALL_PHONE } from './member';

test(
  'an operator verifies one identity and rejects another',
  { tag: '@console' },
  async ({ browser, product }) => {
    async function apply(legalName: string) {
      const handset = await Handset.signIn(product.url);
      await handset.ok(
        'POST',
        '/identity',
        await identityForm({ legalName, sandboxStatus: 'pending' }),
      );
      return async () => (await handset.ok<User>('GET', '/me')).kycStatus;
    }
    const [statusOfInes, statusOfBruno] = [await apply('Inés Zamora'), await apply('Bruno Leal')];
    const desk = await openConsole(browser, product.url, 'compliance');
    const ines = desk.getByRole('article', { name: 'Inés Zamora' });
    const bruno = desk.getByRole('article', { name: 'Bruno Leal' });

    await expect(ines.locator('img').first()).not.toHaveJSProperty('naturalWidth', 0);
    await ines.getByRole('button', { name: 'Verify' }).click();
    await expect(ines.getByRole('alert')).toContainText('Give a reason');
    await expectAccessible(desk);

    await decide(ines, 'Verify', 'The photos match');
    await expect(ines).toBeHidden();
    await decide(bruno, 'Reject', 'The document is out of focus');
    await expect(bruno).toBeHidden();
    expect([await statusOfInes(), await statusOfBruno()]).toEqual(['verified', 'rejected']);

    await desk.getByRole('button', { name: 'Decided' }).click();
    await expect(bruno).toContainText('Rejected');
    await desk.getByRole('link', { name: 'Operator log' }).click();
    await expect(desk.getByRole('row', { name: /identity\.reject/ })).toContainText('out of focus');
    await desk.context().close();
  },
);

test(
  'an operator refuses one flagged transfer and releases another',
  { tag: '@console' },
  async ({ browser, demoMember, product }) => {
    const member = await demoMember({ balanceUsd: '2000', name: 'Paula Irigoyen' });
    const desk = await openConsole(browser, product.url, 'compliance');
    const held = desk.getByRole('article', { name: 'Paula Irigoyen' });

    async function sendForReview() {
      await member.say('send $1600 to Ana');
      await member.approve(member.card);
      await expect(member.card).toContainText(/under review/i);
      await expect(member.balance).toContainText('US$396.00');
      await desk.goto(`${product.url}/console/transfer`);
      await expect(held).toContainText('Large first payment');
    }

    await sendForReview();
    await decide(held, 'Refuse', 'No answer from the member');
    await expect(member.balance).toContainText('US$2,000.00');

    await sendForReview();
    await decide(held, 'Release', 'Rent, confirmed by phone');
    const statuses = async () =>
      (await member.get<Rows<Transaction>>('/activity?kind=send')).items.map(
        ({ status }) => status,
      );
    await expect.poll(statuses).toEqual(['completed', 'reversed']);
    await expect(member.balance).toContainText('US$396.00');
    await desk.context().close();
  },
);

test(
  'a store lists a product, and a member in La Paz buys it',
  { tag: '@console' },
  async ({ browser, demoMember, page, product }) => {
    const title = 'Miel <b>pura</b>';
    const member = await demoMember({ country: 'BO', city: 'la paz' });
    const desk = await openConsole(browser, product.url, 'store');
    await desk.getByRole('button', { name: 'New product' }).click();
    await desk.getByLabel('Name').fill(title);
    await desk.getByLabel('Price').fill('12,50');
    await desk.getByLabel('In stock').fill('2');
    await desk
      .getByLabel('Photo')
      .setInputFiles({ name: 'miel.png', mimeType: 'image/png', buffer: await page.screenshot() });
    await desk.getByRole('button', { name: 'Save' }).click();
    await expect(desk.getByRole('article', { name: title })).toContainText('US$12.50');

    await page.getByRole('tab', { name: 'Buy' }).click();
    await page.getByRole('button', { name: title }).click();
    await page.getByRole('button', { name: 'Add to cart' }).click();
    await page.getByLabel('Delivery address').fill('Calle Jaén 711');
    await expectAccessible(page);
    await page.getByRole('button', { name: 'Review order' }).click();
    await expect(member.sheet.getByTestId('card-total')).toHaveText('US$14.00');
    await member.approve(member.sheet);
    await member.sheet.getByRole('button', { name: 'Your orders' }).click();
    await expect(page.getByText('Paid', { exact: true })).toBeVisible();

    await desk.getByRole('link', { name: 'Orders' }).click();
    const sale = desk.getByRole('article', { name: `1 × ${title}` });
    await expect(sale).toContainText('Calle Jaén 711');
    await sale.getByRole('button', { name: 'Mark shipped' }).click();
    await expect(page.getByText('On its way', { exact: true })).toBeVisible();
    await desk.context().close();

    await page.goto('/community');
    await expect(page.getByText(title)).toBeVisible();
  },
);

test(
  'the console is whole in Spanish, on a phone',
  { tag: '@console' },
  async ({ browser, product }) => {
    const context = await browser.newContext({ viewport: SMALL_PHONE, locale: 'es-MX' });
    const desk = await context.newPage();
    await desk.goto(`${product.url}/console`);
    await desk.getByRole('button', { name: 'Probar como cumplimiento' }).click();
    await desk.getByRole('link', { name: 'Pedidos atascados' }).click();
    await expect(desk.getByRole('article', { name: 'Otávio Campos' })).toContainText(
      /R\$34\.80.*Pagado, y la tienda no ha confirmado/s,
    );

    await desk.getByRole('link', { name: 'Auditoría contable' }).click();
    await expect(desk.getByText('Los asientos suman cero')).toBeVisible();
    const answer = await desk.request.get(`${product.url}${CONSOLE_API}/audit`);
    for (const { name } of ((await answer.json()) as AuditReport).checks) {
      await expect(desk.getByRole('main')).not.toContainText(name);
    }

    await desk.getByRole('link', { name: 'Registro de operadores' }).click();
    await expect(desk.getByRole('table')).toBeVisible();
    await expectAccessible(desk);
    await context.close();
  },
);
