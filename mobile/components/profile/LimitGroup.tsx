import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Figure } from '@/components/ui/Figure';
import { Group } from '@/components/ui/Group';
import { QueryView } from '@/components/ui/QueryView';
import { useFormat } from '@/hooks/useFormat';
import { useAllowance } from '@/hooks/useProfile';

export function LimitGroup({ isVerified }: { isVerified: boolean }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const allowance = useAllowance();
  return (
    <Group
      title={t('profile.limit')}
      footnote={t(isVerified ? 'profile.limitCovers' : 'profile.limitLocked')}
    >
      <QueryView query={allowance}>
        {({ limitUsd, leftUsd, moreAt }) => (
          <View className="gap-2 p-4">
            <Figure
              isStrong
              label={t('profile.limitLeft')}
              value={format.usd(isVerified ? leftUsd : '0')}
              testID="limit-left"
            />
            <Figure label={t('profile.limitWhole')} value={format.usd(limitUsd)} />
            {!!moreAt && <Figure label={t('profile.limitMore')} value={format.dateTime(moreAt)} />}
          </View>
        )}
      </QueryView>
    </Group>
  );
}
