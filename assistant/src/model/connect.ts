import type * as Completions from './completions';
import type { LanguageModel } from './language-model';
import { isListening } from './listening';

/** Where `npm run model` serves. */
export const LOCAL_MODEL_URL = 'http://127.0.0.1:8471/v1';

/** The model at `settings.url`, which may start or stop at any time. */
export function connectModel(settings: Completions.ModelSettings): LanguageModel {
  async function attempt<Answer>(
    ask: (completions: typeof Completions) => Promise<Answer>,
  ): Promise<Answer | null> {
    // The SDK is large, so it loads only once there is a model to talk to.
    if (!(await isListening(settings.url))) return null;
    return ask(await import('./completions')).catch(() => null);
  }
  return {
    write: (prompt, onDelta) =>
      attempt(({ completeText }) => completeText(settings, prompt, onDelta)),
    fill: (prompt, schema) =>
      attempt(({ completeObject }) => completeObject(settings, prompt, schema)),
  };
}
