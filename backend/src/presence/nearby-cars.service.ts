import { getDistanceKm, MAX_NEARBY_CARS, WIDE_SEARCH_RADIUS_KM, type LatLng } from '@adey/core';
import { Injectable } from '@nestjs/common';
import { and, sql } from 'drizzle-orm';
import { Clock } from '../common/clock';
import { DatabaseService } from '../database/database.service';
import { definePreparedQuery } from '../database/prepared-query';
import { driverPresence } from '../database/schema/presence';
import { getCellCentre, listCellsAround } from './grid';
import { getFreshSince, IS_DRIVER_FREE, IS_DRIVER_IN_CELLS } from './presence.sql';

// A small radius is tried first, so that a dense fleet costs few rows.
const LOOKUP_RADII_KM = [0.8, 2.5, WIDE_SEARCH_RADIUS_KM];

const listFreeCellsQuery = definePreparedQuery('list_free_driver_cells', (db) =>
  db
    .select({ cells: sql<number[] | null>`json_agg(${driverPresence.gridCell})` })
    .from(driverPresence)
    .where(and(IS_DRIVER_FREE, IS_DRIVER_IN_CELLS)),
);

/** Reads grid cells and never coordinates, so no series of queries can locate a driver exactly. */
@Injectable()
export class NearbyCarsService {
  constructor(
    private readonly database: DatabaseService,
    private readonly clock: Clock,
  ) {}

  /** Returns grid-snapped positions of free cars, nearest first. */
  async listNearbyCars(centre: LatLng): Promise<LatLng[]> {
    let cars: LatLng[] = [];
    for (const radiusKm of LOOKUP_RADII_KM) {
      cars = await this.listCarsWithin(centre, radiusKm);
      if (cars.length >= MAX_NEARBY_CARS) break;
    }
    return cars.slice(0, MAX_NEARBY_CARS);
  }

  private async listCarsWithin(centre: LatLng, radiusKm: number): Promise<LatLng[]> {
    const [row] = await listFreeCellsQuery(this.database.db).execute({
      cells: listCellsAround(centre, radiusKm),
      freshSince: getFreshSince(this.clock.now()),
    });
    return (row?.cells ?? [])
      .map(getCellCentre)
      .map((car) => ({ car, km: getDistanceKm(centre, car) }))
      .filter(({ km }) => km <= radiusKm)
      .sort((first, second) => first.km - second.km)
      .map(({ car }) => car);
  }
}
