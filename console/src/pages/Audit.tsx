import type { AuditReport } from '@ama/contract';
import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { Loaded } from '../components/ui/Loaded';
import { Notice } from '../components/ui/Notice';
import { Panel } from '../components/ui/Panel';
import { Pill } from '../components/ui/Pill';
import { finding } from '../lib/findings';
import { moment } from '../lib/format';
import { t } from '../lib/i18n';
import { fetchAudit } from '../services/compliance.service';

function Report({ ranAt, checks }: AuditReport): ReactNode {
  const isSound = checks.every(({ faults }) => faults.length === 0);
  return (
    <Panel title={t(isSound ? 'audit.sound' : 'audit.broken')} detail={moment(ranAt)}>
      <ul className="divide-y divide-hairline">
        {checks.map(({ name, faults }) => (
          <li key={name} className="flex items-start justify-between gap-4 py-3">
            <div>
              {finding(name)}
              <p lang="en" className="whitespace-pre-line text-error">
                {faults.join('\n')}
              </p>
            </div>
            <Pill tone={faults.length > 0 ? 'bad' : 'good'}>
              {t(faults.length > 0 ? 'audit.failed' : 'audit.passed')}
            </Pill>
          </li>
        ))}
      </ul>
    </Panel>
  );
}

export function Audit(): ReactNode {
  const latest = useQuery({ queryKey: ['audit'], queryFn: fetchAudit });
  return (
    <Loaded query={latest}>
      {(report) => (report ? <Report {...report} /> : <Notice>{t('audit.none')}</Notice>)}
    </Loaded>
  );
}
