import { SECOND_MS, type PlaceDetails } from '@adey/core';
import { Injectable, type OnModuleInit } from '@nestjs/common';
import { gt, inArray, max, sql } from 'drizzle-orm';
import { SweeperService } from '../common/sweeper.service';
import { ADVISORY_LOCKS } from '../database/advisory-locks';
import { DatabaseService, type Executor, type Transaction } from '../database/database.service';
import { places } from '../database/schema/places';
import { toPlaceDetails } from './catalog-place';
import { PlaceCatalog } from './place-catalog';
import { toCatalogPlace } from './stored-place';

/** Small enough that indexing one batch does not hold up other requests. */
const BATCH_SIZE = 250;

export interface PlaceWrite extends PlaceDetails {
  id: string;
  removed?: boolean;
}

/** Stores operators' places in PostgreSQL and keeps this server's catalog in step with them. */
@Injectable()
export class PlaceStoreService implements OnModuleInit {
  private loadedRevision = 0;

  constructor(
    private readonly database: DatabaseService,
    private readonly sweeper: SweeperService,
    private readonly catalog: PlaceCatalog,
  ) {}

  async onModuleInit(): Promise<void> {
    const run = (): Promise<void> => this.loadChanges(this.database.db);
    this.sweeper.registerTask({ name: 'place-changes', intervalMs: SECOND_MS, run });
    await run();
  }

  /**
   * Admits one writer at a time, so revisions commit in ascending order, and brings the catalog
   * up to date for that writer.
   */
  async lockPlaces(tx: Transaction): Promise<void> {
    await tx.db.execute(sql`select pg_advisory_xact_lock(${ADVISORY_LOCKS.places}, 0)`);
    await this.loadChanges(tx.db);
  }

  /** The caller holds `lockPlaces`. */
  async writePlaces(tx: Transaction, writes: PlaceWrite[]): Promise<void> {
    for (let start = 0; start < writes.length; start += BATCH_SIZE) {
      const rows = writes
        .slice(start, start + BATCH_SIZE)
        .map((write) => ({ ...toPlaceDetails(write), id: write.id, removed: write.removed }));
      const ids = rows.map(({ id }) => id);
      await tx.db.delete(places).where(inArray(places.id, ids));
      await tx.db.insert(places).values(rows);
    }
    tx.afterCommit(() => this.loadChanges(this.database.db));
  }

  private async loadChanges(db: Executor): Promise<void> {
    const knownRevision = this.loadedRevision;
    const [latest] = await db.select({ revision: max(places.revision) }).from(places);
    const latestRevision = latest?.revision ?? 0;
    // Revisions go back only when the database is restored from a backup.
    if (latestRevision < knownRevision) {
      this.catalog.resetPlaces();
      this.loadedRevision = 0;
    }
    let hasMore = this.loadedRevision < latestRevision;
    while (hasMore) hasMore = (await this.loadNextBatch(db)) === BATCH_SIZE;
  }

  /** Returns the number of rows read. */
  private async loadNextBatch(db: Executor): Promise<number> {
    const rows = await db
      .select()
      .from(places)
      .where(gt(places.revision, this.loadedRevision))
      .orderBy(places.revision)
      .limit(BATCH_SIZE);
    // A concurrent load may have applied some of these rows, and later ones, in the meantime.
    for (const row of rows.filter(({ revision }) => revision > this.loadedRevision)) {
      if (row.removed) this.catalog.removePlace(row.id);
      else this.catalog.setPlace(toCatalogPlace(row));
      this.loadedRevision = row.revision;
    }
    return rows.length;
  }
}
