import { SECOND_MS, type RideCheckCause } from '@adey/core';
import { Injectable, type OnModuleInit } from '@nestjs/common';
import { Clock } from '../../common/clock';
import { SweeperService } from '../../common/sweeper.service';
import { DatabaseService, type Transaction } from '../../database/database.service';
import type { TripRow } from '../../database/schema/trips';
import { lockTrip } from '../../trips/trip.queries';
import { IncidentWriterService } from '../incidents/incident-writer.service';
import { RideChecksService } from './ride-checks.service';
import { assessRide, createMonitorState } from './ride-monitor';
import {
  deleteEndedMonitors,
  listMonitoredRides,
  MONITOR_PAGE_SIZE,
  saveMonitorStates,
  type MonitoredRide,
  type StateChange,
} from './ride-monitor.queries';

const MONITOR_INTERVAL_MS = 15 * SECOND_MS;

interface RideUpdate extends StateChange {
  cause: RideCheckCause | null;
  hasSilenceChanged: boolean;
}

function getRideUpdate(ride: MonitoredRide, now: Date): RideUpdate {
  const { id, pickup, destination, startedAt, heartbeat } = ride;
  const start = { lat: pickup.lat, lng: pickup.lng, atMs: startedAt.getTime() };
  const before = ride.state ?? createMonitorState(start, destination);
  const heartbeatAtMs = heartbeat?.at.getTime() ?? 0;

  // A heartbeat repeats the fix of a track point, and a repeated wild fix would pass the median
  // filter. So the heartbeat is a sample only when no points have arrived.
  const isHeartbeatNew = heartbeat && heartbeatAtMs > before.latestSamples[1].atMs;
  const heartbeatSamples = isHeartbeatNew
    ? [{ lat: heartbeat.lat, lng: heartbeat.lng, atMs: heartbeatAtMs }]
    : [];
  const samples = ride.newPoints ?? heartbeatSamples;

  const { state, cause } = assessRide(before, {
    destination,
    samples,
    heartbeatAtMs,
    nowMs: now.getTime(),
  });
  return {
    id,
    previousState: ride.state,
    state,
    cause,
    hasSilenceChanged: state.silent !== before.silent,
  };
}

function needsAction({ cause, hasSilenceChanged }: RideUpdate): boolean {
  return cause !== null || hasSilenceChanged;
}

/** Watches every trip in progress for a long stop, a wrong direction and a silent phone. */
@Injectable()
export class RideMonitorService implements OnModuleInit {
  constructor(
    private readonly database: DatabaseService,
    private readonly clock: Clock,
    private readonly sweeper: SweeperService,
    private readonly rideChecks: RideChecksService,
    private readonly incidentWriter: IncidentWriterService,
  ) {}

  onModuleInit(): void {
    this.sweeper.registerTask({
      name: 'monitor-rides',
      intervalMs: MONITOR_INTERVAL_MS,
      run: () => this.monitorRides(),
    });
  }

  private async monitorRides(): Promise<void> {
    let rides: MonitoredRide[] = [];
    do {
      const now = this.clock.now();
      rides = await listMonitoredRides(this.database.db, now, rides.at(-1)?.driverId);
      await this.applyUpdates(rides.map((ride) => getRideUpdate(ride, now)));
    } while (rides.length === MONITOR_PAGE_SIZE);
    await deleteEndedMonitors(this.database.db);
  }

  private async applyUpdates(updates: RideUpdate[]): Promise<void> {
    await this.sweeper.processRows(updates.filter(needsAction), (update) =>
      this.database.runTransaction((tx) => this.applyUpdate(tx, update)),
    );
    await saveMonitorStates(
      this.database.db,
      updates.filter((update) => !needsAction(update)),
    );
  }

  private async applyUpdate(tx: Transaction, update: RideUpdate): Promise<void> {
    const trip = await lockTrip(tx, update.id);
    if (trip.status !== 'in_progress') return;
    const savedCount = await saveMonitorStates(tx.db, [update]);
    if (savedCount === 0) return;

    if (update.cause) await this.rideChecks.askParties(tx, trip, update.cause);
    if (!update.hasSilenceChanged) return;
    if (update.state.silent)
      await this.incidentWriter.openTripIncidentOnce(tx, { kind: 'silent_phone', trip });
    else await this.closeSilenceIncident(tx, trip);
  }

  /** Gaps in coverage are common, so one that ends before an operator takes it leaves the queue. */
  private async closeSilenceIncident(tx: Transaction, trip: TripRow): Promise<void> {
    const incident = await this.incidentWriter.lockTripIncident(tx, trip.id, 'silent_phone');
    if (incident && !incident.takenBy) {
      await this.incidentWriter.updateIncident(tx, incident.id, { closedAt: this.clock.now() });
    }
  }
}
