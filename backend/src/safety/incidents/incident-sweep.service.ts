import { SECOND_MS } from '@adey/core';
import { Injectable, type OnModuleInit } from '@nestjs/common';
import { and, eq, isNotNull, isNull, lt, lte, or } from 'drizzle-orm';
import { Clock } from '../../common/clock';
import { Settings } from '../../common/settings';
import { SweeperService } from '../../common/sweeper.service';
import { DatabaseService, type Transaction } from '../../database/database.service';
import { incidents } from '../../database/schema/incidents';
import { users } from '../../database/schema/users';
import { OutboxService } from '../../messaging/outbox.service';
import { SAFETY_TEXTS } from '../safety-texts';
import { IS_FOLLOWING_CAR, IS_OPEN_INCIDENT, listIncidents } from './incident.queries';

const POSITION_SAVE_INTERVAL_MS = 5 * SECOND_MS;

@Injectable()
export class IncidentSweepService implements OnModuleInit {
  constructor(
    private readonly database: DatabaseService,
    private readonly clock: Clock,
    private readonly settings: Settings,
    private readonly sweeper: SweeperService,
    private readonly outbox: OutboxService,
  ) {}

  onModuleInit(): void {
    this.sweeper.registerTask({
      name: 'escalate-incidents',
      intervalMs: SECOND_MS,
      run: () => this.escalateDueIncidents(),
    });
    this.sweeper.registerTask({
      name: 'save-incident-positions',
      intervalMs: POSITION_SAVE_INTERVAL_MS,
      run: () => this.saveCarPositions(),
    });
  }

  private async escalateDueIncidents(): Promise<void> {
    const dueIncidents = await this.database.db
      .select({ id: incidents.id })
      .from(incidents)
      .where(lte(incidents.escalationDueAt, this.clock.now()));
    await this.sweeper.processRows(dueIncidents, ({ id }) =>
      this.database.runTransaction((tx) => this.escalateIncident(tx, id)),
    );
  }

  /** Sends an incident that nobody has taken to every operator by SMS and mail. */
  private async escalateIncident(tx: Transaction, id: string): Promise<void> {
    const isPending = isNotNull(incidents.escalationDueAt);
    const [incident] = await tx.db
      .select()
      .from(incidents)
      .where(and(eq(incidents.id, id), isPending))
      .for('no key update', { skipLocked: true });
    const reporter = incident?.people.find(({ userId }) => userId === incident.reporterId);
    if (!reporter?.userId) return;

    // One message covers every SOS that the reporter repeated while waiting.
    await tx.db
      .update(incidents)
      .set({ escalationDueAt: null, escalatedAt: this.clock.now() })
      .where(and(eq(incidents.reporterId, reporter.userId), isPending));

    const url = `${this.settings.publicUrl}/app/incidents/${id}`;
    const operators = await tx.db
      .select()
      .from(users)
      .where(and(eq(users.role, 'operator'), eq(users.status, 'active')));
    for (const operator of operators) {
      const texts = SAFETY_TEXTS[operator.language];
      const message = {
        userId: operator.id,
        subject: texts.escalationSubject,
        text: texts.formatEscalation(reporter, url),
      };
      for (const to of new Set([operator.phone, operator.authSubject])) {
        if (to) await this.outbox.enqueueMessage(tx, { ...message, to });
      }
    }
  }

  /** Stores the car's position on each incident that follows it, so that it outlasts the end of the trip. */
  private async saveCarPositions(): Promise<void> {
    const { db } = this.database;
    await this.sweeper.processRows(
      await listIncidents(db, IS_FOLLOWING_CAR),
      async ({ id, position, positionAt }) => {
        if (!positionAt) return;
        const isOutdated = or(isNull(incidents.positionAt), lt(incidents.positionAt, positionAt));
        await db
          .update(incidents)
          .set({ position, positionAt })
          .where(and(eq(incidents.id, id), IS_OPEN_INCIDENT, isOutdated));
      },
    );
  }
}
