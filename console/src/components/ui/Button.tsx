import { cva, type VariantProps } from 'class-variance-authority';
import type { ComponentProps, ReactNode } from 'react';

const styles = cva(
  'inline-flex min-h-11 shrink-0 items-center justify-center gap-2 rounded-xl px-4 font-semibold transition hover:brightness-95 active:brightness-90 disabled:opacity-50',
  {
    variants: {
      tone: {
        primary: 'bg-accent text-white',
        plain: 'border border-border bg-card',
        danger: 'border border-border bg-card text-error',
      },
    },
    defaultVariants: { tone: 'primary' },
  },
);

type Props = ComponentProps<'button'> & VariantProps<typeof styles>;

export const Button = ({ tone, className, ...rest }: Props): ReactNode => (
  <button type="button" className={styles({ tone, className })} {...rest} />
);
