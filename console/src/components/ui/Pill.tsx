import { cva, type VariantProps } from 'class-variance-authority';
import type { ReactNode } from 'react';

const styles = cva(
  'shrink-0 rounded-full border border-current px-2.5 py-0.5 text-xs font-semibold',
  {
    variants: {
      tone: {
        good: 'text-success',
        waiting: 'text-warning',
        bad: 'text-error',
        quiet: 'text-muted',
      },
    },
  },
);

type Props = VariantProps<typeof styles> & { children: ReactNode };

export const Pill = ({ tone, children }: Props): ReactNode => (
  <span className={styles({ tone })}>{children}</span>
);
