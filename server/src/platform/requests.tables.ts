import { index, integer, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { bytes, instant } from './columns';

/** A member's recent writes by request id. `status` is null while the first is still running. */
export const requests = pgTable(
  'requests',
  {
    userId: uuid().notNull(),
    requestId: text().notNull(),
    fingerprint: text().notNull(),
    status: integer(),
    sealedBody: bytes(),
    startedAt: instant().notNull(),
  },
  (request) => [
    primaryKey({ columns: [request.userId, request.requestId] }),
    index().on(request.startedAt),
  ],
);
