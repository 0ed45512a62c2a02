import { sql } from 'drizzle-orm';
import { boolean, check, integer, pgTable, uuid } from 'drizzle-orm/pg-core';
import { timestamptz } from '../columns';
import { users } from './users';

export const fareConfig = pgTable(
  'fare_config',
  {
    singleton: boolean().primaryKey().default(true),
    base: integer().notNull(),
    perKm: integer().notNull(),
    perMin: integer().notNull(),
    minimum: integer().notNull(),
    updatedAt: timestamptz().notNull(),
    updatedBy: uuid().references(() => users.id),
  },
  () => [check('fare_config_single_row', sql`singleton`)],
);
