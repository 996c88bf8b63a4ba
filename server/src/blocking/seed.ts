import { DAY_MS } from '@jiu-jitsu/domain/calendar';
import { sql } from 'kysely';

import { bulkInsert } from '../db/bulkInsert';
import type { World } from '../seed/world';

const SHARE_WHO_BLOCK = 0.02;
const FIRST_ATHLETES_BLOCKS = 2;
const REASONS = [
  'Kept sending challenges after I said no.',
  'The belt on the profile is not the one they train with.',
  'Did not let go after I tapped, twice.',
];

/** A few made-up blocks and reports, among people who have no invite or challenge together. */
export async function seedBlocking({ db, now, random, athletes }: World): Promise<void> {
  const blocks = athletes.flatMap((blocker, index) => {
    const count = index === 0 ? FIRST_ATHLETES_BLOCKS : Number(random.chance(SHARE_WHO_BLOCK));
    // From the far half of the world, so that the first accounts, which people try, can all see each other.
    const picked = Array.from(
      { length: count },
      () => athletes[random.between(athletes.length >> 1, athletes.length - 1)],
    );
    return [...new Set(picked)].flatMap((blocked) =>
      blocked && blocked !== blocker
        ? [
            {
              blockerId: blocker.id,
              blockedId: blocked.id,
              createdAt: new Date(now.getTime() - random.between(1, 90) * DAY_MS),
            },
          ]
        : [],
    );
  });
  await bulkInsert(db, 'blocks', blocks);
  for (const [from, to] of [
    ['blocker_id', 'blocked_id'],
    ['blocked_id', 'blocker_id'],
  ] as const) {
    await sql`delete from blocks using meetups where from_id = ${sql.ref(from)} and to_id = ${sql.ref(to)}`.execute(db);
  }

  const reports = REASONS.flatMap((reason, index) => {
    const block = blocks.at(-1 - index);
    return block
      ? [
          {
            id: random.id(),
            reporterId: block.blockerId,
            targetId: block.blockedId,
            reason,
            createdAt: block.createdAt,
          },
        ]
      : [];
  });
  await bulkInsert(db, 'reports', reports);
}
