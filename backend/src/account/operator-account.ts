import { DEFAULT_LANGUAGE, isPhoneContact, type FieldErrors, type Language } from '@adey/core';
import { Refusal } from '../common/refusal';
import type { Transaction } from '../database/database.service';
import { users, type UserRow } from '../database/schema/users';

export interface NewOperator {
  contact: string;
  name?: string;
  /** Defaults to `contact` when that is a phone number. */
  phone?: string;
  language?: Language;
}

/** Creates an operator account, which its contact opens by signing in with a code. */
export async function insertOperator(
  tx: Transaction,
  operator: NewOperator,
  now: Date,
): Promise<UserRow> {
  const { contact, name, language = DEFAULT_LANGUAGE } = operator;
  const phone = operator.phone ?? (isPhoneContact(contact) ? contact : undefined);
  if (!name || !phone) {
    const fields: FieldErrors = {};
    if (!name) fields.name = 'required';
    if (!phone) fields.phone = 'required';
    throw new Refusal('invalid_input', 'A new operator account needs name and phone', fields);
  }
  const [user] = await tx.db
    .insert(users)
    .values({ authSubject: contact, role: 'operator', name, phone, language, createdAt: now })
    .onConflictDoNothing()
    .returning();
  if (!user) throw new Refusal('account_exists', 'The contact already has an account');
  return user;
}
