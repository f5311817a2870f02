import { amountSchema, idSchema } from '@ama/contract';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { OpenTopups } from '@/components/topups/OpenTopups';
import { TopupForm } from '@/components/topups/TopupForm';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { useMe } from '@/hooks/useMe';

export default function TopupScreen(): ReactElement {
  const { t } = useTranslation();
  const { shortUsd, returnCardId } = useLocalSearchParams();
  return (
    <Screen title={t('topup.title')}>
      <OpenTopups />
      <QueryView query={useMe()}>
        {({ country }) => (
          <TopupForm
            country={country}
            shortUsd={amountSchema.safeParse(shortUsd).data}
            returnCardId={idSchema.safeParse(returnCardId).data}
          />
        )}
      </QueryView>
    </Screen>
  );
}
