import type { Offer } from '@ama/contract';
import { openBrowserAsync } from 'expo-web-browser';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { Dialog } from '@/components/ui/Dialog';

interface OwnSiteDialogProps {
  offer: Offer;
  link: string;
  onClose: () => void;
}

export function OwnSiteDialog({ offer, link, onClose }: OwnSiteDialogProps): ReactElement {
  const { t } = useTranslation();
  const help = offer.currency === 'BRL' ? 'shopping.ownSitePix' : 'shopping.ownSiteClabe';
  return (
    <Dialog title={offer.seller} message={t(help)} onClose={onClose}>
      <Button
        icon="open-outline"
        label={t('shopping.openSite')}
        onPress={() => {
          onClose();
          void openBrowserAsync(link);
        }}
      />
      <Button variant="bare" label={t('ui.cancel')} onPress={onClose} />
    </Dialog>
  );
}
