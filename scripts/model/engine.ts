import type { HistoryItem, Runtime } from './runtime';

const CONTEXT_TOKENS = 4096;

export interface Job {
  messages: { role: 'system' | 'user' | 'assistant'; content: string }[];
  jsonSchema?: unknown;
  maxTokens: number;
  temperature: number;
  signal: AbortSignal;
  onDelta: (text: string) => void;
}

export type Engine = (job: Job) => Promise<{ text: string; finishReason: 'stop' | 'length' }>;

const toHistory = (messages: Job['messages']): HistoryItem[] =>
  messages.map(({ role, content }) =>
    role === 'assistant' ? { type: 'model', response: [content] } : { type: role, text: content },
  );

/** The runtime knows `oneOf` only, and would turn a nullable field's `anyOf` into `null`. */
const toGrammarSchema = (jsonSchema: unknown): unknown =>
  JSON.parse(JSON.stringify(jsonSchema).replaceAll('"anyOf":', '"oneOf":'));

/** Loads the weights. The engine answers one job at a time, in order of arrival. */
export async function startEngine(
  runtime: Runtime,
  modelPath: string,
  threads?: number,
): Promise<Engine> {
  const llama = await runtime.getLlama({ build: 'never' });
  const model = await llama.loadModel({ modelPath });
  const context = await model.createContext({ contextSize: { max: CONTEXT_TOKENS }, threads });
  const chat = new runtime.LlamaChat({ contextSequence: context.getSequence() });

  const run: Engine = async ({ messages, jsonSchema, onDelta, ...limits }) => {
    limits.signal.throwIfAborted();
    const grammar = jsonSchema
      ? await llama.createGrammarForJsonSchema(toGrammarSchema(jsonSchema))
      : undefined;
    const { response, metadata } = await chat.generateResponse(toHistory(messages), {
      ...limits,
      grammar,
      onTextChunk: onDelta,
    });
    return {
      text: response,
      finishReason: metadata.stopReason === 'maxTokens' ? 'length' : 'stop',
    };
  };

  let queue: Promise<unknown> = Promise.resolve();
  return (job) => {
    const answer = queue.then(() => run(job));
    queue = answer.catch(() => undefined);
    return answer;
  };
}
