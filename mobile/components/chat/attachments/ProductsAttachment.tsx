import type { Attachment, Offer } from '@ama/contract';
import { Fragment, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { OfferDialog } from '@/components/shopping/OfferDialog';
import { OfferRow } from '@/components/shopping/OfferRow';
import { OwnSiteDialog } from '@/components/shopping/OwnSiteDialog';
import { Divider } from '@/components/ui/Group';

export function ProductsAttachment({
  attachment: { offers, quantity },
}: {
  attachment: Extract<Attachment, { type: 'products' }>;
}): ReactElement {
  const [opened, setOpened] = useState<Offer | null>(null);
  const close = (): void => setOpened(null);
  return (
    <View className="w-full overflow-hidden rounded-xl border border-hairline bg-card">
      {offers.map((offer, index) => (
        <Fragment key={offer.shopId + offer.productId}>
          {index > 0 && <Divider />}
          <OfferRow offer={offer} position={index + 1} onPress={() => setOpened(offer)} />
        </Fragment>
      ))}
      {opened &&
        (opened.link ? (
          <OwnSiteDialog offer={opened} link={opened.link} onClose={close} />
        ) : (
          <OfferDialog offer={opened} askedQuantity={quantity} onClose={close} />
        ))}
    </View>
  );
}
