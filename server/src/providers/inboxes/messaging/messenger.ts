import type { ChatEvent } from '@ama/contract';

/** The assistant's one account on the messaging network. Every call fails with an `InboxFault`. */
export interface Messenger {
  account: string;
  /** What others did since the cursor, in order. A chat's messages come only once it is joined. */
  poll(cursor: string | null): Promise<{ events: ChatEvent[]; cursor: string }>;
  join(roomId: string): Promise<void>;
  leave(roomId: string): Promise<void>;
  /** Sending under the same key again changes nothing. */
  send(roomId: string, key: string, text: string): Promise<void>;
}
