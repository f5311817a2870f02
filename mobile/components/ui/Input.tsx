import { useState, type ReactElement, type ReactNode, type Ref } from 'react';
import { View, type TextInput, type TextInputProps } from 'react-native';
import MaskInput, { type Mask } from 'react-native-mask-input';
import { TYPE_SCALE } from '@/constants/theme';
import { useColors } from '@/hooks/useColors';
import { Text } from './Text';

export interface InputProps extends Omit<TextInputProps, 'style' | 'className'> {
  label: string;
  error?: string;
  hint?: string;
  prefix?: string;
  trailing?: ReactNode;
  mask?: Mask;
  isLarge?: boolean;
  ref?: Ref<TextInput>;
}

/** A labelled input with its error below. Forms use it through `Field`. */
export function Input({
  label,
  error,
  hint,
  prefix,
  trailing,
  isLarge,
  onFocus,
  onBlur,
  ...props
}: InputProps): ReactElement {
  const colors = useColors();
  const [isFocused, setIsFocused] = useState(false);
  const restingBorder = isFocused ? 'border-accent' : 'border-line';
  return (
    <View className="gap-1.5">
      <Text variant="label">{label}</Text>
      <View
        className={`flex-row items-center gap-2 rounded-lg border bg-card px-3 ${error ? 'border-error' : restingBorder}`}
      >
        {!!prefix && (
          <Text variant={isLarge ? 'heading' : 'body'} tone="muted">
            {prefix}
          </Text>
        )}
        <MaskInput
          aria-label={label}
          aria-invalid={!!error}
          placeholder=""
          placeholderTextColor={colors.muted}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={{
            flex: 1,
            minWidth: 0,
            minHeight: props.multiline ? 96 : 48,
            paddingVertical: 12,
            color: colors.ink,
            fontSize: TYPE_SCALE[isLarge ? '3xl' : 'lg'][0],
            fontWeight: isLarge ? '700' : '400',
            textAlignVertical: props.multiline ? 'top' : 'center',
            outlineStyle: 'solid',
            outlineWidth: 0,
          }}
          {...props}
        />
        {trailing}
      </View>
      {!!(error ?? hint) && (
        <Text variant="detail" tone={error ? 'error' : 'muted'} role={error ? 'alert' : undefined}>
          {error ?? hint}
        </Text>
      )}
    </View>
  );
}
