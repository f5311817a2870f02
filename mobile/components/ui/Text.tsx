import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

const VARIANTS = {
  display: 'text-4xl font-bold',
  figure: 'text-3xl font-bold',
  title: 'text-2xl font-bold',
  heading: 'text-xl font-semibold',
  headline: 'text-lg font-semibold',
  strong: 'text-base font-semibold',
  body: 'text-base',
  label: 'text-sm font-semibold',
  detail: 'text-sm',
  caption: 'text-xs font-medium',
};

const TONES = {
  ink: 'text-ink',
  muted: 'text-muted',
  link: 'text-link',
  success: 'text-success',
  warning: 'text-warning',
  error: 'text-error',
  'on-accent': 'text-on-accent',
  card: 'text-card',
};
export type TextTone = keyof typeof TONES;

interface TextProps extends NativeTextProps {
  variant?: keyof typeof VARIANTS;
  tone?: TextTone;
  /** Gives digits equal widths, for amounts and countdowns. */
  isTabular?: boolean;
}

export function Text({
  variant = 'body',
  tone = 'ink',
  isTabular,
  className = '',
  style,
  ...props
}: TextProps): ReactElement {
  return (
    <NativeText
      className={`${VARIANTS[variant]} ${TONES[tone]} ${className}`}
      style={[isTabular && { fontVariant: ['tabular-nums'] }, style]}
      {...props}
    />
  );
}
