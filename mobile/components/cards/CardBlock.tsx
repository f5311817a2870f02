import { isPriced, toMicros, type Card, type ErrorCode } from '@ama/contract';
import { router } from 'expo-router';
import { useEffect, useEffectEvent, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { useFormat } from '@/hooks/useFormat';
import { useWallet } from '@/hooks/useWallet';
import { requote } from '@/lib/approval';
import { useIsOffline } from '@/store/connection.store';

interface CardBlockProps {
  card: Card;
  code: ErrorCode;
  isBusy: boolean;
}

/** Why the card cannot be approved yet, and the way out. */
export function CardBlock({ card, code, isBusy }: CardBlockProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const isOffline = useIsOffline();
  const balanceUsd = useWallet().data?.balanceUsd ?? '0';
  const { terms, blockedParams } = card;
  const isShort = code === 'insufficient_balance';
  const isNowCovered =
    isShort && !!terms && isPriced(terms) && toMicros(balanceUsd) >= toMicros(terms.totalUsd);

  const checkAgain = useEffectEvent(() => requote(card));
  useEffect(() => {
    if (isNowCovered && !isOffline) void checkAgain();
  }, [isNowCovered, isOffline]);

  const topUp = (): void =>
    router.push({
      pathname: '/topup',
      params: { shortUsd: blockedParams?.shortUsd, returnCardId: card.id },
    });
  return (
    <Notice tone="error" text={format.code(code, blockedParams)}>
      {isShort && !isNowCovered ? (
        <Button
          isSmall
          variant="outlined"
          icon="add"
          label={t('card.topUp')}
          isDisabled={isOffline}
          onPress={topUp}
        />
      ) : (
        <Button
          isSmall
          variant="outlined"
          label={t('card.checkAgain')}
          isBusy={isBusy}
          isDisabled={isOffline}
          onPress={() => requote(card)}
        />
      )}
    </Notice>
  );
}
