import { DAY_MS } from '@jiu-jitsu/domain/calendar';
import { sendingReasons, teaches } from '@jiu-jitsu/domain/challengeRule';
import { LIMITS } from '@jiu-jitsu/domain/limits';
import { checkText } from '@jiu-jitsu/domain/problems';
import type { TermsInput } from '@jiu-jitsu/domain/schemas/meetups';
import { tidyLine } from '@jiu-jitsu/domain/text';

import { isMinor, requireVisibleAthlete } from '../athletes/lookup';
import { noteChallengeEntered } from '../athletes/standing';
import { newId } from '../db/ids';
import { ApiError, invalidInput, refuseProblems } from '../http/errors';
import type { RequestContext } from '../http/route';
import { announce } from './announce';
import { enforce, lockParties } from './reasons';
import { STARTING_COLUMNS } from './row';
import { dueAtOf } from './status';
import type { MeetupRow } from './tables';

async function placeColumns({ db }: RequestContext, { place, academyId }: TermsInput) {
  if (!academyId) {
    const placeLabel = tidyLine(place.label);
    refuseProblems({ 'place.label': checkText(placeLabel, LIMITS.shortText) });
    return { academyId: null, placeLat: place.lat, placeLng: place.lng, placeLabel };
  }
  // The name too comes from the academy, or a label could send someone under 18 elsewhere.
  const academy = await db
    .selectFrom('academies')
    .select(['id as academyId', 'lat as placeLat', 'lng as placeLng', 'name as placeLabel'])
    .where('id', '=', academyId)
    .executeTakeFirst();
  if (!academy) throw invalidInput({ academyId: { code: 'academy_gone' } });
  return academy;
}

async function refusePastDailyLimit({ db, viewer, now }: RequestContext): Promise<void> {
  const limit = LIMITS.meetupsSentPerDay;
  const { sent } = await db
    .selectFrom('meetups')
    .select(({ fn }) => fn.countAll<number>().as('sent'))
    .where('fromId', '=', viewer.id)
    .where('createdAt', '>', new Date(now.getTime() - DAY_MS))
    .executeTakeFirstOrThrow();
  if (sent >= limit) {
    throw new ApiError(429, 'too_many_meetups', `An athlete may send at most ${limit} invites and challenges a day.`, {
      values: { limit },
    });
  }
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

  const meetup: MeetupRow = {
    ...STARTING_COLUMNS,
    ...(await placeColumns(context, terms)),
    id: terms.id ?? newId(),
    fromId: context.viewer.id,
    toId,
    startAt: new Date(terms.startAt),
    price: terms.price,
    currency: terms.currency.toUpperCase(),
    fromInstructor: teaches(parties.sender),
    dueAt: null,
    createdAt: context.now,
    ...details,
  };
  // A minor's follow is checked last of all, so that it is learned only by a send that they see.
  const isToMinor = isMinor(parties.recipient, context.now);
  await enforce(context, sendingReasons, parties, meetup, isToMinor ? [parties.sender] : undefined);
  await context.db
    .insertInto('meetups')
    .values({ ...meetup, dueAt: dueAtOf(meetup) })
    .execute();
  if (isToMinor) await enforce(context, sendingReasons, parties, meetup);
  if (meetup.kind === 'challenge') await noteChallengeEntered(context, parties.sender);
  await announce(context, meetup, `${meetup.kind}_received`, ['to']);
  return meetup.id;
}
