import type { Role } from '@adey/core';
import { JwtService } from '@nestjs/jwt';
import { createSecretKey } from 'node:crypto';
import { runWithClient } from '../../src/database/connect';
import { JWT_SECRET } from './server-process';

const INSERT_ACCOUNTS = `
  with new_users as (
    insert into users (auth_subject, role, name, phone, language, created_at)
    select gen_random_uuid() || '@adey.test', $1, 'Benchmark User ' || number,
      '+2517' || lpad(number::text, 8, '0'), 'am', now()
    from generate_series(1, $2) as number
    returning id, auth_subject, role, phone
  ), new_profiles as (
    insert into driver_profiles (user_id, gender_declared, licence_no, licence_expiry, licence_photo_id,
      plate, car_make, car_model, car_colour, approval, submitted_at)
    select id, 'female', phone, '2099-01-01', gen_random_uuid(),
      '3-AA-' || right(phone, 6), 'Toyota', 'Vitz', 'Silver', 'approved', now()
    from new_users where role = 'driver'
  )
  insert into sessions (id, contact, last_used_at)
  select gen_random_uuid(), auth_subject, now() from new_users
  returning id`;

/** Inserts signed-in accounts, drivers already approved, and returns their tokens. */
export async function seedAccounts(
  databaseUrl: string,
  role: Role,
  count: number,
): Promise<string[]> {
  const jwt = new JwtService({ secret: createSecretKey(JWT_SECRET, 'utf8') });
  const { rows } = await runWithClient(databaseUrl, (client) =>
    client.query<{ id: string }>(INSERT_ACCOUNTS, [role, count]),
  );
  return rows.map(({ id }) => jwt.sign({ sid: id }));
}
