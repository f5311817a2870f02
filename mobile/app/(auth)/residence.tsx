import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ResidenceForm } from '@/components/access/ResidenceForm';
import { StepScreen } from '@/components/access/StepScreen';
import { QueryPending } from '@/components/ui/QueryView';
import { useMe } from '@/hooks/useMe';

export default function ResidenceScreen(): ReactElement {
  const { t } = useTranslation();
  const me = useMe();
  if (me.data) return <ResidenceForm me={me.data} />;
  return (
    <StepScreen title={t('residence.title')}>
      <QueryPending query={me} />
    </StepScreen>
  );
}
