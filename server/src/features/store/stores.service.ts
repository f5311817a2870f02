import {
  fromMinor,
  Refusal,
  STORE_CITY,
  toMinor,
  type Operator,
  type Page,
  type PageQuery,
  type Store,
} from '@ama/contract';
import { v7 as uuid } from 'uuid';
import { transact, type Db } from '../../platform/db';
import { toPage } from '../../platform/paging';
import type { Platform } from '../../platform/platform';
import { logAction, type Actor } from '../operators/log.service';
import { sumUndeliveredCents } from './orders.repository';
import type { StoreRow } from './store.tables';
import {
  findStore,
  findStores,
  flipVerified,
  updateShipping,
  upsertStore,
} from './stores.repository';

export type Storekeeper = Actor & Pick<Operator, 'storeId'>;

/** The only store that an operator can touch. No request names one. */
export function ownStoreId({ storeId }: Storekeeper): string {
  if (!storeId) throw new Refusal('forbidden');
  return storeId;
}

async function viewStore(db: Db, store: StoreRow): Promise<Store> {
  const heldCents = await sumUndeliveredCents(db, store.id);
  return {
    ...store,
    shippingUsd: fromMinor(store.shippingCents),
    owedUsd: fromMinor(store.deliveredCents),
    heldUsd: fromMinor(heldCents),
  };
}

/** Both figures come from one snapshot, or a delivery between them would be in neither. */
const inSnapshot = <Result>(db: Db, read: (tx: Db) => Promise<Result>): Promise<Result> =>
  db.transaction(read, { isolationLevel: 'repeatable read', accessMode: 'read only' });

export const getStore = ({ db }: Platform, id: string): Promise<Store> =>
  inSnapshot(db, async (tx) => {
    const store = await findStore(tx, id);
    if (!store) throw new Refusal('not_found');
    return viewStore(tx, store);
  });

export const listStores = ({ db }: Platform, page: PageQuery): Promise<Page<Store>> =>
  inSnapshot(db, async (tx) => {
    const { items: rows, next } = toPage(await findStores(tx, page), page.limit, (row) => row);
    const items: Store[] = [];
    for (const row of rows) items.push(await viewStore(tx, row));
    return { items, next };
  });

/** The id of the store with this name. A new one starts unverified. */
export const ensureStore = async (db: Db, name: string): Promise<string> =>
  (await upsertStore(db, { id: uuid(), name, city: STORE_CITY })).id;

export const judgeStore = (
  platform: Platform,
  actor: Actor,
  id: string,
  { isVerified, reason }: { isVerified: boolean; reason: string },
): Promise<void> =>
  transact(platform.db, async (tx) => {
    if (!(await findStore(tx, id))) throw new Refusal('not_found');
    if (!(await flipVerified(tx, id, isVerified))) throw new Refusal('case_decided');
    const action = isVerified ? 'store.verify' : 'store.suspend';
    await logAction(platform, tx, actor, { action, subject: id, reason });
  });

export const setShipping = (platform: Platform, keeper: Storekeeper, usd: string): Promise<void> =>
  transact(platform.db, async (tx) => {
    const id = ownStoreId(keeper);
    await updateShipping(tx, id, toMinor(usd));
    await logAction(platform, tx, keeper, { action: 'store.shipping', subject: `${id} ${usd}` });
  });
