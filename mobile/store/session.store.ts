import { create } from 'zustand';
import { isMembers, queryClient, wipeCache } from '@/lib/query-client';
import { forgetSession, loadSession, saveSession, type Session } from '@/lib/saved-session';
import { useApprovalStore } from './approval.store';
import { closeCard } from './sheet.store';
import { useTurnsStore } from './turns.store';

interface SessionState {
  isRestored: boolean;
  session: Session | null;
}

export const useSessionStore = create<SessionState>(() => ({ isRestored: false, session: null }));

export const useIsSignedIn = (): boolean => useSessionStore(({ session }) => session !== null);

export async function restoreSession(): Promise<void> {
  useSessionStore.setState({ session: await loadSession(), isRestored: true });
}

/** Takes up a token, dropping whatever was read with the previous one. */
export async function signIn(token: string): Promise<void> {
  useSessionStore.setState({ session: await saveSession(token) });
  await queryClient.resetQueries({ predicate: isMembers });
}

/** Forgets the session and everything cached for it on this device. Approval keys stay. */
export async function signOut(): Promise<void> {
  useSessionStore.setState({ session: null });
  useTurnsStore.setState({ turns: [] });
  useApprovalStore.setState({}, true);
  closeCard();
  await Promise.all([forgetSession(), wipeCache()]);
}
