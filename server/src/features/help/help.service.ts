import type { ModelTurn } from '@ama/assistant';
import {
  clipText,
  LIMITS,
  SECOND_MS,
  SUBJECT_CHARS,
  toOneLine,
  type Language,
  type WebSource,
} from '@ama/contract';
import { z } from 'zod';
import type { Deps } from '../../cards';
import { memo } from '../../platform/memo';
import { createWebSearch, type WebSearch } from '../../providers/search/search.client';
import { claimsMoneyFacts } from './claims';
import { askAbout, LANGUAGE_NAMES } from './prompts';
import { keepsToFigures, withoutLinks, withoutRemoteContent } from './safe-text';

/** Every answer here is null when the model is absent or too slow. Nothing is made up in its place. */
type Answer = Promise<string | null>;
type OnDelta = (text: string) => void;

const PROSE_LIMITS = { maxTokens: 500, timeoutMs: 90 * SECOND_MS };
const DRAFT_LIMITS = { maxTokens: 300, timeoutMs: 30 * SECOND_MS };

/** Null when no search engine is set. */
export const webSearchOf = memo(({ config, fetch }: Deps): WebSearch | null => {
  const sampleUrl =
    config.APP_MODE === 'sandbox' && config.SANDBOX_URL && `${config.SANDBOX_URL}/searxng`;
  const url = config.SEARCH_URL ?? sampleUrl;
  return url ? createWebSearch(url, fetch) : null;
});

export const translate = ({ model }: Deps, text: string, into: string, onDelta: OnDelta): Answer =>
  model.write(
    askAbout(
      `Translate the text into ${into}. Answer with the translation and nothing else.`,
      text,
      PROSE_LIMITS,
    ),
    onDelta,
  );

interface Question {
  text: string;
  language: Language;
  isTrip: boolean;
}

export async function answerFromSources(
  { model }: Deps,
  { text, language, isTrip }: Question,
  sources: WebSource[],
  onDelta: OnDelta,
): Answer {
  const task = isTrip
    ? 'Plan the trip that is asked for, briefly and day by day. Use the search results where they help. Give no price that they do not give.'
    : 'Answer the question in a few sentences, from the search results alone, citing them like [1]. If they do not answer it, say so.';
  const results = sources.map(({ title, snippet }, index) => `[${index + 1}] ${title}: ${snippet}`);
  const material = `Search results:\n${results.join('\n')}\n\nQuestion: ${text}`;
  const prompt = askAbout(
    `${task} Write plain text in ${LANGUAGE_NAMES[language]}.`,
    material,
    PROSE_LIMITS,
  );
  const answer = await model.write(prompt, onDelta);
  return answer && (withoutLinks(withoutRemoteContent(answer)).trim() || null);
}

export async function converse(
  { model }: Deps,
  turns: ModelTurn[],
  language: Language,
  onDelta: OnDelta,
): Answer {
  const system = [
    'You are the assistant in a dollar wallet for Latin America, which is not a bank.',
    'Help with everyday questions, writing and plans, briefly.',
    'In this reply you cannot see the account, move money, send messages or reach the internet, so never say that you did, and never state a balance, rate, fee or price.',
    'Never ask for a code or a password, and do not recommend investments.',
    `Answer in ${LANGUAGE_NAMES[language]}.`,
  ].join(' ');
  let streamed = '';
  const answer = await model.write({ system, messages: turns, ...PROSE_LIMITS }, (delta) => {
    streamed += delta;
    if (!claimsMoneyFacts(streamed)) onDelta(delta);
  });
  const shown = withoutRemoteContent(answer ?? '');
  return shown && !claimsMoneyFacts(shown) ? shown : null;
}

const emailSchema = z.object({ subject: z.string(), body: z.string() });

interface EmailRequest {
  from: string;
  to: string;
  words: string;
  language: Language;
}

/** Words an e-mail from the member's request alone: the model is never shown the mail that it answers. */
export async function wordEmail(
  { model }: Deps,
  { from, to, words, language }: EmailRequest,
): Promise<{ subject: string; text: string } | null> {
  const system = `Write a short email in ${LANGUAGE_NAMES[language]}, in the sender's voice, as JSON with a subject and a body. Add no facts, figures, links or placeholders.`;
  const content = `From: ${from}\nTo: ${to}\nWhat it is for: ${words}`;
  const email = await model.fill(
    { system, messages: [{ role: 'user', content }], ...DRAFT_LIMITS },
    emailSchema,
  );
  const text = clipText(withoutLinks(email?.body ?? ''), LIMITS.messageChars);
  if (!email || !text || !keepsToFigures(`${email.subject} ${text}`, words)) return null;
  return { subject: clipText(toOneLine(withoutLinks(email.subject)), SUBJECT_CHARS), text };
}
