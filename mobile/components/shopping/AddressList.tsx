import { addressLines, type Address } from '@ama/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Group } from '@/components/ui/Group';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { ErrorNotice } from '@/components/ui/Notice';
import { Row } from '@/components/ui/Row';
import { usePreferAddress, useRemoveAddress } from '@/hooks/useAddresses';
import { askToConfirm } from '@/store/overlay.store';

interface AddressListProps {
  addresses: Address[];
  onChosen: (address: Address) => void;
}

export function AddressList({ addresses, onChosen }: AddressListProps): ReactElement {
  const { t } = useTranslation();
  const prefer = usePreferAddress();
  const remove = useRemoveAddress();

  async function confirmRemove(address: Address): Promise<void> {
    const isSure = await askToConfirm({
      title: t('addresses.removeTitle'),
      message: addressLines(address).join('\n'),
      confirmLabel: t('addresses.remove'),
      isDestructive: true,
    });
    if (isSure) remove.mutate(address.id);
  }

  return (
    <>
      <Group footnote={t('addresses.firstIsUsed')}>
        {addresses.map((address, index) => {
          const [street, town] = addressLines(address);
          return (
            <View key={address.id} className="flex-row items-center pr-1">
              <View className="flex-1">
                <Row
                  title={street}
                  detail={`${town}\n${address.recipient}`}
                  leading={
                    <Icon
                      name={index === 0 ? 'radio-button-on-outline' : 'radio-button-off-outline'}
                      color="link"
                    />
                  }
                  trailing={false}
                  onPress={() => prefer.mutate(address.id, { onSuccess: onChosen })}
                />
              </View>
              <IconButton
                icon="trash-outline"
                size={20}
                color="muted"
                label={t('addresses.removeNamed', { street })}
                onPress={() => confirmRemove(address)}
              />
            </View>
          );
        })}
      </Group>
      <ErrorNotice error={prefer.error ?? remove.error} />
    </>
  );
}
