import { bigint, customType, timestamp } from 'drizzle-orm/pg-core';

type Timestamp = ReturnType<typeof timestamp<'date'>>;

export const instant = (): Timestamp => timestamp({ withTimezone: true, precision: 3 });

/** An integer of money: micro-dollars, minor units or stock units, as the column's name says. */
export const quantity = (): ReturnType<typeof bigint<'bigint'>> => bigint({ mode: 'bigint' });

export const bytes = customType<{ data: Buffer; driverData: Uint8Array }>({
  dataType: () => 'bytea',
  fromDriver: (value) => Buffer.from(value),
});
