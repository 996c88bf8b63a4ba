import { SIDES } from '@jiu-jitsu/domain/meetups';
import { sql } from 'kysely';

import type { AthleteRow } from '../athletes/tables';
import { pushService } from '../notifications/pushService';
import { publish } from '../realtime/publish';
import type { Context } from '../services';
import { noticesFor, refreshParties, startDetails } from './announce';
import { involves, partyOn } from './lookup';
import { isCurrentSql, isUnstartedSql, statusAtSql } from './status';
import { cancelMeetups } from './store';
import type { MeetupRow } from './tables';

/**
 * Tells the other party of each meetup that it is off. The notice has no name and no cause, and is the same after a
 * block, a suspension and a deletion, so that it gives none of them away.
 */
async function tellItIsOff(context: Context, meetups: MeetupRow[], leaverId: string): Promise<void> {
  await pushService(context).notifyMany(
    meetups.flatMap((meetup) => {
      const userId = partyOn(meetup, meetup.fromId === leaverId ? 'to' : 'from');
      const details = startDetails(meetup, standingStart(meetup, context.now) ?? meetup.startAt);
      return userId ? { userId, kind: `${meetup.kind}_called_off` as const, subjectId: meetup.id, details } : [];
    }),
  );
}

/** The agreed start, if the two would still turn up for it. */
const standingStart = ({ agreedStartAt }: MeetupRow, now: Date) =>
  agreedStartAt && agreedStartAt > now ? agreedStartAt : null;

async function cancelUnstarted(context: Context, leaverId: string, otherId = leaverId): Promise<MeetupRow[]> {
  const { now } = context;
  const condition = sql<boolean>`${involves(leaverId)} and ${involves(otherId)} and ${isUnstartedSql(now)}`;
  const cancelled = await cancelMeetups(context, condition);
  const agreed = cancelled.filter((meetup) => standingStart(meetup, now));
  await tellItIsOff(context, agreed, leaverId);
  return cancelled;
}

/** The athlete's challenges that wait for a result, except those that an earlier block or suspension cut off. */
function startedChallenges({ db, now }: Context, athleteId: string, blockerId: string | null) {
  return db
    .updateTable('meetups')
    .where(involves(athleteId))
    .where(statusAtSql(now), '=', 'awaiting_result')
    .where(
      sql<boolean>`not exists (
        select from blocks where blocker_id in (from_id, to_id) and blocked_id in (from_id, to_id)
          and blocker_id is distinct from ${blockerId})
      and not exists (
        select from athletes where athletes.id in (from_id, to_id) and suspended and athletes.id <> ${athleteId})`,
    );
}

/** Cancels what has not started. A started challenge runs on unseen, and remembers who blocked. */
export async function endMeetupsAtBlock(context: Context, blockerId: string, blockedId: string): Promise<void> {
  await cancelUnstarted(context, blockerId, blockedId);
  await startedChallenges(context, blockerId, blockerId)
    .where(involves(blockedId))
    .set({ interruptedBy: sql`case when from_id = ${blockerId} then 'from' else 'to' end` })
    .execute();

  const met = await context.db
    .selectFrom('meetups')
    .select('id')
    .where(involves(blockerId))
    .where(involves(blockedId))
    .limit(1)
    .executeTakeFirst();
  // Only a pair that has met is told to read again. To a stranger, even a bare event would be a sign.
  if (met) await publish(context, [blockerId, blockedId], { type: 'resync' });
}

export async function endMeetupsAtSuspension(context: Context, athleteId: string): Promise<void> {
  const cancelled = await cancelUnstarted(context, athleteId);
  const interrupted = await startedChallenges(context, athleteId, null)
    .set({ interruptedBy: 'suspension' })
    .returning(['fromId', 'toId'])
    .execute();
  await refreshParties(context, [...cancelled, ...interrupted]);
}

/** Cancels what is open, and erases what the athlete gave and the places that they chose. The other keeps the rest. */
export async function endMeetupsAtDeletion(context: Context, { id }: AthleteRow): Promise<void> {
  const { db, now } = context;
  const cancelled = await cancelMeetups(context, sql`${involves(id)} and ${isCurrentSql(now)}`);
  await tellItIsOff(context, cancelled, id);
  await refreshParties(context, cancelled);
  // An old dispute can no longer be amended, which is not worth a notice.
  await cancelMeetups(context, sql`${involves(id)} and status = 'disputed'`);

  await db
    .deleteFrom('meetups')
    .where(involves(id))
    .where((row) => row('fromId', 'is', null).or('toId', 'is', null))
    .execute();
  const place = { academyId: null, placeLat: null, placeLng: null, announcedLat: null, announcedLng: null };
  await db
    .updateTable('meetups')
    .set({ ...place, placeLabel: '', note: '', prize: null })
    .set({ fromMethod: '', fromNote: '', fromBelt: null, fromWeightKg: null })
    .where('fromId', '=', id)
    .execute();
  await db
    .updateTable('meetups')
    .set({ toMethod: '', toNote: '', toBelt: null, toWeightKg: null })
    .where('toId', '=', id)
    .execute();
}

/** Cancels those of the athlete's unstarted challenges that a change of belt has ruled out, and tells both parties. */
export async function cancelUnstartedChallenges(
  context: Context,
  athleteId: string,
  shouldCancel: (challenge: MeetupRow) => boolean | Promise<boolean>,
): Promise<void> {
  const unstarted = await context.db
    .selectFrom('meetups')
    .selectAll()
    .where(involves(athleteId))
    .where('kind', '=', 'challenge')
    .where(isUnstartedSql(context.now))
    .execute();
  const ids: string[] = [];
  for (const challenge of unstarted) if (await shouldCancel(challenge)) ids.push(challenge.id);

  const cancelled = await cancelMeetups(context, sql`id = any(${ids}::text[]) and ${isUnstartedSql(context.now)}`);
  const notices = cancelled.flatMap((challenge) => noticesFor(challenge, 'challenge_ruled_out', SIDES));
  await pushService(context).notifyMany(notices);
  await refreshParties(context, cancelled);
}
