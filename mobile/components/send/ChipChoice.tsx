import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Chip } from '@/components/ui/Chip';
import { Text } from '@/components/ui/Text';

interface ChipChoiceProps<Value extends string> {
  label: string;
  options: readonly { value: Value; label: string }[];
  value: string | undefined;
  onChange: (value: Value) => void;
  error?: string;
}

export function ChipChoice<Value extends string>({
  label,
  options,
  value,
  onChange,
  error,
}: ChipChoiceProps<Value>): ReactElement {
  return (
    <View className="gap-0.5">
      <Text variant="label">{label}</Text>
      <View role="radiogroup" aria-label={label} className="flex-row flex-wrap gap-x-2">
        {options.map((option) => (
          <Chip
            key={option.value}
            label={option.label}
            isSelected={option.value === value}
            onPress={() => onChange(option.value)}
          />
        ))}
      </View>
      {!!error && (
        <Text variant="detail" tone="error" role="alert">
          {error}
        </Text>
      )}
    </View>
  );
}
