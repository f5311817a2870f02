import { createOpenAICompatible } from '@ai-sdk/openai-compatible';
import { generateText, Output, streamText, type CallSettings, type LanguageModel } from 'ai';
import type { z } from 'zod';
import type { Prompt } from './language-model';

export interface ModelSettings {
  /** The base of an OpenAI-compatible API, usually ending in `/v1`. */
  url: string;
  /** Only servers that host several models need one. */
  name?: string;
  apiKey?: string;
}

type Call = CallSettings & Pick<Prompt, 'system' | 'messages'> & { model: LanguageModel };

/** Small models can fall into a loop, and would stay in it until a limit ends them. */
const LOOP = /(?=.{0,8}\p{L})(.{8,120}?)\1{3}$/su;
const LOOP_CHARS = 4 * 120;

function callFor({ url, name = 'default', apiKey }: ModelSettings, prompt: Prompt): Call {
  const provider = createOpenAICompatible({
    name: 'local',
    baseURL: url,
    apiKey,
    // Without this the SDK leaves the schema out of the request.
    supportsStructuredOutputs: true,
  });
  return {
    model: provider.chatModel(name),
    system: prompt.system,
    messages: prompt.messages,
    maxOutputTokens: prompt.maxTokens,
    temperature: 0,
    maxRetries: 0,
    abortSignal: AbortSignal.timeout(prompt.timeoutMs),
  };
}

export async function completeText(
  settings: ModelSettings,
  prompt: Prompt,
  onDelta?: (text: string) => void,
): Promise<string | null> {
  const hangUp = new AbortController();
  const call = callFor(settings, prompt);
  call.abortSignal?.addEventListener('abort', () => hangUp.abort());
  const { fullStream } = streamText({
    ...call,
    abortSignal: hangUp.signal,
    // The SDK's own error handler prints the request, which holds the member's words.
    onError: () => undefined,
  });
  let text = '';
  let isWhole = false;
  for await (const part of fullStream) {
    if (part.type === 'finish') isWhole = part.finishReason === 'stop';
    if (part.type !== 'text-delta') continue;
    text += part.text;
    onDelta?.(part.text);
    const [loop = '', phrase = ''] = LOOP.exec(text.slice(-LOOP_CHARS)) ?? [];
    if (!loop) continue;
    hangUp.abort();
    text = text.slice(0, phrase.length - loop.length);
    break;
  }
  if (!text.trim()) return null;
  return isWhole ? text.trim() : `${text.trim()}…`;
}

export async function completeObject<Shape>(
  settings: ModelSettings,
  prompt: Prompt,
  schema: z.ZodType<Shape>,
): Promise<Shape> {
  const { output } = await generateText({
    ...callFor(settings, prompt),
    output: Output.object({ schema }),
  });
  return output;
}
