import type { Page, RatingRecord } from '@adey/core';
import { and, eq, type SQL } from 'drizzle-orm';
import { Keyset, PAGE_QUERY_LIMIT, toPage, type Cursor } from '../common/pagination';
import type { Executor } from '../database/database.service';
import { ratings } from '../database/schema/ratings';
import { users } from '../database/schema/users';

const RATING_KEYSET = new Keyset(ratings.createdAt, ratings.id, 'desc');

/** Single ratings with their comments, which only operators may see. */
export async function listRatings(
  db: Executor,
  condition: SQL,
  cursor?: Cursor,
): Promise<Page<RatingRecord>> {
  const rows = await db
    .select({
      id: ratings.id,
      tripId: ratings.tripId,
      author: { id: users.id, name: users.name },
      stars: ratings.stars,
      comment: ratings.comment,
      createdAt: ratings.createdAt,
    })
    .from(ratings)
    .innerJoin(users, eq(users.id, ratings.fromUser))
    .where(and(condition, RATING_KEYSET.getCondition(cursor)))
    .orderBy(...RATING_KEYSET.order)
    .limit(PAGE_QUERY_LIMIT);
  return toPage(
    rows,
    ({ createdAt, id }) => ({ time: createdAt, id }),
    (row) => ({ ...row, createdAt: row.createdAt.toISOString() }),
  );
}
