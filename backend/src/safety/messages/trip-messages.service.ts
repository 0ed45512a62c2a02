import {
  isTripLive,
  MAX_MESSAGES_PER_SENDER,
  type TripMessage,
  type TripMessageRequest,
} from '@adey/core';
import { Injectable } from '@nestjs/common';
import { and, eq } from 'drizzle-orm';
import { Clock } from '../../common/clock';
import { Refusal } from '../../common/refusal';
import { DatabaseService, type Executor } from '../../database/database.service';
import { tripMessages, type TripMessageRow } from '../../database/schema/trip-messages';
import type { TripRow } from '../../database/schema/trips';
import { RealtimeService } from '../../realtime/realtime.service';
import { getOwnTrip } from '../../trips/trip.queries';
import { assertBookedInApp, getTripParty, lockOwnTrip } from '../trip-party';
import { toTripMessageView } from './trip-message.view';

type Conversation = Pick<TripMessageRow, 'tripId' | 'passengerId' | 'driverId'>;

/** Throws unless the two parties of `trip` can exchange messages now. */
async function getConversation(db: Executor, trip: TripRow): Promise<Conversation> {
  const { id: tripId, passengerId, driverId } = trip;
  if (!isTripLive(trip)) throw new Refusal('trip_not_live', `Trip ${tripId} is not live`);
  if (!driverId) throw new Refusal('trip_not_matched', `Trip ${tripId} has no driver`);
  await assertBookedInApp(db, trip);
  return { tripId, passengerId, driverId };
}

function listConversation(
  db: Executor,
  { tripId, driverId }: Conversation,
): Promise<TripMessageRow[]> {
  return db
    .select()
    .from(tripMessages)
    .where(and(eq(tripMessages.tripId, tripId), eq(tripMessages.driverId, driverId)))
    .orderBy(tripMessages.createdAt);
}

@Injectable()
export class TripMessagesService {
  constructor(
    private readonly database: DatabaseService,
    private readonly clock: Clock,
    private readonly realtime: RealtimeService,
  ) {}

  async listMessages(userId: string, tripId: string): Promise<TripMessage[]> {
    const { db } = this.database;
    const conversation = await getConversation(db, await getOwnTrip(db, tripId, userId));
    return (await listConversation(db, conversation)).map(toTripMessageView);
  }

  async sendMessage(
    userId: string,
    tripId: string,
    { id, phrase, text }: TripMessageRequest,
  ): Promise<TripMessage> {
    if (Boolean(phrase) === Boolean(text)) {
      throw new Refusal('invalid_input', 'Exactly one of phrase and text is required', {
        text: text ? 'invalid' : 'required',
      });
    }
    return this.database.runTransaction(async (tx) => {
      const trip = await lockOwnTrip(tx, tripId, userId);
      const sender = getTripParty(trip, userId);
      const conversation = await getConversation(tx.db, trip);
      const sentMessages = (await listConversation(tx.db, conversation)).filter(
        (message) => message.sender === sender,
      );
      const existing = sentMessages.find((message) => message.id === id);
      if (existing) return toTripMessageView(existing);
      if (sentMessages.length >= MAX_MESSAGES_PER_SENDER) {
        throw new Refusal(
          'message_limit_reached',
          `Each party can send ${MAX_MESSAGES_PER_SENDER} messages on a trip`,
        );
      }

      const [row] = await tx.db
        .insert(tripMessages)
        .values({ ...conversation, id, sender, phrase, text, createdAt: this.clock.now() })
        .onConflictDoNothing()
        .returning();
      if (!row) throw new Refusal('invalid_input', `id ${id} is already in use`, { id: 'invalid' });

      const message = toTripMessageView(row);
      tx.afterCommit(() => {
        this.realtime.emitToUser(conversation.passengerId, 'trip:message', message);
        this.realtime.emitToUser(conversation.driverId, 'trip:message', message);
      });
      return message;
    });
  }
}
