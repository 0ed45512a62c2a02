import {
  addAddisDays,
  getAddisDay,
  hasLowRating,
  LICENCE_WARNING_DAYS,
  LOW_RATING_THRESHOLD,
  type Application,
  type Page,
  type PeopleQueue,
  type Person,
  type PersonDetail,
  type RatingRecord,
  type Role,
} from '@adey/core';
import { Injectable } from '@nestjs/common';
import { and, eq, lt, lte, ne, or, type SQL } from 'drizzle-orm';
import { toUserView } from '../auth/user.view';
import { Clock } from '../common/clock';
import { Keyset, PAGE_QUERY_LIMIT, toPage, type Cursor } from '../common/pagination';
import { Refusal } from '../common/refusal';
import { DatabaseService } from '../database/database.service';
import { ratings } from '../database/schema/ratings';
import {
  driverProfiles,
  users,
  type DriverProfileRow,
  type UserRow,
} from '../database/schema/users';
import { findApplication, listPendingApplications } from './application.queries';
import type { PeopleQueryDto } from './operator.dto';
import { listRatings } from './rating.queries';
import { findUserIds, matchDriverPlate, matchIds, matchUser } from './search-conditions';

interface PersonRow {
  user: UserRow;
  profile: DriverProfileRow | null;
}

const USER_KEYSET = new Keyset(users.createdAt, users.id, 'desc');

function toPersonView({ user, profile }: PersonRow): Person {
  return {
    ...toUserView(user),
    approval: profile?.approval ?? null,
    plate: profile?.plate ?? null,
    licenceExpiry: profile?.licenceExpiry ?? null,
    flagged: user.role === 'driver' && hasLowRating(user),
  };
}

@Injectable()
export class PeopleService {
  constructor(
    private readonly database: DatabaseService,
    private readonly clock: Clock,
  ) {}

  async listPeople(role: Role, { q, queue, cursor }: PeopleQueryDto): Promise<Page<Person>> {
    const rows = await this.selectPeople(
      and(
        eq(users.role, role),
        ne(users.status, 'deleted'),
        q ? await this.matchQuery(role, q) : undefined,
        queue && this.matchQueue(queue),
        USER_KEYSET.getCondition(cursor),
      ),
    );
    return toPage(rows, ({ user }) => ({ time: user.createdAt, id: user.id }), toPersonView);
  }

  async getPerson(userId: string): Promise<PersonDetail> {
    const [row] = await this.selectPeople(eq(users.id, userId));
    if (!row) throw new Refusal('not_found', `User ${userId} was not found`);
    return { ...toPersonView(row), application: await findApplication(this.database.db, userId) };
  }

  listPendingApplications(cursor?: Cursor): Promise<Page<Application>> {
    return listPendingApplications(this.database.db, cursor);
  }

  listReceivedRatings(userId: string, cursor?: Cursor): Promise<Page<RatingRecord>> {
    return listRatings(this.database.db, eq(ratings.toUser, userId), cursor);
  }

  private selectPeople(condition: SQL | undefined): Promise<PersonRow[]> {
    return this.database.db
      .select({ user: users, profile: driverProfiles })
      .from(users)
      .leftJoin(driverProfiles, eq(driverProfiles.userId, users.id))
      .where(condition)
      .orderBy(...USER_KEYSET.order)
      .limit(PAGE_QUERY_LIMIT);
  }

  private async matchQuery(role: Role, query: string): Promise<SQL | undefined> {
    const condition = or(matchUser(query), role === 'driver' ? matchDriverPlate(query) : undefined);
    const userIds = await findUserIds(this.database.db, and(eq(users.role, role), condition));
    return userIds ? matchIds(users.id, userIds) : condition;
  }

  private matchQueue(queue: PeopleQueue): SQL | undefined {
    switch (queue) {
      case 'suspended':
        return eq(users.status, 'suspended');
      case 'low_rating':
        return and(eq(users.status, 'active'), lt(users.ratingAvg, LOW_RATING_THRESHOLD));
      case 'licence_expiring': {
        const lastDay = addAddisDays(getAddisDay(this.clock.now()), LICENCE_WARNING_DAYS);
        return and(
          eq(driverProfiles.approval, 'approved'),
          lte(driverProfiles.licenceExpiry, lastDay),
        );
      }
    }
  }
}
