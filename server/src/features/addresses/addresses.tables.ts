import type { DeliveryAddress } from '@ama/contract';
import { bigserial, index, jsonb, pgTable, uuid } from 'drizzle-orm/pg-core';

export const addresses = pgTable(
  'addresses',
  {
    id: uuid().primaryKey(),
    userId: uuid().notNull(),
    /** The highest is the preferred one. */
    rank: bigserial({ mode: 'number' }).notNull(),
    parts: jsonb().$type<DeliveryAddress>().notNull(),
  },
  (address) => [index().on(address.userId, address.rank)],
);
