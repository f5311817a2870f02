import { offers, type Country } from '@ama/contract';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FrozenNotice } from '@/components/devices/FrozenNotice';
import { MissingKeyNotice } from '@/components/devices/MissingKeyNotice';
import { AccountGroup } from '@/components/profile/AccountGroup';
import { LeavingGroup } from '@/components/profile/LeavingGroup';
import { LimitGroup } from '@/components/profile/LimitGroup';
import { PreferenceGroups } from '@/components/profile/PreferenceGroups';
import { Group } from '@/components/ui/Group';
import type { IconName } from '@/components/ui/Icon';
import { QueryView } from '@/components/ui/QueryView';
import { Row } from '@/components/ui/Row';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { useMe } from '@/hooks/useMe';

function ordersHrefIn(country: Country): string | null {
  if (offers(country, 'shopping')) return '/orders';
  return country === 'BO' ? '/store/orders' : null;
}

const linksIn = (country: Country): [name: string, icon: IconName, href: string | null][] => [
  ['devices', 'phone-portrait-outline', '/devices'],
  ['connections', 'link-outline', '/connections'],
  ['contacts', 'people-outline', '/contacts'],
  ['orders', 'cube-outline', ordersHrefIn(country)],
];

export default function ProfileScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen isTab title={t('profile.title')}>
      <QueryView query={useMe()}>
        {(me) => (
          <>
            {me.isFrozen && <FrozenNotice />}
            <MissingKeyNotice />
            <AccountGroup me={me} />
            <LimitGroup isVerified={me.kycStatus === 'verified'} />
            <Group>
              {linksIn(me.country).map(
                ([name, icon, href]) =>
                  href !== null && (
                    <Row
                      key={name}
                      icon={icon}
                      title={t(`profile.links.${name}`)}
                      onPress={() => router.push(href)}
                    />
                  ),
              )}
            </Group>
            <PreferenceGroups />
            <LeavingGroup phone={me.phone} />
            <Text variant="caption" tone="muted" className="text-center">
              {t('welcome.notBank')}
            </Text>
          </>
        )}
      </QueryView>
    </Screen>
  );
}
