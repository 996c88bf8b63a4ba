import { DAY_MS, shiftDays } from '@jiu-jitsu/domain/calendar';
import { mayChallenge, teaches } from '@jiu-jitsu/domain/challengeRule';
import {
  ATTIRES,
  endOf,
  FORMATS,
  settlingDeadline,
  type MeetupKind,
  type MeetupStatus,
} from '@jiu-jitsu/domain/meetups';
import { currencyOf } from '@jiu-jitsu/domain/money';

import { isMinor } from '../athletes/lookup';
import type { AthleteRow } from '../athletes/tables';
import { bulkInsert } from '../db/bulkInsert';
import { keptColumns } from '../challenges/contenders';
import { findCity } from '../regions/gazetteer';
import type { World } from '../seed/world';
import { dateIn, instantAt } from '../timeZones';
import { pinColumns } from './place';
import { STARTING_COLUMNS } from './row';
import { agreedColumns, dueAtOf } from './status';
import type { MeetupRow } from './tables';

const MOST_MEETUPS = 150_000;
const START_TIMES = ['10:00', '12:30', '18:00', '19:30'];
const NOTES = ['Light rounds and some guard retention?', 'Bring a gi, I want to drill passing.', 'Open mat?', ''];

/** Its kind, its status, and in how many days it starts. */
type Plan = [MeetupKind, MeetupStatus, number];

/** What the first athlete finds: something in every tab, then a history. */
const SHOWCASE: Plan[] = [
  ['challenge', 'pending', 3],
  ['invite', 'pending', 2],
  ['invite', 'pending', 4],
  ['challenge', 'pending', 6],
  ['invite', 'accepted', 2],
  ['challenge', 'accepted', 5],
  ['challenge', 'awaiting_result', -1],
  ['challenge', 'disputed', -2],
  ['invite', 'declined', -6],
  ...Array.from({ length: 18 }, (_, at): Plan => [at % 2 ? 'challenge' : 'invite', 'completed', -2 - at * at]),
];

function madeUpMeetup(world: World, from: AthleteRow, to: AthleteRow, [wanted, planned, days]: Plan) {
  const { random, now } = world;
  // The first athlete's meetups are all at home, though a small world puts their partners far away.
  const { cityId, timeZone } = to === world.athletes[0] ? to : from;
  const kind = mayChallenge(from.belt, to.belt) ? wanted : 'invite';
  const status = kind === 'invite' && ['awaiting_result', 'disputed'].includes(planned) ? 'completed' : planned;
  const city = findCity(cityId);
  const startAt = instantAt(timeZone, shiftDays(dateIn(timeZone, now), days), random.pick(START_TIMES));
  const meetup: MeetupRow = {
    ...STARTING_COLUMNS,
    id: random.id(),
    kind,
    status,
    fromId: from.id,
    toId: to.id,
    ...pinColumns(city?.location ?? { lat: 0, lng: 0 }),
    timeZone,
    placeLabel: city?.name ?? '',
    academyId: null,
    startAt,
    durationMin: random.pick(kind === 'invite' ? [60, 90, 120] : [5, 6, 8, 10]),
    price: teaches(from) && random.chance(0.3) ? 50 : 0,
    currency: currencyOf(from.countryId),
    fromInstructor: teaches(from),
    createdAt: new Date(Math.min(now.getTime(), startAt.getTime()) - 2 * DAY_MS),
  };
  if (kind === 'invite') meetup.note = random.pick(NOTES);
  else {
    const rules = { attire: random.pick(ATTIRES), format: random.pick(FORMATS), settleBy: settlingDeadline(startAt) };
    Object.assign(meetup, rules, keptColumns({ sender: from, recipient: to }));
  }
  if (status !== 'pending' && status !== 'declined') Object.assign(meetup, agreedColumns(startAt, now));

  if (kind === 'challenge' && (status === 'completed' || status === 'disputed')) {
    const verdict = random.chance(0.1) ? 'draw' : random.pick(['from', 'to'] as const);
    const method = verdict === 'draw' ? 'decision' : meetup.format === 'points' ? 'points' : 'submission';
    const [fromVerdict, toVerdict] = status === 'completed' ? [verdict, verdict] : ['from', 'to'];
    Object.assign(meetup, { fromVerdict, toVerdict, fromMethod: method, toMethod: method });
  }
  return { ...meetup, completedAt: status === 'completed' ? endOf(meetup) : null, dueAt: dueAtOf(meetup) };
}

function* madeUpMeetups(world: World): Generator<MeetupRow> {
  const { random, now } = world;
  const adults = world.athletes.filter((athlete) => !isMinor(athlete, now));
  const [first] = adults;
  if (!first) return;
  const byCity = new Map<string, AthleteRow[]>();
  for (const athlete of adults) {
    if (!byCity.has(athlete.cityId)) byCity.set(athlete.cityId, []);
    byCity.get(athlete.cityId)?.push(athlete);
  }

  const nearFirst = [...new Set([...(byCity.get(first.cityId) ?? []), ...adults.slice(0, 100)])]
    .filter((other) => other !== first && mayChallenge(first.belt, other.belt) && mayChallenge(other.belt, first.belt))
    .slice(0, 12);
  for (const [at, plan] of SHOWCASE.entries()) {
    const other = nearFirst[at % nearFirst.length];
    if (other) yield at % 4 < 2 ? madeUpMeetup(world, other, first, plan) : madeUpMeetup(world, first, other, plan);
  }
  const [silent, mover] = [nearFirst[0], nearFirst.at(-1)];
  if (silent && mover) {
    // One opponent left a result unanswered, and another asks to move an agreed session.
    const unanswered = madeUpMeetup(world, first, silent, ['challenge', 'expired', -20]);
    yield { ...unanswered, fromVerdict: 'from', fromMethod: 'submission' };
    const moved = madeUpMeetup(world, mover, first, ['invite', 'pending', 8]);
    yield { ...moved, rescheduled: true, agreedStartAt: new Date(moved.startAt.getTime() - DAY_MS) };
  }

  for (let made = 0; made < Math.min(MOST_MEETUPS, adults.length * 2); made++) {
    const neighbours = byCity.get(random.pick(adults).cityId) ?? [];
    // A few regulars in each city meet most often, so that rankings and radars fill.
    const [from, to] = [random.pickSkewed(neighbours), random.pickSkewed(neighbours)];
    if (from === to || from === first || to === first) continue;
    const kind = random.chance(0.5) ? 'invite' : 'challenge';
    const plan: Plan = random.chance(0.95)
      ? [kind, 'completed', -random.between(1, 360)]
      : [kind, random.pick(['pending', 'accepted'] as const), random.between(2, 21)];
    yield madeUpMeetup(world, from, to, plan);
  }
}

export function seedMeetups(world: World): Promise<void> {
  return bulkInsert(world.db, 'meetups', madeUpMeetups(world));
}
