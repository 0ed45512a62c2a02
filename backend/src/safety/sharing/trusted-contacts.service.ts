import { MAX_TRUSTED_CONTACTS, type TrustedContact, type TrustedContactRequest } from '@adey/core';
import { Injectable } from '@nestjs/common';
import { and, eq, type SQL } from 'drizzle-orm';
import { lockUser } from '../../auth/user.queries';
import { Clock } from '../../common/clock';
import { Refusal } from '../../common/refusal';
import { DatabaseService, type Executor } from '../../database/database.service';
import { matchAny } from '../../database/placeholders';
import { definePreparedQuery } from '../../database/prepared-query';
import { trustedContacts, type TrustedContactRow } from '../../database/schema/sharing';
import type { UserRow } from '../../database/schema/users';

const listContactsQuery = definePreparedQuery('list_trusted_contacts', (db) =>
  db
    .select()
    .from(trustedContacts)
    .where(matchAny(trustedContacts.ownerId, 'ownerIds', 'uuid'))
    .orderBy(trustedContacts.createdAt, trustedContacts.phone),
);

export function listTrustedContacts(
  db: Executor,
  ...ownerIds: string[]
): Promise<TrustedContactRow[]> {
  return listContactsQuery(db).execute({ ownerIds });
}

function toContactView({
  id,
  name,
  phone,
  language,
  sharesNightTrips,
}: TrustedContactRow): TrustedContact {
  return { id, name, phone, language, sharesNightTrips };
}

function buildOwnContactFilter(ownerId: string, id: string): SQL | undefined {
  return and(eq(trustedContacts.id, id), eq(trustedContacts.ownerId, ownerId));
}

function getWrittenContact([contact]: TrustedContactRow[]): TrustedContact {
  if (!contact) throw new Refusal('not_found', 'The trusted contact was not found');
  return toContactView(contact);
}

@Injectable()
export class TrustedContactsService {
  constructor(
    private readonly database: DatabaseService,
    private readonly clock: Clock,
  ) {}

  async listContacts(ownerId: string): Promise<TrustedContact[]> {
    return (await listTrustedContacts(this.database.db, ownerId)).map(toContactView);
  }

  /** Saving a phone number again updates that contact, so the request is safe to repeat. */
  saveContact(
    owner: UserRow,
    { name, phone, language = owner.language }: TrustedContactRequest,
  ): Promise<TrustedContact> {
    return this.database.runTransaction(async (tx) => {
      await lockUser(tx, owner.id);
      const contacts = await listTrustedContacts(tx.db, owner.id);
      if (contacts.filter((contact) => contact.phone !== phone).length >= MAX_TRUSTED_CONTACTS) {
        throw new Refusal(
          'contact_limit_reached',
          `A user can have ${MAX_TRUSTED_CONTACTS} trusted contacts`,
        );
      }
      const rows = await tx.db
        .insert(trustedContacts)
        .values({ ownerId: owner.id, name, phone, language, createdAt: this.clock.now() })
        .onConflictDoUpdate({
          target: [trustedContacts.ownerId, trustedContacts.phone],
          set: { name, language },
        })
        .returning();
      return getWrittenContact(rows);
    });
  }

  async setNightSharing(
    ownerId: string,
    id: string,
    sharesNightTrips: boolean,
  ): Promise<TrustedContact> {
    const { db } = this.database;
    return getWrittenContact(
      await db
        .update(trustedContacts)
        .set({ sharesNightTrips })
        .where(buildOwnContactFilter(ownerId, id))
        .returning(),
    );
  }

  async deleteContact(ownerId: string, id: string): Promise<TrustedContact> {
    const { db } = this.database;
    return getWrittenContact(
      await db.delete(trustedContacts).where(buildOwnContactFilter(ownerId, id)).returning(),
    );
  }
}
