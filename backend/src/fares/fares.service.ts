import { DEFAULT_FARE_RATES, type FareConfig, type FareRates } from '@adey/core';
import { Injectable, type OnModuleInit } from '@nestjs/common';
import { Clock } from '../common/clock';
import { DatabaseService, type Executor, type Transaction } from '../database/database.service';
import { definePreparedQuery } from '../database/prepared-query';
import { fareConfig } from '../database/schema/fares';

const getFareConfigQuery = definePreparedQuery('get_fare_config', (db) =>
  db.select().from(fareConfig),
);

function pickRates({ base, perKm, perMin, minimum }: FareRates): FareRates {
  return { base, perKm, perMin, minimum };
}

@Injectable()
export class FaresService implements OnModuleInit {
  constructor(
    private readonly database: DatabaseService,
    private readonly clock: Clock,
  ) {}

  async onModuleInit(): Promise<void> {
    await this.database.db
      .insert(fareConfig)
      .values({ ...DEFAULT_FARE_RATES, updatedAt: this.clock.now() })
      .onConflictDoNothing();
  }

  async getFareConfig(db: Executor = this.database.db): Promise<FareConfig> {
    const [row] = await getFareConfigQuery(db).execute();
    if (!row) throw new Error('The fare_config table has no row');
    return { ...pickRates(row), updatedAt: row.updatedAt.toISOString(), updatedBy: row.updatedBy };
  }

  async getFareRates(db?: Executor): Promise<FareRates> {
    return pickRates(await this.getFareConfig(db));
  }

  async updateFareRates(
    tx: Transaction,
    rates: FareRates,
    operatorId: string,
  ): Promise<FareConfig> {
    await tx.db
      .update(fareConfig)
      .set({ ...pickRates(rates), updatedAt: this.clock.now(), updatedBy: operatorId });
    return this.getFareConfig(tx.db);
  }
}
