import { COUNTRIES, RAILS, SAMPLE_ACCOUNTS, type Country } from '@ama/contract';
import type { Page } from '@playwright/test';
import en from '../mobile/locales/en.json' with { type: 'json' };
import es from '../mobile/locales/es.json' with { type: 'json' };
import pt from '../mobile/locales/pt.json' with { type: 'json' };
import { setUpApproval } from './access.helpers';
import { expect, test } from './fixtures';
import { memberOn, SMALL_PHONE } from './member';

type Strings = typeof en;

// prettier-ignore
const NEWCOMERS: [Country, phone: string, topUp: string, contact: string, pay: string, arrives: string][] = [
  ['US', '(305) 555-0171',   'add 200 bucks to my wallet',          'Mike',     'shoot mike 20 bucks',                      'US$20.00'],
  ['MX', '55 1234 0171',     'métele 3 mil varos por spei',         'Chelo',    'pásale 350 varos a chelo porfa',           'MX$350.00'],
  ['BR', '(11) 99123-0171',  'quero botar 900 conto via pix',       'Zé',       'faz um pix de 50 pila pro Zé',             'R$50,00'],
  ['CO', '310 123 0171',     'recárgame 500 lucas por bre-b',       'Mono',     'gírale 50 lucas al Mono',                  'COL$50.000,00'],
  ['VE', '0414-123.01.71',   'voy a recargar 30 mil bolos',         'Mamá',     'hazle un pago móvil a mi mamá de 1500 bs', 'Bs. 1.500,00'],
  ['BO', '71230171',         'quiero cargar 1000 bolivianos con QR', 'Caserita', 'pasale 70 bs a la caserita',              'Bs 70,00'],
  ['AR', '011 15 5123-0171', 'che cargame 200 lucas',               'Viejo',    'mandale 15 mil mangos a mi viejo',         'AR$15.000,00'],
];

const press = (page: Page, name: string) => page.getByRole('button', { name }).last().click();
const type = (page: Page, name: string, text: string) =>
  page.getByRole('textbox', { name, exact: true }).fill(text);

async function signUp(
  page: Page,
  { welcome, signIn, identity, profile, ui }: Strings,
  phone: string,
) {
  await page.goto('/');
  await press(page, welcome.start);
  await type(page, signIn.phone, phone);
  await press(page, signIn.send);
  await type(page, signIn.code, '000000');
  await type(page, profile.city, 'Santa Rosa');
  await press(page, ui.continue);
  await type(page, identity.legalName, 'Inés D’Ávila');
  await type(page, identity.day, '7');
  await type(page, identity.month, '4');
  await type(page, identity.year, '1990');
  await press(page, identity.sample);
  await expect(page.getByRole('img', { name: identity.photoAdded })).toHaveCount(2);
  await press(page, identity.submit);
  await setUpApproval(page);
}

/** Saves the sandbox's sample account in the member's own country, and gives its holder. */
async function saveContact(page: Page, strings: Strings, country: Country, name: string) {
  const { send, chat, ui } = strings;
  const sample = SAMPLE_ACCOUNTS.find(({ rail }) => RAILS[rail].country === country)!;
  const parts = sample.account.split(' ');
  await page.getByRole('button', { name: chat.actions.send, exact: true }).click();
  await press(page, send.toBank);
  for (const [index, field] of RAILS[sample.rail].fields.entries()) {
    if (field === 'bo-bank') await page.getByRole('radio', { name: sample.institution }).click();
    else await type(page, send.fields[field], parts[index] ?? '');
  }
  await type(page, send.saveAs, name);
  await press(page, ui.continue);
  await expect(page.getByRole('heading', { name })).toBeVisible();
  await press(page, ui.back);
  await press(page, ui.back);
  return sample.name;
}

for (const [country, phone, topUp, contact, pay, arrives] of NEWCOMERS) {
  const { language } = COUNTRIES[country];
  const strings = { en, es, pt }[language];

  test.describe(`a newcomer in ${country}`, () => {
    test.use({ locale: `${language}-${country}`, viewport: SMALL_PHONE });

    test('signs up, tops up, and pays a contact with one message, tap and face check', async ({
      page,
      face,
      product,
    }) => {
      const member = memberOn(page, '');
      await signUp(page, strings, phone);
      await expect(page.getByRole('button', { name: strings.chat.examples.topUp })).toBeVisible();

      await member.say(topUp);
      await member.approve(member.card);
      await expect(page.getByText(strings.topup.fields.amount, { exact: true })).toBeVisible();
      await product.control('/topups/pay', { id: page.url().split('/').at(-1), notice: 'sent' });
      await press(page, strings.ui.done);

      const holder = await saveContact(page, strings, country, contact);
      const checksBefore = face.checks();
      await member.say(pay);
      await expect(member.card.getByTestId('card-receives')).toHaveText(arrives);
      await expect(member.card.getByText(holder)).toBeInViewport({ ratio: 1 });
      await expect(member.card.getByTestId('card-approve')).toBeInViewport({ ratio: 1 });
      await member.approve(member.card);
      await expect(member.card).toContainText(strings.card.labels.completed);
      expect(face.checks()).toBe(checksBefore + 1);
    });
  });
}
