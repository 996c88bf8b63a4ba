import { sql } from 'kysely';

import { seedAcademies } from '../academies/seed';
import { seedBelts } from '../belts/seed';
import { seedBlocking } from '../blocking/seed';
import { seedChat } from '../chat/seed';
import { seedClasses } from '../classes/seed';
import { seedDiscovery } from '../discovery/seed';
import { seedFeeHistory } from '../fees/seed';
import { seedMeetups } from '../meetups/seed';
import { seedProgress } from '../progress/seed';
import { seedSearch } from '../search/seed';
import type { Services } from '../services';
import { OperatorError } from '../settings';
import { seedAthletes } from './athletes';
import { Random } from './random';
import type { World } from './world';

const STEPS = [
  seedAcademies,
  seedClasses,
  seedFeeHistory,
  seedMeetups,
  seedChat,
  seedProgress,
  seedBelts,
  seedBlocking,
  seedDiscovery,
  // The index copies what the steps before it change.
  seedSearch,
];

/** Replaces whatever made-up world the database holds with one of `count` athletes. */
export async function seed(services: Services, count: number): Promise<void> {
  await services.database.db.transaction().execute(async (db) => {
    await sql`lock table accounts`.execute(db);
    if (await db.selectFrom('accounts').select('id').where('madeUp', '=', false).limit(1).executeTakeFirst()) {
      throw new OperatorError(
        'This database holds real accounts, so it was not seeded. Set DATA_DIR to another folder.',
      );
    }
    await sql`truncate accounts cascade`.execute(db);

    const world: World = { db, services, now: services.clock.now(), random: new Random(count), athletes: [] };
    await seedAthletes(world, count);
    // Without statistics, the steps' joins would be planned for empty tables.
    await sql`analyze accounts, athletes`.execute(db);
    for (const step of STEPS) await step(world);
  });
  await sql`vacuum analyze`.execute(services.database.db);
}
