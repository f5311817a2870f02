import type { ReactElement } from 'react';
import { Pressable } from 'react-native';
import { Icon, type IconName } from './Icon';
import { Spinner } from './Spinner';
import { Text } from './Text';

const VARIANTS = {
  filled: { box: 'bg-accent', tone: 'on-accent' },
  tinted: { box: 'bg-tint', tone: 'link' },
  outlined: { box: 'border border-line bg-card', tone: 'ink' },
  bare: { box: '', tone: 'link' },
  danger: { box: 'bg-error-tint', tone: 'error' },
} as const;

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  icon?: IconName;
  isSmall?: boolean;
  isBusy?: boolean;
  isDisabled?: boolean;
  className?: string;
  testID?: string;
}

export function Button({
  label,
  onPress,
  variant = 'filled',
  icon,
  isSmall,
  isBusy = false,
  isDisabled = false,
  className = '',
  testID,
}: ButtonProps): ReactElement {
  const { box, tone } = VARIANTS[variant];
  const size = isSmall ? 'min-h-11' : 'min-h-[50px]';
  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={() => onPress()}
      testID={testID}
      className={`flex-row items-center justify-center gap-2 rounded-lg px-3 py-2 active:opacity-70 ${size} ${box} ${isDisabled ? 'opacity-40' : ''} ${className}`}
    >
      {isBusy ? <Spinner color={tone} /> : icon && <Icon name={icon} color={tone} />}
      <Text variant="strong" tone={tone} className="shrink text-center">
        {label}
      </Text>
    </Pressable>
  );
}
