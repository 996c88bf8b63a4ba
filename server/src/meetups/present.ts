import { tableReasons, type Standing } from '@jiu-jitsu/domain/challengeRule';
import type { Verdict } from '@jiu-jitsu/domain/meetups';
import type { Challenge, Invite, Meetup, Result } from '@jiu-jitsu/domain/schemas/meetups';

import { STANDING_COLUMNS } from '../athletes/standing';
import { summarize, SUMMARY_COLUMNS, type SummaryRow } from '../athletes/summary';
import type { RequestContext } from '../http/route';
import { partyOn, type OwnMeetup } from './lookup';

const winnerIdOf = (meetup: OwnMeetup, verdict: Verdict | null) =>
  verdict === null || verdict === 'draw' ? null : partyOn(meetup, verdict);

function sharedFields({ language }: RequestContext, meetup: OwnMeetup, other: SummaryRow | undefined) {
  const {
    id,
    status,
    side,
    turn,
    placeLat: lat,
    placeLng: lng,
    placeLabel: label,
    academyId,
    price,
    currency,
  } = meetup;
  return {
    id,
    status,
    side,
    turn,
    other: other ? summarize(other, language) : null,
    place: lat === null || lng === null ? null : { lat, lng, label },
    academyId,
    startAt: meetup.startAt.toISOString(),
    price,
    currency,
  };
}

function presentInvite(context: RequestContext, meetup: OwnMeetup, other: SummaryRow | undefined): Invite {
  const { fromId, toId, durationMin, note, fromInstructor } = meetup;
  return {
    ...sharedFields(context, meetup, other),
    kind: 'invite',
    fromId,
    toId,
    durationMin,
    note,
    fromInstructor,
    rescheduled: meetup.rescheduled && meetup.status === 'pending',
  };
}

function presentChallenge(
  context: RequestContext,
  meetup: OwnMeetup,
  other: (SummaryRow & Standing) | undefined,
): Challenge {
  const result = (verdict: Verdict | null, method: string, note: string): Result | null =>
    verdict && { verdict, winnerId: winnerIdOf(meetup, verdict), method, note };
  const [challenger, opponent] = meetup.side === 'from' ? [context.viewer, other] : [other, context.viewer];
  const isPending = meetup.status === 'pending' && challenger && opponent;
  return {
    ...sharedFields(context, meetup, other),
    kind: 'challenge',
    challengerId: meetup.fromId,
    opponentId: meetup.toId,
    // The table's check keeps both set on every challenge.
    rules: { timeLimitMin: meetup.durationMin, attire: meetup.attire ?? 'gi', format: meetup.format ?? 'points' },
    prize: meetup.prize,
    reasons: isPending ? tableReasons(challenger, opponent, context.now) : [],
    resultByChallenger: result(meetup.fromVerdict, meetup.fromMethod, meetup.fromNote),
    resultByOpponent: result(meetup.toVerdict, meetup.toMethod, meetup.toNote),
    winnerId: meetup.status === 'completed' ? winnerIdOf(meetup, meetup.fromVerdict) : null,
  };
}

/** Loads the other parties of `meetups` in one query, and gives the function that turns each into a reply. */
export async function presenterFor(
  context: RequestContext,
  meetups: OwnMeetup[],
): Promise<(meetup: OwnMeetup) => Meetup> {
  const ids = meetups.flatMap(({ otherId }) => otherId ?? []);
  const others = ids.length
    ? await context.db
        .selectFrom('athletes')
        .select([...SUMMARY_COLUMNS, ...STANDING_COLUMNS])
        .where('id', 'in', ids)
        .execute()
    : [];
  return (meetup) => {
    const other = others.find(({ id }) => id === meetup.otherId);
    return (meetup.kind === 'invite' ? presentInvite : presentChallenge)(context, meetup, other);
  };
}
