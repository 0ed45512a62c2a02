import 'reflect-metadata';
import {
  getTextError,
  MAX_NAME_LENGTH,
  normalizeContact,
  normalizePhone,
  normalizeText,
  LANGUAGES,
} from '@adey/core';
import { parseArgs } from 'node:util';
import { createFirstOperator } from './account/first-operator';
import type { NewOperator } from './account/operator-account';
import { systemClock } from './common/clock';
import { parseEnvironment, SETTINGS_VARIABLES } from './common/environment';
import { exitWithError } from './common/process-exit';
import { StartupError } from './common/startup-error';
import { DatabaseService } from './database/database.service';
import { migrateDatabase } from './database/migrate';

const USAGE =
  'Usage: npm run create-operator -- --contact <e-mail or phone> --name <full name> ' +
  '[--phone <phone>] [--language en|am]';

function throwUsageError(problem: string): never {
  throw new StartupError(`${problem}\n${USAGE}`);
}

function readOperatorArguments(): NewOperator {
  const { values } = parseArgs({
    options: {
      contact: { type: 'string', default: '' },
      name: { type: 'string', default: '' },
      phone: { type: 'string' },
      language: { type: 'string', default: 'en' },
    },
  });
  const contact = normalizeContact(values.contact);
  if (!contact)
    throwUsageError('--contact must be an e-mail address or an Ethiopian mobile number.');
  if (getTextError(values.name, { maxLength: MAX_NAME_LENGTH })) {
    throwUsageError(`--name must have 1 to ${MAX_NAME_LENGTH} characters.`);
  }
  const phone = normalizePhone(values.phone ?? contact);
  if (!phone) throwUsageError('--phone must be an Ethiopian mobile number.');
  const language = LANGUAGES.find((candidate) => candidate === values.language);
  if (!language) throwUsageError('--language must be en or am.');
  return { contact, name: normalizeText(values.name), phone, language };
}

async function main(): Promise<void> {
  const operator = readOperatorArguments();
  const { DATABASE_URL } = parseEnvironment(process.env, {
    DATABASE_URL: SETTINGS_VARIABLES.DATABASE_URL,
  });
  await migrateDatabase(DATABASE_URL);
  const database = new DatabaseService({ databaseUrl: DATABASE_URL });
  await createFirstOperator(database, operator, systemClock.now());
  await database.onApplicationShutdown();
  console.log(`Created the operator. Sign in as ${operator.contact} with a one-time code.`);
}

main().catch(exitWithError);
