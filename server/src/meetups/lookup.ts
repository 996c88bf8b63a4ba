import { otherSide, type Side } from '@jiu-jitsu/domain/meetups';
import { sql } from 'kysely';

import { visibleTo } from '../athletes/visibility';
import type { Db } from '../db/database';
import { notFound } from '../http/errors';
import type { Context } from '../services';
import { atMoment } from './status';
import type { MeetupRow } from './tables';

/** A meetup as one of its parties sees it. */
export interface OwnMeetup extends MeetupRow {
  side: Side;
  /** Null if that account is deleted. */
  otherId: string | null;
}

export type PartyContext = Context & { viewer: { id: string } };

export const partyOn = (meetup: MeetupRow, side: Side) => (side === 'from' ? meetup.fromId : meetup.toId);

/** Whether the athlete is a party to a row of `meetups`. */
export const involves = (athleteId: string) =>
  sql<boolean>`(meetups.from_id = ${athleteId} or meetups.to_id = ${athleteId})`;

/** The viewer's meetups, without those whose other party is blocked or suspended. That party is joined as `athletes`. */
export function meetupsOf(db: Db, viewerId: string) {
  const otherId = sql<string>`case when meetups.from_id = ${viewerId} then meetups.to_id else meetups.from_id end`;
  return db
    .selectFrom('meetups')
    .leftJoin('athletes', (join) => join.on('athletes.id', '=', otherId))
    .where(involves(viewerId))
    .where((row) => row.or([row('athletes.id', 'is', null), visibleTo(viewerId)]));
}

export function asOwn({ viewer, now }: PartyContext, meetup: MeetupRow): OwnMeetup {
  const side = meetup.fromId === viewer.id ? 'from' : 'to';
  return { ...atMoment(meetup, now), side, otherId: partyOn(meetup, otherSide(side)) };
}

/** The meetup as it stands at `now`. It is a 404 for all but its two parties, and for them too after a block. */
export async function requireMeetup(context: PartyContext, id: string): Promise<OwnMeetup> {
  const meetup = await meetupsOf(context.db, context.viewer.id)
    .selectAll('meetups')
    .where('meetups.id', '=', id)
    .executeTakeFirst();
  if (!meetup) throw notFound();
  return asOwn(context, meetup);
}
