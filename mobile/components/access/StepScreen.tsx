import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/ui/IconButton';
import { ErrorNotice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { useSignOut } from '@/hooks/useAccess';

/** A step between the SMS code and the chat. Signing out is always the way back to the start. */
export function StepScreen({ children, ...props }: ComponentProps<typeof Screen>): ReactElement {
  const { t } = useTranslation();
  const signOut = useSignOut();
  return (
    <Screen
      onBack={null}
      actions={
        <IconButton
          icon="log-out-outline"
          label={t('profile.signOut')}
          onPress={() => signOut.mutate()}
        />
      }
      {...props}
    >
      <ErrorNotice error={signOut.error} />
      {children}
    </Screen>
  );
}
