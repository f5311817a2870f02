import { create } from 'zustand';

interface ConnectionState {
  /** What the device says about its network. */
  hasNetwork: boolean;
  /** `down` once an attempt has failed, until the server answers again. */
  socket: 'idle' | 'ready' | 'down';
  /** The server's clock minus this device's. */
  clockOffsetMs: number;
}

export const useConnectionStore = create<ConnectionState>(() => ({
  hasNetwork: true,
  socket: 'idle',
  clockOffsetMs: 0,
}));

/** True with no network, and also when the network works but the server cannot be reached. */
export const useIsOffline = (): boolean =>
  useConnectionStore(({ hasNetwork, socket }) => !hasNetwork || socket === 'down');

/** The server's clock decides every expiry, whatever the device's clock says. */
export const serverNowMs = (): number => Date.now() + useConnectionStore.getState().clockOffsetMs;
