import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/ui/IconButton';
import { ErrorNotice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { useSignOut } from '@/hooks/useAccess';

type StepScreenProps = ComponentProps<typeof Screen> & { signOutWarning?: string };

/** A step between the SMS code and the chat. Signing out is always the way back to the start. */
export function StepScreen({ children, signOutWarning, ...props }: StepScreenProps): ReactElement {
  const { t } = useTranslation();
  const signOut = useSignOut(signOutWarning);
  const label = t('profile.signOut');
  return (
    <Screen
      onBack={null}
      actions={<IconButton icon="log-out-outline" label={label} onPress={() => signOut.mutate()} />}
      {...props}
    >
      <ErrorNotice error={signOut.error} />
      {children}
    </Screen>
  );
}
