import { toDecimal } from '@ama/contract';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { Text } from '@/components/ui/Text';
import { CHROME_FONT_SCALE } from '@/constants/theme';
import { useFormat } from '@/hooks/useFormat';
import { useWallet } from '@/hooks/useWallet';
import { askToConfirm } from '@/store/overlay.store';

const INTEREST_PLACES = 4;

export function BalanceChip(): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { data: wallet, isError, refetch } = useWallet();

  async function explain(): Promise<void> {
    if (!wallet) return void refetch();
    const rate = format.decimal(toDecimal(BigInt(wallet.apyBps), 2), 0, 2);
    const question = {
      title: t('chat.interestTitle', { rate }),
      message: t('chat.interestMessage'),
      confirmLabel: t('chat.seeActivity'),
    };
    if (await askToConfirm(question)) router.navigate('/activity');
  }

  return (
    <Pressable
      role="button"
      onPress={explain}
      className="min-h-11 flex-row flex-wrap items-end gap-x-2 py-1 active:opacity-70"
    >
      <View>
        <Text variant="caption" tone="muted" maxFontSizeMultiplier={CHROME_FONT_SCALE}>
          {t(isError && !wallet ? 'chat.balanceFailed' : 'chat.balance')}
        </Text>
        <Text variant="title" maxFontSizeMultiplier={CHROME_FONT_SCALE} isTabular testID="balance">
          {wallet ? format.usd(wallet.balanceUsd) : '—'}
        </Text>
      </View>
      {wallet && (
        <View className="mb-1 rounded-full bg-success-tint px-2 py-1">
          <Text
            variant="caption"
            tone="success"
            maxFontSizeMultiplier={CHROME_FONT_SCALE}
            isTabular
            testID="interest-today"
          >
            {t('chat.interestToday', {
              amount: format.usd(wallet.accruedTodayUsd, INTEREST_PLACES),
            })}
          </Text>
        </View>
      )}
    </Pressable>
  );
}
