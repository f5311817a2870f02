import { MAX_QUANTITY } from '@ama/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';

interface QuantityStepperProps {
  value: number;
  onChange: (quantity: number) => void;
  isDisabled?: boolean;
}

export function QuantityStepper({
  value,
  onChange,
  isDisabled,
}: QuantityStepperProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View className="flex-row items-center">
      <Text variant="label" className="flex-1">
        {t('shopping.quantity')}
      </Text>
      <IconButton
        icon="remove-circle-outline"
        color="link"
        label={t('shopping.fewer')}
        isDisabled={isDisabled || value <= 1}
        onPress={() => onChange(value - 1)}
      />
      <Text variant="strong" isTabular aria-live="polite" className="min-w-8 text-center">
        {value}
      </Text>
      <IconButton
        icon="add-circle-outline"
        color="link"
        label={t('shopping.more')}
        isDisabled={isDisabled || value >= MAX_QUANTITY}
        onPress={() => onChange(value + 1)}
      />
    </View>
  );
}
