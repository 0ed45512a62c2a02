import {
  addMs,
  formatPickupTime,
  getAvailableCorrections,
  MINUTE_MS,
  type AuditAction,
  type OperatorTrip,
  type TripCorrection,
} from '@adey/core';
import { Injectable } from '@nestjs/common';
import { eq } from 'drizzle-orm';
import { AuditService } from '../audit/audit.service';
import { Clock } from '../common/clock';
import { Refusal } from '../common/refusal';
import { DatabaseService, type Transaction } from '../database/database.service';
import { trips, type TripRow } from '../database/schema/trips';
import { OutboxService } from '../messaging/outbox.service';
import { MeterService } from '../meter/meter.service';
import type { ChangeOrigin } from '../trips/trip-change';
import { loadTripDetails } from '../trips/trip-details';
import { TripProgressService } from '../trips/trip-progress.service';
import { TripPublisherService } from '../trips/trip-publisher.service';
import { TripReleaseService } from '../trips/trip-release.service';
import { TripTransitionService } from '../trips/trip-transition.service';
import { lockTrip } from '../trips/trip.queries';
import {
  CORRECTION_SUBJECTS,
  CORRECTION_TEXTS,
  type AnnouncedCorrection,
} from './correction-texts';
import { getOpenReviewFlag, loadOperatorTripViewer } from './operator-trip.view';
import type { TripCorrectionDto } from './operator.dto';

interface CorrectionCommand extends TripCorrectionDto {
  correction: TripCorrection;
  tripId: string;
  operatorId: string;
  /** Only for the correction `fare`. */
  finalFare?: number;
}

const AUDIT_ACTIONS: Record<TripCorrection, AuditAction> = {
  cancel: 'trip_cancelled',
  'return-to-search': 'trip_returned_to_search',
  end: 'trip_ended',
  fare: 'fare_corrected',
  review: 'trip_reviewed',
};

function assertCanCorrect(
  trip: TripRow,
  { correction, version = trip.version }: CorrectionCommand,
): void {
  if (version !== trip.version) {
    throw new Refusal('trip_changed', `The trip's version is ${trip.version}, not ${version}`);
  }
  const reviewFlag = getOpenReviewFlag(trip);
  if (!getAvailableCorrections({ status: trip.status, reviewFlag }).includes(correction)) {
    throw new Refusal(
      'invalid_transition',
      `${correction} is not allowed at status ${trip.status}`,
    );
  }
}

@Injectable()
export class TripCorrectionService {
  constructor(
    private readonly database: DatabaseService,
    private readonly clock: Clock,
    private readonly transitions: TripTransitionService,
    private readonly release: TripReleaseService,
    private readonly progress: TripProgressService,
    private readonly publisher: TripPublisherService,
    private readonly meter: MeterService,
    private readonly audit: AuditService,
    private readonly outbox: OutboxService,
  ) {}

  correctTrip(command: CorrectionCommand): Promise<OperatorTrip> {
    const { correction, tripId, operatorId, reason } = command;
    return this.database.runTransaction(async (tx) => {
      const before = await lockTrip(tx, tripId);
      assertCanCorrect(before, command);
      const after = await this.applyCorrection(tx, before, command);
      const { finalFare } = after;
      const fare = { before: before.finalFare ?? 0, after: finalFare ?? 0 };
      await this.audit.recordEntry(tx, {
        operatorId,
        tripId,
        reason,
        action: AUDIT_ACTIONS[correction],
        details: correction === 'fare' ? { fare } : {},
      });
      // `before` still has the driver whom a return to search removes.
      const announcedTrip = { ...before, finalFare };
      if (correction !== 'review') await this.notifyParties(tx, announcedTrip, correction);
      const toView = await loadOperatorTripViewer(tx.db, [after]);
      return toView(after);
    });
  }

  private async applyCorrection(
    tx: Transaction,
    trip: TripRow,
    command: CorrectionCommand,
  ): Promise<TripRow> {
    const origin: ChangeOrigin = {
      actor: 'operator',
      actorId: command.operatorId,
      reason: command.reason,
    };
    switch (command.correction) {
      case 'cancel':
        return this.transitions.applyTransition(tx, trip, { ...origin, status: 'cancelled' });
      case 'return-to-search':
        return this.release.returnToSearch(tx, trip, origin);
      case 'end':
        return this.progress.completeTrip(tx, trip, origin, await this.getBilledEndTime(tx, trip));
      case 'fare':
        return this.markReviewed(tx, trip, { finalFare: command.finalFare, fareCorrected: true });
      case 'review':
        return this.markReviewed(tx, trip, {});
    }
  }

  /** The wait for an operator is not billed: the trip ends at its last point, or as estimated. */
  private async getBilledEndTime(tx: Transaction, trip: TripRow): Promise<Date> {
    const lastPoint = (await this.meter.getTrack(trip, tx.db)).at(-1);
    const startedAt = trip.statusChangedAt;
    return lastPoint && new Date(lastPoint.at) > startedAt
      ? new Date(lastPoint.at)
      : addMs(startedAt, trip.estMin * MINUTE_MS);
  }

  private async markReviewed(
    tx: Transaction,
    trip: TripRow,
    fareFields: Partial<TripRow>,
  ): Promise<TripRow> {
    const changes = { ...fareFields, reviewedAt: this.clock.now(), version: trip.version + 1 };
    await tx.db.update(trips).set(changes).where(eq(trips.id, trip.id));
    return this.publisher.publishTrip(tx, { ...trip, ...changes });
  }

  /** Sent besides the socket event, which reaches neither a closed app nor a rider. */
  private async notifyParties(
    tx: Transaction,
    trip: TripRow,
    correction: AnnouncedCorrection,
  ): Promise<void> {
    const { passenger, driver } = await loadTripDetails(tx.db, trip);
    const recipients = [
      { user: passenger, to: passenger.role === 'operator' ? null : passenger.authSubject },
      // RiderAlertsService texts the rider about every change before the pickup.
      { user: passenger, to: trip.startedAt && trip.riderPhone },
      { user: driver, to: driver?.authSubject },
    ];
    for (const { user, to } of recipients) {
      if (!user || !to) continue;
      const text = CORRECTION_TEXTS[user.language][correction]({
        time: formatPickupTime(trip.scheduledFor ?? trip.createdAt, user.language),
        fare: trip.finalFare,
        isDriver: user === driver,
      });
      const subject = CORRECTION_SUBJECTS[user.language];
      await this.outbox.enqueueMessage(tx, { userId: user.id, tripId: trip.id, to, subject, text });
    }
  }
}
