import type { ReactNode } from 'react';
import { Decision } from '../components/Decision';
import { StorePanel } from '../components/StorePanel';
import { Paged } from '../components/ui/Paged';
import { t } from '../lib/i18n';
import { fetchStores, judgeStore } from '../services/compliance.service';

export const Stores = (): ReactNode => (
  <Paged queryKey={['stores']} fetchPage={fetchStores} empty={t('stores.empty')}>
    {(stores) =>
      stores.map((store) => (
        <StorePanel key={store.id} store={store}>
          <Decision
            choices={[
              {
                label: t(store.isVerified ? 'stores.suspend' : 'outcome.verify'),
                isAdverse: store.isVerified,
                decide: (reason) => judgeStore(store.id, !store.isVerified, reason),
              },
            ]}
          />
        </StorePanel>
      ))
    }
  </Paged>
);
