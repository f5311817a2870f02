import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { Text } from './Text';

interface SegmentedProps<Value extends string> {
  /** Read aloud for the whole control. */
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function Segmented<Value extends string>({
  label,
  options,
  value,
  onChange,
}: SegmentedProps<Value>): ReactElement {
  return (
    <View role="radiogroup" aria-label={label} className="flex-row rounded-lg bg-hairline p-0.5">
      {options.map((option) => {
        const isChosen = option.value === value;
        return (
          <Pressable
            key={option.value}
            role="radio"
            aria-checked={isChosen}
            onPress={() => onChange(option.value)}
            className={`min-h-11 shrink grow items-center justify-center rounded-[10px] px-1 active:opacity-70 ${isChosen ? 'bg-card' : ''}`}
          >
            <Text variant="label" tone={isChosen ? 'ink' : 'muted'} className="text-center">
              {option.label}
            </Text>
          </Pressable>
        );
      })}
    </View>
  );
}
