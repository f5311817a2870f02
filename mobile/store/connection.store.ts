import { create } from 'zustand';
import type { Connection } from '@/lib/socket/connection';

interface ConnectionState {
  connection: Connection | null;
  /** What the device says about its network. */
  hasNetwork: boolean;
  /** `down` once an attempt has failed, until the server answers again. */
  socket: 'idle' | 'ready' | 'down';
  /** The server's clock minus this device's. */
  clockOffsetMs: number;
}

export const useConnectionStore = create<ConnectionState>(() => ({
  connection: null,
  hasNetwork: true,
  socket: 'idle',
  clockOffsetMs: 0,
}));

/** True with no network, and also when the network works but the server cannot be reached. */
export const isOffline = ({ hasNetwork, socket }: ConnectionState): boolean =>
  !hasNetwork || socket === 'down';

export const useIsOffline = (): boolean => useConnectionStore(isOffline);

/** The server's clock decides every expiry, whatever the device's clock says. */
export const serverNowMs = (): number => Date.now() + useConnectionStore.getState().clockOffsetMs;
