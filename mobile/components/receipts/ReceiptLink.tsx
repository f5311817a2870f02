import { openBrowserAsync } from 'expo-web-browser';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Group } from '@/components/ui/Group';
import { Row } from '@/components/ui/Row';
import { useShare } from '@/hooks/useShare';

export function ReceiptLink({ link }: { link: string }): ReactElement {
  const { t } = useTranslation();
  const share = useShare();
  return (
    <Group footnote={t('receipt.linkFootnote')}>
      <Row icon="share-outline" title={t('receipt.shareLink')} onPress={() => share(link)} />
      <Row
        icon="open-outline"
        title={t('receipt.openLink')}
        onPress={() => openBrowserAsync(link)}
      />
    </Group>
  );
}
