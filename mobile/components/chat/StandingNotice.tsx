import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { useMe } from '@/hooks/useMe';

/** Says why money is locked before the member finds out from a refusal. */
export function StandingNotice(): ReactElement | null {
  const { t } = useTranslation();
  const me = useMe().data;
  if (!me || (me.kycStatus === 'verified' && !me.isFrozen)) return null;
  return (
    <View className="px-4 pt-2">
      <Notice
        tone="warning"
        icon="lock-closed-outline"
        text={t(`chat.locked.${me.isFrozen ? 'frozen' : me.kycStatus}`)}
      >
        <Button
          isSmall
          variant="outlined"
          label={t('chat.locked.details')}
          onPress={() => router.navigate(me.isFrozen ? '/profile' : '/identity')}
        />
      </Notice>
    </View>
  );
}
