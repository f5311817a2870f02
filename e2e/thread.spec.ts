import { expect, test } from './fixtures';
import { SMALL_PHONE } from './member';

test('a card asks for its missing amount, in either decimal mark', async ({ demoMember }) => {
  const member = await demoMember();
  await member.say('send money to Carlos');
  const amount = member.card.getByRole('textbox', { name: 'How much?' });
  await expect(amount).toHaveValue('');

  await amount.fill('1.500');
  await amount.press('Enter');
  await expect(member.card).toContainText('no separator for thousands');

  await amount.fill('12,5');
  await amount.press('Enter');
  await expect(member.card.getByTestId('card-fee')).toHaveText('US$0.00');
  await expect(member.card.getByTestId('card-total')).toHaveText('US$12.50');
});

test('a long chat opens at its end from the cache, and pages back to its start', async ({
  page,
  demoMember,
}) => {
  const member = await demoMember();
  await member.say('hello there');
  await page.evaluate(async (count) => {
    const socket = new WebSocket(`ws://${location.host}/ws`);
    let sent = 0;
    socket.onopen = () => socket.send(JSON.stringify({ type: 'auth' }));
    await new Promise((resolve) => {
      socket.onmessage = ({ data }) => {
        if (!['ready', 'reply'].includes(JSON.parse(data).type)) return;
        if (sent === count) return resolve(socket.close());
        sent += 1;
        socket.send(JSON.stringify({ type: 'message', requestId: `${sent}`, text: 'balance' }));
      };
    });
  }, 60);
  await member.say('what is my balance now?');
  await page.waitForFunction(() => localStorage.getItem('cache')?.includes('balance now'));

  const reads = /\/(sync|messages|wallet|me|auth\/session)\b/;
  await page.route(reads, (route) => route.abort());
  await page.reload();
  await expect(page.getByText('what is my balance now?')).toBeInViewport();
  await expect(member.balance).toHaveText('US$100.00');

  await page.unroute(reads);
  await page.getByRole('log').hover();
  await expect(async () => {
    await page.mouse.wheel(0, -20_000);
    await expect(page.getByText('hello there')).toBeVisible({ timeout: 1000 });
  }).toPass();
  await page.getByRole('button', { name: 'Go to the latest message' }).click();
  await expect(page.getByText('what is my balance now?')).toBeInViewport();
});

test('a card too tall for the thread arrives at its top, unless it is blocked', async ({
  page,
  demoMember,
}) => {
  await page.setViewportSize(SMALL_PHONE);
  const member = await demoMember({ country: 'MX' });
  await member.say('buy a pillow');
  await member.say('the first one');
  await expect(member.card.getByRole('heading')).toBeInViewport();
  await expect(member.card.getByTestId('order-item')).toBeInViewport();
  await page.getByRole('button', { name: 'Go to the latest message' }).click();
  await expect(member.card.getByTestId('card-approve')).toBeInViewport({ ratio: 1 });

  await member.say('send 900 dollars to Ana');
  await expect(member.card.getByRole('button', { name: 'Top up' })).toBeInViewport({ ratio: 1 });
});

test.describe('in Spanish, on a small phone', () => {
  test.use({ locale: 'es-MX', viewport: SMALL_PHONE });

  test('everyday cards show whom they pay and Approve together', async ({ demoMember }) => {
    const member = await demoMember({ country: 'MX' });
    for (const [request, counterparty] of [
      ['manda $50 a Ana', 'Para Ana García López'],
      ['recarga 500 pesos', 'Vía SPEI'],
      ['compra 5 dólares de Tesla', 'Comprar Tesla'],
    ] as const) {
      await member.say(request);
      await expect(member.card.getByText(counterparty)).toBeInViewport({ ratio: 1 });
      await expect(member.card.getByTestId('card-approve')).toBeInViewport({ ratio: 1 });
    }
  });
});
