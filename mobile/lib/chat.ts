import { LIMITS, Refusal } from '@ama/contract';
import { notifyManager } from '@tanstack/react-query';
import { beginTurn, dropTurn, updateTurn } from '@/store/turns.store';
import { currentLanguage } from './i18n';
import { newRequestId } from './request-id';
import { request } from './socket/requests';

/** Says `text` as the member. Sent again under the same `requestId`, it makes no second card. */
export async function sendMessage(text: string, requestId = newRequestId()): Promise<void> {
  beginTurn(requestId, text);
  try {
    if (text.length > LIMITS.messageChars) throw new Refusal('message_too_long');
    await request({ type: 'message', requestId, text, language: currentLanguage() });
    // Queued behind the thread's own update, so that the bubble never blinks out.
    notifyManager.schedule(() => dropTurn(requestId));
  } catch (error) {
    updateTurn(requestId, () => ({ error, steps: [], streamed: '' }));
  }
}
