import { Keyboard } from 'react-native';
import { create } from 'zustand';

export const useSheetStore = create<{ cardId: string | null }>(() => ({ cardId: null }));

/** Shows a card in its sheet, over whichever screen is open. */
export function openCard(cardId: string): void {
  Keyboard.dismiss();
  useSheetStore.setState({ cardId });
}

export const closeCard = (): void => useSheetStore.setState({ cardId: null });
