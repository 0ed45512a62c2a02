import { APPROVALS, LANGUAGES, ROLES, USER_STATUSES } from '@adey/core';
import { date, doublePrecision, integer, pgEnum, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { timestamptz } from '../columns';

export const roleEnum = pgEnum('role', ROLES);
export const languageEnum = pgEnum('language', LANGUAGES);
export const userStatusEnum = pgEnum('user_status', USER_STATUSES);
export const approvalEnum = pgEnum('approval', APPROVALS);
export const genderEnum = pgEnum('gender', ['female']);

export const users = pgTable('users', {
  id: uuid().primaryKey().defaultRandom(),
  /** The verified contact. Null once the account is deleted. */
  authSubject: text().unique('users_auth_subject_unique'),
  role: roleEnum().notNull(),
  name: text().notNull(),
  phone: text().notNull(),
  photoId: uuid(),
  language: languageEnum().notNull(),
  ratingAvg: doublePrecision(),
  ratingCount: integer().notNull().default(0),
  status: userStatusEnum().notNull().default('active'),
  createdAt: timestamptz().notNull(),
});
export type UserRow = typeof users.$inferSelect;

export const driverProfiles = pgTable('driver_profiles', {
  userId: uuid()
    .primaryKey()
    .references(() => users.id),
  genderDeclared: genderEnum().notNull(),
  licenceNo: text().notNull(),
  licenceExpiry: date().notNull(),
  licencePhotoId: uuid().notNull(),
  plate: text().notNull(),
  carMake: text().notNull(),
  carModel: text().notNull(),
  carColour: text().notNull(),
  approval: approvalEnum().notNull().default('pending'),
  rejectReason: text(),
  reviewedBy: uuid().references(() => users.id),
  submittedAt: timestamptz().notNull(),
});
export type DriverProfileRow = typeof driverProfiles.$inferSelect;
