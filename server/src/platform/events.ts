import type { Card } from '@ama/contract';
import type { Db } from './db';
import type { Member } from './members';
import type { Phrase } from './phrase';

export type CaseKind = 'identity' | 'recovery' | 'transfer' | 'topup' | 'order';

/** How features speak without importing each other. One may add its own by `declare module`. */
export interface EventMap {
  /** Something for the assistant to say in the member's chat, unasked. */
  announce: {
    userId: string;
    phrase: Phrase;
    cardId?: string;
    link?: { label: Phrase; href: string };
  };
  /** An approved card completed or failed. `paid` is set when it paid a member. */
  'card.ended': { card: Card; paid?: { payeeId: string; payerName: string } };
  /** Something needs an operator. A repeat for the same kind and `refId` is the same case. */
  'case.opened': { kind: CaseKind; refId: string; userId: string | null; reason: string };
  /** The matter resolved itself before an operator decided it. */
  'case.withdrawn': { kind: CaseKind; refId: string };
  trade: { userId: string; market: 'stock' | 'item'; symbolOrItem: string; side: 'buy' | 'sell' };
  'connection.revoked': { userId: string; connectionId: string };
  'demo.member.created': { member: Member };
  /** Listeners erase what they hold, or throw a `Refusal` if the account cannot close yet. */
  'member.erased': { userId: string };
}

export type Listener<Name extends keyof EventMap> = (
  db: Db,
  event: EventMap[Name],
) => Promise<void>;

export interface Events {
  on<Name extends keyof EventMap>(name: Name, listener: Listener<Name>): void;
  /** Listeners run in turn on `db`, so what they write commits or fails with the caller's work. */
  emit<Name extends keyof EventMap>(db: Db, name: Name, event: EventMap[Name]): Promise<void>;
}

export function createEvents(): Events {
  const listeners = new Map<keyof EventMap, Listener<never>[]>();
  return {
    on(name, listener) {
      listeners.set(name, [...(listeners.get(name) ?? []), listener]);
    },
    async emit(db, name, event) {
      for (const listener of listeners.get(name) ?? []) await listener(db, event as never);
    },
  };
}
