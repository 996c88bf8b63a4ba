import { ALERT_SWITCHES } from '@jiu-jitsu/domain/notifications';
import type { AlertSwitches } from '@jiu-jitsu/domain/schemas/notifications';

import type { Db } from '../db/database';

export async function alertSwitches(db: Db, athleteId: string): Promise<AlertSwitches> {
  const muted = await db.selectFrom('mutedTopics').select('topic').where('athleteId', '=', athleteId).execute();
  return Object.fromEntries(
    ALERT_SWITCHES.map((topic) => [topic, !muted.some((row) => row.topic === topic)]),
  ) as AlertSwitches;
}

export async function changeAlertSwitches(db: Db, athleteId: string, changes: Partial<AlertSwitches>): Promise<void> {
  for (const topic of ALERT_SWITCHES) {
    if (changes[topic] === true) {
      await db
        .deleteFrom('mutedTopics')
        .where((row) => row.and({ athleteId, topic }))
        .execute();
    } else if (changes[topic] === false) {
      await db
        .insertInto('mutedTopics')
        .values({ athleteId, topic })
        .onConflict((conflict) => conflict.doNothing())
        .execute();
    }
  }
}
