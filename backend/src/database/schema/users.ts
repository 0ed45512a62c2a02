import { APPROVALS, LANGUAGES, ROLES, USER_STATUSES } from '@adey/core';
import { sql } from 'drizzle-orm';
import {
  date,
  doublePrecision,
  index,
  integer,
  pgEnum,
  pgTable,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import { timestamptz } from '../columns';
import { toDocumentKey, toNameVector, tsvector } from '../search-keys';

export const roleEnum = pgEnum('role', ROLES);
export const languageEnum = pgEnum('language', LANGUAGES);
export const userStatusEnum = pgEnum('user_status', USER_STATUSES);
export const approvalEnum = pgEnum('approval', APPROVALS);
export const genderEnum = pgEnum('gender', ['female']);

export const users = pgTable(
  'users',
  {
    id: uuid().primaryKey().defaultRandom(),
    /** The verified contact. Null once the account is deleted. */
    authSubject: text().unique('users_auth_subject_unique'),
    role: roleEnum().notNull(),
    name: text().notNull(),
    nameVector: tsvector().generatedAlwaysAs(toNameVector(sql`name`)),
    phone: text().notNull(),
    /** For a driver, the portrait of her application. */
    photoId: uuid(),
    language: languageEnum().notNull(),
    ratingAvg: doublePrecision(),
    ratingCount: integer().notNull().default(0),
    status: userStatusEnum().notNull().default('active'),
    createdAt: timestamptz().notNull(),
  },
  (table) => [
    index('users_by_name').using('gin', table.nameVector),
    index('users_by_role').on(table.role, table.createdAt),
    index('users_by_phone').on(table.phone.op('text_pattern_ops')),
    index('users_by_phone_suffix').on(sql`reverse(phone) text_pattern_ops`),
    index('users_by_photo')
      .on(table.photoId)
      .where(sql`photo_id is not null`),
    index('users_suspended')
      .on(table.role, table.createdAt)
      .where(sql`status = 'suspended'`),
  ],
);
export type UserRow = typeof users.$inferSelect;

export const driverProfiles = pgTable(
  'driver_profiles',
  {
    userId: uuid()
      .primaryKey()
      .references(() => users.id),
    genderDeclared: genderEnum().notNull(),
    licenceNo: text().notNull(),
    licenceExpiry: date().notNull(),
    licencePhotoId: uuid().notNull(),
    plate: text().notNull(),
    plateKey: text().generatedAlwaysAs(toDocumentKey(sql`plate`)),
    carMake: text().notNull(),
    carModel: text().notNull(),
    carColour: text().notNull(),
    approval: approvalEnum().notNull().default('pending'),
    rejectReason: text(),
    reviewedBy: uuid().references(() => users.id),
    /** When the application last entered the review queue. */
    submittedAt: timestamptz().notNull(),
  },
  (table) => [
    index('driver_profiles_by_licence_no').on(toDocumentKey(sql`licence_no`)),
    index('driver_profiles_by_plate').on(table.plateKey),
    index('driver_profiles_by_licence_photo').on(table.licencePhotoId),
    index('driver_profiles_pending')
      .on(table.submittedAt)
      .where(sql`approval = 'pending'`),
    index('driver_profiles_approved_by_expiry')
      .on(table.licenceExpiry)
      .where(sql`approval = 'approved'`),
  ],
);
export type DriverProfileRow = typeof driverProfiles.$inferSelect;
