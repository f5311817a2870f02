import { useEffect } from 'react';
import { AppState } from 'react-native';
import { serverUrl } from '@/lib/server-url';
import { Connection } from '@/lib/socket/connection';
import { applyFrame } from '@/lib/socket/frames';
import { useConnectionStore } from '@/store/connection.store';
import { signOut, useSessionStore } from '@/store/session.store';
import { useThread } from './useThread';

/** Keeps the socket open, and the thread and its cards in step, while mounted and online. */
export function useConnection(): void {
  const session = useSessionStore((state) => state.session);
  const hasNetwork = useConnectionStore((state) => state.hasNetwork);
  useThread();

  useEffect(() => {
    if (!session || !hasNetwork) return;
    const connection = new Connection({
      url: `${serverUrl().replace(/^http/, 'ws')}/ws`,
      token: session.token,
      onFrame: applyFrame,
      onDown: () => useConnectionStore.setState({ socket: 'down' }),
      onSignedOut: signOut,
    });
    useConnectionStore.setState({ connection });
    connection.open();
    const foreground = AppState.addEventListener(
      'change',
      (state) => state === 'active' && connection.open(),
    );
    return () => {
      foreground.remove();
      connection.close();
      useConnectionStore.setState({ connection: null, socket: 'idle' });
    };
  }, [session, hasNetwork]);
}
