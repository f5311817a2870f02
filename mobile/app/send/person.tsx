import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RecipientForm } from '@/components/send/RecipientForm';

export default function SendToPersonScreen(): ReactElement {
  const { t } = useTranslation();
  return <RecipientForm title={t('send.toPerson')} method="person" />;
}
