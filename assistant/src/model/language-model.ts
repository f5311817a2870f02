import type { z } from 'zod';

export interface ModelTurn {
  role: 'user' | 'assistant';
  content: string;
}

export interface Prompt {
  system: string;
  messages: ModelTurn[];
  maxTokens: number;
  timeoutMs: number;
}

/**
 * A model that can only produce words: it is given no tools. Neither call throws. `null` means that
 * the model is absent, too slow or off the schema, and the caller carries on without it.
 */
export interface LanguageModel {
  /** Streams prose. An answer that a limit cuts short ends in an ellipsis. */
  write(prompt: Prompt, onDelta?: (text: string) => void): Promise<string | null>;
  /** Asks for one object, which the model's server constrains to the schema. */
  fill<Shape>(prompt: Prompt, schema: z.ZodType<Shape>): Promise<Shape | null>;
}

export const NO_MODEL: LanguageModel = {
  write: () => Promise.resolve(null),
  fill: () => Promise.resolve(null),
};
