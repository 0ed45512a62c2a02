import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import { cpSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';
import { createDatabase, dropDatabase, getScratchDatabaseUrl } from '../../dev/database';
import { seedHistory, SMALL_HISTORY } from '../../scripts/route-benchmark/seed-history';
import { runWithClient } from '../../src/database/connect';
import { TestServer } from '../support';

const FIRST_RELEASE_MIGRATION_COUNT = 2;

const databaseUrl = getScratchDatabaseUrl('upgrade');
const server = new TestServer({ databaseUrl });
let releasedTrips: { id: string; rider_name: string | null }[];
let releasedUsers: object[];

async function migrateToFirstRelease() {
  const directory = mkdtempSync(join(tmpdir(), 'adey-migrations-'));
  cpSync(resolve(__dirname, '../../drizzle'), directory, { recursive: true });
  const journalPath = join(directory, 'meta/_journal.json');
  const journal = JSON.parse(readFileSync(journalPath, 'utf8'));
  journal.entries.length = FIRST_RELEASE_MIGRATION_COUNT;
  writeFileSync(journalPath, JSON.stringify(journal));
  await runWithClient(databaseUrl, (client) =>
    migrate(drizzle({ client }), { migrationsFolder: directory }),
  );
  rmSync(directory, { recursive: true });
}

function runQuery(text: string, values?: unknown[]) {
  return runWithClient(databaseUrl, async (client) => (await client.query(text, values)).rows);
}

const listTrips = () => runQuery('select * from trips order by created_at desc');
const listUsers = () => runQuery('select * from users order by id');

function insertUsersWithEverySyllable() {
  const syllables = Array.from({ length: 0x160 }, (_, index) =>
    String.fromCharCode(0x1200 + index),
  );
  return runQuery(
    `insert into users (role, name, phone, language, created_at)
    select 'passenger', name, '', 'am', now() from unnest($1::text[]) as name`,
    [[...syllables.map((syllable) => `በ${syllable}ር`), "Tsegné O'Phiqu-Woyssha Vea"]],
  );
}

beforeAll(async () => {
  await createDatabase(databaseUrl);
  await migrateToFirstRelease();
  await seedHistory(databaseUrl, SMALL_HISTORY);
  await insertUsersWithEverySyllable();
  releasedTrips = await listTrips();
  releasedUsers = await listUsers();
  await server.start();
});

afterAll(async () => {
  await server.stop();
  await dropDatabase(databaseUrl);
});

describe("the first release's database", () => {
  it('keeps every value of every trip', async () => {
    expect(releasedTrips).toHaveLength(SMALL_HISTORY.tripCount);
    expect(await listTrips()).toMatchObject(releasedTrips);
  });

  it('keeps every value of every user, her search key included', async () => {
    expect(await listUsers()).toEqual(releasedUsers);
  });

  it('keeps the indexes of the search keys', async () => {
    const indexes = await runQuery(
      "select indexname from pg_indexes where indexdef like '%name_vector%'",
    );
    expect(indexes.map(({ indexname }) => indexname).sort()).toEqual([
      'trips_by_rider_name',
      'users_by_name',
    ]);
  });

  it("finds an earlier trip by its rider's name", async () => {
    const trip = releasedTrips.find(({ rider_name }) => rider_name)!;
    const operator = await server.createOperator();
    const { body } = await operator.get('/operator/past-trips').query({ q: trip.rider_name });
    expect(body.items).toContainEqual(expect.objectContaining({ id: trip.id }));
  });
});
