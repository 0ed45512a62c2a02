import { formatPickupTime, getFirstName, MAX_TRIP_SMS_PER_DAY, type Language } from '@adey/core';
import { Injectable, type OnModuleInit } from '@nestjs/common';
import { findUserByContact } from '../../auth/user.queries';
import { Refusal } from '../../common/refusal';
import type { Transaction } from '../../database/database.service';
import { TripBookingService } from '../../trips/trip-booking.service';
import type { TripDetails } from '../../trips/trip-details';
import { TripTransitionService, type TripTransition } from '../../trips/trip-transition.service';
import { listAssignedDrivers } from '../../trips/trip.queries';
import { joinSentences, SAFETY_TEXTS } from '../safety-texts';
import { ShareLinksService } from './share-links.service';
import { SmsQuotaService } from './sms-quota.service';

/** Texts the rider of a trip that a passenger or an operator booked for her. */
@Injectable()
export class RiderAlertsService implements OnModuleInit {
  constructor(
    private readonly booking: TripBookingService,
    private readonly transitions: TripTransitionService,
    private readonly shareLinks: ShareLinksService,
    private readonly smsQuota: SmsQuotaService,
  ) {}

  onModuleInit(): void {
    this.booking.bookingHook.addListener((tx, trip) => this.assertQuotaRemains(tx, trip));
    this.transitions.transitionHook.addListener((tx, transition) =>
      this.alertRider(tx, transition),
    );
  }

  /** The quota is enforced at booking, so that the rider of an accepted trip gets every text. */
  private async assertQuotaRemains(
    tx: Transaction,
    { riderPhone, passenger }: TripDetails,
  ): Promise<void> {
    if (!riderPhone || passenger.role === 'operator') return;
    if ((await this.smsQuota.getRemainingCount(tx, passenger.id, 'trip')) === 0) {
      throw new Refusal(
        'sms_limit_reached',
        `An account can cause ${MAX_TRIP_SMS_PER_DAY} SMS in 24 hours`,
      );
    }
  }

  private async alertRider(tx: Transaction, transition: TripTransition): Promise<void> {
    const { id: tripId, riderPhone, passenger, driverId } = transition.after;
    if (!riderPhone) return;
    const riderAccount = await findUserByContact(tx.db, riderPhone);
    const text = await this.composeAlert(tx, transition, (riderAccount ?? passenger).language);
    if (text)
      await this.smsQuota.sendSms(tx, passenger.id, 'trip', {
        to: riderPhone,
        text,
        tripId,
        mentionedUserId: driverId,
      });
  }

  private async composeAlert(
    tx: Transaction,
    { before, after }: TripTransition,
    language: Language,
  ): Promise<string | null> {
    const texts = SAFETY_TEXTS[language];
    switch (after.status) {
      case 'assigned':
        return this.composeAssignment(tx, after, language);
      case 'arrived':
        return (
          after.car &&
          joinSentences(texts.formatDriverArrived(after.car), texts.formatPlate(after.car.plate))
        );
      case 'searching':
      case 'scheduled':
        return before.driverId ? texts.driverRemoved : null;
      case 'no_driver':
        return texts.noDriver;
      case 'cancelled': {
        // A passenger who cancels before any text was sent tells the rider herself.
        const wasTexted = (await listAssignedDrivers(tx.db, after.id)).length > 0;
        return after.cancelledBy === 'passenger' && !wasTexted ? null : texts.tripCancelled;
      }
      default:
        return null;
    }
  }

  private async composeAssignment(
    tx: Transaction,
    trip: TripDetails,
    language: Language,
  ): Promise<string | null> {
    const { driver, car, pin, scheduledFor } = trip;
    if (!driver || !car) return null;
    const texts = SAFETY_TEXTS[language];
    const { url } = await this.shareLinks.ensureTripLink(tx, trip.passengerId, trip.id);
    return joinSentences(
      texts.formatDriverAssigned({
        driverName: getFirstName(driver.name),
        car,
        pickupTime: scheduledFor && formatPickupTime(scheduledFor, language),
      }),
      texts.formatPlate(car.plate),
      pin && texts.formatPin(pin),
      texts.formatLink(url),
    );
  }
}
