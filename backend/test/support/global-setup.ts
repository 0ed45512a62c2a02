import { createDatabase, getScratchDatabaseUrl } from '../../dev/database';
import { migrateDatabase } from '../../src/database/migrate';

/** Migrates one template database, which every test server clones. */
export default async function createTemplateDatabase() {
  const templateUrl = getScratchDatabaseUrl('template');
  await createDatabase(templateUrl);
  await migrateDatabase(templateUrl);
  process.env.TEMPLATE_DATABASE_URL = templateUrl;
}
