import { randomUUID } from 'node:crypto';
import { escapeIdentifier } from 'pg';
import { runWithClient } from '../src/database/connect';

const DEFAULT_DATABASE_URL = 'postgres://postgres:postgres@localhost:5432/adey_dev';

/** The URL of the database `name` on the same PostgreSQL server as `baseUrl`. */
export function getDatabaseUrl(
  name: string,
  baseUrl = process.env.DATABASE_URL || DEFAULT_DATABASE_URL,
): string {
  const url = new URL(baseUrl);
  url.pathname = name;
  return url.href;
}

export function getScratchDatabaseUrl(purpose: string): string {
  return getDatabaseUrl(`adey_${purpose}_${randomUUID().replaceAll('-', '')}`);
}

function getDatabaseName(databaseUrl: string): string {
  return decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
}

function quoteDatabaseName(databaseUrl: string): string {
  return escapeIdentifier(getDatabaseName(databaseUrl));
}

/** Creates the database unless it exists, as a copy of `templateUrl` when that is given. */
export function createDatabase(databaseUrl: string, templateUrl?: string): Promise<void> {
  return runWithClient(getDatabaseUrl('postgres', databaseUrl), async (client) => {
    const name = getDatabaseName(databaseUrl);
    // Two servers can start together.
    await client.query('select pg_advisory_lock(hashtext($1))', [name]);
    const { rowCount } = await client.query('select from pg_database where datname = $1', [name]);
    if (rowCount) return;
    const template = templateUrl ? quoteDatabaseName(templateUrl) : 'template0';
    await client.query(
      `create database ${quoteDatabaseName(databaseUrl)} template ${template} encoding 'UTF8'`,
    );
  });
}

export async function dropDatabase(databaseUrl: string): Promise<void> {
  await runWithClient(getDatabaseUrl('postgres', databaseUrl), (client) =>
    client.query(`drop database if exists ${quoteDatabaseName(databaseUrl)} with (force)`),
  );
}
