import { SECOND_MS, type Operator } from '@ama/contract';
import { useMutation, useQuery } from '@tanstack/react-query';
import { LogOut } from 'lucide-react';
import type { ReactNode } from 'react';
import { NavLink } from 'react-router';
import { toast } from 'sonner';
import { explain } from '../lib/format';
import { t } from '../lib/i18n';
import { switchOperator } from '../lib/query';
import { SECTIONS, type Section } from '../sections';
import { fetchOpenCounts } from '../services/compliance.service';
import { signOut } from '../services/session.service';
import { Brand } from './Brand';
import { ModePills } from './ModePills';
import { Button } from './ui/Button';

function Menu({ role }: Operator): ReactNode {
  const { data: counts } = useQuery({
    queryKey: ['counts'],
    queryFn: fetchOpenCounts,
    enabled: role === 'compliance',
    refetchInterval: 15 * SECOND_MS,
  });
  return (
    <nav className="order-last col-span-2 flex flex-1 overflow-auto p-3 md:order-none md:flex-col">
      {SECTIONS[role].map(({ name, icon: Icon, queue }) => (
        <NavLink
          key={name}
          to={`/${name}`}
          className="flex min-h-11 shrink-0 items-center gap-3 rounded-xl px-3 font-medium text-muted hover:bg-page aria-[current=page]:bg-tint aria-[current=page]:text-link"
        >
          <Icon aria-hidden size={18} />
          <span className="flex-1">{t(`section.${name}.title`)}</span>
          {queue && counts?.[queue] && (
            <span className="rounded-full bg-accent px-2 text-xs text-white">{counts[queue]}</span>
          )}
        </NavLink>
      ))}
    </nav>
  );
}

export function Shell({ operator, current }: { operator: Operator; current: Section }): ReactNode {
  const leave = useMutation({
    mutationFn: signOut,
    onSuccess: () => switchOperator(null),
    onError: (error) => toast.error(explain(error)),
  });
  return (
    <div className="md:flex">
      <aside className="top-0 grid shrink-0 grid-cols-[1fr_auto] border-hairline bg-card md:sticky md:flex md:h-screen md:w-[260px] md:flex-col md:border-r">
        <div className="flex h-16 shrink-0 items-center border-b border-hairline px-4 md:px-6">
          <Brand />
        </div>
        <Menu {...operator} />
        <div className="grid items-center gap-2 border-b border-hairline px-4 md:border-b-0 md:border-t md:py-4">
          <p className="truncate text-muted max-md:hidden">{operator.email}</p>
          <Button tone="danger" onClick={() => leave.mutate()}>
            <LogOut aria-hidden size={18} />
            <span className="max-md:sr-only">{t('common.signOut')}</span>
          </Button>
        </div>
      </aside>
      <div className="min-w-0 flex-1">
        <header className="flex min-h-16 flex-wrap items-center justify-between gap-x-4 gap-y-1 border-b border-hairline bg-card px-4 py-2 md:px-8">
          <h1 className="text-xl font-bold">{t(`section.${current.name}.title`)}</h1>
          <ModePills />
        </header>
        <main className="mx-auto max-w-6xl space-y-4 p-4 md:p-8">
          <p className="text-muted">{t(`section.${current.name}.about`)}</p>
          {current.page}
        </main>
      </div>
    </div>
  );
}
