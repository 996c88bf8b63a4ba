import { tableReasons, type Standing } from '@jiu-jitsu/domain/challengeRule';
import { timeToKeep, type Side, type Verdict } from '@jiu-jitsu/domain/meetups';
import type { Challenge, Contender, Invite, Meetup, Result } from '@jiu-jitsu/domain/schemas/meetups';
import { min } from 'date-fns/min';

import { STANDING_COLUMNS } from '../athletes/standing';
import { summarize, SUMMARY_COLUMNS, type SummaryRow } from '../athletes/summary';
import { contendersToday } from '../challenges/contenders';
import type { RequestContext } from '../http/route';
import { utcOffsetsOf } from '../timeZones';
import { partyOn, type OwnMeetup } from './lookup';

const winnerIdOf = (meetup: OwnMeetup, verdict: Verdict | null) =>
  verdict === 'from' || verdict === 'to' ? partyOn(meetup, verdict) : null;

function sharedFields({ language, now }: RequestContext, meetup: OwnMeetup, other: SummaryRow | undefined) {
  const { id, status, side, turn, academyId, startAt, timeZone, price, currency } = meetup;
  const { placeLat: lat, placeLng: lng, placeLabel: label } = meetup;
  return {
    id,
    status,
    side,
    turn,
    other: other ? summarize(other, language) : null,
    place: lat === null || lng === null ? null : { lat, lng, label },
    academyId,
    startAt: startAt.toISOString(),
    timeZone,
    utcOffsets: utcOffsetsOf(timeZone, min([startAt, timeToKeep(meetup, now) ?? startAt])),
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
    agreedStartAt: timeToKeep(meetup, context.now)?.toISOString() ?? null,
  };
}

function presentChallenge(
  context: RequestContext,
  meetup: OwnMeetup,
  other: (SummaryRow & Standing) | undefined,
  today: Map<string | null, Contender>,
): Challenge {
  const result = (verdict: Verdict | null, method: string, note: string): Result | null =>
    verdict && { verdict, winnerId: winnerIdOf(meetup, verdict), method, note };
  const [challenger, opponent] = meetup.side === 'from' ? [context.viewer, other] : [other, context.viewer];
  const isPending = meetup.status === 'pending' && challenger && opponent;
  function contenderOn(side: Side): Contender | null {
    if (isPending) return today.get(partyOn(meetup, side)) ?? null;
    const [belt, weightKg] = [meetup[`${side}Belt`], meetup[`${side}WeightKg`]];
    return belt && weightKg ? { belt, weightKg, background: null } : null;
  }
  return {
    ...sharedFields(context, meetup, other),
    kind: 'challenge',
    challengerId: meetup.fromId,
    opponentId: meetup.toId,
    // The table's check keeps these set on every challenge.
    rules: { timeLimitMin: meetup.durationMin, attire: meetup.attire ?? 'gi', format: meetup.format ?? 'points' },
    prize: meetup.prize,
    reasons: isPending ? tableReasons(challenger, opponent, context.now) : [],
    challenger: contenderOn('from'),
    opponent: contenderOn('to'),
    settleBy: (meetup.settleBy ?? meetup.startAt).toISOString(),
    resultByChallenger: result(meetup.fromVerdict, meetup.fromMethod, meetup.fromNote),
    resultByOpponent: result(meetup.toVerdict, meetup.toMethod, meetup.toNote),
    winnerId: meetup.status === 'completed' ? winnerIdOf(meetup, meetup.fromVerdict) : null,
  };
}

/** Loads the other parties of `meetups` together, and gives the function that turns each into a reply. */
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
  const pending = meetups.filter(({ kind, status }) => kind === 'challenge' && status === 'pending');
  const contenderIds = pending.flatMap(({ fromId, toId }) => [fromId, toId]);
  const today = await contendersToday(context, contenderIds);
  return (meetup) => {
    const other = others.find(({ id }) => id === meetup.otherId);
    return meetup.kind === 'invite'
      ? presentInvite(context, meetup, other)
      : presentChallenge(context, meetup, other, today);
  };
}
