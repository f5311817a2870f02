import { create } from 'zustand';

const TOAST_MS = 4000;

interface Toast {
  text: string;
  tone: 'neutral' | 'error';
}

interface Question {
  title: string;
  message?: string;
  confirmLabel: string;
  isDestructive?: boolean;
}

interface OverlayState {
  toast: Toast | null;
  question: (Question & { answer: (isConfirmed: boolean) => void }) | null;
}

export const useOverlayStore = create<OverlayState>(() => ({ toast: null, question: null }));

export function showToast(text: string, tone: Toast['tone'] = 'neutral'): void {
  const toast = { text, tone };
  useOverlayStore.setState({ toast });
  setTimeout(() => {
    if (useOverlayStore.getState().toast === toast) useOverlayStore.setState({ toast: null });
  }, TOAST_MS);
}

export const askToConfirm = (question: Question): Promise<boolean> =>
  new Promise((resolve) => {
    const answer = (isConfirmed: boolean): void => {
      useOverlayStore.setState({ question: null });
      resolve(isConfirmed);
    };
    useOverlayStore.setState({ question: { ...question, answer } });
  });
