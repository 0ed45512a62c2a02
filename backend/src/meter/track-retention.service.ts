import { addMs, MINUTE_MS, TRACK_RETENTION_MS } from '@adey/core';
import { Injectable, type OnModuleInit } from '@nestjs/common';
import { lt } from 'drizzle-orm';
import { Clock } from '../common/clock';
import { SweeperService } from '../common/sweeper.service';
import { DatabaseService } from '../database/database.service';
import { tripPoints } from '../database/schema/trips';

/** Deletes old trip points. The trip keeps its distance and fare. */
@Injectable()
export class TrackRetentionService implements OnModuleInit {
  constructor(
    private readonly database: DatabaseService,
    private readonly clock: Clock,
    private readonly sweeper: SweeperService,
  ) {}

  onModuleInit(): void {
    this.sweeper.registerTask({
      name: 'delete-old-points',
      intervalMs: MINUTE_MS,
      run: () => this.deleteOldPoints(),
    });
  }

  private async deleteOldPoints(): Promise<void> {
    const cutoff = addMs(this.clock.now(), -TRACK_RETENTION_MS);
    await this.database.db.delete(tripPoints).where(lt(tripPoints.at, cutoff));
  }
}
