import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from '@/components/ui/Text';

const DOTS = [0, 1, 2];
const BEAT_MS = 300;

export function Working(): ReactElement {
  const { t } = useTranslation();
  const [litDot, setLitDot] = useState(0);

  useEffect(() => {
    const timer = setInterval(() => setLitDot((dot) => (dot + 1) % DOTS.length), BEAT_MS);
    return () => clearInterval(timer);
  }, []);

  return (
    <View role="status" className="min-h-10 flex-row items-center gap-1 pl-1">
      {DOTS.map((dot) => (
        <View
          key={dot}
          className={`h-2 w-2 rounded-full bg-accent ${dot === litDot ? '' : 'opacity-30'}`}
        />
      ))}
      <Text variant="detail" tone="muted" className="pl-1">
        {t('chat.working')}
      </Text>
    </View>
  );
}
