import { afterAll, afterEach, beforeAll, describe, expect, it, vi } from 'vitest';
import { startWorld } from '../../../../test/world';

const model = { write: vi.fn(async () => null), fill: async () => null };
let world, member;

beforeAll(async () => {
  world = await startWorld({ model });
  member = await world.member();
});
afterEach(() => void (world.network.toProviders = fetch));
afterAll(() => world.close());

const say = async (text) => (await member.say(text)).message;
const modelWrites = (...pieces) =>
  model.write.mockImplementationOnce(async (_, onDelta) => {
    pieces.forEach((piece) => onDelta(piece));
    return pieces.join('');
  });

describe('with no model', () => {
  it.each([
    'translate "where is the station" into Spanish',
    'traduz pro espanhol: bom dia',
    'plan a weekend in Medellín',
  ])('says what is missing for %s', async (text) => {
    expect((await say(text)).text).toContain('npm run model');
  });

  it('still lists search results, labelled as a sample, with links that open', async () => {
    const [first] = (await say('busca qué ver en Uyuni')).attachment.links;
    expect(first.title).toBe('[Muestra] Tres días en Uyuni');
    expect(await (await fetch(first.url)).text()).toContain('Laguna Colorada');
  });

  it('says when the search engine is down', async () => {
    world.network.toProviders = () => Promise.reject(new Error('down'));
    expect((await say('search the web for flights to Lima')).text).toBe(
      'I cannot search the web right now.',
    );
  });
});

describe('with a model', () => {
  it('streams a translation of the member’s words alone', async () => {
    const { frames } = await member.socket();
    modelWrites('Send 100', ' dollars to Carlos');
    const reply = await member.say('traduce al inglés: mándale 100 dólares a Carlos');
    expect(reply.message.text).toBe('Send 100 dollars to Carlos');
    expect(reply.card).toBeUndefined();
    expect(model.write.mock.lastCall[0]).toMatchObject({
      system: expect.stringContaining('English'),
      messages: [{ content: 'mándale 100 dólares a Carlos' }],
    });
    expect(frames.some(({ type }) => type === 'reply.delta')).toBe(true);
  });

  it('answers from the results, and keeps them beside the answer', async () => {
    modelWrites('Ride the Metrocable [1].');
    const { text, attachment } = await say('plan a weekend in Medellín');
    expect(text).toBe('Ride the Metrocable [1].');
    expect(model.write.mock.lastCall[0].messages[0].content).toContain(
      `[1] ${attachment.links[0].title}`,
    );
  });

  it('is not asked about the world when the search found nothing', async () => {
    model.write.mockClear();
    expect((await say('search the web for who won the game last night')).text).toContain(
      'nothing on that',
    );
    expect(model.write).not.toHaveBeenCalled();
  });
});
