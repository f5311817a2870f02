import { formatPhone, type User } from '@ama/contract';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { STATUS_TONES } from '@/components/identity/IdentityStatus';
import { Avatar } from '@/components/ui/Avatar';
import { Group } from '@/components/ui/Group';
import { Row } from '@/components/ui/Row';
import { StatusPill } from '@/components/ui/StatusPill';
import { CityDialog } from './CityDialog';

export function AccountGroup({ me }: { me: User }): ReactElement {
  const { t } = useTranslation();
  const [isEditingCity, setIsEditingCity] = useState(false);
  const { name, handle, phone, kycStatus } = me;
  return (
    <View>
      <Group footnote={t('profile.countryFixed')}>
        <Row
          leading={<Avatar name={name} icon={name ? undefined : 'person-outline'} />}
          title={name ?? formatPhone(phone)}
          detail={handle && `@${handle}\n${formatPhone(phone)}`}
        />
        <Row
          icon="id-card-outline"
          title={t('identity.title')}
          trailing={
            <StatusPill label={t(`identity.status.${kycStatus}`)} tone={STATUS_TONES[kycStatus]} />
          }
          onPress={() => router.push('/identity')}
        />
        <Row
          icon="location-outline"
          title={t('profile.city')}
          value={me.city}
          onPress={() => setIsEditingCity(true)}
        />
        <Row
          icon="earth-outline"
          title={t('profile.country')}
          value={t(`countries.${me.country}`)}
        />
      </Group>
      {isEditingCity && <CityDialog city={me.city} onClose={() => setIsEditingCity(false)} />}
    </View>
  );
}
