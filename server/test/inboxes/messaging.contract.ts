import type { ChatEvent } from '@ama/contract';
import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import type { Chat, Rig } from './rig';

export const describeMessaging = (rig: () => Rig): void =>
  void describe('messaging', () => {
    let cursor: string | null = null;
    async function news({ roomId }: Chat): Promise<ChatEvent[]> {
      const polled = await rig().providers.messaging.poll(cursor);
      cursor = polled.cursor;
      return polled.events.filter((event) => event.roomId === roomId);
    }
    async function joinedChat(): Promise<Chat> {
      const chat = await rig().openChat();
      await rig().providers.messaging.join(chat.roomId);
      await news(chat);
      return chat;
    }

    it('shows who invited it, and reads a chat only once it has joined', async () => {
      const chat = await rig().openChat();
      await chat.say('¿Vienes?');
      expect(await news(chat)).toMatchObject([{ type: 'invited', account: chat.member }]);

      await rig().providers.messaging.join(chat.roomId);
      expect(await news(chat)).toMatchObject([
        { type: 'message', senderName: 'Ana López', text: '¿Vienes?' },
      ]);
      await chat.say('Son $20');
      expect(await news(chat)).toMatchObject([{ senderName: 'Ana López', text: 'Son $20' }]);
      expect(await news(chat)).toEqual([]);
    });

    it('sends once for one key, and does not read its own words back', async () => {
      const chat = await joinedChat();
      const key = randomUUID();
      await rig().providers.messaging.send(chat.roomId, key, 'María: <b>llego</b> a las 8');
      await rig().providers.messaging.send(chat.roomId, key, 'María: <b>llego</b> a las 8');
      expect(await chat.received()).toEqual(['María: <b>llego</b> a las 8']);
      expect(await news(chat)).toEqual([]);
    });

    it('notices when the member leaves', async () => {
      const chat = await joinedChat();
      await chat.memberLeaves();
      expect(await news(chat)).toEqual([
        { type: 'left', roomId: chat.roomId, account: chat.member },
      ]);
    });

    it('can say nothing in a chat that it has left', async () => {
      const chat = await joinedChat();
      await rig().providers.messaging.leave(chat.roomId);
      await expect(
        rig().providers.messaging.send(chat.roomId, randomUUID(), 'Hi'),
      ).rejects.toMatchObject({ reason: 'rejected' });
      expect(await chat.received()).toEqual([]);
    });
  });
