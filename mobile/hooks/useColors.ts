import { Appearance, type ColorSchemeName } from 'react-native';
import { create } from 'zustand';
import { PALETTES, type Palette } from '@/constants/theme';

const paletteOf = (scheme: ColorSchemeName | null | undefined): Palette =>
  PALETTES[scheme === 'dark' ? 'dark' : 'light'];

// Not `useColorScheme`: on the web it reads the scheme at every render, and a read just after a
// switch makes Chromium skip the event, which leaves the icons and tab bar in the old palette.
const usePaletteStore = create(() => ({ palette: paletteOf(Appearance.getColorScheme()) }));
Appearance.addChangeListener(({ colorScheme }) =>
  usePaletteStore.setState({ palette: paletteOf(colorScheme) }),
);

/** The current palette, for props that take no class name. */
export const useColors = (): Palette => usePaletteStore((state) => state.palette);
