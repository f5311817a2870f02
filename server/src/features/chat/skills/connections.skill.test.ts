import { afterAll, beforeAll, describe, expect, it, vi } from 'vitest';
import { link } from '../../../../test/inboxes/linking';
import { startWorld } from '../../../../test/world';

const model = { write: async () => null, fill: vi.fn(async () => null) };
let world;

beforeAll(async () => void (world = await startWorld({ model })));
afterAll(() => world.close());

async function linked(...kinds) {
  const member = await world.member();
  const accounts = {};
  for (const kind of kinds) accounts[kind] = await link(world, member, kind);
  return { member, ...accounts };
}

const titlesIn = async (member, { attachment }) =>
  (await member.ok('GET', `/inbox?ids=${attachment.inboxIds.join(',')}`)).map(
    ({ title, summary }) => title || summary,
  );

describe('drafting', () => {
  it.each([
    ["tell Ana I'm running 10 min late", "I'm running 10 min late"],
    ['contéstale a Ana que llego a las 8', 'Llego a las 8'],
    ['responde pra Ana que o pix de 50 já foi', 'O pix de 50 já foi'],
    ['reply that I am on my way', 'I am on my way'],
  ])('uses the member’s own words in %s', async (text, words) => {
    const { member, messaging } = await linked('messaging');
    await messaging.receive({ from: 'Ana López', text: '?' });
    const { card } = await member.say(text);
    expect(card.terms).toMatchObject({
      kind: 'outboundMessage',
      counterparty: { name: 'Ana López' },
      text: `${member.user.name}: ${words}`,
    });
    expect((await messaging.inspect()).sent).toEqual([]);
  });

  it.each([
    'reply to Ana',
    "reply to Ana's message",
    'reply to the last message',
    'responde el mensaje de Ana',
  ])('asks for the words after %s', async (text) => {
    const { member, messaging } = await linked('messaging');
    await messaging.receive({ from: 'Ana', text: '?' });
    expect((await member.say(text)).card).toBeUndefined();
    expect((await member.say('I can pay on Friday')).card.payload).toMatchObject({
      kind: 'outboundMessage',
      text: 'I can pay on Friday',
    });
  });

  it('asks which of two Anas', async () => {
    const { member, messaging } = await linked('messaging');
    await messaging.receive({ from: 'Ana López', text: '?' });
    await messaging.receive({ from: 'Ana Ruiz', text: '?' });
    const { message, card } = await member.say('tell Ana that I am late');
    expect(card).toBeUndefined();
    const chip = message.chips.find(({ label }) => label.includes('lopez'));
    expect((await member.say(chip.text)).card.counterparty.name).toBe('Ana López');
  });

  it('asks for an address that it has not seen', async () => {
    const { member } = await linked('email');
    expect((await member.say('email Beatriz that the rent is paid')).message.text).toContain(
      'email address',
    );
    const { card } = await member.say('bea@example.com');
    expect(card.terms).toMatchObject({
      counterparty: { account: 'bea@example.com' },
      text: 'The rent is paid',
    });
  });

  it.each([
    ['a model’s wording', 'Could you send me the invoice?', 'Could you send me the invoice?'],
    [
      'the member’s, if the model adds a figure',
      'Please send the $900 invoice.',
      'About the invoice',
    ],
  ])('words a described e-mail with %s', async (_, body, text) => {
    const { member } = await linked('email');
    model.fill.mockResolvedValueOnce({ subject: 'Invoice', body });
    expect(
      (await member.say('write an email to bea@example.com about the invoice')).card.terms.text,
    ).toBe(text);
  });

  it('points to Connections when nothing is linked', async () => {
    const { member } = await linked();
    for (const text of [
      'tell Ana I am late',
      'what did I miss?',
      "what's on tomorrow?",
      'book a haircut tomorrow at 3',
      'link my email',
    ]) {
      expect((await member.say(text)).message.chips).toMatchObject([{ href: '/connections' }]);
    }
  });
});

describe('booking', () => {
  it('asks for the time, and takes a correction', async () => {
    const { member } = await linked('calendar');
    expect((await member.say('agenda una cita con el dentista mañana')).message.text).toBe(
      '¿A qué hora?',
    );
    const first = (await member.say('a las 3 de la tarde')).card;
    expect(first.terms).toMatchObject({
      text: 'Cita con el dentista',
      event: { startsAt: '2027-01-07T21:00:00.000Z' },
    });
    expect((await member.say('mejor el viernes')).card.terms.event.startsAt).toBe(
      '2027-01-08T21:00:00.000Z',
    );
    expect((await member.card(first.id)).status).toBe('withdrawn');
  });

  it('can ask someone for it by message instead', async () => {
    const { member, messaging } = await linked('calendar', 'messaging');
    await messaging.receive({ from: 'Lucía', text: 'I have slots this week' });
    const { message } = await member.say('book a haircut with Lucía on Friday at 4pm');
    const { card } = await member.say(message.chips[0].text);
    expect(card.terms).toMatchObject({
      channel: 'messaging',
      text: expect.stringMatching(/Friday, January 8.*4:00.*Haircut/),
    });
  });
});

describe('catching up', () => {
  it('lists what was missed, important first, and keeps none of it in the chat', async () => {
    const { member, email, messaging } = await linked('email', 'messaging');
    await email.receive({ from: 'bills@luz.example', subject: 'Your bill', text: 'Due by Friday' });
    await email.receive({ from: 'rafa@example.com', subject: 'Photos', text: 'From the beach' });
    await messaging.receive({ from: 'Rafa', text: 'jaja' });
    const { message } = await member.say('what did I miss?');
    expect(message.text).toBe(
      'You have 2 unread alerts. Your chats had 1 other message in the last day.',
    );
    expect(await titlesIn(member, message)).toEqual(['Your bill', 'Photos', 'jaja']);
    await member.ok('DELETE', '/connections/email');
    expect(await titlesIn(member, message)).toEqual(['jaja']);
  });

  it.each([
    ["what's on tomorrow?", ['Dentist']],
    ['¿qué tengo el viernes?', ['Lunch']],
    ['o que tenho na agenda esta semana?', ['Call', 'Dentist', 'Lunch']],
  ])('answers %s in the member’s zone', async (text, titles) => {
    const { member, calendar } = await linked('calendar');
    for (const [title, inHours] of Object.entries({ Call: 12, Dentist: 24, Lunch: 52, Trip: 200 }))
      await calendar.receive({ title, inHours });
    expect(await titlesIn(member, (await member.say(text)).message)).toEqual(titles);
  });

  it('pays the latest request when told to, and takes a correction', async () => {
    const { member, messaging } = await linked('messaging');
    await messaging.receive({ from: 'Ana', text: 'Can you send me $20?' });
    const borrowed = expect.arrayContaining([expect.objectContaining({ code: 'borrowedDetails' })]);
    expect((await member.say('pay this')).card).toMatchObject({
      terms: { amountUsd: '20.00' },
      warnings: borrowed,
    });
    expect((await member.say('make it 15')).card).toMatchObject({
      terms: { amountUsd: '15.00' },
      warnings: borrowed,
    });
  });
});
