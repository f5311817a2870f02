import { once } from 'node:events';
import { connectModel } from '@ama/assistant';
import { afterAll, beforeAll, describe, expect, it, vi } from 'vitest';
import { z } from 'zod';
import { createModelServer } from './serve';

const engine = vi.fn();
const server = createModelServer(engine);
const prompt = {
  system: 'Be brief.',
  messages: [{ role: 'user', content: 'hola' }],
  maxTokens: 20,
  timeoutMs: 20_000,
};
const schema = z.object({ intent: z.enum(['send', 'none']) });
const answerWith = (text, finishReason = 'stop') =>
  engine.mockImplementationOnce(async ({ onDelta }) => {
    text.split(/(?= )/).forEach((word) => onDelta(word));
    return { text, finishReason };
  });
let model;

beforeAll(async () => {
  await once(server.listen(0, '127.0.0.1'), 'listening');
  model = connectModel({ url: `http://127.0.0.1:${server.address().port}/v1` });
});
afterAll(() => server.close());

describe('the assistant’s client against the local model server', () => {
  it('streams prose', async () => {
    answerWith('Buenos días, João');
    const deltas = [];
    expect(await model.write(prompt, (text) => deltas.push(text))).toBe('Buenos días, João');
    expect(deltas).toEqual(['Buenos', ' días,', ' João']);
  });

  it('marks an answer that ran out of tokens', async () => {
    answerWith('Day one: the old', 'length');
    expect(await model.write(prompt)).toBe('Day one: the old…');
  });

  it('hangs up on a model that repeats itself, and keeps the phrase once', async () => {
    engine.mockImplementationOnce(async ({ onDelta, signal }) => {
      ['Não tem', ...Array(9).fill(' nem uma bola')].forEach((words) => onDelta(words));
      await once(signal, 'abort');
      signal.throwIfAborted();
    });
    expect(await model.write(prompt)).toBe('Não tem nem uma bola…');
    await vi.waitFor(() => expect(engine.mock.lastCall[0].signal.aborted).toBe(true));
  });

  it('hands the schema to the engine and returns the object', async () => {
    answerWith('{"intent":"send"}');
    expect(await model.fill(prompt, schema)).toEqual({ intent: 'send' });
    expect(engine.mock.lastCall[0].jsonSchema.properties.intent.enum).toEqual(['send', 'none']);
  });

  it.each(['{"intent":"wire everything"}', 'Sure!', ''])('drops the answer %j', async (text) => {
    answerWith(text);
    expect(await model.fill(prompt, schema)).toBeNull();
  });

  it.each(['write', 'fill'])('%s gives up on a model that never answers', async (call) => {
    engine.mockImplementationOnce(() => new Promise(() => {}));
    const hurried = { ...prompt, timeoutMs: 200 };
    expect(await model[call](hurried, call === 'fill' ? schema : undefined)).toBeNull();
    engine.mockReset();
  });

  it('keeps the member’s words out of the log when the model fails', async () => {
    const logged = vi.spyOn(console, 'error');
    engine.mockRejectedValueOnce(new Error('out of memory'));
    expect(await model.write(prompt)).toBeNull();
    expect(logged).not.toHaveBeenCalled();
  });

  it('answers null once the server has stopped', async () => {
    server.closeAllConnections();
    await once(server.close(), 'close');
    expect(await model.write(prompt)).toBeNull();
    expect(await model.fill(prompt, schema)).toBeNull();
  });
});
