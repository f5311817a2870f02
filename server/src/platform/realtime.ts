import { CLOSE_SIGNED_OUT, type ServerFrame, type Topic } from '@ama/contract';
import { openBus } from './bus';
import { afterCommit, type Db } from './db';
import type { Logger } from './logger';

export interface Peer {
  userId: string;
  sessionId: string;
  send(json: string): void;
  close(code: number): void;
}

/** Reaches a member's open sockets on every server, once `db` has committed. */
export interface Realtime {
  publish(db: Db, userId: string, frame: ServerFrame): void;
  /** Tells the app to fetch these again. */
  changed(db: Db, userId: string, ...topics: Topic[]): void;
  /** Closes the sockets of these sessions, or all of the member's. */
  signOut(db: Db, userId: string, sessionIds?: string[]): void;
  /** This server's sockets only. */
  peers(): Peer[];
  join(peer: Peer): void;
  leave(peer: Peer): void;
  close(): Promise<void>;
}

type Note = { userId: string } & ({ json: string } | { sessionIds?: string[] });

/** Asks the app to reconnect, after which it fetches what it missed. */
export const CLOSE_RECONNECT = 1012;

export async function openRealtime(
  databaseUrl: string | undefined,
  log: Logger,
): Promise<Realtime> {
  const peersByUser = new Map<string, Peer[]>();
  const peersOf = (userId: string): Peer[] => peersByUser.get(userId) ?? [];
  const peers = (): Peer[] => [...peersByUser.values()].flat();

  function onNote(note: Note): void {
    for (const peer of peersOf(note.userId)) {
      if ('json' in note) peer.send(note.json);
      else if (note.sessionIds?.includes(peer.sessionId) ?? true) peer.close(CLOSE_SIGNED_OUT);
    }
  }
  const onGap = (): void => peers().forEach((peer) => peer.close(CLOSE_RECONNECT));
  const bus = databaseUrl ? await openBus(databaseUrl, { onNote, onGap }, log) : undefined;

  const dispatch = (db: Db, note: Note): void =>
    afterCommit(db, () => {
      onNote(note);
      bus?.send(note);
    });
  const publish: Realtime['publish'] = (db, userId, frame) =>
    dispatch(db, { userId, json: JSON.stringify(frame) });

  return {
    publish,
    changed: (db, userId, ...topics) => publish(db, userId, { type: 'changed', topics }),
    signOut: (db, userId, sessionIds) => dispatch(db, { userId, sessionIds }),
    peers,
    join: (peer) => void peersByUser.set(peer.userId, [...peersOf(peer.userId), peer]),
    leave(peer) {
      const others = peersOf(peer.userId).filter((other) => other !== peer);
      if (others.length > 0) peersByUser.set(peer.userId, others);
      else peersByUser.delete(peer.userId);
    },
    close: async () => bus?.close(),
  };
}
