import type { ReactElement } from 'react';
import { Linking } from 'react-native';
import { Button } from '@/components/ui/Button';
import { useHealth } from '@/hooks/useHealth';

/** Opens one panel of the sandbox's page. Draws nothing in live mode. */
export function SandboxLink({
  label,
  panel,
}: {
  label: string;
  panel: string;
}): ReactElement | null {
  const sandboxUrl = useHealth().data?.sandboxUrl;
  if (!sandboxUrl) return null;
  return (
    <Button
      variant="tinted"
      icon="open-outline"
      label={label}
      onPress={() => void Linking.openURL(`${sandboxUrl}#${panel}`)}
    />
  );
}
