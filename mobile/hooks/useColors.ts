import { useColorScheme } from 'react-native';
import { PALETTES, type Palette } from '@/constants/theme';

/** The current palette, for props that take no class name. */
export const useColors = (): Palette => PALETTES[useColorScheme() === 'dark' ? 'dark' : 'light'];
