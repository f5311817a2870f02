import { formatPhone, maskAccount, RAILS, type Recipient } from '@ama/contract';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Avatar } from '@/components/ui/Avatar';
import { Row } from '@/components/ui/Row';

export const shownAccount = ({ accountRef }: Recipient): string =>
  accountRef.startsWith('+') ? formatPhone(accountRef) : accountRef;

function detailOf(recipient: Recipient): string {
  const { rail, institution, accountRef } = recipient;
  if (!rail) return shownAccount(recipient);
  const account = /[+@]/.test(accountRef)
    ? shownAccount(recipient)
    : maskAccount(accountRef).replace(' ', '\u00a0');
  return `${institution ?? RAILS[rail].label} · ${account}`;
}

interface RecipientRowProps {
  recipient: Recipient;
  onPress?: () => void;
  /** Replace the currency, in a row that cannot be pressed. */
  actions?: ReactNode;
}

export const RecipientRow = ({ recipient, onPress, actions }: RecipientRowProps): ReactElement => (
  <Row
    leading={<Avatar name={recipient.name} />}
    title={recipient.name}
    detail={detailOf(recipient)}
    value={actions ? null : recipient.currency}
    trailing={!!actions && <View className="-mx-3">{actions}</View>}
    onPress={onPress}
  />
);
