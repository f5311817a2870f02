import type { ReactNode } from 'react';

export const Facts = ({ rows }: { rows: [label: string, value: ReactNode][] }): ReactNode => (
  <dl className="grid flex-1 grid-cols-[repeat(auto-fill,minmax(13rem,1fr))] content-start gap-x-6 gap-y-3 rounded-xl bg-page p-4">
    {rows.map(([label, value]) => (
      <div key={label}>
        <dt className="text-xs text-muted">{label}</dt>
        <dd className="whitespace-pre-line font-medium">{value}</dd>
      </div>
    ))}
  </dl>
);
