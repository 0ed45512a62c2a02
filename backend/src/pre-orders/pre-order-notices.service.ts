import { formatPickupTime } from '@adey/core';
import { Injectable, type OnModuleInit } from '@nestjs/common';
import type { Transaction } from '../database/database.service';
import { OutboxService } from '../messaging/outbox.service';
import type { TripDetails } from '../trips/trip-details';
import { TripTransitionService, type TripTransition } from '../trips/trip-transition.service';
import { NOTICE_SUBJECTS, NOTICE_TEXTS, type NoticeKind } from './pre-order-texts';

function getNoticeKind({ before, after, change }: TripTransition): NoticeKind | null {
  // A caller gets the rider's messages, and an operator's correction sends its own.
  if (after.passenger.role === 'operator' || change.actor === 'operator') return null;
  if (after.status === 'assigned') return 'claimed';
  if (after.status === 'no_driver') return 'noDriver';
  return before.driverId && !after.driverId ? 'released' : null;
}

/** Tells a passenger, at the contact that she signs in with, whether a car is coming. */
@Injectable()
export class PreOrderNoticesService implements OnModuleInit {
  constructor(
    private readonly outbox: OutboxService,
    private readonly transitions: TripTransitionService,
  ) {}

  onModuleInit(): void {
    this.transitions.transitionHook.addListener(async (tx, transition) => {
      const kind = getNoticeKind(transition);
      if (kind) await this.sendNotice(tx, transition.after, kind);
    });
  }

  async sendNotice(tx: Transaction, trip: TripDetails, kind: NoticeKind): Promise<void> {
    const { id: userId, role, authSubject, language } = trip.passenger;
    const to = role === 'operator' ? trip.riderPhone : authSubject;
    if (!trip.scheduledFor || !to) return;
    const text = NOTICE_TEXTS[language][kind]({
      time: formatPickupTime(trip.scheduledFor, language),
      driverName: trip.driver?.name ?? '',
      plate: trip.car?.plate ?? '',
    });
    await this.outbox.enqueueMessage(tx, {
      userId,
      mentionedUserId: trip.driverId,
      tripId: trip.id,
      to,
      subject: NOTICE_SUBJECTS[language],
      text,
    });
  }
}
