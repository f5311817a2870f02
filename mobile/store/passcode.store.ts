import { create } from 'zustand';

export type PasscodeQuestion = { mode: 'choose' } | { mode: 'enter'; reason: string };

interface PasscodeState {
  asking: (PasscodeQuestion & { answer: (passcode: string | null) => void }) | null;
}

export const usePasscodeStore = create<PasscodeState>(() => ({ asking: null }));

/** Opens the browser's passcode prompt. Resolves to null if it is dismissed. */
export function askPasscode(question: PasscodeQuestion): Promise<string | null> {
  usePasscodeStore.getState().asking?.answer(null);
  return new Promise((resolve) => {
    const answer = (passcode: string | null): void => {
      usePasscodeStore.setState({ asking: null });
      resolve(passcode);
    };
    usePasscodeStore.setState({ asking: { ...question, answer } });
  });
}
