/** A tinted ground and the text colour that keeps its contrast on it. */
export const TINTS = {
  neutral: { ground: 'bg-bubble', text: 'muted' },
  accent: { ground: 'bg-tint', text: 'link' },
  success: { ground: 'bg-success-tint', text: 'success' },
  warning: { ground: 'bg-warning-tint', text: 'warning' },
  error: { ground: 'bg-error-tint', text: 'error' },
} as const;

export type Tone = keyof typeof TINTS;
