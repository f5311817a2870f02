import type { ReactNode } from 'react';
import { Paged } from '../components/ui/Paged';
import { moment } from '../lib/format';
import { t } from '../lib/i18n';
import { fetchLog } from '../services/compliance.service';

const COLUMNS = ['when', 'operator', 'action', 'subject', 'reason'] as const;

export const Log = (): ReactNode => (
  <Paged queryKey={['log']} fetchPage={fetchLog} empty={t('log.empty')}>
    {(entries) => (
      <div
        role="region"
        aria-label={t('section.log.title')}
        tabIndex={0}
        className="overflow-x-auto rounded-2xl border border-hairline bg-card"
      >
        <table className="w-full text-left [overflow-wrap:break-word] [&_:is(td,th)]:px-4 [&_:is(td,th)]:py-3">
          <thead className="text-muted">
            <tr>
              {COLUMNS.map((column) => (
                <th key={column}>{t(`log.${column}`)}</th>
              ))}
            </tr>
          </thead>
          <tbody>
            {entries.map((entry) => (
              <tr key={entry.seq} className="border-t border-hairline align-top">
                <td className="whitespace-nowrap">{moment(entry.createdAt)}</td>
                <td>{entry.operator}</td>
                <td className="font-mono text-xs">{entry.action}</td>
                <td className="font-mono text-xs">{entry.subject}</td>
                <td className="min-w-40 [overflow-wrap:anywhere]">{entry.reason}</td>
              </tr>
            ))}
          </tbody>
        </table>
      </div>
    )}
  </Paged>
);
