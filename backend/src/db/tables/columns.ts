import { customType } from 'drizzle-orm/pg-core';

/** A moment, held in the API's own form: ISO 8601 in UTC, to the millisecond. */
export const instant = customType<{ data: string; driverData: string }>({
  dataType: () => 'timestamp (3) with time zone',
  fromDriver: (value) => new Date(value).toISOString(),
});
