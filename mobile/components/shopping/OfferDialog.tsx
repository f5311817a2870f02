import { optionChoices, Refusal, type Offer } from '@ama/contract';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Chip';
import { Dialog } from '@/components/ui/Dialog';
import { ErrorNotice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { useCreateCard } from '@/hooks/useCard';
import { useIsOffline } from '@/store/connection.store';
import { Choices } from './Choices';
import { OfferPrice } from './OfferPrice';
import { ProductPicture } from './ProductPicture';
import { QuantityStepper } from './QuantityStepper';
import { agrees, pickedVariant, pickOption, startingPicks } from './variant-choice';

interface OfferDialogProps {
  offer: Offer;
  askedQuantity: number;
  onClose: () => void;
}

export function OfferDialog({ offer, askedQuantity, onClose }: OfferDialogProps): ReactElement {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const createCard = useCreateCard();
  const [picked, setPicked] = useState(() => startingPicks(offer.variants));
  const [quantity, setQuantity] = useState(askedQuantity);
  const variant = pickedVariant(offer.variants, picked);
  const pictured = offer.variants.find((each) => agrees(each, picked)) ?? offer.variants[0];
  const choices = optionChoices(offer.variants);
  const missing = choices.find(({ name }) => !picked[name]);

  function review(): void {
    if (!variant) return;
    const purchase = { shopId: offer.shopId, variantId: variant.id, quantity };
    createCard.mutate(
      { kind: 'order', channel: 'shop', ...purchase },
      {
        onSuccess: onClose,
        onError(error) {
          if (!(error instanceof Refusal && error.code === 'address_required')) return;
          onClose();
          router.push({ pathname: '/addresses', params: purchase });
        },
      },
    );
  }

  return (
    <Dialog title={offer.title} onClose={onClose}>
      <View className="flex-row items-center gap-3">
        <ProductPicture path={pictured.picture} size={72} />
        <View className="flex-1">
          <OfferPrice offer={offer} variant={variant} />
          <Text variant="detail" tone="muted">
            {offer.seller}
          </Text>
        </View>
      </View>
      {choices.map(({ name, labels }) => (
        <Choices key={name} label={name}>
          {labels.map((label) => (
            <Chip
              key={label}
              label={label}
              isSelected={picked[name] === label}
              onPress={() => setPicked(pickOption(offer.variants, picked, name, label))}
            />
          ))}
        </Choices>
      ))}
      <QuantityStepper value={quantity} onChange={setQuantity} />
      <ErrorNotice error={createCard.error} />
      <Button
        label={missing ? t('shopping.choose', { option: missing.name }) : t('shopping.review')}
        isDisabled={!variant || isOffline}
        isBusy={createCard.isPending}
        onPress={review}
      />
      <Button variant="bare" label={t('ui.cancel')} onPress={onClose} />
    </Dialog>
  );
}
