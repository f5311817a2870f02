import { shoppingCountrySchema, type Address } from '@ama/contract';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AddressFields } from '@/components/shopping/AddressFields';
import { AddressList } from '@/components/shopping/AddressList';
import { ShoppingUnavailable } from '@/components/shopping/ShoppingUnavailable';
import { Button } from '@/components/ui/Button';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { useAddresses } from '@/hooks/useAddresses';
import { useMe } from '@/hooks/useMe';
import { useWaitingPurchase } from '@/hooks/useWaitingPurchase';

function AddressBook({ addresses }: { addresses: Address[] }): ReactElement {
  const { t } = useTranslation();
  const me = useMe().data;
  const purchase = useWaitingPurchase();
  const [isAdding, setIsAdding] = useState(false);
  const country = shoppingCountrySchema.safeParse(me?.country).data;
  if (!country) return <ShoppingUnavailable />;

  function choose({ id }: Address): void {
    setIsAdding(false);
    purchase?.mutate(id);
  }

  return (
    <>
      {purchase && <Text variant="headline">{t('shopping.whereTo')}</Text>}
      {addresses.length > 0 && <AddressList addresses={addresses} onChosen={choose} />}
      {isAdding || addresses.length === 0 ? (
        <AddressFields country={country} recipient={me?.name ?? ''} onSaved={choose} />
      ) : (
        <Button
          variant="tinted"
          icon="add-outline"
          label={t('addresses.add')}
          onPress={() => setIsAdding(true)}
        />
      )}
    </>
  );
}

export default function AddressesScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen title={t('addresses.title')}>
      <QueryView query={useAddresses()}>
        {(addresses) => <AddressBook addresses={addresses} />}
      </QueryView>
    </Screen>
  );
}
