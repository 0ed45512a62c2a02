import type { Position, PositionAcknowledgement } from '@adey/core';
import { Injectable, type OnModuleInit } from '@nestjs/common';
import { sql } from 'drizzle-orm';
import { Clock } from '../common/clock';
import { Hook } from '../common/hook';
import { SWEEP_INTERVAL_MS, SweeperService } from '../common/sweeper.service';
import { DatabaseService } from '../database/database.service';
import { definePreparedQuery } from '../database/prepared-query';
import { driverPresence } from '../database/schema/presence';
import { getGridCell } from './grid';

export interface DriverPosition {
  driverId: string;
  position: Position;
  receivedAtMs: number;
}

interface QueuedPosition extends DriverPosition {
  acknowledge?: PositionAcknowledgement;
}

// The position of a driver who is offline and has no trip is not stored.
const writePositionsQuery = definePreparedQuery('write_positions', (db) =>
  db
    .update(driverPresence)
    .set({
      lat: sql`batch.lat`,
      lng: sql`batch.lng`,
      heading: sql`batch.heading`,
      gridCell: sql`batch.cell`,
      updatedAt: sql`to_timestamp(batch.ms / 1000)`,
    })
    .from(
      sql`json_to_recordset(${sql.placeholder('batch')})
        as batch(id uuid, lat float8, lng float8, heading real, cell integer, ms float8)`,
    )
    .where(sql`${driverPresence.driverId} = batch.id and (online or busy)`)
    .returning({
      driverId: driverPresence.driverId,
      online: driverPresence.online,
      busy: driverPresence.busy,
    }),
);

/** Stores the latest position of each driver, one statement per batch. */
@Injectable()
export class PositionWriterService implements OnModuleInit {
  /** Called with the stored positions of drivers who have a live trip. */
  readonly busyPositionsHook = new Hook<[DriverPosition[]]>();
  private readonly queuedPositions = new Map<string, QueuedPosition>();

  constructor(
    private readonly database: DatabaseService,
    private readonly clock: Clock,
    private readonly sweeper: SweeperService,
  ) {}

  onModuleInit(): void {
    this.sweeper.registerTask({
      name: 'write-positions',
      intervalMs: SWEEP_INTERVAL_MS,
      run: () => this.flushQueue(),
    });
  }

  queuePosition(driverId: string, position: Position, acknowledge?: PositionAcknowledgement): void {
    const receivedAtMs = this.clock.now().getTime();
    this.queuedPositions.set(driverId, { driverId, position, receivedAtMs, acknowledge });
  }

  /** Resolves, once matching can see the position, to whether the driver is online. */
  async writePosition(driverId: string, position: Position): Promise<boolean> {
    this.queuedPositions.delete(driverId);
    const receivedAtMs = this.clock.now().getTime();
    const [row] = await this.writeBatch([{ driverId, position, receivedAtMs }]);
    return row?.online ?? false;
  }

  private async flushQueue(): Promise<void> {
    const positions = [...this.queuedPositions.values()];
    this.queuedPositions.clear();
    if (positions.length > 0) await this.writeBatch(positions);
  }

  private async writeBatch(positions: QueuedPosition[]): Promise<{ online: boolean }[]> {
    const batch = positions.map(({ driverId, position, receivedAtMs }) => ({
      id: driverId,
      lat: position.lat,
      lng: position.lng,
      heading: position.heading,
      cell: getGridCell(position),
      ms: receivedAtMs,
    }));
    const rows = await writePositionsQuery(this.database.db).execute({
      batch: JSON.stringify(batch),
    });
    const rowsByDriver = new Map(rows.map((row) => [row.driverId, row]));
    const nowMs = this.clock.now().getTime();
    for (const { driverId, acknowledge } of positions) {
      acknowledge?.(rowsByDriver.get(driverId)?.online ?? false, nowMs);
    }

    const busyPositions = positions.filter(({ driverId }) => rowsByDriver.get(driverId)?.busy);
    if (busyPositions.length > 0) await this.busyPositionsHook.callListeners(busyPositions);
    return rows;
  }
}
