import type { Terms } from '@ama/contract';
import { create } from 'zustand';

/** Where this device stands with one card. The thread and the sheet both show it. */
export interface Attempt {
  /** `checking` follows a lost answer, and `unreceived` is when the check found the card open. */
  phase: 'idle' | 'refreshing' | 'signing' | 'sending' | 'checking' | 'unreceived';
  error?: unknown;
  /** A refresh's terms before and after, to show what changed. */
  requote?: { before: Terms; version: number };
}

export const useApprovalStore = create<Record<string, Attempt>>(() => ({}));

const IDLE: Attempt = { phase: 'idle' };

export const useAttempt = (cardId: string): Attempt =>
  useApprovalStore((attempts) => attempts[cardId] ?? IDLE);

export const setAttempt = (cardId: string, attempt: Attempt): void =>
  useApprovalStore.setState({ [cardId]: attempt });

export const isUnderWay = ({ phase }: Attempt = IDLE): boolean =>
  phase !== 'idle' && phase !== 'unreceived';
