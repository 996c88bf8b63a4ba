import { BELTS } from '@jiu-jitsu/domain/belts';
import { DAY_MS, shiftDays } from '@jiu-jitsu/domain/calendar';
import { STYLES, type Visibility } from '@jiu-jitsu/domain/profile';
import { startingWeightUnit } from '@jiu-jitsu/domain/weight';

import { derivedColumns, STARTING_ATHLETE } from '../athletes/row';
import type { AthleteRow } from '../athletes/tables';
import { madeUpExtras } from '../belts/seed';
import { bulkInsert } from '../db/bulkInsert';
import { citiesOfAtLeast, type City } from '../regions/gazetteer';
import { dateIn } from '../timeZones';
import { madeUpPerson } from './names';
import type { World } from './world';

const ADULT_VISIBILITIES: Visibility[] = [
  'approximate',
  'approximate',
  'approximate',
  'approximate',
  'exact',
  'exact',
  'hidden',
];

const SMALLEST_HOME_TOWN = 15_000;
/** The first athlete's academy is made of the accounts that follow theirs. */
const FIRST_NEIGHBOURS = 121;

function madeUpAthlete({ random, now }: World, today: string, citiesOf: Map<string, City[]>): AthleteRow {
  const { displayName, countryId } = madeUpPerson(random);
  const cities = citiesOf.get(countryId) ?? [];
  const city = random.pickSkewed(random.chance(0.4) ? cities.slice(0, 3) : cities);
  const isMinor = random.chance(0.04);
  const birthDate = shiftDays(
    today,
    -366 * (isMinor ? random.between(13, 16) : random.between(18, 52)) - random.between(1, 360),
  );
  const near = (degrees: number) => degrees + (random.fraction() - random.fraction()) * 0.08;
  const position = random.chance(0.8) ? { lat: near(city.location.lat), lng: near(city.location.lng) } : null;
  const belt = random.pickSkewed(isMinor ? BELTS.slice(0, 2) : BELTS);
  return {
    ...STARTING_ATHLETE,
    id: random.id(),
    displayName,
    belt,
    stripes: random.between(0, 4),
    weightKg: (random.between(100, 150) + random.between(0, 80)) / 2,
    style: random.pick(STYLES),
    weightUnit: startingWeightUnit(city.countryId),
    isInstructor: belt === 'brown' && random.chance(0.3),
    createdAt: new Date(now.getTime() - random.between(0, 1000) * DAY_MS),
    ...derivedColumns(city, position, isMinor ? 'hidden' : random.pick(ADULT_VISIBILITIES), birthDate),
  };
}

/** Puts adults of the busiest city in front, so that the first account has company all around. */
function busiestCityFirst(athletes: AthleteRow[]): AthleteRow[] {
  const counts = new Map<string, number>();
  for (const { cityId } of athletes) counts.set(cityId, (counts.get(cityId) ?? 0) + 1);
  const [[busiest] = []] = [...counts].sort((a, b) => b[1] - a[1]);
  // Those under 18 are all hidden.
  const leads = (athlete: AthleteRow) => athlete.cityId === busiest && athlete.locationVisibility !== 'hidden';
  const front = new Set(athletes.filter(leads).slice(0, FIRST_NEIGHBOURS));
  return [...front, ...athletes.filter((athlete) => !front.has(athlete))];
}

export async function seedAthletes(world: World, count: number): Promise<void> {
  const citiesOf = new Map<string, City[]>();
  for (const city of citiesOfAtLeast(SMALLEST_HOME_TOWN)) {
    if (!citiesOf.has(city.countryId)) citiesOf.set(city.countryId, []);
    citiesOf.get(city.countryId)?.push(city);
  }
  const today = dateIn('UTC', world.now);
  world.athletes = busiestCityFirst(Array.from({ length: count }, () => madeUpAthlete(world, today, citiesOf)));
  world.athletes.forEach((athlete, index) => Object.assign(athlete, madeUpExtras(athlete, index, world.now)));

  await bulkInsert(
    world.db,
    'accounts',
    world.athletes.map(({ id, createdAt }, index) => ({
      id,
      email: `athlete${index + 1}@example.com`,
      language: 'en' as const,
      madeUp: true,
      createdAt,
    })),
  );
  await bulkInsert(world.db, 'athletes', world.athletes);
}
