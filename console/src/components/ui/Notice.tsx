import type { ReactNode } from 'react';

export const Notice = ({ children }: { children: ReactNode }): ReactNode => (
  <div
    role="status"
    className="flex flex-col items-center gap-4 rounded-2xl border border-hairline bg-card p-12 text-center text-muted"
  >
    {children}
  </div>
);
