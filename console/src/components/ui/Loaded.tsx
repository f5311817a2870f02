import type { UseQueryResult } from '@tanstack/react-query';
import { LoaderCircle } from 'lucide-react';
import type { ReactNode } from 'react';
import { explain } from '../../lib/format';
import { t } from '../../lib/i18n';
import { Button } from './Button';
import { Notice } from './Notice';

interface Props<Data> {
  query: Pick<UseQueryResult<Data>, 'data' | 'error' | 'refetch'>;
  children: (data: Data) => ReactNode;
}

export function Loaded<Data>({ query, children }: Props<Data>): ReactNode {
  if (query.data !== undefined) return children(query.data);
  return query.error ? (
    <Notice>
      {explain(query.error)}
      <Button onClick={() => void query.refetch()}>{t('common.retry')}</Button>
    </Notice>
  ) : (
    <Notice>
      <LoaderCircle aria-hidden className="animate-spin text-link" />
      {t('common.loading')}
    </Notice>
  );
}
