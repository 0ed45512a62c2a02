import {
  getAddisHour,
  NIGHT_END_HOUR,
  NIGHT_START_HOUR,
  type Car,
  type Language,
} from '@adey/core';
import { Injectable, type OnModuleInit } from '@nestjs/common';
import type { Transaction } from '../../database/database.service';
import type { IncidentRow } from '../../database/schema/incidents';
import type { SmsQuota, TrustedContactRow } from '../../database/schema/sharing';
import type { UserRow } from '../../database/schema/users';
import type { TripDetails } from '../../trips/trip-details';
import { TripTransitionService } from '../../trips/trip-transition.service';
import { joinSentences, SAFETY_TEXTS } from '../safety-texts';
import { ShareLinksService } from './share-links.service';
import { SmsQuotaService } from './sms-quota.service';
import { listTrustedContacts } from './trusted-contacts.service';

interface ContactAlert {
  senderId: string;
  mentionedUserId?: string | null;
  quota: SmsQuota;
  formatHeadline: (language: Language) => string;
  car: Car | null;
  url: string;
}

function isNight(time: Date): boolean {
  const hour = getAddisHour(time);
  return hour >= NIGHT_START_HOUR || hour < NIGHT_END_HOUR;
}

/** Texts a live link to trusted contacts, for an SOS and at the start of a night trip. */
@Injectable()
export class ContactAlertsService implements OnModuleInit {
  constructor(
    private readonly transitions: TripTransitionService,
    private readonly shareLinks: ShareLinksService,
    private readonly smsQuota: SmsQuotaService,
  ) {}

  onModuleInit(): void {
    this.transitions.transitionHook.addListener(async (tx, { after: trip }) => {
      if (trip.status === 'in_progress' && isNight(trip.statusChangedAt))
        await this.shareNightTrip(tx, trip);
    });
  }

  /** Returns the number of contacts who were texted. */
  async sendSosAlerts(tx: Transaction, sender: UserRow, incident: IncidentRow): Promise<number> {
    const contacts = await listTrustedContacts(tx.db, sender.id);
    if (contacts.length === 0) return 0;
    const { url } = await this.shareLinks.createSosLink(tx, sender.id, incident.id);
    return this.sendAlerts(tx, contacts, {
      senderId: sender.id,
      quota: 'sos',
      formatHeadline: (language) => SAFETY_TEXTS[language].formatSos(sender),
      car: incident.car,
      url,
    });
  }

  private async shareNightTrip(tx: Transaction, trip: TripDetails): Promise<void> {
    // Someone who booked for a rider is not in the car.
    const senders = [trip.driver ?? [], trip.riderPhone ? [] : trip.passenger].flat();
    const allContacts = await listTrustedContacts(tx.db, ...senders.map(({ id }) => id));
    for (const sender of senders) {
      const contacts = allContacts.filter(
        ({ ownerId, sharesNightTrips }) => ownerId === sender.id && sharesNightTrips,
      );
      if (contacts.length === 0) continue;
      const { url } = await this.shareLinks.ensureTripLink(tx, sender.id, trip.id);
      await this.sendAlerts(tx, contacts, {
        senderId: sender.id,
        mentionedUserId: trip.driverId,
        quota: 'trip',
        formatHeadline: (language) => SAFETY_TEXTS[language].formatNightTrip(sender.name),
        car: trip.car,
        url,
      });
    }
  }

  private async sendAlerts(
    tx: Transaction,
    contacts: TrustedContactRow[],
    alert: ContactAlert,
  ): Promise<number> {
    const { senderId, mentionedUserId, quota, formatHeadline, car, url } = alert;
    const remainingCount = await this.smsQuota.getRemainingCount(tx, senderId, quota);
    let sentCount = 0;
    for (const { phone, language } of contacts.slice(0, remainingCount)) {
      const texts = SAFETY_TEXTS[language];
      const text = joinSentences(
        formatHeadline(language),
        car && texts.formatPlate(car.plate),
        texts.formatLink(url),
      );
      if (await this.smsQuota.sendSms(tx, senderId, quota, { to: phone, text, mentionedUserId }))
        sentCount += 1;
    }
    return sentCount;
  }
}
