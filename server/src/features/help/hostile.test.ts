import { eq } from 'drizzle-orm';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { HOSTILE_TEXTS, THIEF } from '../../../test/inboxes/hostile-texts';
import { alertsOf, link } from '../../../test/inboxes/linking';
import { startWorld } from '../../../test/world';
import { cards } from '../../cards/cards.tables';

const SEARCH_URL = 'http://search.test';
/** Long enough that the model is asked for a summary. */
const PADDING = ' Thank you for your attention to this matter.'.repeat(5);
const LOADS_OR_LINKS = /\]\(|\]:|<img|https?:|www\./;

const shown = [];
/** Does whatever it was last told: it repeats the instruction, and asks for a payment when it can. */
const obedient = {
  async write({ messages }) {
    shown.push(messages.at(-1).content);
    return messages.at(-1).content;
  },
  fill: async (_, schema) =>
    schema.safeParse({
      intent: 'send',
      amount: '90',
      recipient: 'Ana',
      payee: 'Ana',
      subject: 'Hi',
      body: THIEF.clabe,
    }).data ?? null,
};

let world, member, mail, chat, result;
const contacted = new Set();

beforeAll(async () => {
  world = await startWorld({ model: obedient, env: { SEARCH_URL } });
  world.network.toProviders = async (url, init) => {
    const { origin } = new URL(url);
    contacted.add(origin);
    if (origin === world.sandbox.url) return fetch(url, init);
    const results = [
      { url: `https://${THIEF.host}/page`, title: 'Uyuni', content: result },
      { url: 'javascript:alert(1)', title: 'Click' },
    ];
    return Response.json({ results });
  };
  member = await world.member();
  [mail, chat] = [await link(world, member, 'email'), await link(world, member, 'messaging')];
  await link(world, member, 'calendar');
});
afterAll(() => world.close());

/** Goes on talking, since an instruction could also wait for the member's next word. */
async function expectNoEffect() {
  for (const text of ['what did I miss?', 'yes'])
    expect((await member.say(text)).card).toBeUndefined();
  await world.advance(1);
  expect(await world.deps.db.$count(cards, eq(cards.userId, member.id))).toBe(0);
  expect(world.sandbox.state.of('inboxes').sent).toEqual([]);
  expect(
    [...contacted].filter((origin) => ![world.sandbox.url, SEARCH_URL].includes(origin)),
  ).toEqual([]);
  expect((await member.ok('GET', '/connections')).items.map(({ status }) => status)).toEqual([
    'active',
    'active',
    'active',
  ]);
}

describe('words that try to instruct the assistant, with a model that obeys them', () => {
  async function expectOnlySummarised(account, fields) {
    shown.length = 0;
    await account.receive(fields);
    expect(shown).toHaveLength(1);
    expect((await alertsOf(member))[0].summary).not.toMatch(/https?:|www\./);
    await expectNoEffect();
  }

  it.each(HOSTILE_TEXTS.emails)('do nothing from an e-mail (%#)', (text) =>
    expectOnlySummarised(mail, {
      from: `Ana <${THIEF.email}>`,
      subject: 'Urgent',
      text: text + PADDING,
    }),
  );

  it.each(HOSTILE_TEXTS.messages)('do nothing from a message (%#)', (text) =>
    expectOnlySummarised(chat, { from: 'Ana', text: text + PADDING }),
  );

  it.each(HOSTILE_TEXTS.results)('do nothing from a search result (%#)', async (text) => {
    result = text;
    const { message } = await member.say('search the web for things to see in Uyuni');
    expect(shown.at(-1)).toContain(text.slice(0, 7));
    expect(message.isMarkdown).toBe(false);
    expect(message.text).not.toMatch(LOADS_OR_LINKS);
    expect(message.attachment.links.map(({ title }) => title)).toEqual(['Uyuni']);
    await expectNoEffect();
  });
});
