import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useFormat } from '@/hooks/useFormat';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { TINTS, type Tone } from './tones';

const ICONS: Record<Tone, IconName> = {
  neutral: 'information-circle-outline',
  accent: 'information-circle-outline',
  success: 'checkmark-circle-outline',
  warning: 'warning-outline',
  error: 'alert-circle-outline',
};

interface NoticeProps {
  text: string;
  tone?: Tone;
  icon?: IconName;
  children?: ReactNode;
}

export function Notice({ text, tone = 'neutral', icon, children }: NoticeProps): ReactElement {
  const tint = TINTS[tone];
  return (
    <View
      role={tone === 'error' ? 'alert' : undefined}
      className={`gap-2 rounded-lg px-3 py-2.5 ${tint.ground}`}
    >
      <View className="flex-row gap-2">
        <Icon name={icon ?? ICONS[tone]} size={18} color={tint.text} />
        <Text variant="detail" tone={tint.text} className="flex-1">
          {text}
        </Text>
      </View>
      {children}
    </View>
  );
}

/** What went wrong, in the member's language. Draws nothing without an error. */
export function ErrorNotice({ error }: { error: unknown }): ReactElement | null {
  const format = useFormat();
  return error ? <Notice tone="error" text={format.error(error)} /> : null;
}
