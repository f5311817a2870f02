import type { AddressForm, Country } from '@ama/contract';
import type { Feature } from '../../feature';
import { addressRoutes } from './addresses.routes';
import { eraseAddresses, saveAddress } from './addresses.service';

// prettier-ignore
const DEMO_ADDRESSES: Partial<Record<Country, Omit<AddressForm, 'recipient'>>> = {
  BR: { country: 'BR', postalCode: '05422-000', street: 'Rua das Acácias', number: '120', complement: 'apto 42', district: 'Pinheiros', city: 'São Paulo' },
  MX: { country: 'MX', postalCode: '06700', street: 'Calle Jacarandas', number: '85', complement: 'int. 3', district: 'Roma Norte', city: 'Cuauhtémoc' },
};

export const addressesFeature: Feature = {
  routes: addressRoutes,
  on: {
    async 'demo.member.created'(deps, db, { member }) {
      const address = DEMO_ADDRESSES[member.country];
      if (address)
        await saveAddress(deps, db, member.id, { ...address, recipient: member.name ?? 'Demo' });
    },
    'member.erased': (_deps, db, { userId }) => eraseAddresses(db, userId),
  },
};
