import type { CaseKind } from '@ama/contract';
import { useState, type ReactNode } from 'react';
import { CasePanel } from '../components/CasePanel';
import { Paged } from '../components/ui/Paged';
import { Segments } from '../components/ui/Segments';
import { t } from '../lib/i18n';
import { fetchCases } from '../services/compliance.service';

const STATUSES = ['open', 'decided'] as const;

export function Queue({ kind }: { kind: CaseKind }): ReactNode {
  const [status, setStatus] = useState<(typeof STATUSES)[number]>('open');
  return (
    <>
      <Segments
        values={STATUSES}
        chosen={status}
        labelOf={(value) => t(`queue.${value}`)}
        onChoose={setStatus}
      />
      <Paged
        queryKey={['cases', kind, status]}
        fetchPage={(before) => fetchCases(kind, status, before)}
        empty={t(`queue.empty.${status}`)}
      >
        {(cases) => cases.map((item) => <CasePanel key={item.id} item={item} />)}
      </Paged>
    </>
  );
}
