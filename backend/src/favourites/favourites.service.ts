import { MAX_FAVOURITES, type Favourite } from '@adey/core';
import { Injectable } from '@nestjs/common';
import { and, eq, type SQL } from 'drizzle-orm';
import { lockUser } from '../auth/user.queries';
import { Clock } from '../common/clock';
import { Refusal } from '../common/refusal';
import { DatabaseService, type Executor, type Transaction } from '../database/database.service';
import { favourites, type FavouriteRow } from '../database/schema/favourites';
import { PlacesService } from '../places/places.service';
import { assertInsideServiceArea } from '../places/service-area';
import type { CreateFavouriteDto, UpdateFavouriteDto } from './favourites.dto';

const SUBMITTED_FIELDS = ['label', 'address', 'lat', 'lng'] as const;

function selectFavourites(db: Executor, ownerId: string): Promise<FavouriteRow[]> {
  return db
    .select()
    .from(favourites)
    .where(eq(favourites.ownerId, ownerId))
    .orderBy(favourites.sequence);
}

function matchOwnFavourite(ownerId: string, id: string): SQL | undefined {
  return and(eq(favourites.id, id), eq(favourites.ownerId, ownerId));
}

function requireRow([row]: FavouriteRow[]): FavouriteRow {
  if (!row) throw new Refusal('not_found', 'No favourite with this id belongs to the user');
  return row;
}

@Injectable()
export class FavouritesService {
  constructor(
    private readonly database: DatabaseService,
    private readonly clock: Clock,
    private readonly places: PlacesService,
  ) {}

  async listFavourites(ownerId: string): Promise<Favourite[]> {
    const rows = await selectFavourites(this.database.db, ownerId);
    return rows.map((row) => this.toFavouriteView(row));
  }

  /** Safe to repeat: the same label and stop again return the existing favourite. */
  createFavourite(ownerId: string, dto: CreateFavouriteDto): Promise<Favourite> {
    assertInsideServiceArea({ address: dto });
    return this.database.runTransaction(async (tx) => {
      // The lock orders this against parallel saves and against the deletion of the account.
      await lockUser(tx, ownerId);
      const rows = await selectFavourites(tx.db, ownerId);
      const duplicate = rows.find((row) => SUBMITTED_FIELDS.every((key) => row[key] === dto[key]));
      if (duplicate) return this.toFavouriteView(duplicate);
      if (rows.length >= MAX_FAVOURITES) {
        throw new Refusal('favourite_limit_reached', `The limit is ${MAX_FAVOURITES} favourites`);
      }
      const insertedRows = await tx.db
        .insert(favourites)
        .values({ ...dto, ownerId, createdAt: this.clock.now() })
        .returning();
      return this.toFavouriteView(requireRow(insertedRows));
    });
  }

  updateFavourite(ownerId: string, id: string, dto: UpdateFavouriteDto): Promise<Favourite> {
    const condition = matchOwnFavourite(ownerId, id);
    return this.database.runTransaction(async (tx) => {
      const row = requireRow(await tx.db.select().from(favourites).where(condition).for('update'));
      const { label = row.label, address = row.address, lat = row.lat, lng = row.lng } = dto;
      const changes = { label, address, lat, lng };
      assertInsideServiceArea({ address: changes });
      await tx.db.update(favourites).set(changes).where(condition);
      return this.toFavouriteView({ ...row, ...changes });
    });
  }

  async deleteFavourite(ownerId: string, id: string): Promise<Favourite> {
    const deletedRows = await this.database.db
      .delete(favourites)
      .where(matchOwnFavourite(ownerId, id))
      .returning();
    return this.toFavouriteView(requireRow(deletedRows));
  }

  async deleteAllFavourites(tx: Transaction, ownerId: string): Promise<void> {
    await tx.db.delete(favourites).where(eq(favourites.ownerId, ownerId));
  }

  private toFavouriteView(row: FavouriteRow): Favourite {
    const { id, ownerId, label, createdAt } = row;
    return {
      id,
      ownerId,
      label,
      ...this.places.localizeStop(row),
      createdAt: createdAt.toISOString(),
    };
  }
}
