import type { Position, PositionAcknowledgement } from '@adey/core';
import { Injectable, type OnModuleInit } from '@nestjs/common';
import { Clock } from '../common/clock';
import { Hook } from '../common/hook';
import { SweeperService } from '../common/sweeper.service';
import { DatabaseService } from '../database/database.service';
import { storePosition, storePositions, type DriverPosition } from './position.queries';

interface QueuedPosition extends DriverPosition {
  acknowledge?: PositionAcknowledgement;
}

// A batch's acknowledgements block the event loop, so batches are kept small.
const FLUSH_INTERVAL_MS = 100;

/** Stores the latest position of each driver, one statement per batch. */
@Injectable()
export class PositionWriterService implements OnModuleInit {
  /** Called with the stored positions of drivers who have a live trip. */
  readonly busyPositionsHook = new Hook<[DriverPosition[]]>();
  private queuedPositions = new Map<string, QueuedPosition>();

  constructor(
    private readonly database: DatabaseService,
    private readonly clock: Clock,
    private readonly sweeper: SweeperService,
  ) {}

  onModuleInit(): void {
    this.sweeper.registerTask({
      name: 'write-positions',
      intervalMs: FLUSH_INTERVAL_MS,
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
    const driverPosition = { driverId, position, receivedAtMs: this.clock.now().getTime() };
    const presence = await storePosition(this.database.db, driverPosition);
    if (presence?.busy) await this.busyPositionsHook.callListeners([driverPosition]);
    return presence?.online ?? false;
  }

  private async flushQueue(): Promise<void> {
    const positions = [...this.queuedPositions.values()];
    if (positions.length === 0) return;
    // After `clear`, V8 would keep every later entry alive until its next full collection.
    this.queuedPositions = new Map();
    const { busyIds, notOnlineIds } = await storePositions(this.database.db, positions);

    const nowMs = this.clock.now().getTime();
    for (const { driverId, acknowledge } of positions)
      acknowledge?.(!notOnlineIds.has(driverId), nowMs);
    const busyPositions = positions.filter(({ driverId }) => busyIds.has(driverId));
    if (busyPositions.length > 0) await this.busyPositionsHook.callListeners(busyPositions);
  }
}
