import { SECOND_MS, type DeskTopic } from '@adey/core';
import { Injectable, type OnModuleInit } from '@nestjs/common';
import { AuditService } from '../audit/audit.service';
import { SweeperService } from '../common/sweeper.service';
import type { Transaction } from '../database/database.service';
import { ApprovalService } from '../drivers/approval.service';
import { RealtimeService } from '../realtime/realtime.service';
import { TripBookingService } from '../trips/trip-booking.service';
import { TripTransitionService } from '../trips/trip-transition.service';

/** Tells open desks what to fetch again, in one event a second however much has changed. */
@Injectable()
export class DeskEventsService implements OnModuleInit {
  private readonly changedTopics = new Set<DeskTopic>();

  constructor(
    private readonly sweeper: SweeperService,
    private readonly realtime: RealtimeService,
    private readonly booking: TripBookingService,
    private readonly transitions: TripTransitionService,
    private readonly approval: ApprovalService,
    private readonly audit: AuditService,
  ) {}

  onModuleInit(): void {
    this.booking.bookingHook.addListener((tx) => this.markChanged(tx, ['trips']));
    this.transitions.transitionHook.addListener((tx) => this.markChanged(tx, ['trips']));
    this.approval.approvalHook.addListener((tx) => this.markChanged(tx, ['people']));
    this.audit.entryHook.addListener((tx) =>
      this.markChanged(tx, ['trips', 'people', 'fares', 'audit']),
    );
    this.sweeper.registerTask({
      name: 'publish-desk-changes',
      intervalMs: SECOND_MS,
      run: async () => this.publishChanges(),
    });
  }

  private markChanged(tx: Transaction, topics: DeskTopic[]): void {
    tx.afterCommit(() => topics.forEach((topic) => this.changedTopics.add(topic)));
  }

  private publishChanges(): void {
    if (this.changedTopics.size === 0) return;
    this.realtime.emitToOperators('desk:changed', { topics: [...this.changedTopics] });
    this.changedTopics.clear();
  }
}
