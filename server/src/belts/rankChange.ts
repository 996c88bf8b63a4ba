import { higherBelt } from '@jiu-jitsu/domain/belts';
import type { CalendarDate } from '@jiu-jitsu/domain/calendar';
import { heldBeltAt, tableReasons } from '@jiu-jitsu/domain/challengeRule';
import { rankOf } from '@jiu-jitsu/domain/journey';
import { changeRank } from '@jiu-jitsu/domain/rankChange';

import { findAthlete } from '../athletes/lookup';
import type { AthleteRow } from '../athletes/tables';
import { newId } from '../db/ids';
import { ApiError } from '../http/errors';
import { cancelUnstartedChallenges } from '../meetups/callOff';
import type { MeetupRow } from '../meetups/tables';
import type { Context } from '../services';
import { dateIn } from '../timeZones';
import { insertSteps, MOST_STEPS, storedSteps } from './journey';

/** The other party counts under the belt that the challenge kept, since their own later changes alter nothing. */
async function failsTable({ db, now }: Context, challenge: MeetupRow, athlete: AthleteRow): Promise<boolean> {
  const isChallenger = challenge.fromId === athlete.id;
  const [id, keptBelt] = isChallenger ? [challenge.toId, challenge.toBelt] : [challenge.fromId, challenge.fromBelt];
  const other = id && (keptBelt ? { id, belt: keptBelt } : await findAthlete(db, id));
  if (!other) return false;
  return (isChallenger ? tableReasons(athlete, other, now) : tableReasons(other, athlete, now)).length > 0;
}

/**
 * Keeps a change of belt or stripes in the journey, and gives `athlete` with what follows from it for the belt rule.
 * The caller has locked the athlete, and then writes the row.
 */
export async function applyRankChange(
  context: Context,
  athlete: AthleteRow,
  before: AthleteRow,
  changedOn?: CalendarDate,
): Promise<AthleteRow> {
  if (rankOf(athlete) === rankOf(before)) return athlete;
  const { db, now } = context;
  const { id, belt, stripes } = athlete;
  const today = dateIn(athlete.timeZone, now);
  const date = changedOn && changedOn < today ? changedOn : today;

  const stored = await storedSteps(db, id);
  const { shown, corrected, hold } = changeRank(stored, before, { belt, stripes, date, now, newId });
  const steps = [...shown, ...corrected];
  if (steps.length > MOST_STEPS) {
    throw new ApiError(422, 'journey_full', `A belt journey holds at most ${MOST_STEPS} steps.`, {
      values: { limit: MOST_STEPS },
    });
  }
  await db
    .deleteFrom('promotions')
    .where(
      'id',
      'in',
      stored.map((step) => step.id),
    )
    .execute();
  await insertSteps(db, id, steps);

  if (belt === before.belt) return athlete;
  await db.deleteFrom('beltConfirmations').where('athleteId', '=', id).execute();
  if (!hold) return { ...athlete, beltConfirmed: false };

  const earlier = heldBeltAt(before, now);
  const held: AthleteRow = {
    ...athlete,
    beltConfirmed: false,
    provenBelt: higherBelt(hold.belt, before.provenBelt),
    heldBelt: higherBelt(hold.belt, earlier?.belt ?? null),
    heldUntil: new Date(Math.max(Date.parse(hold.until), earlier?.until.getTime() ?? 0)),
  };
  if (hold.isAfterAll) await cancelUnstartedChallenges(context, id, (each) => failsTable(context, each, held));
  return held;
}
