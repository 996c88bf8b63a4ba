import { BELTS } from '@jiu-jitsu/domain/belts';
import { DAY_MS } from '@jiu-jitsu/domain/calendar';
import { holdEnd } from '@jiu-jitsu/domain/rankChange';
import { sql } from 'kysely';

import { isMinor } from '../athletes/lookup';
import type { AthleteRow } from '../athletes/tables';
import type { World } from '../seed/world';

const CONFIRMED_BELTS = 3000;
const BIOS = [
  'Half guard player. Happy to drill before work.',
  'Came from judo, still learning to play from my back.',
  'Training for my first competition. Looking for hard rounds.',
  'Hobbyist with two kids. Mostly lunchtime classes.',
];
const NICKNAMES = ['Tatu', 'Coruja', 'Formiga', 'Jacaré', 'Polvo'];

/** The profile's optional parts, spread by position so that each kind is among the first account's neighbours. */
export function madeUpExtras(athlete: AthleteRow, index: number, now: Date): Partial<AthleteRow> {
  const isEvery = (period: number) => index % period === period - 1;
  const isAdult = !isMinor(athlete, now);
  const earlierBelt = isEvery(41) ? BELTS[BELTS.indexOf(athlete.belt) + 2] : undefined;
  return {
    bio: (index % 3 === 0 && BIOS[index % BIOS.length]) || '',
    alsoKnownAs: (isEvery(37) && NICKNAMES[index % NICKNAMES.length]) || '',
    womenTraining: isAdult && index % 7 === 0,
    acceptsChallenges: isEvery(23) ? 'nobody' : isEvery(19) ? 'confirmed' : 'anyone',
    provenBelt: earlierBelt ?? athlete.belt,
    ...(earlierBelt && { heldBelt: earlierBelt, heldUntil: holdEnd(new Date(now.getTime() - 10 * DAY_MS)) }),
    ...(isAdult && athlete.isInstructor && { lessonRate: 60, lessonCurrency: 'USD' }),
  };
}

/** Owners confirm every other member's belt and offer some a stripe. A held belt gets its step in the journey. */
export async function seedBelts({ db, now }: World): Promise<void> {
  const rankOf = (belt: string) => sql`array_position(${[...BELTS]}::text[], ${sql.ref(belt)}::text)`;
  await sql`
    with confirmed as (
      insert into belt_confirmations (athlete_id, coach_id, academy_id, date)
      select student.id, coach.id, academies.id, ${now}::timestamptz::date - 30
      from members join academies on academies.id = academy_id
        join athletes coach on coach.id = owner_id join athletes student on student.id = members.athlete_id
      where is_accepted and student.id <> coach.id and student.held_belt is null and hashtext(student.id) % 2 = 0
        and (coach.belt = 'black' or ${rankOf('coach.belt')} > ${rankOf('student.belt')})
      limit ${CONFIRMED_BELTS}
      on conflict do nothing returning athlete_id)
    update athletes set belt_confirmed = true where id in (select athlete_id from confirmed)`.execute(db);

  await sql`
    update promotions set coach_id = confirmed.coach_id, academy_id = confirmed.academy_id, is_joined_as = false
    from belt_confirmations confirmed where confirmed.athlete_id = promotions.athlete_id and is_current`.execute(db);
  await sql`
    with promoted as (
      update members set stripes = stripes + 1, is_belt_from_account = false from belt_confirmations confirmed
      where (confirmed.athlete_id, confirmed.academy_id) = (members.athlete_id, members.academy_id)
        and is_belt_from_account and stripes = 1
      returning members.*, coach_id)
    insert into promotion_offers (id, member_id, athlete_id, coach_id, belt, stripes, date)
    select id, id, athlete_id, coach_id, belt::text, stripes, ${now}::timestamptz::date - 1 from promoted`.execute(db);

  await sql`
    with lowered as (
      update promotions set belt = held_belt, is_current = false, held_until = athletes.held_until
      from athletes where athletes.id = athlete_id and held_belt is not null and is_current
      returning athletes.*, date)
    insert into promotions (id, athlete_id, belt, stripes, date, is_current, sequence, lowered_from, held_until)
    select id || '-lowered', id, belt, stripes, greatest(date, ${now}::timestamptz::date - 10), true, 2, held_belt, held_until
    from lowered`.execute(db);
}
