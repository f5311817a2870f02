import type { ReactNode } from 'react';

interface Props {
  title: string;
  detail?: string;
  badge?: ReactNode;
  children?: ReactNode;
}

export const Panel = ({ title, detail, badge, children }: Props): ReactNode => (
  <article aria-label={title} className="space-y-4 rounded-2xl border border-hairline bg-card p-5">
    <header className="flex items-start justify-between gap-4">
      <div>
        <h2 className="text-base font-semibold">{title}</h2>
        {detail && <p className="text-muted">{detail}</p>}
      </div>
      {badge}
    </header>
    {children}
  </article>
);
