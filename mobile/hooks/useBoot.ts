import { useIsRestoring } from '@tanstack/react-query';
import { hide } from 'expo-splash-screen';
import { useEffect } from 'react';
import { watchDevice } from '@/lib/device-signals';
import { restoreLanguage } from '@/lib/i18n';
import { restoreSession, useSessionStore } from '@/store/session.store';

/** Reads what the device remembers. True once the first screen can be drawn, with no network. */
export function useBoot(): boolean {
  const isRestored = useSessionStore((state) => state.isRestored);
  const isBooted = !useIsRestoring() && isRestored;

  useEffect(() => {
    void restoreLanguage().then(restoreSession);
    return watchDevice();
  }, []);

  useEffect(() => {
    if (isBooted) hide();
  }, [isBooted]);

  return isBooted;
}
