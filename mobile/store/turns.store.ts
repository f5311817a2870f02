import { create } from 'zustand';

/** A message that was sent from this device and has no stored reply yet. */
export interface Turn {
  requestId: string;
  text: string;
  steps: string[];
  /** The reply so far. */
  streamed: string;
  error: unknown;
}

export const useTurnsStore = create<{ turns: Turn[] }>(() => ({ turns: [] }));

export const dropTurn = (requestId: string): void =>
  useTurnsStore.setState(({ turns }) => ({
    turns: turns.filter((turn) => turn.requestId !== requestId),
  }));

export function beginTurn(requestId: string, text: string): void {
  dropTurn(requestId);
  const turn = { requestId, text, steps: [], streamed: '', error: null };
  useTurnsStore.setState(({ turns }) => ({ turns: [...turns, turn] }));
}

export const updateTurn = (requestId: string, change: (turn: Turn) => Partial<Turn>): void =>
  useTurnsStore.setState(({ turns }) => ({
    turns: turns.map((turn) =>
      turn.requestId === requestId ? { ...turn, ...change(turn) } : turn,
    ),
  }));
