import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Row } from '@/components/ui/Row';

export function FreezeRow({ onPress }: { onPress: () => void }): ReactElement {
  const { t } = useTranslation();
  const words = { title: t('freeze.action'), detail: t('freeze.detail') };
  return <Row isDestructive icon="snow-outline" onPress={onPress} {...words} />;
}
