import { stockName } from '@ama/contract';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Avatar } from '@/components/ui/Avatar';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';

interface StockRowProps {
  symbol: string;
  detail: string;
  value: string;
  /** A gain or a loss, signed, so that colour is not the only sign of which. */
  change?: string;
  testID?: string;
}

export function StockRow({ symbol, detail, value, change, testID }: StockRowProps): ReactElement {
  return (
    <Row
      testID={testID}
      leading={<Avatar name={stockName(symbol)} />}
      title={stockName(symbol)}
      detail={detail}
      onPress={() => router.push(`/stocks/${symbol}`)}
      trailing={
        <View className="items-end">
          <Text variant="strong" isTabular>
            {value}
          </Text>
          {!!change && (
            <Text variant="detail" isTabular tone={change.startsWith('−') ? 'error' : 'success'}>
              {change}
            </Text>
          )}
        </View>
      }
    />
  );
}
