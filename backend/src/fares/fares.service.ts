import { DEFAULT_FARE_RATES, type FareConfig, type FareRates } from '@adey/core';
import { Injectable } from '@nestjs/common';
import { Clock } from '../common/clock';
import { DatabaseService, type Executor, type Transaction } from '../database/database.service';
import { definePreparedQuery } from '../database/prepared-query';
import { fareConfig } from '../database/schema/fares';

const getFareConfigQuery = definePreparedQuery('get_fare_config', (db) =>
  db.select().from(fareConfig),
);

/** The defaults hold until an operator has stored rates. */
export function toFareRates(stored: FareRates | null): FareRates {
  const { base, perKm, perMin, minimum } = stored ?? DEFAULT_FARE_RATES;
  return { base, perKm, perMin, minimum };
}

@Injectable()
export class FaresService {
  constructor(
    private readonly database: DatabaseService,
    private readonly clock: Clock,
  ) {}

  async getFareConfig(db: Executor = this.database.db): Promise<FareConfig> {
    const [row] = await getFareConfigQuery(db).execute();
    if (!row) return { ...DEFAULT_FARE_RATES, updatedAt: null, updatedBy: null };
    return {
      ...toFareRates(row),
      updatedAt: row.updatedAt.toISOString(),
      updatedBy: row.updatedBy,
    };
  }

  async getFareRates(db?: Executor): Promise<FareRates> {
    return toFareRates(await this.getFareConfig(db));
  }

  async updateFareRates(
    tx: Transaction,
    rates: FareRates,
    operatorId: string,
  ): Promise<FareConfig> {
    const values = { ...toFareRates(rates), updatedAt: this.clock.now(), updatedBy: operatorId };
    await tx.db
      .insert(fareConfig)
      .values(values)
      .onConflictDoUpdate({ target: fareConfig.singleton, set: values });
    return this.getFareConfig(tx.db);
  }
}
