import { COUNTRIES, RAILS, type Currency, type QrPayTerms, type SendTerms } from '@ama/contract';
import { router, usePathname } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Headline } from '@/components/cards/Headline';
import type { KindProps } from '@/components/cards/kinds/kind-view';
import { Button } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Chip';
import { Figure } from '@/components/ui/Figure';
import { ErrorNotice } from '@/components/ui/Notice';
import { useEditCard } from '@/hooks/useCard';
import { useFormat } from '@/hooks/useFormat';
import { useIsOffline } from '@/store/connection.store';
import { closeCard } from '@/store/sheet.store';

type TransferProps = KindProps<SendTerms | QrPayTerms>;

/** The currencies that are also written with a dollar sign. */
const PESOS: readonly Currency[] = ['MXN', 'COP', 'ARS'];

/** What arrives and, until it has, when. */
export function TransferHeadline({ card, terms }: TransferProps): ReactElement {
  const { t } = useTranslation();
  const { arrival, route, receiveAmount, receiveCurrency } = terms;
  const value = useFormat().money(receiveAmount, receiveCurrency);
  const rail = 'rail' in route ? ` · ${RAILS[route.rail].label}` : '';
  const promise = t(`send.receives.${arrival}`) + rail;
  const outcome = t(card.status === 'completed' ? 'card.received' : 'card.labels.receives');
  return <Headline label={card.endedAt ? outcome : promise} value={value} />;
}

export function TransferRows({ terms }: TransferProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { askedAs } = terms;
  return (
    <>
      {terms.kind === 'qrPay' && !!terms.reference && (
        <Figure label={t('scan.reference')} value={terms.reference} />
      )}
      {askedAs && (
        <Figure label={t('send.askedAs')} value={format.money(askedAs.amount, askedAs.currency)} />
      )}
    </>
  );
}

/** One tap turns "$500" from dollars into the member's own pesos. */
export function MeantPesos({ card }: TransferProps): ReactElement | null {
  const { t } = useTranslation();
  const { currency } = COUNTRIES[useFormat().reader.country];
  const edit = useEditCard(card.id);
  const isOffline = useIsOffline();
  const { payload } = card;
  const mayBePesos = 'mayBePesos' in payload && payload.mayBePesos && payload.currency === 'USD';
  if (!mayBePesos || !PESOS.includes(currency)) return null;
  return (
    <>
      <View className="-my-1 items-start">
        <Chip
          icon="swap-horizontal-outline"
          label={t('send.meantPesos')}
          onPress={() => edit.mutate({ currency })}
          isDisabled={isOffline || edit.isPending}
        />
      </View>
      <ErrorNotice error={edit.error} />
    </>
  );
}

export function ReceiptButton({ card }: KindProps): ReactElement {
  const { t } = useTranslation();
  const href = `/receipt/${card.id}`;
  // The sheet closes itself on navigation. Closing it first would send a paid form home instead.
  const isUnderSheet = usePathname() === href;
  return (
    <Button
      variant="tinted"
      isSmall
      icon="receipt-outline"
      label={t('receipt.view')}
      onPress={() => (isUnderSheet ? closeCard() : router.push(href))}
    />
  );
}
