import { expect, test } from './fixtures';

test.describe('in English', () => {
  test.use({ locale: 'en-US' });

  test('a payment is built up, corrected and approved', async ({ page, demoMember }) => {
    const member = await demoMember({ country: 'US', balanceUsd: '100' });
    await member.say('I need to send money');
    await page.getByRole('button', { name: 'Ana', exact: true }).click();
    await expect(member.reply).toContainText('How much, in dollars?');
    await member.say('50');
    await member.say('make it 60');
    await member.say('to Carlos instead');
    await expect(member.card).toContainText('Carlos');
    await expect(member.card.getByTestId('card-total')).toContainText('US$60.00');
    await member.approve(member.card);
    await expect(member.balance).toContainText('US$40.00');
  });
});

test.describe('in Spanish', () => {
  test.use({ locale: 'es-MX' });

  test('a bare number gets its currency by a tap, after a reload', async ({ page, demoMember }) => {
    const member = await demoMember({ country: 'MX', balanceUsd: '100' });
    await member.say('mándale 200 a Ana porfa');
    await expect(member.reply).toContainText('¿En qué moneda?');
    await page.reload();
    await page.getByRole('button', { name: 'MX$200.00' }).click();
    await expect(member.card.getByTestId('card-receives')).toContainText('MX$200.00');
    await member.say('sí');
    await expect(member.reply).toContainText('toca Aprobar');
    await member.say('mejor no');
    await expect(member.reply).toContainText('Cancelado');
    await expect(member.balance).toContainText('US$100.00');
  });
});

test.describe('in Portuguese', () => {
  test.use({ locale: 'pt-BR' });

  test('a Pix is corrected, paid and then asked about', async ({ demoMember }) => {
    const member = await demoMember({ country: 'BR', balanceUsd: '100' });
    await member.say('faz um pix de 40');
    await expect(member.reply).toContainText('Para quem é?');
    await member.say('pro João');
    await member.say('na verdade 55');
    await expect(member.card.getByTestId('card-receives')).toContainText('R$55,00');
    await member.approve(member.card);
    await expect(member.balance).not.toContainText('US$100,00');
    await member.say('cadê meu dinheiro?');
    await expect(member.reply).toContainText(/a caminho|Chegou em/);
  });
});
