import type { Card } from '@ama/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Avatar } from '@/components/ui/Avatar';
import { Text } from '@/components/ui/Text';
import { viewOf } from './kinds';
import { labelOf } from './labels';

/** Who is on the other side, with the whole account: it is part of what is signed. */
export function CounterpartyLine({ card }: { card: Card }): ReactElement {
  const { t } = useTranslation();
  const { type, name, institution, account } = card.terms?.counterparty ?? card.counterparty;
  const isPerson = ['member', 'bank', 'phone', 'contact'].includes(type);
  return (
    <View className="flex-row items-center gap-3">
      <Avatar name={name} icon={isPerson ? undefined : viewOf(card).icon} />
      <View className="flex-1">
        <Text variant="strong">
          <Text tone="muted">{t(labelOf(card, 'counterparty'))} </Text>
          {name}
        </Text>
        <Text variant="detail" tone="muted" isTabular selectable>
          {[institution, account].filter((part) => part && part !== name).join(' · ')}
        </Text>
      </View>
    </View>
  );
}
