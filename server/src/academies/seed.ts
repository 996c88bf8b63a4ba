import { currencyOf } from '@jiu-jitsu/domain/money';

import { isMinor } from '../athletes/lookup';
import type { AthleteRow } from '../athletes/tables';
import { bulkInsert } from '../db/bulkInsert';
import { seedMembers } from '../members/seed';
import { findCity } from '../regions/gazetteer';
import { addAcademyWords, searchColumnsOf } from '../search/academyIndex';
import type { World } from '../seed/world';
import type { AcademyRow } from './tables';

const ATHLETES_PER_ACADEMY = 120;
const FEWEST_FOR_AN_ACADEMY = 6;
const EMBLEMS = ['Anchor', 'Armadillo', 'Compass', 'Heron', 'Ironwood', 'Jaguar', 'Lantern', 'Mangrove', 'Tidewater'];
const KINDS = ['Jiu-Jitsu', 'BJJ', 'Grappling Club', 'Academy'];
const DESCRIPTION =
  'A made-up academy. Gi and no-gi classes for every belt, an open mat on Saturdays, and visitors are always welcome.';
const VISITOR_NOTE = 'Come 15 minutes early. We can lend you a gi.';

export interface Team {
  academy: AcademyRow;
  instructors: AthleteRow[];
  followers: AthleteRow[];
}

function madeUpTeam({ random }: World, owner: AthleteRow, followers: AthleteRow[]): Team {
  const city = findCity(owner.cityId);
  if (!city) throw new Error(`Unknown city ${owner.cityId}`);
  const name = `${random.pick(EMBLEMS)} ${random.pick(KINDS)} ${city.name}`;
  const near = (degrees: number) => degrees + (random.fraction() - random.fraction()) * 0.05;
  const teachers = followers.filter((each) => each !== owner && (each.belt === 'black' || each.isInstructor));
  return {
    academy: {
      id: random.id(),
      ownerId: owner.id,
      name,
      ...searchColumnsOf(name, city.id),
      description: DESCRIPTION,
      lat: near(city.location.lat),
      lng: near(city.location.lng),
      cityId: city.id,
      timeZone: city.timeZone,
      address: `${random.between(1, 400)} Made-up Street`,
      phone: '+1 202 555 0100',
      link: 'https://example.com',
      dropInPrice: 20,
      dropInCurrency: currencyOf(owner.countryId),
      visitorNote: VISITOR_NOTE,
      isPublished: true,
      nextOwnerId: null,
      createdAt: owner.createdAt,
    },
    instructors: [owner, ...teachers.slice(0, 2)],
    followers,
  };
}

/** The first athlete owns the first academy, which the next 120 follow, and also follows the second. */
function madeUpTeams(world: World): Team[] {
  const [first, ...others] = world.athletes;
  if (!first) return [];
  const teams = [madeUpTeam(world, first, world.athletes.slice(0, ATHLETES_PER_ACADEMY + 1))];

  const byCity = new Map<string, AthleteRow[]>([[first.cityId, []]]);
  for (const athlete of others) {
    if (!byCity.has(athlete.cityId)) byCity.set(athlete.cityId, []);
    byCity.get(athlete.cityId)?.push(athlete);
  }
  for (const locals of byCity.values()) {
    for (let start = 0; start + FEWEST_FOR_AN_ACADEMY <= locals.length; start += ATHLETES_PER_ACADEMY) {
      const group = locals.slice(start, start + ATHLETES_PER_ACADEMY);
      const adults = group.filter((athlete) => !isMinor(athlete, world.now));
      const owner = adults.find(({ belt }) => belt === 'black') ?? adults[0];
      const followers = group.filter((athlete) => athlete === owner || world.random.chance(0.4));
      if (owner) teams.push(madeUpTeam(world, owner, teams.length === 1 ? [first, ...followers] : followers));
    }
  }
  return teams;
}

export async function seedAcademies(world: World): Promise<void> {
  const { db, now } = world;
  const teams = madeUpTeams(world);
  await bulkInsert(
    db,
    'academies',
    teams.map(({ academy }) => academy),
  );
  await addAcademyWords(
    db,
    teams.map(({ academy }) => academy.name),
  );
  await bulkInsert(
    db,
    'follows',
    teams.flatMap(({ academy, followers }) =>
      followers.map(({ id }) => ({ academyId: academy.id, athleteId: id, createdAt: now })),
    ),
  );
  await bulkInsert(
    db,
    'academyInstructors',
    teams.flatMap(({ academy, instructors }) =>
      instructors.map(({ id }, position) => ({ academyId: academy.id, athleteId: id, position, isAccepted: true })),
    ),
  );
  await seedMembers(world, teams);
}

/** Attendance and fees are made up only where the first athlete looks: as an owner, and as a member. */
export async function academiesWithHistory({ db, athletes: [first] }: World) {
  const academies = await db
    .selectFrom('academies')
    .innerJoin('follows', 'follows.academyId', 'academies.id')
    .selectAll('academies')
    .where('athleteId', '=', first?.id ?? '')
    .orderBy('academies.id')
    .execute();
  const found = [];
  for (const academy of academies) {
    const members = await db
      .selectFrom('members')
      .select('id')
      .where((row) => row.and({ academyId: academy.id, status: 'active' }))
      .where('athleteId', 'is distinct from', academy.ownerId)
      .orderBy('id')
      .execute();
    found.push({ academy, memberIds: members.map(({ id }) => id) });
  }
  return found;
}
