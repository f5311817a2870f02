import type { Store } from '@ama/contract';
import type { ReactNode } from 'react';
import { dollars } from '../lib/format';
import { t } from '../lib/i18n';
import { Facts } from './ui/Facts';
import { Panel } from './ui/Panel';
import { Pill } from './ui/Pill';

export const StorePanel = ({
  store,
  children,
}: {
  store: Store;
  children: ReactNode;
}): ReactNode => (
  <Panel
    title={store.name}
    detail={store.city}
    badge={
      <Pill tone={store.isVerified ? 'good' : 'waiting'}>
        {t(store.isVerified ? 'stores.verified' : 'stores.unverified')}
      </Pill>
    }
  >
    <Facts
      rows={[
        [t('stores.owed'), dollars(store.owedUsd)],
        [t('stores.held'), dollars(store.heldUsd)],
      ]}
    />
    {children}
  </Panel>
);
