import { clipText, SECOND_MS, toOneLine } from '@ama/contract';
import type { Deps } from '../../cards';
import { getMember } from '../../platform/members';
import { askAbout, LANGUAGE_NAMES } from '../help/prompts';
import { keepsToFigures, withoutLinks } from '../help/safe-text';
import { updateSummary } from './alerts.repository';
import type { ItemRow } from './alerts.tables';
import { EXTRACT_CHARS } from './importance';

/** A first sync brings dozens of mails, and the member may be waiting on the same model. */
const MAX_A_SYNC = 3;
const READ_CHARS = 2500;

async function summarise(deps: Deps, item: ItemRow): Promise<void> {
  const { language } = await getMember(deps.db, item.userId);
  const source = `${item.title}\n${clipText(item.text, READ_CHARS)}`;
  const task = `Summarise the message in one sentence in ${LANGUAGE_NAMES[language]}. Keep any amount and date exactly as written.`;
  const written = await deps.model.write(
    askAbout(task, source, { maxTokens: 80, timeoutMs: 30 * SECOND_MS }),
  );
  const summary = clipText(toOneLine(withoutLinks(written ?? '')), EXTRACT_CHARS);
  if (!summary || !keepsToFigures(summary, source)) return;
  await updateSummary(deps.db, item.id, summary);
  deps.realtime.changed(deps.db, item.userId, 'alerts');
}

/** Replaces the extracts of long messages with a model's summary. Without one they stay as they are. */
export async function improveSummaries(deps: Deps, alerted: ItemRow[]): Promise<void> {
  const long = alerted.filter(({ text }) => text.length > EXTRACT_CHARS);
  for (const item of long.slice(-MAX_A_SYNC)) await summarise(deps, item);
}
