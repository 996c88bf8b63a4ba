import { normalizeEmail } from '@jiu-jitsu/domain/signIn';

import { lockAthletes } from '../athletes/lookup';
import { writeAthlete } from '../athletes/save';
import type { AthleteRow } from '../athletes/tables';
import { inTransaction } from '../db/transaction';
import type { Services } from '../services';

/** Suspends or restores the athlete with this id or email, and gives them; null if there is none. */
export function setSuspended(services: Services, idOrEmail: string, suspended: boolean): Promise<AthleteRow | null> {
  const email = normalizeEmail(idOrEmail);
  return inTransaction(services.database.db, async (db) => {
    const account = await db
      .selectFrom('accounts')
      .select('id')
      .where(email ? 'email' : 'id', '=', email ?? idOrEmail.trim())
      .executeTakeFirst();
    const [before] = account ? await lockAthletes(db, [account.id]) : [];
    if (!before || before.suspended === suspended) return before ?? null;

    const athlete = { ...before, suspended };
    const context = { db, now: services.clock.now(), services };
    await writeAthlete(context, athlete, before);
    // On restoring too: a sign-in that raced the suspension must not come alive.
    await db.deleteFrom('sessions').where('accountId', '=', athlete.id).execute();
    for (const feature of services.features) await feature.onSessionsEnded?.(context, athlete.id);
    return athlete;
  });
}
