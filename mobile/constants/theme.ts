const LIGHT = {
  page: '#F5F5F7',
  card: '#FFFFFF',
  ink: '#1D1D1F',
  muted: '#636368',
  accent: '#0071E3',
  'on-accent': '#FFFFFF',
  link: '#0062C4',
  tint: '#E8F2FE',
  line: '#D2D2D7',
  hairline: '#E5E5EA',
  bubble: '#F0F0F5',
  success: '#1B7A34',
  'success-tint': '#E7F7EB',
  warning: '#9A5700',
  'warning-tint': '#FFF3E0',
  error: '#C9241A',
  'error-tint': '#FDECEA',
};

export type ColorName = keyof typeof LIGHT;
export type Palette = Record<ColorName, string>;

const DARK: Palette = {
  page: '#0B0B0D',
  card: '#151518',
  ink: '#F5F5F7',
  muted: '#C7C7CC',
  accent: '#0071E3',
  'on-accent': '#FFFFFF',
  link: '#4DA3FF',
  tint: '#10243A',
  line: '#3A3A3C',
  hairline: '#2C2C2E',
  bubble: '#1C1C1E',
  success: '#34C759',
  'success-tint': '#11291A',
  warning: '#FF9500',
  'warning-tint': '#2E2009',
  error: '#FF6961',
  'error-tint': '#331513',
};

export const PALETTES = { light: LIGHT, dark: DARK };

/** Font size and line height, by Tailwind's name for the step. */
export const TYPE_SCALE = {
  xs: [11, 14],
  sm: [13, 18],
  base: [15, 22],
  lg: [17, 24],
  xl: [20, 26],
  '2xl': [24, 30],
  '3xl': [28, 34],
  '4xl': [34, 40],
} as const;

/** How far large text grows what never scrolls, so that the content keeps its room. */
export const CHROME_FONT_SCALE = 1.3;

export const RADII = { sm: 6, md: 8, lg: 12, xl: 16, '2xl': 20, '3xl': 24 } as const;

/** On a wide window the app is a centred column of this width. */
export const COLUMN_WIDTH = 560;
