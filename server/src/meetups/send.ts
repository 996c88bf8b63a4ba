import { DAY_MS } from '@jiu-jitsu/domain/calendar';
import { sendingReasons, teaches } from '@jiu-jitsu/domain/challengeRule';
import { LIMITS } from '@jiu-jitsu/domain/limits';
import { OPEN_STATUSES, settlingDeadline } from '@jiu-jitsu/domain/meetups';
import type { TermsInput } from '@jiu-jitsu/domain/schemas/meetups';

import { requireVisibleAthlete } from '../athletes/lookup';
import { noteChallengeEntered } from '../athletes/standing';
import { keptColumns } from '../challenges/contenders';
import { newId } from '../db/ids';
import { ApiError, tooMany, waitUnderLimit } from '../http/errors';
import type { RequestContext } from '../http/route';
import { announce } from './announce';
import { placeColumns, readStart } from './place';
import { enforce, lockParties } from './reasons';
import { STARTING_COLUMNS } from './row';
import { dueAtOf } from './status';
import type { MeetupRow } from './tables';

/** Refuses a meetup that its sender already has open with the same person, of the same kind, for the same start. */
export async function refuseDuplicate({ db }: RequestContext, meetup: MeetupRow): Promise<void> {
  const { id, kind, fromId, toId, startAt } = meetup;
  const twin = await db
    .selectFrom('meetups')
    .select('id')
    .where((row) => row.and({ kind, fromId, toId, startAt }))
    .where('status', 'in', OPEN_STATUSES)
    .where('id', '<>', id)
    .executeTakeFirst();
  if (twin) throw new ApiError(409, 'duplicate_meetup', `The two of you already have an open ${kind} for this start.`);
}

async function refusePastDailyLimit({ db, viewer, now }: RequestContext): Promise<void> {
  const limit = LIMITS.meetupsSentPerDay;
  const latest = await db
    .selectFrom('meetups')
    .select('createdAt')
    .where('fromId', '=', viewer.id)
    .orderBy('createdAt', 'desc')
    .limit(limit)
    .execute();
  const waitMs = waitUnderLimit(latest, limit, DAY_MS, now);
  const message = `An athlete may send at most ${limit} invites and challenges a day.`;
  if (waitMs > 0) throw tooMany('too_many_meetups', message, limit, waitMs);
}

/** Checks and stores a new invite or challenge, and gives its id. `details` are the columns of its kind. */
export async function sendMeetup(
  context: RequestContext,
  toId: string,
  terms: TermsInput,
  details: Pick<MeetupRow, 'kind' | 'durationMin'> & Partial<MeetupRow>,
): Promise<string> {
  const parties = await lockParties(context, context.viewer.id, toId);
  await requireVisibleAthlete(context, toId);
  await refusePastDailyLimit(context);

  const place = await placeColumns(context, terms);
  const startAt = readStart(terms, place.timeZone);
  const meetup: MeetupRow = {
    ...STARTING_COLUMNS,
    ...place,
    ...(details.kind === 'challenge' && { ...keptColumns(parties), settleBy: settlingDeadline(startAt) }),
    id: terms.id ?? newId(),
    fromId: context.viewer.id,
    toId,
    startAt,
    price: terms.price,
    currency: terms.currency.toUpperCase(),
    fromInstructor: teaches(parties.sender),
    createdAt: context.now,
    ...details,
  };
  await enforce(context, sendingReasons, parties, meetup);
  await refuseDuplicate(context, meetup);
  await context.db
    .insertInto('meetups')
    .values({ ...meetup, dueAt: dueAtOf(meetup) })
    .execute();
  if (meetup.kind === 'challenge') await noteChallengeEntered(context, parties.sender);
  await announce(context, meetup, `${meetup.kind}_received`, ['to']);
  return meetup.id;
}
